/** A take with every field set, and the rows that it refers to. */
import {
  buildCrewMember,
  buildFilter,
  buildLens,
  buildLut,
  buildProjectRows,
  buildRoll,
  buildTake,
} from './builders';
import {readCsv} from './readReports';
import {buildPdfResources, planSingleFile} from './reportFiles';
import type {RowSet} from './rowSet';
import type {ReportFormat, ReportSelection} from '../../domain/reportOptions';
import type {Take} from '../../domain/rows';
import {renderReportFile} from '../../reports/renderReportFile';

const LOG_TIME = new Date(2026, 0, 14, 9, 5, 7).getTime();

export const buildFullTake = (overrides: Partial<Take> = {}): Take =>
  buildTake({
    episode: '1',
    scene: '12',
    setupSuffix: 'E',
    takeNumber: 3,
    clipNumber: 7,
    lensId: 'prime',
    filterIds: ['nd', 'bpm'],
    lutId: 'lut',
    stop: 'T2.8 ⅓',
    focusM: 1.9812,
    isFocusInfinite: true,
    heightCm: 127,
    tilt: '−5°',
    fps: 23.976,
    shutter: '172.8°',
    iso: 800,
    whiteBalanceK: 5600,
    circled: true,
    notes: 'Best, "by far"\nKeep',
    createdAt: LOG_TIME,
    updatedAt: LOG_TIME,
    ...overrides,
  });

export const buildFixtureRows = (
  takes: Take[],
  overrides: RowSet = {},
): RowSet =>
  buildProjectRows({
    rolls: [
      buildRoll({
        cameraModel: 'ALEXA 35',
        cameraSerial: '062051',
        media: 'Codex',
        crewMemberIds: ['ac'],
      }),
    ],
    lenses: [
      buildLens({id: 'prime', setName: 'Set 2', make: 'S4', serial: '004512'}),
      buildLens({id: 'match', setName: 'Set 10', serial: '9'}),
      buildLens({id: 'zoom', setName: 'Zooms', focalMm: 24, focalMaxMm: 290}),
    ],
    filters: [
      buildFilter({id: 'nd'}),
      buildFilter({id: 'bpm', name: 'BPM 1/4'}),
    ],
    luts: [buildLut({id: 'lut'})],
    crew: [buildCrewMember({id: 'ac'})],
    takes,
    ...overrides,
  });

export const renderSingleFile = (
  rows: RowSet,
  format: ReportFormat,
  selection?: Partial<ReportSelection>,
): Promise<Uint8Array> =>
  renderReportFile(
    planSingleFile(rows, format, selection),
    buildPdfResources(),
  );

export const renderTakeRecord = async (
  overrides: Partial<Take>,
  format: ReportFormat,
): Promise<Record<string, string> | undefined> =>
  readCsv(
    await renderSingleFile(
      buildFixtureRows([buildFullTake(overrides)]),
      format,
    ),
  )[0];

export const renderTakeText = async (format: ReportFormat): Promise<string> =>
  Buffer.from(
    await renderSingleFile(
      buildFixtureRows([buildFullTake({notes: ''})]),
      format,
    ),
  ).toString();
