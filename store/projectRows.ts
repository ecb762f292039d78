import findLast from 'lodash/findLast';
import isEmpty from 'lodash/isEmpty';
import {isLiveRow} from '../domain/rows';
import type {Project, ProjectTables, TableRow, Take} from '../domain/rows';
import {EMPTY_MANIFEST} from '../sync/manifest';
import type {Manifest} from '../sync/manifest';
import type {RowChange} from '../sync/ProjectTransaction';
import type {ReadResult} from '../sync/readRows';
import {isSameRow} from '../sync/storageKeys';
import type {RowRef} from '../sync/storageKeys';
import {getRowRef} from '../sync/storedRow';

/** One project's rows in memory. */
export interface ProjectRows {
  project: Project | null;
  /** `logoFiles` stays empty: a logo's bytes are read through `readLogo`. */
  tables: ProjectTables;
  /** Live takes of the loaded days, oldest first. */
  takesByDay: Record<string, Take[]>;
  /** For each roll, every loaded day that holds its takes, and possibly others. */
  dayIdsByRoll: Record<string, string[]>;
  manifest: Manifest;
  unreadableRows: RowRef[];
  /** Increases when a logo file is added or removed. */
  logoRevision: number;
}

export const EMPTY_PROJECT_ROWS: ProjectRows = {
  project: null,
  tables: {
    cameras: {},
    rolls: {},
    days: {},
    lenses: {},
    filters: {},
    luts: {},
    crew: {},
    recipients: {},
    templates: {},
    logoFiles: {},
  },
  takesByDay: {},
  dayIdsByRoll: {},
  manifest: EMPTY_MANIFEST,
  unreadableRows: [],
  logoRevision: 0,
};

export const isDayLoaded = (
  {takesByDay, manifest}: ProjectRows,
  dayId: string,
): boolean => dayId in takesByDay || !manifest.takeCountsByDay[dayId];

export const compareTakes = (first: Take, second: Take): number =>
  first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);

/** Returns `dayIdsByRoll` itself when it already covers `takes`. */
export const indexRollDays = (
  dayIdsByRoll: Record<string, string[]>,
  takes: readonly Take[],
): Record<string, string[]> => {
  const changedEntries: Record<string, string[]> = {};
  for (const {rollId, dayId} of takes) {
    const dayIds = changedEntries[rollId] ?? dayIdsByRoll[rollId] ?? [];
    if (!dayIds.includes(dayId)) {
      changedEntries[rollId] = [...dayIds, dayId];
    }
  }
  return isEmpty(changedEntries)
    ? dayIdsByRoll
    : {...dayIdsByRoll, ...changedEntries};
};

const applyTableChanges = (
  tables: ProjectTables,
  changes: readonly RowChange[],
): ProjectTables => {
  const changedTables: Record<string, Record<string, TableRow['row']>> = {};
  for (const {table, id, current} of changes) {
    if (table !== 'projects' && table !== 'takes' && table !== 'logoFiles') {
      const rowsById = (changedTables[table] ??= {...tables[table]});
      if (current) {
        rowsById[id] = current.row;
      } else {
        delete rowsById[id];
      }
    }
  }
  return isEmpty(changedTables) ? tables : {...tables, ...changedTables};
};

/** Skips the days that are not loaded; they get the change when they are read. */
const applyTakeChanges = (
  projectRows: ProjectRows,
  changes: readonly RowChange[],
): Record<string, Take[]> => {
  const changedIds = new Set<string>();
  const addedTakesByDay = new Map<string, Take[]>();
  for (const {id, previous, current} of changes) {
    for (const tableRow of [previous, current]) {
      if (tableRow?.table === 'takes') {
        const addedTakes = addedTakesByDay.get(tableRow.row.dayId) ?? [];
        if (tableRow === current && isLiveRow(tableRow.row)) {
          addedTakes.push(tableRow.row);
        }
        addedTakesByDay.set(tableRow.row.dayId, addedTakes);
        changedIds.add(id);
      }
    }
  }
  if (changedIds.size === 0) {
    return projectRows.takesByDay;
  }
  const takesByDay = {...projectRows.takesByDay};
  for (const [dayId, addedTakes] of addedTakesByDay) {
    if (isDayLoaded(projectRows, dayId)) {
      takesByDay[dayId] = (takesByDay[dayId] ?? [])
        .filter(({id}) => !changedIds.has(id))
        .concat(addedTakes)
        .sort(compareTakes);
    }
  }
  return takesByDay;
};

export const applyRowChanges = (
  projectRows: ProjectRows,
  changes: readonly RowChange[],
  manifest: Manifest,
): ProjectRows => {
  const projectRow = findLast(changes, {table: 'projects'})?.current;
  const hasLogoChanged = changes.some(({table}) => table === 'logoFiles');
  return {
    project:
      projectRow?.table === 'projects' ? projectRow.row : projectRows.project,
    tables: applyTableChanges(projectRows.tables, changes),
    takesByDay: applyTakeChanges(projectRows, changes),
    dayIdsByRoll: indexRollDays(
      projectRows.dayIdsByRoll,
      changes.flatMap(({current}) =>
        current?.table === 'takes' ? [current.row] : [],
      ),
    ),
    manifest,
    unreadableRows: projectRows.unreadableRows.filter(
      ref => !changes.some(change => isSameRow(change, ref)),
    ),
    logoRevision: projectRows.logoRevision + (hasLogoChanged ? 1 : 0),
  };
};

/** Adds rows that were read from storage. */
export const addStoredRows = (
  projectRows: ProjectRows,
  {rows, unreadableRows}: ReadResult,
  manifest = projectRows.manifest,
): ProjectRows => ({
  ...applyRowChanges(
    projectRows,
    rows.map(current => ({...getRowRef(current), previous: null, current})),
    manifest,
  ),
  unreadableRows: [...projectRows.unreadableRows, ...unreadableRows],
});
