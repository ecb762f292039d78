import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {LogContext} from '../../domain/logPosition';
import type {Take, UnstampedRow} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {formatClip} from '../../domain/takeLabels';
import {LoggedTakeRing} from './LoggedTakeRing';
import {formatCameraLetters, formatSlateTake} from './logLabels';
import {messages} from './messages';
import {PromptBar} from './PromptBar';

interface LoggedTakePromptProps {
  cameras: LogContext['cameras'];
  takes: UnstampedRow<Take>[];
  /** The one of `takes` that a note goes to. */
  take: UnstampedRow<Take>;
  onOpenNote: (takeId: string) => void;
  onUndo: () => void;
}

/** On a short screen this takes the space of the take's row, so it has the row's controls. */
export const LoggedTakePrompt: FC<LoggedTakePromptProps> = ({
  cameras,
  takes,
  take,
  onOpenNote,
  onUndo,
}) => {
  const {formatMessage} = useIntl();

  const getMessage = (): string => {
    if (take.takeNumber === null) {
      return formatMessage(messages.loggedFalseClip, {
        clip: formatClip(take.clipNumber),
      });
    }
    if (takes.length === 1) {
      return formatMessage(messages.loggedTake, {
        take: formatSlateTake(take, take.takeNumber),
      });
    }
    return formatMessage(messages.loggedCameras, {
      slate: formatSlateLabel(take),
      cameras: formatCameraLetters(
        takes.flatMap(
          ({cameraId}) => cameras.byRowId[cameraId]?.row.letter ?? [],
        ),
      ),
    });
  };

  return (
    <PromptBar
      leading={
        take.takeNumber !== null && (
          <LoggedTakeRing take={take} takeIds={takes.map(({id}) => id)} />
        )
      }
      message={getMessage()}
      actions={[
        {
          label: formatMessage(messages.note),
          onPress: () => onOpenNote(take.id),
        },
        {label: formatMessage(messages.undo), onPress: onUndo},
      ]}
    />
  );
};
