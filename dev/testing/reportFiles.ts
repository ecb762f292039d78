import {readFile} from 'node:fs/promises';
import path from 'node:path';
import keyBy from 'lodash/keyBy';
import {DEFAULT_REPORT_SELECTION} from '../../domain/reportOptions';
import type {ReportFormat, ReportSelection} from '../../domain/reportOptions';
import {createFontLibrary} from '../../reports/pdf/fontLibrary';
import type {PdfResources} from '../../reports/pdf/writePdf';
import {planReport} from '../../reports/planReport';
import type {ReportFile} from '../../reports/planReport';
import {createReportSource} from '../../reports/reportSource';
import type {ReportSource} from '../../reports/reportSource';
import {buildProject} from './builders';
import type {RowSet} from './rowSet';

export const readFontFile = (fileName: string): Promise<Uint8Array> =>
  readFile(path.join(__dirname, '../../assets/fonts', fileName));

export const buildPdfResources = (
  overrides: Partial<PdfResources> = {},
): PdfResources => ({
  fonts: createFontLibrary(readFontFile),
  logoJpeg: null,
  createdAt: Date.now(),
  ...overrides,
});

export const buildReportSource = (rows: RowSet): ReportSource =>
  createReportSource(rows.projects?.[0] ?? buildProject(), {
    cameras: keyBy(rows.cameras, 'id'),
    rolls: keyBy(rows.rolls, 'id'),
    days: keyBy(rows.days, 'id'),
    lenses: keyBy(rows.lenses, 'id'),
    filters: keyBy(rows.filters, 'id'),
    luts: keyBy(rows.luts, 'id'),
    crew: keyBy(rows.crew, 'id'),
  });

export const planFiles = (
  rows: RowSet,
  formats: readonly ReportFormat[],
  selection: Partial<ReportSelection> = {},
): ReportFile[] =>
  planReport(
    buildReportSource(rows),
    rows.takes ?? [],
    {...DEFAULT_REPORT_SELECTION, ...selection},
    formats,
  ).files;

/** Throws unless `selection` gives exactly one file. */
export const planSingleFile = (
  rows: RowSet,
  format: ReportFormat,
  selection: Partial<ReportSelection> = {},
): ReportFile => {
  const [file, ...otherFiles] = planFiles(rows, [format], selection);
  if (!file || otherFiles.length > 0) {
    throw new Error(`selection ${JSON.stringify(selection)} is not one file`);
  }
  return file;
};
