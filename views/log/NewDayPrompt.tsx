import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {isDayPostponed, proposeNextDay} from '../../domain/logOffers';
import type {ShootDay} from '../../domain/rows';
import {formatShootDate, toShootDate} from '../../domain/shootDate';
import {saveDay} from '../../store/dayThunks';
import {useAppDispatch} from '../../store/hooks';
import {switchDay} from '../../store/logPositionThunks';
import type {LogSnapshot} from '../../store/logSelectors';
import {useAction} from '../shell/useAction';
import {formatDay} from './logLabels';
import {messages} from './messages';
import {PromptBar} from './PromptBar';

interface NewDayPromptProps {
  snapshot: LogSnapshot;
  /** The current day, whose date has passed. */
  day: ShootDay;
  now: number;
  onDismiss: () => void;
}

/** Offers the next day, or today's date for a day that was never shot. */
export const NewDayPrompt: FC<NewDayPromptProps> = ({
  snapshot: {context, position},
  day,
  now,
  onDismiss,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const {id, projectId, dayNumber, unitName} = day;
  const nextDay = proposeNextDay(context.days, position, now);
  const offer = isDayPostponed(context.days, position, now)
    ? {
        message: messages.dayPostponed,
        label: formatMessage(messages.moveToToday),
        thunk: saveDay(projectId, id, {
          dayNumber,
          unitName,
          date: toShootDate(now),
        }),
      }
    : {
        message: messages.newDayDue,
        label: formatMessage(messages.startDay, {day: formatDay(nextDay)}),
        thunk: switchDay(projectId, nextDay),
      };

  return (
    <PromptBar
      message={formatMessage(offer.message, {
        day: formatDay(day),
        date: formatShootDate(day.date, 'd MMM'),
      })}
      actions={[
        {label: formatMessage(messages.notNow), onPress: onDismiss},
        {
          label: offer.label,
          onPress: () => runAction(() => dispatch(offer.thunk)),
        },
      ]}
    />
  );
};
