import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CameraBadge} from '../../components/CameraBadge';
import {formatShootDate} from '../../domain/shootDate';
import {colors} from '../../helpers/colors';
import {spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import type {TakeSection} from '../../store/takeSections';
import {selectCameraLetter} from '../../store/takeSelectors';
import {formatDayName} from '../days/formatDayName';
import {messages} from './messages';

interface SectionHeaderProps {
  section: TakeSection;
  clipCount: number;
}

export const SectionHeader: FC<SectionHeaderProps> = ({
  section: {day, roll},
  clipCount,
}) => {
  const {formatMessage} = useIntl();
  const letter = useAppSelector(
    state => roll && selectCameraLetter(state, roll),
  );
  return (
    <View style={styles.header}>
      {letter && <CameraBadge letter={letter} size={22} />}
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={styles.title}>
        {roll?.code ?? formatMessage(messages.unknownRoll)}
        <AppText variant="caption" color="textSecondary">
          {'  '}
          {day
            ? `${formatDayName(day)} · ${formatShootDate(day.date, 'EEE d MMM')}`
            : formatMessage(messages.unknownDay)}
        </AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary" isTabular>
        {formatMessage(messages.clipCount, {count: clipCount})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  title: {flex: 1},
});
