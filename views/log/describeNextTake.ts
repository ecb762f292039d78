import type {CameraPosition, LogPosition} from '../../domain/logPosition';
import {
  findCameraWithoutOpenRoll,
  getNextTakeCameras,
} from '../../domain/nextTake';
import {formatSlateLabel} from '../../domain/slate';
import {isFalseClip} from '../../domain/takeDraft';
import {formatClip} from '../../domain/takeLabels';
import {intl} from '../../i18n/intl';
import {formatSlateTake} from './logLabels';
import {messages} from './messages';

/** The most cameras that fit on the button's two lines, in full and abbreviated. */
const MAX_NAMED_CAMERAS = 4;
const MAX_ABBREVIATED_CAMERAS = 8;

/** A longer slate would push the take number off the button. */
const MAX_SLATE_LENGTH = 14;

const CAMERA_SEPARATOR = ' · ';

/** Lets a list of cameras wrap only between two cameras. */
export const preventCameraBreaks = (detail: string): string =>
  detail.includes(CAMERA_SEPARATOR)
    ? detail
        .split(CAMERA_SEPARATOR)
        .map(part => part.replace(/ /g, '\u00A0'))
        .join(CAMERA_SEPARATOR)
    : detail;

const formatCameraTake = ({
  camera,
  state,
  takeNumber,
  clipNumber,
}: CameraPosition): string => {
  const {letter} = camera.row;
  return isFalseClip(state.draft)
    ? intl.formatMessage(messages.cameraClip, {
        letter,
        clip: formatClip(clipNumber),
      })
    : intl.formatMessage(messages.cameraTake, {letter, takeNumber});
};

const formatDetail = (
  {day, slate}: LogPosition,
  cameras: CameraPosition[],
): string => {
  const unloaded = findCameraWithoutOpenRoll(cameras);
  const [first] = cameras;
  if (!day) {
    return intl.formatMessage(messages.needsDay);
  }
  if (unloaded) {
    return intl.formatMessage(messages.needsRoll, {
      letter: unloaded.camera.row.letter,
    });
  }
  if (formatSlateLabel(slate) === '') {
    return intl.formatMessage(messages.needsScene);
  }
  const isSlateShown =
    cameras.length === 1 && formatSlateLabel(slate).length <= MAX_SLATE_LENGTH;
  if (first && isSlateShown && !isFalseClip(first.state.draft)) {
    return formatSlateTake(slate, first.takeNumber);
  }
  if (cameras.length <= MAX_NAMED_CAMERAS) {
    return cameras.map(formatCameraTake).join(CAMERA_SEPARATOR);
  }
  return cameras.length <= MAX_ABBREVIATED_CAMERAS
    ? cameras
        .map(({camera, takeNumber}) => camera.row.letter + takeNumber)
        .join(CAMERA_SEPARATOR)
    : intl.formatMessage(messages.takeCount, {count: cameras.length});
};

/** The two lines of the Next Take button: what it logs, or what it needs first. */
export const describeNextTake = (
  position: LogPosition,
): {title: string; detail: string} => {
  const cameras = getNextTakeCameras(position);
  const hasFalseClip = cameras.some(({state}) => isFalseClip(state.draft));
  return {
    title: intl.formatMessage(
      hasFalseClip ? messages.logFalseClip : messages.nextTake,
    ),
    detail: formatDetail(position, cameras),
  };
};
