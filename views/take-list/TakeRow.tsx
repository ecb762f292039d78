import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {memo} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {joinParts} from '../../domain/joinParts';
import type {Take} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {
  formatClip,
  formatFocalLength,
  TAKE_FLAG_CODES,
} from '../../domain/takeLabels';
import {colors} from '../../helpers/colors';
import {sizes, spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import {selectRowsById} from '../../store/rowSelectors';
import {useNavigation} from '../shell/useNavigation';
import {CircleButton} from './CircleButton';
import {formatTakeLabel} from './formatTakeLabel';
import {messages} from './messages';

interface TakeRowProps {
  projectId: string;
  take: Take;
  /** Another take has the same camera, slate and take number. */
  isRepeated?: boolean;
  /** The first row of a card has no divider above it. */
  isFirst?: boolean;
  /** Adds the note shortcut. Pass a stable function: the row is memoised. */
  onNotePress?: (takeId: string) => void;
}

const TakeRowContent: FC<TakeRowProps> = ({
  projectId,
  take,
  isRepeated = false,
  isFirst = false,
  onNotePress,
}) => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const lens = useAppSelector(state =>
    take.lensId === null
      ? undefined
      : selectRowsById(state, projectId, 'lenses')[take.lensId],
  );

  const takeLabel = formatTakeLabel(intl, take);
  const lensText = lens
    ? `${formatFocalLength(lens, take.focalMm)} ${lens.setName}`
    : formatMessage(messages.noLens);
  const settingTexts = take.takeNumber === null ? [] : [lensText, take.stop];
  const summary = joinParts(...settingTexts, take.notes.replace(/\s+/g, ' '));
  const flagCodes = take.flags.map(flag => TAKE_FLAG_CODES[flag]);
  const repeatLabel = isRepeated ? formatMessage(messages.repeated) : '';
  const clip = formatClip(take.clipNumber);
  const openEditor = (): Promise<void> =>
    navigation.push('TakeEditor', {projectId, takeId: take.id});

  return (
    <View style={styles.row}>
      {!isFirst && <View style={styles.divider} />}
      <CircleButton take={take} takeLabel={takeLabel} />
      <Touchable
        aria-label={[takeLabel, clip, ...flagCodes, repeatLabel, summary]
          .filter(Boolean)
          .join(', ')}
        onPress={openEditor}
        onLongPress={openEditor}
        style={[styles.body, !onNotePress && styles.trailingInset]}>
        <View style={styles.texts}>
          <View style={styles.title}>
            <AppText variant="bodyStrong">
              {formatSlateLabel(take) || formatMessage(messages.noSlate)}
            </AppText>
            {flagCodes.map(code => (
              <Tag key={code} label={code} />
            ))}
            {isRepeated && <Tag label={repeatLabel} tone="danger" />}
          </View>
          {summary !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {summary}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textSecondary" isTabular>
          {clip}
        </AppText>
      </Touchable>
      {onNotePress && (
        <IconButton
          icon={take.notes ? MessageSquareText : MessageSquarePlus}
          color="accent"
          accessibilityLabel={formatMessage(
            take.notes ? messages.editNote : messages.addNote,
            {takeLabel},
          )}
          onPress={() => onNotePress(take.id)}
          style={styles.noteButton}
        />
      )}
    </View>
  );
};

export const TakeRow = memo(TakeRowContent);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', minHeight: sizes.control},
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.surfaceRaised,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 7,
  },
  trailingInset: {paddingRight: spacing.lg},
  texts: {flex: 1},
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  noteButton: {alignSelf: 'center', marginHorizontal: spacing.xs},
});
