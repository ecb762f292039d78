import {joinParts} from '../domain/joinParts';
import {formatShootDate} from '../domain/shootDate';
import {getSlateKey} from '../domain/slate';
import {formatSerial} from '../domain/takeLabels';
import {
  CLIP_COLUMNS,
  CSV_POSITION_COLUMNS,
  createSettingColumn,
} from './clipColumns';
import {
  formatLensSet,
  formatSlateAndTake,
  getCrew,
  getFlagCodes,
  listClips,
} from './clips';
import type {Clip} from './clips';
import {formatDayNumber} from './listSection';
import type {ReportFile} from './planReport';
import type {ReportSource} from './reportSource';
import type {RollSegment} from './segments';
import {createColumn, createTable, createTotal} from './table';
import type {Column, ReportSection, RowStyle, Table} from './table';

const listSettingColumns = (tiltColumn: Column<Clip>): Column<Clip>[] => [
  CLIP_COLUMNS.filters,
  CLIP_COLUMNS.stop,
  CLIP_COLUMNS.focus,
  CLIP_COLUMNS.height,
  tiltColumn,
  CLIP_COLUMNS.fps,
  CLIP_COLUMNS.shutter,
  CLIP_COLUMNS.iso,
  CLIP_COLUMNS.whiteBalance,
  CLIP_COLUMNS.lut,
];

const CSV_COLUMNS: readonly Column<Clip>[] = [
  ...CSV_POSITION_COLUMNS,
  CLIP_COLUMNS.lens,
  CLIP_COLUMNS.lensSet,
  CLIP_COLUMNS.lensMake,
  CLIP_COLUMNS.lensSerial,
  // A spreadsheet reads `+2°` as a formula.
  ...listSettingColumns(
    createSettingColumn('Tilt', ({take}) =>
      take.tilt?.replace(/^\+(?=\d)/, ''),
    ),
  ),
  createColumn('Flags', ({take}) => getFlagCodes(take).join(', ')),
  CLIP_COLUMNS.notes,
  createColumn('Body', ({segment}) => segment.roll?.cameraModel),
  createColumn('Body Serial', ({segment}) =>
    formatSerial(segment.roll?.cameraSerial ?? null),
  ),
  createColumn('Media', ({segment}) => segment.roll?.media),
  createColumn('Crew', ({source, segment}) =>
    getCrew(source, segment)
      .map(({role, name}) => `${role}: ${name}`)
      .join('; '),
  ),
];

/** A UK slate label does not show the scene, so the scene gets a column. */
const listPdfColumns = (clips: readonly Clip[]): Column<Clip>[] => [
  CLIP_COLUMNS.slate,
  ...(clips.some(({take}) => take.slateNumber !== null && take.scene !== null)
    ? [CLIP_COLUMNS.scene]
    : []),
  createColumn('Take', ({take}) => take.takeNumber ?? '–', 'take'),
  CLIP_COLUMNS.clip,
  CLIP_COLUMNS.lens,
  createSettingColumn(
    'Set · Serial',
    ({lens}) =>
      lens && joinParts(formatLensSet(lens), formatSerial(lens.serial)),
  ),
  ...listSettingColumns(CLIP_COLUMNS.tilt),
  CLIP_COLUMNS.notes,
];

const getRowStyle = ({take}: Clip): RowStyle => ({
  groupKey: getSlateKey(take),
  flagText: getFlagCodes(take).join(' · '),
  isCircled: take.circled,
  isFalseClip: take.takeNumber === null,
});

const ROLL_STATUS_TEXTS = {open: 'Roll open', closed: 'Roll complete'};

/** A day's report must not read as the whole roll when later clips exist. */
const formatRollStatus = ({roll, nextDay}: RollSegment): string => {
  if (nextDay) {
    return `Roll continues on Day ${formatDayNumber(nextDay)}`;
  }
  return roll ? ROLL_STATUS_TEXTS[roll.status] : '';
};

const buildRollSection = (
  {source, selection}: ReportFile,
  segment: RollSegment,
): ReportSection => {
  const {day, camera, roll, previousDay, clipCount, takeCount, circledCount} =
    segment;
  const clips = listClips(source, [segment]);
  const circledOnlyText = selection.isCircledOnly ? 'Circled takes only' : null;
  const circledLabels = clips
    .filter(({take}) => take.circled)
    .map(({take}) => formatSlateAndTake(take));
  return {
    title: joinParts('Camera Report', circledOnlyText),
    badges: [
      {label: 'Day', value: `${day?.dayNumber ?? '–'}`},
      {label: 'Camera', value: camera?.letter ?? '–'},
      {label: 'Roll', value: roll?.code ?? '–'},
    ],
    details: [
      {label: 'Date', value: day ? formatShootDate(day.date) : ''},
      {label: 'Unit', value: day?.unitName ?? ''},
      {
        label: 'Body',
        value: roll
          ? joinParts(roll.cameraModel, formatSerial(roll.cameraSerial))
          : '',
      },
      {label: 'Media', value: roll?.media ?? ''},
      {
        label: 'Roll continued from',
        value: previousDay ? `Day ${formatDayNumber(previousDay)}` : '',
      },
      ...getCrew(source, segment).map(({role, name}) => ({
        label: role,
        value: name,
      })),
    ],
    table: createTable(listPdfColumns(clips), clips, getRowStyle),
    totals: [
      createTotal(clipCount, 'clip'),
      createTotal(takeCount, 'take'),
      {
        value: `${circledCount}`,
        label:
          circledCount > 0 ? `circled: ${circledLabels.join(', ')}` : 'circled',
      },
    ],
    status: formatRollStatus(segment),
    scope: joinParts(
      day && `Day ${formatDayNumber(day)}`,
      roll && `Roll ${roll.code}`,
      circledOnlyText,
    ),
  };
};

export const buildCameraReportSections = (file: ReportFile): ReportSection[] =>
  file.segments.map(segment => buildRollSection(file, segment));

export const buildCameraReportTable = (
  source: ReportSource,
  segments: readonly RollSegment[],
): Table => createTable(CSV_COLUMNS, listClips(source, segments));
