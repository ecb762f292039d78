import type {CameraPosition} from '../../domain/logPosition';
import type {ShootDay, Slate} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {intl} from '../../i18n/intl';
import {formatTakeLabel} from '../take-list/formatTakeLabel';
import {messages} from './messages';

const MAX_LISTED_CAMERAS = 3;

/** `A + B`, or a count when the letters would not fit on a chip. */
export const formatCameraLetters = (letters: string[]): string =>
  letters.length > MAX_LISTED_CAMERAS
    ? intl.formatMessage(messages.cameraCount, {count: letters.length})
    : letters.join(' + ');

export const formatCameras = (cameras: CameraPosition[]): string =>
  formatCameraLetters(cameras.map(({camera}) => camera.row.letter));

export const formatDay = ({dayNumber}: Pick<ShootDay, 'dayNumber'>): string =>
  intl.formatMessage(messages.day, {dayNumber});

export const formatRoll = (roll: CameraPosition['roll']): string => {
  if (!roll) {
    return intl.formatMessage(messages.noRoll);
  }
  const {code, status} = roll.row;
  return status === 'open'
    ? code
    : intl.formatMessage(messages.closedRoll, {code});
};

/** `24A take 3` */
export const formatSlateTake = (slate: Slate, takeNumber: number): string =>
  formatSlateLabel(slate) === ''
    ? intl.formatMessage(messages.firstTake)
    : formatTakeLabel(intl, {...slate, takeNumber});
