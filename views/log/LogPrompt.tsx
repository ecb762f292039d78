import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {
  findLateJoinOffer,
  findResumedSlateOffer,
  isNewDayDue,
} from '../../domain/logOffers';
import {toShootDate} from '../../domain/shootDate';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {LogSnapshot} from '../../store/logSelectors';
import {setNextTakeNumber} from '../../store/logThunks';
import {selectIsDownloading} from '../../store/syncStatus';
import {formatDayName} from '../days/formatDayName';
import {useAction} from '../shell/useAction';
import {DraftPrompt} from './DraftPrompt';
import {LoggedTakePrompt} from './LoggedTakePrompt';
import {formatCameras, formatSlateTake} from './logLabels';
import {messages} from './messages';
import {NewDayPrompt} from './NewDayPrompt';
import {PromptBar} from './PromptBar';
import type {PromptAction} from './PromptBar';
import {useNow} from './useNow';
import type {Slating} from './useSlating';

interface LogPromptProps {
  snapshot: LogSnapshot;
  slating: Slating;
  onOpenNote: (takeId: string) => void;
  onEditSlate: () => void;
}

/** The most urgent offer, if any: Undo, a new day, a take number, or help with the draft. */
export const LogPrompt: FC<LogPromptProps> = ({
  snapshot,
  slating: {undoableStep, undoStep},
  onOpenNote,
  onEditSlate,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const now = useNow();
  const [dismissedDate, setDismissedDate] = useState<string | null>(null);
  const {context, position} = snapshot;
  const {day, current, rolling, slate} = position;
  const projectId = context.project.id;
  const isDownloading = useAppSelector(state =>
    selectIsDownloading(state, projectId),
  );
  const lateJoin = findLateJoinOffer(context, position);

  const buildTakeAction = (
    cameraIds: string[],
    cameras: string,
    takeNumber: number,
  ): PromptAction => ({
    label: formatMessage(messages.startOnTake, {takeNumber}),
    accessibilityLabel: formatMessage(messages.startOnTakeLabel, {
      cameras,
      takeNumber,
    }),
    onPress: () =>
      runAction(() =>
        dispatch(setNextTakeNumber(projectId, cameraIds, takeNumber)),
      ),
  });

  if (undoableStep && 'code' in undoableStep) {
    return (
      <PromptBar
        message={formatMessage(messages.startedRoll, {code: undoableStep.code})}
        actions={[{label: formatMessage(messages.undo), onPress: undoStep}]}
      />
    );
  }

  const loggedTakes = undoableStep?.takes ?? [];
  const loggedTake =
    loggedTakes.find(({cameraId}) => current?.camera.ids.includes(cameraId)) ??
    (lateJoin ? undefined : loggedTakes[0]);
  if (loggedTake) {
    return (
      <LoggedTakePrompt
        cameras={context.cameras}
        takes={loggedTakes}
        take={loggedTake}
        onOpenNote={onOpenNote}
        onUndo={undoStep}
      />
    );
  }

  // During the first pull, the day's latest takes may be missing.
  if (
    day &&
    !isDownloading &&
    isNewDayDue(position, now) &&
    dismissedDate !== toShootDate(now)
  ) {
    return (
      <NewDayPrompt
        snapshot={snapshot}
        day={day.row}
        now={now}
        onDismiss={() => setDismissedDate(toShootDate(now))}
      />
    );
  }

  const resumed = findResumedSlateOffer(context, position);
  if (resumed) {
    const {lastTakeNumber} = resumed;
    const cameraIds = rolling.map(({camera}) => camera.row.id);
    return (
      <PromptBar
        message={formatMessage(messages.resumedSlate, {
          take: formatSlateTake(slate, lastTakeNumber),
          day: resumed.day
            ? formatDayName(resumed.day)
            : formatMessage(messages.otherDay),
        })}
        actions={[
          buildTakeAction(
            cameraIds,
            formatCameras(rolling),
            lastTakeNumber + 1,
          ),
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
        actions={lateJoin.takeNumbers.map(takeNumber =>
          buildTakeAction([cameraId], letter, takeNumber),
        )}
      />
    );
  }

  return <DraftPrompt snapshot={snapshot} onEditSlate={onEditSlate} />;
};
