import findLast from 'lodash/findLast';
import {getLogPosition} from './logPosition';
import type {LogContext, LogPosition} from './logPosition';
import {INITIAL_CAMERA_LOG_STATE} from './logState';
import {patchCameraState, setSlate} from './logTransitions';
import {clearTakeFields} from './takeDraft';

/** A reader slates nothing, so the position follows the camera's last take of the day. */
export const getReaderPosition = (context: LogContext): LogPosition => {
  const position = getLogPosition(context);
  const camera = position.current?.camera;
  const lastTake = findLast(
    position.dayTakes,
    take => camera?.ids.includes(take.cameraId) === true,
  );
  if (!camera || !lastTake) {
    return position;
  }
  const logState = patchCameraState(
    setSlate(context.logState, lastTake),
    camera,
    {
      ...INITIAL_CAMERA_LOG_STATE,
      currentRollId: lastTake.rollId,
      draft: clearTakeFields(lastTake),
    },
  );
  return getLogPosition({...context, logState});
};
