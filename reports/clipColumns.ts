import {formatSlateLabel} from '../domain/slate';
import {
  formatClip,
  formatFocalLength,
  formatFocus,
  formatHeight,
  formatSerial,
} from '../domain/takeLabels';
import {getFilterNames, getLutName} from './clips';
import type {Clip} from './clips';
import {createColumn} from './table';
import type {Column} from './table';

type ClipValueGetter = Parameters<typeof createColumn<Clip>>[1];

/** A false clip recorded nothing, so the settings that it carried stay blank. */
export const createSettingColumn = (
  title: string,
  getValue: ClipValueGetter,
): Column<Clip> =>
  createColumn(
    title,
    (clip: Clip) => (clip.take.takeNumber === null ? null : getValue(clip)),
    'setting',
  );

export const createEmptyColumn = (title: string): Column<Clip> =>
  createColumn(title, () => null);

const createClipColumn = createColumn<Clip>;

/** The columns that more than one table has. */
export const CLIP_COLUMNS = {
  day: createClipColumn('Day', ({segment}) => segment.day?.dayNumber),
  date: createClipColumn('Date', ({segment}) => segment.day?.date),
  unit: createClipColumn('Unit', ({segment}) => segment.day?.unitName),
  camera: createClipColumn('Camera', ({segment}) => segment.camera?.letter),
  roll: createClipColumn('Roll', ({segment}) => segment.roll?.code),
  clip: createClipColumn('Clip', ({take}) => formatClip(take.clipNumber)),
  slate: createClipColumn(
    'Slate',
    ({take}) => formatSlateLabel(take),
    'setting',
  ),
  scene: createClipColumn('Scene', ({take}) => take.scene, 'setting'),
  take: createClipColumn('Take', ({take}) => take.takeNumber, 'take'),
  lens: createSettingColumn(
    'Lens',
    ({take, lens}) => lens && formatFocalLength(lens, take.focalMm),
  ),
  lensSet: createSettingColumn('Lens Set', ({lens}) => lens?.setName),
  lensMake: createSettingColumn('Lens Make', ({lens}) => lens?.make),
  lensSerial: createSettingColumn(
    'Lens Serial',
    ({lens}) => lens && formatSerial(lens.serial),
  ),
  filters: createSettingColumn('Filters', clip =>
    getFilterNames(clip).join(', '),
  ),
  stop: createSettingColumn('Stop', ({take}) => take.stop),
  focus: createSettingColumn('Focus', ({take, source}) =>
    formatFocus(take, source.project.distanceUnit),
  ),
  height: createSettingColumn('Height', ({take, source}) =>
    formatHeight(take.heightCm, source.project.distanceUnit),
  ),
  tilt: createSettingColumn('Tilt', ({take}) => take.tilt),
  fps: createSettingColumn('FPS', ({take}) => take.fps),
  shutter: createSettingColumn('Shutter', ({take}) => take.shutter),
  iso: createSettingColumn('ISO', ({take}) => take.iso),
  whiteBalance: createSettingColumn('WB', ({take}) => take.whiteBalanceK),
  lut: createSettingColumn('LUT', getLutName),
  notes: createClipColumn('Notes', ({take}) => take.notes, 'notes'),
};

/**
 * Locates a clip in a CSV. The slate is split into its parts, because a
 * spreadsheet reads a label such as `1/24` as a date.
 */
export const CSV_POSITION_COLUMNS: readonly Column<Clip>[] = [
  CLIP_COLUMNS.day,
  CLIP_COLUMNS.date,
  CLIP_COLUMNS.unit,
  CLIP_COLUMNS.camera,
  CLIP_COLUMNS.roll,
  CLIP_COLUMNS.clip,
  createClipColumn('Episode', ({take}) => take.episode),
  CLIP_COLUMNS.scene,
  createClipColumn('Setup', ({take}) => take.setupSuffix),
  createClipColumn('Slate Number', ({take}) => take.slateNumber),
  CLIP_COLUMNS.take,
  createClipColumn('Circled', ({take}) => (take.circled ? 'Yes' : 'No')),
];
