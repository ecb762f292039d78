import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {findUnmarkedCameras} from '../../domain/logOffers';
import {TAKE_FLAG_CODES} from '../../domain/takeLabels';
import {useAppDispatch} from '../../store/hooks';
import type {LogSnapshot} from '../../store/logSelectors';
import {updateDrafts} from '../../store/logThunks';
import {useAction} from '../shell/useAction';
import {formatCameras} from './logLabels';
import {messages} from './messages';
import {PromptBar} from './PromptBar';

interface SharedMarksPromptProps {
  snapshot: LogSnapshot;
}

/** Offers the circle and flags of the camera on screen to the rolling cameras that lack them. */
export const SharedMarksPrompt: FC<SharedMarksPromptProps> = ({
  snapshot: {context, position},
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const {current} = position;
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
            runAction(() =>
              dispatch(
                updateDrafts(context.project.id, cameraIds, {circled, flags}),
              ),
            ),
        },
      ]}
    />
  );
};
