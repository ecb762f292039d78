import findLast from 'lodash/findLast';
import {getLogPosition} from './logPosition';
import type {LogContext, LogPosition} from './logPosition';
import {patchCameraState, setSlate} from './logTransitions';
import {toTakeSettings} from './takeDraft';

/** A reader slates nothing, so the position is that of the camera's last take of the day. */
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
      currentRollId: lastTake.rollId,
      draft: toTakeSettings(lastTake),
      takeNumberOverride: lastTake.takeNumber,
      clipNumberOverride: lastTake.clipNumber,
    },
  );
  return getLogPosition({...context, logState});
};
