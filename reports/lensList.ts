import groupBy from 'lodash/groupBy';
import {groupLensesBySet} from '../domain/library';
import {formatFocalLength} from '../domain/takeLabels';
import {CLIP_COLUMNS, CSV_POSITION_COLUMNS} from './clipColumns';
import {listClips} from './clips';
import type {Clip} from './clips';
import {buildListSection, formatDayNumber} from './listSection';
import type {ReportFile} from './planReport';
import {createColumn, createTable, createTotal} from './table';
import type {Column, ReportSection, Table} from './table';

/** One array a lens, by set and focal length; the takes with no lens are last. */
const groupClipsByLens = ({source, segments}: ReportFile): Clip[][] => {
  const clipsByLens = groupBy(
    listClips(source, segments),
    ({lens}) => lens?.id ?? '',
  );
  const lenses = groupLensesBySet(Object.values(source.tables.lenses)).flatMap(
    set => set.lenses,
  );
  return [...lenses.map(({id}) => id), '']
    .map(lensId => clipsByLens[lensId])
    .filter(clips => clips !== undefined);
};

const LENS_COLUMNS: readonly Column<Clip>[] = [
  {...CLIP_COLUMNS.lensSet, title: 'Set'},
  createColumn('Lens', ({lens}) => lens && formatFocalLength(lens), 'setting'),
  {...CLIP_COLUMNS.lensMake, title: 'Make'},
  {...CLIP_COLUMNS.lensSerial, title: 'Serial'},
];

const ZOOM_COLUMN = createColumn<Clip>('Zoom At', ({lens, take}) =>
  lens?.focalMaxMm && take.focalMm ? formatFocalLength(lens, take.focalMm) : '',
);

const PDF_COLUMNS: readonly Column<Clip>[] = [
  ...LENS_COLUMNS,
  CLIP_COLUMNS.slate,
  CLIP_COLUMNS.take,
  createColumn(
    'Day',
    ({segment}) => segment.day && formatDayNumber(segment.day),
  ),
  CLIP_COLUMNS.camera,
  CLIP_COLUMNS.roll,
  CLIP_COLUMNS.clip,
  ZOOM_COLUMN,
];

export const buildLensListSections = (file: ReportFile): ReportSection[] => {
  const clipsByLens = groupClipsByLens(file);
  const lensCount = clipsByLens.filter(([clip]) => clip?.lens).length;
  const table = createTable(
    PDF_COLUMNS,
    clipsByLens.flat(),
    ({lens, take}) => ({
      groupKey: lens?.id,
      heading: lens?.setName ?? 'No lens',
      isCircled: take.circled,
    }),
  );
  return [
    buildListSection(file, 'Lens List', table, [
      {value: `${lensCount}`, label: lensCount === 1 ? 'lens' : 'lenses'},
      createTotal(file.takeCount, 'take'),
      {value: `${file.circledCount}`, label: 'circled'},
    ]),
  ];
};

export const buildLensListTable = (file: ReportFile): Table =>
  createTable(
    [...LENS_COLUMNS, ...CSV_POSITION_COLUMNS, ZOOM_COLUMN],
    groupClipsByLens(file).flat(),
  );
