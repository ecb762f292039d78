import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {
  findLateJoinOffer,
  findUnmarkedCameras,
  isNewDayDue,
  proposeNextDay,
} from '../../domain/logOffers';
import {formatShootDate, toShootDate} from '../../domain/shootDate';
import {TAKE_FLAG_CODES} from '../../domain/takeLabels';
import {useAppDispatch} from '../../store/hooks';
import {switchDay} from '../../store/logPositionThunks';
import type {LogSnapshot} from '../../store/logSelectors';
import {setNextTakeNumber, updateDrafts} from '../../store/logThunks';
import type {AppThunk} from '../../store/types';
import {useAction} from '../shell/useAction';
import {formatCameras, formatDay} from './logLabels';
import {messages} from './messages';
import {PromptBar} from './PromptBar';
import {UndoPrompt} from './UndoPrompt';
import {useNow} from './useNow';
import type {Slating} from './useSlating';

interface LogPromptProps {
  snapshot: LogSnapshot;
  slating: Slating;
  onOpenNote: (takeId: string) => void;
}

/** The most urgent offer, if any: Undo, a new day, a take number, or shared marks. */
export const LogPrompt: FC<LogPromptProps> = ({
  snapshot: {context, position},
  slating: {undoableTakes, undoTakes},
  onOpenNote,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const now = useNow();
  const [dismissedDate, setDismissedDate] = useState<string | null>(null);
  const projectId = context.project.id;
  const {day, current} = position;
  const runThunk = (thunk: AppThunk<Promise<void>>) =>
    runAction(() => dispatch(thunk));

  const lateJoin = findLateJoinOffer(context, position);
  const currentTake = undoableTakes?.find(({cameraId}) =>
    current?.camera.ids.includes(cameraId),
  );
  const undoableTake =
    currentTake ?? (lateJoin ? undefined : undoableTakes?.[0]);
  if (undoableTakes && undoableTake) {
    return (
      <UndoPrompt
        cameras={context.cameras}
        takes={undoableTakes}
        take={undoableTake}
        onOpenNote={onOpenNote}
        onUndo={undoTakes}
      />
    );
  }

  if (day && isNewDayDue(position, now) && dismissedDate !== toShootDate(now)) {
    const nextDay = proposeNextDay(context.days, position, now);
    return (
      <PromptBar
        message={formatMessage(messages.newDayDue, {
          day: formatDay(day.row),
          date: formatShootDate(day.row.date, 'd MMM'),
        })}
        actions={[
          {
            label: formatMessage(messages.notNow),
            onPress: () => setDismissedDate(toShootDate(now)),
          },
          {
            label: formatMessage(messages.startDay, {day: formatDay(nextDay)}),
            onPress: () => runThunk(switchDay(projectId, nextDay)),
          },
        ]}
      />
    );
  }

  if (lateJoin) {
    const {cameraId, cameraLetter: letter, otherCameraLetter} = lateJoin;
    return (
      <PromptBar
        message={formatMessage(messages.lateJoin, {
          letter,
          otherLetter: otherCameraLetter,
        })}
        actions={lateJoin.takeNumbers.map(takeNumber => ({
          label: formatMessage(messages.joinOnTake, {takeNumber}),
          accessibilityLabel: formatMessage(messages.joinOnTakeLabel, {
            letter,
            takeNumber,
          }),
          onPress: () =>
            runThunk(setNextTakeNumber(projectId, cameraId, takeNumber)),
        }))}
      />
    );
  }

  const unmarkedCameras = findUnmarkedCameras(position);
  if (!current || unmarkedCameras.length === 0) {
    return null;
  }
  const {circled, flags} = current.state.draft;
  const marks = [
    ...(circled ? [formatMessage(messages.circle)] : []),
    ...flags.map(flag => TAKE_FLAG_CODES[flag]),
  ];
  const cameraIds = unmarkedCameras.map(({camera}) => camera.row.id);
  return (
    <PromptBar
      message={formatMessage(messages.marksOnOneCamera, {
        marks: marks.join(', '),
        letter: current.camera.row.letter,
      })}
      actions={[
        {
          label: formatMessage(messages.copyMarks, {
            cameras: formatCameras(unmarkedCameras),
          }),
          onPress: () =>
            runThunk(updateDrafts(projectId, cameraIds, {circled, flags})),
        },
      ]}
    />
  );
};
