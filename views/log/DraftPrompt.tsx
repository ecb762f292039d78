import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {
  findHandoverTake,
  findSharedSettingsOffer,
} from '../../domain/draftOffers';
import {findUnmarkedCameras} from '../../domain/logOffers';
import {formatSlateLabel} from '../../domain/slate';
import {TAKE_FLAG_CODES} from '../../domain/takeLabels';
import {useAppDispatch} from '../../store/hooks';
import type {LogSnapshot} from '../../store/logSelectors';
import {continueLogging} from '../../store/logSlateThunks';
import {updateDrafts} from '../../store/logThunks';
import type {AppThunk} from '../../store/types';
import {useAction} from '../shell/useAction';
import {formatCameras} from './logLabels';
import {messages} from './messages';
import {PromptBar} from './PromptBar';
import type {PromptAction} from './PromptBar';

interface DraftPromptProps {
  snapshot: LogSnapshot;
  onEditSlate: () => void;
}

/** Offers to complete the next take: from the day's last take, another camera, or the slate sheet. */
export const DraftPrompt: FC<DraftPromptProps> = ({
  snapshot: {context, position},
  onEditSlate,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const {id: projectId, episodic} = context.project;
  const {current, slate} = position;
  if (!current) {
    return null;
  }

  const buildAction = (
    label: string,
    thunk: AppThunk<Promise<void>>,
  ): PromptAction => ({
    label,
    onPress: () => runAction(() => dispatch(thunk)),
  });

  const unmarkedCameras = findUnmarkedCameras(position);
  if (unmarkedCameras.length > 0) {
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
          buildAction(
            formatMessage(messages.copyMarks, {
              cameras: formatCameras(unmarkedCameras),
            }),
            updateDrafts(projectId, cameraIds, {circled, flags}),
          ),
        ]}
      />
    );
  }

  const handoverTake = findHandoverTake(context, position);
  if (handoverTake) {
    return (
      <PromptBar
        message={formatMessage(messages.handover, {
          slate: formatSlateLabel(handoverTake),
        })}
        actions={[
          buildAction(
            formatMessage(messages.carryOn),
            continueLogging(projectId, handoverTake),
          ),
        ]}
      />
    );
  }

  const shared = findSharedSettingsOffer(position);
  if (shared) {
    return (
      <PromptBar
        message={formatMessage(messages.sharedSettings)}
        actions={[
          buildAction(
            formatMessage(messages.copySettings, {letter: shared.sourceLetter}),
            updateDrafts(projectId, [current.camera.row.id], shared.settings),
          ),
        ]}
      />
    );
  }

  const lacksEpisode = episodic && slate.episode === null;
  if (
    formatSlateLabel(slate) === '' ||
    (slate.scene !== null && !lacksEpisode)
  ) {
    return null;
  }
  return (
    <PromptBar
      message={formatMessage(
        lacksEpisode ? messages.lacksEpisode : messages.lacksScene,
      )}
      actions={[
        {label: formatMessage(messages.completeSlate), onPress: onEditSlate},
      ]}
    />
  );
};
