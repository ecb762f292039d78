import type {TableRow} from '../table';
import type {GlyphSource} from './glyphSource';
import {createCellSpans} from './layoutTable';
import type {ColumnLayout} from './layoutTable';
import {layoutText} from './layoutText';
import type {TextLine} from './layoutText';
import {INK} from './theme';

export interface Cell {
  column: ColumnLayout;
  lines: TextLine[];
  color: string;
}

/** A note of more lines may move under its row. */
const MAX_COLUMN_NOTE_LINE_COUNT = 6;
/** A note under its row starts at this column, clear of the slate and take. */
const WIDE_NOTE_COLUMN_INDEX = 2;
const EMPTY_LINE: TextLine = {runs: [], width: 0};

export const countLines = (cells: readonly Cell[]): number =>
  cells.reduce((count, {lines}) => Math.max(count, lines.length), 1);

const layoutCells = (
  columns: readonly ColumnLayout[],
  {cells, style}: TableRow,
  settings: (string | undefined)[],
): Cell[] =>
  columns.map((column, index) => {
    const text = cells[index] ?? '';
    if (column.kind !== 'setting') {
      const flagText = column.kind === 'notes' ? style.flagText : '';
      const lines = column.getLines(text, column.kind === 'take', flagText);
      return {column, lines, color: INK.text};
    }
    const isChanged = text !== settings[index];
    if (text !== '' || !style.isFalseClip) {
      settings[index] = text;
    }
    const color = isChanged ? INK.text : INK.secondary;
    return {column, lines: column.getLines(text, isChanged), color};
  });

/**
 * Updates `settings`, which holds the latest value of each column in the group.
 * A long note runs across the page under its row when that halves the height.
 */
export const layoutRow = (
  glyphSource: GlyphSource,
  columns: readonly ColumnLayout[],
  row: TableRow,
  settings: (string | undefined)[],
): Cell[] => {
  const cells = layoutCells(columns, row, settings);
  const note = cells.at(-1);
  if (
    note?.column.kind !== 'notes' ||
    note.lines.length <= MAX_COLUMN_NOTE_LINE_COUNT
  ) {
    return cells;
  }
  const otherCells = cells.slice(0, -1);
  const {x} = columns[WIDE_NOTE_COLUMN_INDEX] ?? note.column;
  const width = note.column.x + note.column.width - x;
  const spans = createCellSpans(
    row.cells.at(-1) ?? '',
    false,
    row.style.flagText,
  );
  const lines = [
    ...Array.from({length: countLines(otherCells)}, () => EMPTY_LINE),
    ...layoutText(glyphSource, spans, width),
  ];
  return 2 * lines.length <= note.lines.length
    ? [...otherCells, {...note, column: {...note.column, x, width}, lines}]
    : cells;
};
