import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {concatBytes} from '@noble/ciphers/utils.js';
import Papa from 'papaparse';
import type {ProgressListener, Table, TableColumn} from './table';

export interface CsvDialect {
  hasByteOrderMark: boolean;
  hasFinalLineBreak: boolean;
  /** A value that matches is written after an apostrophe. */
  escapePattern: RegExp;
  /** A value with a comma, a quote or a line break is always quoted. */
  isQuoted: (value: string, column: TableColumn | undefined) => boolean;
}

/** Text that a spreadsheet would evaluate. A plain negative number is safe. */
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;
/** Text that a spreadsheet would convert: `1/4` and `10-12` to dates, `12E3` to 12000. */
const CONVERTED_TEXT_PATTERN = /^\d+[-/Ee]\d+$/;

export const CSV_DIALECTS = {
  csv: {
    hasByteOrderMark: true,
    hasFinalLineBreak: true,
    escapePattern: new RegExp(
      `${FORMULA_PATTERN.source}|${CONVERTED_TEXT_PATTERN.source}`,
    ),
    isQuoted: () => false,
  },
  zoeLog: {
    hasByteOrderMark: false,
    hasFinalLineBreak: false,
    escapePattern: FORMULA_PATTERN,
    isQuoted: value => value !== '',
  },
  ves: {
    hasByteOrderMark: false,
    hasFinalLineBreak: true,
    escapePattern: FORMULA_PATTERN,
    isQuoted: (value, column) => value !== '' && column?.kind !== 'number',
  },
} satisfies Record<string, CsvDialect>;

const LINE_BREAK = '\r\n';
const ROWS_PER_CHUNK = 25;

export const writeCsv = async (
  {columns, rowCount, iterateRows}: Table,
  dialect: CsvDialect,
  onProgress: ProgressListener,
): Promise<Uint8Array> => {
  const header = Papa.unparse([columns.map(({title}) => title)], {
    quotes: (title: string) => dialect.isQuoted(title, undefined),
  });
  // Encoded chunk by chunk: a whole show at once would block the event loop.
  const chunks = [
    utf8fromStringLoose(
      (dialect.hasByteOrderMark ? Papa.BYTE_ORDER_MARK : '') + header,
    ),
  ];
  let rows: string[][] = [];
  let completedCount = 0;
  for (const {cells} of iterateRows()) {
    rows.push(cells);
    completedCount++;
    if (rows.length === ROWS_PER_CHUNK || completedCount === rowCount) {
      const text = Papa.unparse(rows, {
        newline: LINE_BREAK,
        escapeFormulae: dialect.escapePattern,
        quotes: (value: string, index: number) =>
          dialect.isQuoted(value, columns[index]),
      });
      chunks.push(utf8fromStringLoose(LINE_BREAK + text));
      rows = [];
      await onProgress(completedCount / rowCount);
    }
  }
  const ending = dialect.hasFinalLineBreak ? LINE_BREAK : '';
  return concatBytes(...chunks, utf8fromStringLoose(ending));
};
