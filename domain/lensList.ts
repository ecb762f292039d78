import Papa from 'papaparse';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import {parseFocalRange, parseLensDescription} from './focalLength';
import {getLensKey, normalizeName, normalizeSerial} from './library';
import type {LensValues} from './library';
import {findLensColumns} from './lensListColumns';
import type {LensColumns} from './lensListColumns';
import {MAX_LENGTH, MAX_PASTE_LENGTH, MAX_PASTE_ROWS} from './limits';

export type LensListErrorReason =
  | 'pasteTooLarge'
  | 'tooManyRows'
  | 'missingHeader'
  | 'unclosedQuote'
  | 'extraCells'
  | 'missingFocalLength'
  | 'invalidFocalLength'
  | 'missingSetName'
  | 'nameTooLong'
  | 'serialTooLong'
  | 'roundedSerial'
  | 'repeatedLens';

export interface LensListError {
  /** Counted from 1, as in the spreadsheet; `null` if the whole paste fails. */
  rowNumber: number | null;
  reason: LensListErrorReason;
  /** The cells of the row, for display. */
  rowText: string;
}

export interface LensList {
  lenses: LensValues[];
  errors: LensListError[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
/** The header row has to lie within this many rows and characters. */
const MAX_HEADER_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 10_000;
/** Parsing stops here, empty rows included, so a huge paste is refused quickly. */
const MAX_PARSED_ROW_COUNT = MAX_PASTE_ROWS * 5;
/** A spreadsheet displays a long number as `1.23457E+11` and loses digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,]\d+E\+\d+$/i;

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: LensColumns;
}

/** The delimiter that finds the most known columns in one row wins. */
const findHeader = (text: string): Header | undefined => {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: MAX_HEADER_ROW_COUNT,
    }).data.flatMap((cells, rowIndex) => {
      const columns = findLensColumns(cells);
      return columns ? [{delimiter, rowIndex, cells, columns}] : [];
    }),
  );
  return maxBy(candidates, ({columns}) => Object.keys(columns).length);
};

const parseLensRow = (
  cells: string[],
  {columns, cells: headerCells}: Header,
  defaultSetName: string,
  seriesColumn: 'series' | 'model',
): LensValues | LensListErrorReason => {
  const getCell = (column: keyof LensColumns): string =>
    normalizeName(cells[columns[column] ?? -1] ?? '');
  // An unquoted `9,5` in a comma-separated list shifts every later cell.
  if (cells.slice(headerCells.length).some(cell => cell.trim() !== '')) {
    return 'extraCells';
  }
  if (getCell('focal') === '') {
    return 'missingFocalLength';
  }
  const focalMaxText = getCell('focalMax').replace(/^(?:[-–—]|n\/a)$/i, '');
  const description = parseLensDescription(getCell('focal'));
  const range =
    description?.range ??
    parseFocalRange([getCell('focal'), focalMaxText].filter(Boolean).join('-'));
  if (range === null) {
    return 'invalidFocalLength';
  }
  const series = getCell(seriesColumn) || getCell('series') || getCell('model');
  const make =
    normalizeName(`${getCell('make')} ${series}`) ||
    normalizeName(description?.name ?? '');
  const setName =
    getCell('set') ||
    defaultSetName ||
    getCell('series') ||
    getCell('make') ||
    (description ? make : '');
  const serial = normalizeSerial(getCell('serial'));
  if (setName === '') {
    return 'missingSetName';
  }
  if (setName.length > MAX_LENGTH.name || make.length > MAX_LENGTH.name) {
    return 'nameTooLong';
  }
  if (serial !== null && serial.length > MAX_LENGTH.serial) {
    return 'serialTooLong';
  }
  if (serial !== null && SCIENTIFIC_NOTATION_PATTERN.test(serial)) {
    return 'roundedSerial';
  }
  return {setName, ...range, make: make || null, serial};
};

const rejectPaste = (reason: LensListErrorReason): LensList => ({
  lenses: [],
  errors: [{rowNumber: null, reason, rowText: ''}],
});

/**
 * Parses cells pasted from a spreadsheet. A row without a set name takes
 * `defaultSetName`, or else its series or make.
 */
export const parseLensList = (text: string, defaultSetName = ''): LensList => {
  if (text.length > MAX_PASTE_LENGTH) {
    return rejectPaste('pasteTooLarge');
  }
  if (text.trim() === '') {
    return {lenses: [], errors: []};
  }
  const unixText = text.trimEnd().replace(/\r\n?/g, '\n');
  const header = findHeader(unixText);
  if (!header) {
    return rejectPaste('missingHeader');
  }
  const table = Papa.parse<string[]>(unixText, {
    delimiter: header.delimiter,
    preview: MAX_PARSED_ROW_COUNT,
  });
  const rows = table.data
    .map((cells, rowIndex) => ({cells, rowIndex}))
    .slice(header.rowIndex + 1)
    .filter(({cells}) => cells.some(cell => cell.trim() !== ''))
    // A list that spans pages repeats its header row.
    .filter(({cells}) => !isEqual(cells, header.cells));
  if (table.meta.truncated || rows.length > MAX_PASTE_ROWS) {
    return rejectPaste('tooManyRows');
  }

  const misquotedRowIndexes = new Set(table.errors.map(({row}) => row));
  const lensesByKey = new Map<string, LensValues>();
  const errors: LensListError[] = [];
  const parseRow = (cells: string[]): LensValues | LensListErrorReason => {
    const setName = normalizeName(defaultSetName);
    const lens = parseLensRow(cells, header, setName, 'series');
    // Only its model tells a 55 mm macro from the 55 mm of the same series.
    return typeof lens !== 'string' && lensesByKey.has(getLensKey(lens))
      ? parseLensRow(cells, header, setName, 'model')
      : lens;
  };
  for (const {cells, rowIndex} of rows) {
    const addError = (reason: LensListErrorReason): void => {
      const rowText = cells.map(normalizeName).filter(Boolean).join(' · ');
      errors.push({rowNumber: rowIndex + 1, reason, rowText});
    };
    const result = misquotedRowIndexes.has(rowIndex)
      ? 'unclosedQuote'
      : parseRow(cells);
    if (typeof result === 'string') {
      addError(result);
    } else if (lensesByKey.has(getLensKey(result))) {
      addError('repeatedLens');
    } else {
      lensesByKey.set(getLensKey(result), result);
    }
  }
  return {lenses: [...lensesByKey.values()], errors};
};
