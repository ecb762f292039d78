import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {getUsedTakeNumbers} from '../../domain/logPosition';
import type {CameraPosition} from '../../domain/logPosition';
import {formatSlateLabel} from '../../domain/slate';
import {isFalseClip} from '../../domain/takeDraft';
import {formatClip} from '../../domain/takeLabels';
import {sizes, spacing} from '../../helpers/metrics';
import {typography} from '../../helpers/typography';
import type {LogSnapshot} from '../../store/logSelectors';
import type {LogSheet} from './LogSheet';
import {messages} from './messages';
import {getNumeralStyles} from './numeralStyles';
import {RollingChip} from './RollingChip';
import {useColumnWidth} from './useColumnWidth';

/** Past this many characters of slate and take, the chip drops the word "Rolling". */
const MAX_SHORT_LENGTH = 5;

interface SlateDisplayProps {
  snapshot: LogSnapshot;
  current: CameraPosition;
  canWrite: boolean;
  onOpenSheet: (sheet: LogSheet) => void;
}

/** The slate, the rolling cameras and the next take, in the largest type that fits. */
export const SlateDisplay: FC<SlateDisplayProps> = ({
  snapshot: {context, position},
  current,
  canWrite,
  onOpenSheet,
}) => {
  const {formatMessage} = useIntl();
  const columnWidth = useColumnWidth();
  const {fontScale} = useWindowDimensions();
  const [chipWidth, setChipWidth] = useState(0);
  const {slate, rolling} = position;
  const {camera, takeNumber, state} = current;

  const slateLabel = formatSlateLabel(slate);
  const slateText =
    slateLabel ||
    formatMessage(canWrite ? messages.enterScene : messages.noScene);
  const takeText = isFalseClip(state.draft) ? '–' : String(takeNumber);
  const isRepeated =
    canWrite &&
    !isFalseClip(state.draft) &&
    getUsedTakeNumbers(context, camera, slate).includes(takeNumber);
  const hasChip = canWrite && context.cameras.live.length > 1;
  const {slateStyle, takeStyle} = getNumeralStyles(
    slateLabel,
    takeText,
    columnWidth - (hasChip ? chipWidth : 0) - 2 * spacing.sm,
  );
  const numberedCaption = isRepeated
    ? messages.repeatedTake
    : messages.takeWithClip;
  const takeCaption = formatMessage(
    isFalseClip(state.draft) ? messages.falseClip : numberedCaption,
    {clip: formatClip(current.clipNumber)},
  );
  const touchableProps = {
    isDisabled: !canWrite,
    staysOpaque: true,
    hitSlop: {top: spacing.lg},
    onPress: () => onOpenSheet({name: slateLabel ? 'slate' : 'scene'}),
  };

  return (
    <View style={styles.display}>
      <View style={styles.row}>
        <AppText
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          style={styles.shrink}>
          {slate.slateNumber !== null && slate.scene
            ? formatMessage(messages.slateWithScene, {scene: slate.scene})
            : formatMessage(messages.slate)}
        </AppText>
        <AppText
          variant="label"
          color={isRepeated ? 'danger' : 'textSecondary'}
          isTabular>
          {takeCaption}
        </AppText>
      </View>
      <View style={styles.row}>
        <Touchable
          {...touchableProps}
          aria-label={
            slateLabel
              ? formatMessage(messages.slateButton, {slate: slateLabel})
              : slateText
          }
          style={[styles.numeral, styles.shrink]}>
          <AppText
            variant={slateLabel ? 'slate' : 'figure'}
            color={slateLabel ? 'textPrimary' : 'textSecondary'}
            allowFontScaling={false}
            style={slateLabel !== '' && slateStyle}>
            {slateText}
          </AppText>
        </Touchable>
        {hasChip && (
          <View
            onLayout={({nativeEvent}) =>
              setChipWidth(nativeEvent.layout.width)
            }>
            <RollingChip
              cameras={rolling}
              isCompact={
                (slateText + takeText).length * fontScale > MAX_SHORT_LENGTH
              }
              onPress={() => onOpenSheet({name: 'rolling'})}
            />
          </View>
        )}
        <Touchable
          {...touchableProps}
          aria-label={formatMessage(messages.takeButton, {
            takeNumber: takeText,
            clip: formatClip(current.clipNumber),
          })}
          style={[styles.numeral, styles.take]}>
          <AppText
            variant="slate"
            color="accent"
            isTabular
            allowFontScaling={false}
            style={takeStyle}>
            {takeText}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  display: {marginTop: spacing.xs, marginBottom: -spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  shrink: {flexShrink: 1},
  numeral: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: typography.slate.lineHeight,
  },
  take: {alignItems: 'flex-end'},
});
