import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {OptionSheet} from '../../components/OptionSheet';
import {proposeNextDay} from '../../domain/logOffers';
import {formatShootDate} from '../../domain/shootDate';
import {switchDay} from '../../store/logPositionThunks';
import type {LogSnapshot} from '../../store/logSelectors';
import {useNavigation} from '../shell/useNavigation';
import {formatDay} from './logLabels';
import {messages} from './messages';
import {useSheetAction} from './useSheetAction';

interface DaySheetProps {
  snapshot: LogSnapshot;
  canWrite: boolean;
  onClose: () => void;
}

export const DaySheet: FC<DaySheetProps> = ({
  snapshot: {context, position},
  canWrite,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [isBusy, submit] = useSheetAction(onClose);
  const projectId = context.project.id;
  const nextDay = proposeNextDay(context.days, position, Date.now());

  const selectDay = (dayId: string | null): void => {
    const day = context.days.live.find(({row}) => row.id === dayId);
    if (day) {
      submit(switchDay(projectId, day.row));
    }
  };
  const openDays = (): void => {
    onClose();
    navigation.push('Days', {projectId});
  };

  return (
    <OptionSheet
      title={formatMessage(messages.dayTitle)}
      action={
        canWrite
          ? {label: formatMessage(messages.allDays), onPress: openDays}
          : undefined
      }
      options={context.days.live
        .map(({row}) => ({
          value: row.id,
          label: formatDay(row),
          detail: `${formatShootDate(row.date)} · ${row.unitName}`,
        }))
        .reverse()}
      selected={position.day?.row.id ?? null}
      onSelect={selectDay}
      onClose={onClose}
      footer={
        canWrite && (
          <Button
            label={formatMessage(messages.startDay, {day: formatDay(nextDay)})}
            isBusy={isBusy}
            onPress={() => submit(switchDay(projectId, nextDay))}
          />
        )
      }
    />
  );
};
