import {CENTIMETRES_PER_METRE, formatDistance} from './distance';
import {getFocusRange} from './focus';
import type {FocusSettings} from './focus';
import type {DistanceUnit, Lens, TakeFlag} from './rows';

export type FocalRange = Pick<Lens, 'focalMm' | 'focalMaxMm'>;

/** The abbreviations that crews write on a slate and a camera report. */
export const TAKE_FLAG_CODES: Record<TakeFlag, string> = {
  pickup: 'PU',
  series: 'SER',
  mos: 'MOS',
  tailSlate: 'Tail',
  vfx: 'VFX',
  noGood: 'NG',
  falseClip: 'False clip',
};

/** `C007` */
export const formatClip = (clipNumber: number): string =>
  `C${String(clipNumber).padStart(3, '0')}`;

/** `50` on a prime and `24–290` on a zoom. */
export const formatFocalRange = ({focalMm, focalMaxMm}: FocalRange): string =>
  focalMaxMm === null ? `${focalMm}` : `${focalMm}–${focalMaxMm}`;

/** `50 mm` or `24–290 mm`; on a zoom that was used at `focalMm`, `135 mm`. */
export const formatFocalLength = (
  lens: FocalRange,
  focalMm: number | null = null,
): string =>
  lens.focalMaxMm !== null && focalMm !== null
    ? `${focalMm} mm`
    : `${formatFocalRange(lens)} mm`;

/** `#004512`, or an empty string if `serial` is `null`. */
export const formatSerial = (serial: string | null): string =>
  serial === null ? '' : `#${serial}`;

/** `6′ 6″`, `9′ → ∞` for a pull, or an empty string if no focus is set. */
export const formatFocus = (
  settings: FocusSettings,
  distanceUnit: DistanceUnit,
): string => {
  const {startM, endM} = getFocusRange(settings);
  return [startM, endM]
    .filter(metres => metres !== null)
    .map(metres => formatDistance(metres, distanceUnit))
    .join(' → ');
};

/** `5′ 0″`, `1.27 m`, or an empty string if `heightCm` is `null`. */
export const formatHeight = (
  heightCm: number | null,
  distanceUnit: DistanceUnit,
): string => {
  if (heightCm === null) {
    return '';
  }
  const text = formatDistance(heightCm / CENTIMETRES_PER_METRE, distanceUnit);
  return text.endsWith('′') ? `${text} 0″` : text;
};

/** `50 mm, Set 2, #50-1187`: enough to tell matching lenses apart. */
export const formatLensName = (
  lens: FocalRange & Pick<Lens, 'setName' | 'serial'>,
  focalMm: number | null = null,
): string =>
  [formatFocalLength(lens, focalMm), lens.setName, formatSerial(lens.serial)]
    .filter(Boolean)
    .join(', ');
