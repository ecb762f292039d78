import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import type {Project, ProjectTables, TableRow, Take} from '../domain/rows';
import {buildReportFileName} from '../reports/fileName';
import {renderTakesCsv} from '../reports/takesCsv';
import {readRows} from '../sync/readRows';
import type {RowRef} from '../sync/storageKeys';
import {
  readUnsyncedRecords,
  removeUnsyncedRecords,
} from '../sync/unsyncedTakes';
import type {UnsyncedRecord} from '../sync/unsyncedTakes';
import {addStoredRows, compareTakes, EMPTY_PROJECT_ROWS} from './projectRows';
import {requireSession} from './sessionHolder';
import type {AppThunk} from './types';

/** One project's takes that could not reach the server. */
export interface UnsyncedTakeSet extends Pick<
  UnsyncedRecord,
  'reason' | 'keptAt'
> {
  project: Project;
  tables: ProjectTables;
  takes: Take[];
  recordIds: string[];
}

/** `records` is oldest first, so the latest copy of each row wins. */
const mergeRecords = (records: UnsyncedRecord[]): UnsyncedTakeSet[] => {
  const latest = records[records.length - 1];
  const {project, tables} = addStoredRows(EMPTY_PROJECT_ROWS, {
    rows: records.flatMap(({relatedRows}) => relatedRows),
    unreadableRows: [],
  });
  if (!latest || !project) {
    return [];
  }
  const takesById = keyBy(
    records.flatMap(({takes}) => takes),
    'id',
  );
  return [
    {
      project,
      tables,
      takes: Object.values(takesById).sort(compareTakes),
      reason: latest.reason,
      keptAt: latest.keptAt,
      recordIds: records.map(({id}) => id),
    },
  ];
};

export const loadUnsyncedTakes =
  (recordIds: readonly string[]): AppThunk<Promise<UnsyncedTakeSet[]>> =>
  async (_dispatch, _getState, {sessionHolder}) => {
    const {rowStore} = requireSession(sessionHolder);
    const records = await readUnsyncedRecords(rowStore.userStorage, recordIds);
    return Object.values(groupBy(records, 'projectId')).flatMap(mergeRecords);
  };

/** Resolves to false when the user cancels the save dialog. */
export const saveUnsyncedTakes =
  ({project, tables, takes}: UnsyncedTakeSet): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, {files}) => {
    const name = buildReportFileName({
      projectName: project.name,
      title: 'Unsynced',
      dayNumber: null,
      extension: 'csv',
    });
    const bytes = await renderTakesCsv(project, tables, takes);
    const file = await files.writeCacheFile(name, 'text/csv', bytes);
    return (await files.saveToDevice([file])) > 0;
  };

export const deleteUnsyncedTakes =
  ({recordIds}: UnsyncedTakeSet): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {sessionHolder}) =>
    removeUnsyncedRecords(requireSession(sessionHolder).rowStore, recordIds);

export const loadRefusedRows =
  (projectId: string, refs: readonly RowRef[]): AppThunk<Promise<TableRow[]>> =>
  async (_dispatch, _getState, {sessionHolder}) => {
    const {rowStore} = requireSession(sessionHolder);
    return (await readRows(rowStore.userStorage, projectId, refs)).rows;
  };
