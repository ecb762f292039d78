import type {Take} from '../domain/rows';
import {buildCameraReportTable} from './cameraReport';
import {createReportSource} from './reportSource';
import type {ReportProject, ReportTables} from './reportSource';
import {groupIntoSegments} from './segments';
import type {ProgressListener} from './table';
import {CSV_DIALECTS, writeCsv} from './writeCsv';

/** A Camera Report CSV of any `takes`. A row missing from `tables` prints blank. */
export const renderTakesCsv = (
  project: ReportProject,
  tables: ReportTables,
  takes: readonly Take[],
  onProgress: ProgressListener = async () => {},
): Promise<Uint8Array> => {
  const source = createReportSource(project, tables);
  const table = buildCameraReportTable(
    source,
    groupIntoSegments(source, takes),
  );
  return writeCsv(table, CSV_DIALECTS.csv, onProgress);
};
