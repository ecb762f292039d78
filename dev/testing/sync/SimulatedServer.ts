import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import {MAX_LENGTH} from '../../../domain/limits';
import {isLiveRow, OWNER_ONLY_TABLES} from '../../../domain/rows';
import type {Project, TableRow, Take} from '../../../domain/rows';
import {MEMBERSHIP_FIELDS} from '../../../domain/rowSchemas';
import {RequestDeniedError} from '../../../services/RemoteStore';
import type {RowQuery} from '../../../services/RemoteStore';

const MAX_CLOCK_LEAD_MS = 5 * 60_000;

export type ServerDocument = TableRow & {syncedAt: number};
export type Access = 'write' | 'read' | 'none';

const getPath = ({table, row}: TableRow): string =>
  `${row.projectId}/${table}/${row.id}_${row.ownerId}`;

/**
 * Firestore in memory, with the access and version checks of `firestore.rules`.
 * Of the field checks it has one, the length of a take's notes.
 */
export class SimulatedServer {
  readonly changeListeners = new Set<() => void>();
  /** Every accepted batch, in order. */
  readonly batches: (readonly TableRow[])[] = [];
  private readonly documents = new Map<string, ServerDocument>();

  /** Writes with no checks, as the Admin SDK does. */
  putRows(rows: readonly TableRow[], syncedAt = Date.now()): void {
    for (const tableRow of rows) {
      this.documents.set(getPath(tableRow), {...tableRow, syncedAt});
    }
    [...this.changeListeners].forEach(listener => listener());
  }

  setAccess(projectId: string, userId: string, access: Access): void {
    const project = this.findProject(projectId);
    if (!project) {
      throw new Error(`Project ${projectId} is not on the server`);
    }
    const row = {
      ...project,
      isShared: access !== 'none',
      memberIds: access === 'none' ? [] : [userId],
      writerIds: access === 'write' ? [userId] : [],
    };
    this.putRows([{table: 'projects', row}]);
  }

  writeRows(userId: string, rows: readonly TableRow[], syncedAt: number): void {
    if (!rows.every(tableRow => this.canWrite(userId, tableRow))) {
      throw new RequestDeniedError(`${userId} cannot write the batch`);
    }
    this.batches.push(rows);
    this.putRows(
      rows.map(tableRow => this.keepMembership(tableRow)),
      syncedAt,
    );
  }

  listProjects(userId: string): Project[] {
    return this.getProjects().filter(
      ({ownerId, memberIds}) =>
        ownerId === userId || memberIds.includes(userId),
    );
  }

  queryRows(
    userId: string,
    {projectId, table, minSyncedAt}: RowQuery,
  ): ServerDocument[] {
    this.assertCanRead(userId, projectId);
    const documents = [...this.documents.values()].filter(
      document =>
        document.table === table &&
        document.row.projectId === projectId &&
        document.syncedAt >= minSyncedAt,
    );
    return sortBy(documents, 'syncedAt', getPath);
  }

  getVersion(userId: string, tableRow: TableRow): ServerDocument | undefined {
    this.assertCanRead(userId, tableRow.row.projectId);
    return this.documents.get(getPath(tableRow));
  }

  /** Every user's version of every take. */
  getTakes(): Take[] {
    return [...this.documents.values()].flatMap(document =>
      document.table === 'takes' ? [document.row] : [],
    );
  }

  findProject(projectId: string): Project | undefined {
    return this.getProjects().find(({id}) => id === projectId);
  }

  private getProjects(): Project[] {
    return [...this.documents.values()].flatMap(document =>
      document.table === 'projects' ? [document.row] : [],
    );
  }

  private keepMembership(tableRow: TableRow): TableRow {
    const stored = this.findProject(tableRow.row.projectId);
    return tableRow.table === 'projects' && stored
      ? {
          ...tableRow,
          row: {...stored, ...omit(tableRow.row, MEMBERSHIP_FIELDS)},
        }
      : tableRow;
  }

  private assertCanRead(userId: string, projectId: string): void {
    const project = this.listProjects(userId).find(({id}) => id === projectId);
    if (!project || (project.ownerId !== userId && !isLiveRow(project))) {
      throw new RequestDeniedError(`${userId} cannot read ${projectId}`);
    }
  }

  private canWrite(userId: string, tableRow: TableRow): boolean {
    const {table, row} = tableRow;
    const project = this.findProject(row.projectId);
    const hasPermission = project
      ? project.ownerId === userId ||
        (isLiveRow(project) &&
          project.writerIds.includes(userId) &&
          !OWNER_ONLY_TABLES.includes(table))
      : table === 'projects';
    const storedRow = this.documents.get(getPath(tableRow))?.row;
    return (
      hasPermission &&
      row.ownerId === userId &&
      row.updatedAt >= (storedRow?.updatedAt ?? 0) &&
      row.updatedAt <= Date.now() + MAX_CLOCK_LEAD_MS &&
      (table !== 'takes' || row.notes.length <= MAX_LENGTH.notes)
    );
  }
}
