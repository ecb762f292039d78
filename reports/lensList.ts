import {groupLensesBySet} from '../domain/library';
import type {Lens} from '../domain/rows';
import {formatFocalLength} from '../domain/takeLabels';
import {CLIP_COLUMNS, CSV_POSITION_COLUMNS} from './clipColumns';
import {listClips} from './clips';
import type {Clip} from './clips';
import {buildListSection, formatDayNumber} from './listSection';
import type {ReportFile} from './planReport';
import {createColumn, createTable, createTotal} from './table';
import type {Column, ProgressListener, ReportSection, Table} from './table';

interface LensClips {
  /** By set and focal length; the takes with no lens are last. */
  clips: Clip[];
  /** The lenses that have a clip. Sets that differ only in case share a name. */
  setNameByLens: Map<Lens | null, string>;
}

const sortClipsByLens = async (
  {source, segments}: ReportFile,
  onProgress: ProgressListener,
): Promise<LensClips> => {
  const clipsByLens = new Map<Lens | null, Clip[]>();
  for (const segment of segments) {
    for (const clip of listClips(source, [segment])) {
      const clips = clipsByLens.get(clip.lens) ?? [];
      clips.push(clip);
      clipsByLens.set(clip.lens, clips);
    }
    await onProgress(0);
  }
  const usedLenses = [...clipsByLens.keys()].filter(lens => lens !== null);
  const setNameByLens = new Map<Lens | null, string>(
    groupLensesBySet(usedLenses).flatMap(({name, lenses}) =>
      lenses.map(lens => [lens, name]),
    ),
  );
  const clips = [...setNameByLens.keys(), null].flatMap(
    lens => clipsByLens.get(lens) ?? [],
  );
  return {clips, setNameByLens};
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

export const buildLensListSections = async (
  file: ReportFile,
  onProgress: ProgressListener,
): Promise<ReportSection[]> => {
  const {clips, setNameByLens} = await sortClipsByLens(file, onProgress);
  const lensCount = setNameByLens.size;
  const table = createTable(PDF_COLUMNS, clips, ({lens, take}) => ({
    groupKey: lens?.id,
    heading: setNameByLens.get(lens) ?? 'No lens',
    isCircled: take.circled,
  }));
  return [
    buildListSection(file, 'Lens List', table, [
      {value: `${lensCount}`, label: lensCount === 1 ? 'lens' : 'lenses'},
      createTotal(file.takeCount, 'take'),
      {value: `${file.circledCount}`, label: 'circled'},
    ]),
  ];
};

export const buildLensListTable = async (
  file: ReportFile,
  onProgress: ProgressListener,
): Promise<Table> => {
  const {clips} = await sortClipsByLens(file, onProgress);
  return createTable(
    [...LENS_COLUMNS, ...CSV_POSITION_COLUMNS, ZOOM_COLUMN],
    clips,
  );
};
