import type {ColumnKind, Table, TableRow} from '../table';
import {allocateColumnWidths} from './columnWidths';
import type {GlyphSource} from './glyphSource';
import {getTextWidth, layoutText} from './layoutText';
import type {TextLine, TextSpan} from './layoutText';
import {TEXT_STYLES} from './theme';

export const CELL_PADDING = 4;
export const RING_DIAMETER = 15;

export interface ColumnLayout {
  kind: ColumnKind;
  x: number;
  /** The width of the text, without the padding. */
  width: number;
  titleLines: TextLine[];
  /** Wrapped lines, memoised because most cells repeat the row above. */
  getLines: (text: string, isBold: boolean, flagText?: string) => TextLine[];
}

export interface TableLayout {
  columns: ColumnLayout[];
  rows: TableRow[];
}

interface MeasuredColumn {
  kind: ColumnKind;
  titleSpan: TextSpan;
  naturalWidth: number;
  /** Each distinct text of the column, unwrapped, in its widest style. */
  unwrappedLines: Map<string, TextLine[]>;
}

/** Measuring stops at this width: a column that reaches it has to wrap. */
const MAX_MEASURED_WIDTH = 400;
const ROWS_PER_CHUNK = 20;

const isWidestInBold = (kind: ColumnKind): boolean =>
  kind === 'setting' || kind === 'take';

export const createCellSpans = (
  text: string,
  isBold: boolean,
  flagText = '',
): TextSpan[] => [
  ...(flagText ? [{text: `${flagText} `, style: TEXT_STYLES.cellBold}] : []),
  {text, style: isBold ? TEXT_STYLES.cellBold : TEXT_STYLES.cell},
];

const measureRows = async (
  glyphSource: GlyphSource,
  columns: readonly MeasuredColumn[],
  rows: readonly TableRow[],
): Promise<void> => {
  const newTexts = columns.map(({unwrappedLines}, index) => {
    const texts = new Set(rows.map(({cells}) => cells[index] ?? ''));
    return [...texts].filter(text => !unwrappedLines.has(text));
  });
  await glyphSource.loadFonts([
    ...newTexts.flat(),
    ...rows.map(({style}) => style.heading ?? ''),
  ]);
  columns.forEach((column, index) => {
    for (const text of newTexts[index] ?? []) {
      if (column.naturalWidth < MAX_MEASURED_WIDTH) {
        const lines = layoutText(
          glyphSource,
          createCellSpans(text, isWidestInBold(column.kind)),
        );
        column.unwrappedLines.set(text, lines);
        column.naturalWidth = Math.max(
          column.naturalWidth,
          getTextWidth(lines),
        );
      }
    }
  });
};

const createLineGetter = (
  glyphSource: GlyphSource,
  {kind, unwrappedLines}: MeasuredColumn,
  width: number,
): ColumnLayout['getLines'] => {
  const fittingLines = new Map(
    [...unwrappedLines].filter(([, lines]) => getTextWidth(lines) <= width),
  );
  const [boldCache, regularCache] = isWidestInBold(kind)
    ? [fittingLines, new Map<string, TextLine[]>()]
    : [new Map<string, TextLine[]>(), fittingLines];
  return (text, isBold, flagText) => {
    if (flagText) {
      return layoutText(
        glyphSource,
        createCellSpans(text, isBold, flagText),
        width,
      );
    }
    const cache = isBold ? boldCache : regularCache;
    let lines = cache.get(text);
    if (!lines) {
      lines = layoutText(glyphSource, createCellSpans(text, isBold), width);
      cache.set(text, lines);
    }
    return lines;
  };
};

/** The least width that notes ask for, so that flags and short notes fit a line. */
const MIN_WIDTHS: Partial<Record<ColumnKind, number>> = {
  notes: 110,
  take: RING_DIAMETER,
};

/** Formats every row, loads the fonts that they need and sizes the columns. */
export const layoutTable = async (
  glyphSource: GlyphSource,
  table: Table,
  {left, width: totalWidth}: {left: number; width: number},
  onRowsMeasured: (rowCount: number) => Promise<void>,
): Promise<TableLayout> => {
  const measuredColumns = table.columns.map(({title, kind}): MeasuredColumn => {
    const titleSpan = {text: title.toUpperCase(), style: TEXT_STYLES.label};
    const titleWidth = getTextWidth(layoutText(glyphSource, [titleSpan]));
    const naturalWidth = Math.max(titleWidth, MIN_WIDTHS[kind] ?? 0);
    return {kind, titleSpan, naturalWidth, unwrappedLines: new Map()};
  });

  const rows: TableRow[] = [];
  let measuredCount = 0;
  for (const row of table.iterateRows()) {
    rows.push(row);
    if (rows.length % ROWS_PER_CHUNK === 0 || rows.length === table.rowCount) {
      await measureRows(
        glyphSource,
        measuredColumns,
        rows.slice(measuredCount),
      );
      measuredCount = rows.length;
      await onRowsMeasured(measuredCount);
    }
  }

  const widths = allocateColumnWidths(
    measuredColumns.map(({naturalWidth, kind}) => ({
      naturalWidth: naturalWidth + 2 * CELL_PADDING,
      isNotes: kind === 'notes',
    })),
    totalWidth,
  );
  let nextX = left + CELL_PADDING;
  const columns = measuredColumns.map((column, index): ColumnLayout => {
    const x = nextX;
    nextX += widths[index] ?? 0;
    const width = nextX - x - 2 * CELL_PADDING;
    return {
      kind: column.kind,
      x,
      width,
      titleLines: layoutText(glyphSource, [column.titleSpan], width),
      getLines: createLineGetter(glyphSource, column, width),
    };
  });
  return {columns, rows};
};
