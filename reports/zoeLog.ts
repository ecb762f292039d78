import {formatISO} from 'date-fns/formatISO';
import {getSlateKey} from '../domain/slate';
import {formatFocalLength} from '../domain/takeLabels';
import {
  CLIP_COLUMNS,
  createEmptyColumn,
  createSettingColumn,
} from './clipColumns';
import {listClips} from './clips';
import type {Clip} from './clips';
import type {ReportFile} from './planReport';
import {
  convertToAscii,
  formatFlagsAndNotes,
  formatPlainTilt,
} from './postValues';
import {createColumn, createTable} from './table';
import type {Column, Table} from './table';

const appendUnit = (value: number | null, unit: string): string =>
  value === null ? '' : `${value}${unit}`;

const createAsciiColumn = (title: string, column: Column<Clip>): Column<Clip> =>
  createColumn(title, clip => convertToAscii(column.getText(clip)));

const formatDescription = ({take, lens}: Clip): string =>
  [
    take.slateNumber !== null && take.scene && `Scene ${take.scene}`,
    take.takeNumber !== null &&
      lens &&
      [lens.setName, lens.serial].filter(Boolean).join(' S/N '),
  ]
    .filter(Boolean)
    .join(', ');

export const buildZoeLogTable = ({source, segments}: ReportFile): Table => {
  const clips = listClips(source, segments);
  const slateStartTimes = new Map<string, number>();
  for (const {take} of clips) {
    const slateKey = getSlateKey(take);
    const startTime = slateStartTimes.get(slateKey) ?? Infinity;
    slateStartTimes.set(slateKey, Math.min(startTime, take.createdAt));
  }
  return createTable<Clip>(
    [
      {...CLIP_COLUMNS.slate, title: 'Scene'},
      CLIP_COLUMNS.date,
      CLIP_COLUMNS.camera,
      CLIP_COLUMNS.roll,
      CLIP_COLUMNS.take,
      createColumn('Clip', ({take}) => take.clipNumber),
      createColumn('Circled', ({take}) => `${take.circled}`),
      createSettingColumn(
        'Lens',
        ({take, lens}) =>
          lens &&
          convertToAscii(formatFocalLength(lens, take.focalMm)).replace(
            ' ',
            '',
          ),
      ),
      CLIP_COLUMNS.filters,
      createAsciiColumn('Stop', CLIP_COLUMNS.stop),
      createAsciiColumn('Focus', CLIP_COLUMNS.focus),
      createAsciiColumn('Lens Height', CLIP_COLUMNS.height),
      createSettingColumn('Color Temp', ({take}) =>
        appendUnit(take.whiteBalanceK, 'K'),
      ),
      createSettingColumn('FPS', ({take}) => appendUnit(take.fps, 'fps')),
      createSettingColumn('Shutter', ({take}) =>
        take.shutter?.replace('°', ' degrees'),
      ),
      createSettingColumn('ISO', ({take}) => appendUnit(take.iso, 'EI')),
      createEmptyColumn('Time Code'),
      createSettingColumn('Tilt', formatPlainTilt),
      {...CLIP_COLUMNS.lut, title: 'Lut'},
      ...['Aspect Ratio', 'Format', 'Resolution'].map(createEmptyColumn),
      createColumn('Description', formatDescription),
      createColumn('Notes', ({take}) => formatFlagsAndNotes(take)),
      createColumn('Origin Date', ({take}) =>
        formatISO(slateStartTimes.get(getSlateKey(take)) ?? take.createdAt),
      ),
      createColumn('Take Origin', ({take}) => formatISO(take.createdAt)),
    ],
    clips,
  );
};
