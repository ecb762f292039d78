import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {joinParts} from '../domain/joinParts';
import type {Camera, Roll, Take} from '../domain/rows';
import {formatSlateLabel} from '../domain/slate';
import {formatClip, formatSerial} from '../domain/takeLabels';
import {compareClipOrder} from './clips';
import {buildListSection, formatDayNumber, formatRange} from './listSection';
import type {ReportFile} from './planReport';
import {createRowOrder, sumSegmentCounts} from './segments';
import type {RollSegment} from './segments';
import {createColumn, createTable, createTotal} from './table';
import type {Column, ReportSection, Table} from './table';

interface RollSummary {
  camera: Camera | null;
  roll: Roll | null;
  segments: RollSegment[];
  /** In clip order. */
  getTakes: () => Take[];
}

const listRollSummaries = ({source, segments}: ReportFile): RollSummary[] => {
  const getCameraIndex = createRowOrder(source.cameras);
  const getRollIndex = createRowOrder(source.rolls);
  const summaries = Object.values(
    groupBy(segments, ({camera, roll}) => `${camera?.id} ${roll?.id}`),
  ).map(rollSegments => ({
    camera: rollSegments[0]?.camera ?? null,
    roll: rollSegments[0]?.roll ?? null,
    segments: rollSegments,
    getTakes: once(() =>
      rollSegments.flatMap(({takes}) => takes).sort(compareClipOrder),
    ),
  }));
  return sortBy(summaries, [
    ({camera}) => getCameraIndex(camera),
    ({roll}) => getRollIndex(roll),
  ]);
};

/** `24, 24A` or `Ep 104: 24, 24A`; a spreadsheet would read `1/24` as a date. */
const formatSlates = (takes: readonly Take[]): string =>
  Object.entries(
    groupBy(takes, ({episode}) => (episode ? `Ep ${episode}: ` : '')),
  )
    .map(([prefix, episodeTakes]) => {
      const labels = episodeTakes.map(take =>
        formatSlateLabel({...take, episode: null}),
      );
      return prefix + uniq(labels).filter(Boolean).join(', ');
    })
    .join('; ');

const ROLL_STATUS_TEXTS = {open: 'Open', closed: 'Complete'};

const createRollColumn = createColumn<RollSummary>;

const ROLL_COLUMNS: readonly Column<RollSummary>[] = [
  createRollColumn('Roll', ({roll}) => roll?.code, 'setting'),
  createRollColumn('Body', ({roll}) => roll?.cameraModel, 'setting'),
  createRollColumn(
    'Serial',
    ({roll}) => roll && formatSerial(roll.cameraSerial),
    'setting',
  ),
  createRollColumn('Days', ({segments}) =>
    segments.flatMap(({day}) => (day ? formatDayNumber(day) : [])).join(', '),
  ),
  createRollColumn('Media', ({roll}) => roll?.media),
  createRollColumn(
    'Status',
    ({roll}) => roll && ROLL_STATUS_TEXTS[roll.status],
  ),
  createRollColumn('Clip Range', ({getTakes}) =>
    formatRange(getTakes().map(take => formatClip(take.clipNumber))),
  ),
  createRollColumn(
    'Clips',
    ({segments}) => sumSegmentCounts(segments).clipCount,
  ),
  createRollColumn(
    'Takes',
    ({segments}) => sumSegmentCounts(segments).takeCount,
  ),
  createRollColumn(
    'Circled',
    ({segments}) => sumSegmentCounts(segments).circledCount,
  ),
  createRollColumn('Slates', ({getTakes}) => formatSlates(getTakes()), 'notes'),
];

const formatCameraHeading = (camera: Camera | null): string =>
  camera
    ? joinParts(
        `Camera ${camera.letter}`,
        camera.model,
        formatSerial(camera.serial),
      )
    : 'No camera';

export const buildCameraListSections = (file: ReportFile): ReportSection[] => {
  const summaries = listRollSummaries(file);
  const table = createTable(ROLL_COLUMNS, summaries, ({camera}) => ({
    groupKey: camera?.id,
    heading: formatCameraHeading(camera),
  }));
  return [
    buildListSection(file, 'Camera List', table, [
      createTotal(summaries.length, 'roll'),
      createTotal(file.clipCount, 'clip'),
      createTotal(file.takeCount, 'take'),
      {value: `${file.circledCount}`, label: 'circled'},
    ]),
  ];
};

export const buildCameraListTable = (file: ReportFile): Table =>
  createTable(
    [createRollColumn('Camera', ({camera}) => camera?.letter), ...ROLL_COLUMNS],
    listRollSummaries(file),
  );
