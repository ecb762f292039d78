import times from 'lodash/times';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../helpers/colors';
import {spacing} from '../../helpers/metrics';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {messages} from './messages';
import {BAR_COUNT, selectTakeChart} from './selectTakeChart';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 3;

interface TakeChartCardProps {
  projectId: string;
}

export const TakeChartCard: FC<TakeChartCardProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const chart = useVisibleSelector(state => selectTakeChart(state, projectId));
  if (!chart) {
    return null;
  }

  const {takeCounts, currentDay, isToday, circledCount} = chart;
  const heightPerTake = MAX_BAR_HEIGHT / Math.max(...takeCounts);
  const summary = formatMessage(
    isToday ? messages.todaySummary : messages.daySummary,
    {
      dayNumber: currentDay.dayNumber,
      takeCount: takeCounts.at(-1),
      circledCount,
    },
  );

  return (
    <Touchable
      aria-label={formatMessage(messages.chartLabel, {summary})}
      onPress={() => navigation.push('Takes', {projectId})}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="label" color="textSecondary">
            {formatMessage(messages.takesPerDay)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <View style={styles.bars}>
          {times(BAR_COUNT, index => (
            <View
              key={index}
              style={[
                styles.bar,
                index === takeCounts.length - 1 && styles.currentBar,
                {height: (takeCounts[index] ?? 0) * heightPerTake},
              ]}
            />
          ))}
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: 13},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 5},
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 4,
    backgroundColor: colors.border,
  },
  currentBar: {backgroundColor: colors.accent},
});
