import {lightFormat} from 'date-fns/lightFormat';
import memoize from 'lodash/memoize';
import round from 'lodash/round';
import {v5 as createNameUuid} from 'uuid';
import {CENTIMETRES_PER_METRE, formatDistance} from '../domain/distance';
import {getFocusRange} from '../domain/focus';
import {getSlateKey} from '../domain/slate';
import {formatFocalLength} from '../domain/takeLabels';
import {
  CLIP_COLUMNS,
  createEmptyColumn,
  createSettingColumn,
} from './clipColumns';
import {getFilterNames, listClips} from './clips';
import type {Clip} from './clips';
import type {ReportFile} from './planReport';
import {
  convertToAscii,
  formatFlagsAndNotes,
  formatPlainTilt,
  getFocalMm,
} from './postValues';
import {createColumn, createTable} from './table';
import type {Column, Table} from './table';

/** Changing this value changes every exported `SlatesUUID`. */
const SLATE_UUID_NAMESPACE = '6c1f3b0e-52d4-4a7b-9a35-8f0d2e7c41b9';
const VERTICAL_TAB = '\v';

/** A CRIF slate: one slate label, on one camera, on one day. */
interface VesSlate {
  index: number;
  startTime: number;
}

const getVesSlateKey = ({take, segment}: Clip): string =>
  `${take.projectId}\n${segment.day?.dayNumber}\n${segment.day?.unitName}\n${segment.camera?.letter}\n${getSlateKey(take)}`;

const indexSlates = (clips: readonly Clip[]): Map<string, VesSlate> => {
  const slates = new Map<string, VesSlate>();
  for (const clip of clips) {
    const key = getVesSlateKey(clip);
    const slate = slates.get(key) ?? {index: slates.size, startTime: Infinity};
    slate.startTime = Math.min(slate.startTime, clip.take.createdAt);
    slates.set(key, slate);
  }
  return slates;
};

const formatTimestamp = (time: number): string =>
  lightFormat(time, 'yyyy/MM/dd HH:mm:ss');

/** A metric value converts to many decimals, so it is rounded to this step. */
const METRES_PER_TENTH_INCH = 0.00254;

const formatFeet = (metres: number | null): string => {
  if (metres === null) {
    return '';
  }
  const stepCount = Math.round(metres / METRES_PER_TENTH_INCH);
  return convertToAscii(
    formatDistance(stepCount * METRES_PER_TENTH_INCH, 'imperial'),
  );
};

/** Converts `1/50 s` to degrees when the frame rate is known. */
const formatShutterAngle = ({
  take: {shutter, fps},
}: Clip): string | undefined => {
  const denominator = shutter?.match(/^1\/([\d.]+) s$/)?.[1];
  return denominator && fps !== null
    ? `${round((360 * fps) / Number(denominator), 1)}`
    : shutter?.replace('°', '');
};

const TAKE_COLUMNS: readonly Column<Clip>[] = [
  createColumn('Camera Body', ({segment}) => segment.roll?.cameraModel),
  createEmptyColumn('Film Stock'),
  {...CLIP_COLUMNS.iso, title: 'ASA'},
  {...CLIP_COLUMNS.take, title: 'Tk Take'},
  createColumn('Tk TakesUUID', ({take}) => take.id),
  createSettingColumn('Tk Focal Length', getFocalMm),
  createSettingColumn('Tk Focal Length End', ({lens}) =>
    lens?.focalMaxMm === null ? lens.focalMm : null,
  ),
  {...CLIP_COLUMNS.fps, title: 'Tk FPS'},
  createSettingColumn('Tk Lens Focus', ({take}) =>
    formatFeet(getFocusRange(take).startM),
  ),
  createSettingColumn('Tk Lens Focus End', ({take}) =>
    formatFeet(getFocusRange(take).endM),
  ),
  createSettingColumn('Tk Lens Serial Num', ({lens}) => lens?.serial),
  {...CLIP_COLUMNS.roll, title: 'Tk Roll'},
  createSettingColumn('Tk Shutter Angle', formatShutterAngle),
  createSettingColumn('Tk Stop', ({take}) => convertToAscii(take.stop ?? '')),
  createColumn('Job', ({source}) => source.project.name),
  createSettingColumn(
    'White Balance',
    ({take}) => take.whiteBalanceK && `${take.whiteBalanceK}K`,
  ),
  createSettingColumn('Tk Filter', clip =>
    getFilterNames(clip).join(VERTICAL_TAB),
  ),
  createSettingColumn('Tk Lens Height', ({take}) =>
    formatFeet(take.heightCm && take.heightCm / CENTIMETRES_PER_METRE),
  ),
  createSettingColumn(
    'Tk Lens ID',
    ({lens}) =>
      lens &&
      [lens.setName, lens.make, convertToAscii(formatFocalLength(lens))]
        .filter(Boolean)
        .join(' '),
  ),
  createColumn('Tk Notes', ({take}) =>
    formatFlagsAndNotes(take).replace(/\r\n|[\r\n]/g, VERTICAL_TAB),
  ),
  createSettingColumn('Tk Camera Tilt', formatPlainTilt),
  {...CLIP_COLUMNS.clip, title: 'Tk Clip Num'},
  createColumn('Tk Creation Date', ({take}) => formatTimestamp(take.createdAt)),
  createColumn('Tk Modification Date', ({take}) =>
    formatTimestamp(take.updatedAt),
  ),
];

/** The VES Camera Report Interchange Format, version 1.1. */
export const buildVesTable = ({source, segments}: ReportFile): Table => {
  const clips = listClips(source, segments);
  const slates = indexSlates(clips);
  const getSlate = (clip: Clip): VesSlate =>
    slates.get(getVesSlateKey(clip)) ?? {index: 0, startTime: 0};
  const getSlateUuid = memoize((key: string) =>
    createNameUuid(key, SLATE_UUID_NAMESPACE),
  );
  return createTable<Clip>(
    [
      createColumn('CRIF Version', () => '1.1', 'number'),
      createColumn(
        'Unique Slate ID',
        clip => getSlate(clip).index + 1,
        'number',
      ),
      createColumn('SlatesUUID', clip => getSlateUuid(getVesSlateKey(clip))),
      CLIP_COLUMNS.slate,
      {...CLIP_COLUMNS.camera, title: 'Camera Letter'},
      {...CLIP_COLUMNS.scene, title: 'Scene Number'},
      {...CLIP_COLUMNS.day, title: 'Shoot Day', kind: 'number'},
      createColumn('Shoot Timestamp', clip =>
        formatTimestamp(getSlate(clip).startTime),
      ),
      createEmptyColumn('Shot Description'),
      CLIP_COLUMNS.unit,
      ...[
        'VFX Work',
        'Set Media',
        'Set Location',
        'Script Location',
        'Wrangler',
        'Camera Head',
      ].map(createEmptyColumn),
      ...TAKE_COLUMNS,
    ],
    clips,
  );
};
