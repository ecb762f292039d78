import isEqual from 'lodash/isEqual';
import type {LogState} from '../domain/logState';
import {isLiveRow} from '../domain/rows';
import type {TableRow} from '../domain/rows';
import {createYielder} from '../helpers/yieldToEventLoop';
import {getIndexKey, readIndexes} from './indexes';
import type {Manifest} from './manifest';
import {getProjectKeys} from './storageKeys';
import type {ProjectKeys, RowRef} from './storageKeys';
import {ABSENT_ROW, getVisibleRow} from './storedRow';
import type {StoredRow} from './storedRow';
import {decryptOrSkip} from './UserStorage';
import type {UserStorage} from './UserStorage';

/** A change of the version that screens show; `null` is an absent row. */
export interface RowChange extends RowRef {
  previous: TableRow | null;
  current: TableRow | null;
}

interface TrackedRow {
  ref: RowRef;
  initial: StoredRow;
  current: StoredRow;
}

/** Collects the changes to one project that go to storage in one `setMany`. */
export class ProjectTransaction {
  readonly projectId: string;
  readonly keys: ProjectKeys;
  manifest: Manifest;
  logState: LogState | null = null;
  /** Values to write besides rows, indexes and the manifest. */
  readonly entries: Record<string, string> = {};
  private readonly userStorage: UserStorage;
  private readonly trackedRows = new Map<string, TrackedRow>();
  private readonly yieldIfDue = createYielder();

  constructor(userStorage: UserStorage, projectId: string, manifest: Manifest) {
    this.userStorage = userStorage;
    this.projectId = projectId;
    this.keys = getProjectKeys(userStorage.userId, projectId);
    this.manifest = manifest;
  }

  /** Makes `refs` available to `getRow` and `setRow`. A corrupt row is absent. */
  async loadRows(refs: readonly RowRef[]): Promise<void> {
    const values = await this.userStorage.storage.getMany(
      refs.map(this.keys.getRowKey),
    );
    for (const ref of refs) {
      const key = this.keys.getRowKey(ref);
      if (!this.trackedRows.has(key)) {
        const stored =
          decryptOrSkip<StoredRow>(this.userStorage, values[key]) ?? ABSENT_ROW;
        this.trackedRows.set(key, {ref, initial: stored, current: stored});
        await this.yieldIfDue();
      }
    }
  }

  getRow(ref: RowRef): StoredRow {
    return this.getTrackedRow(ref).current;
  }

  setRow(ref: RowRef, stored: StoredRow): void {
    this.getTrackedRow(ref).current = stored;
    if (
      ref.table === 'projects' &&
      stored.server &&
      !this.manifest.isOnServer
    ) {
      this.updateManifest({isOnServer: true});
    }
  }

  updateManifest(patch: Partial<Manifest>): void {
    this.manifest = {...this.manifest, ...patch};
  }

  /**
   * Serialises the transaction. Call once, after every change. `storedLogState`
   * is the log state in storage, if known.
   */
  async prepareWrite(storedLogState?: LogState): Promise<RowChange[]> {
    const {cipher} = this.userStorage;
    const changes: RowChange[] = [];
    for (const [key, {ref, initial, current}] of this.trackedRows) {
      if (current !== initial) {
        this.entries[key] = cipher.encrypt(current);
        const change = {
          ...ref,
          previous: getVisibleRow(initial),
          current: getVisibleRow(current),
        };
        if (!isEqual(change.previous, change.current)) {
          changes.push(change);
        }
        await this.yieldIfDue();
      }
    }
    await this.updateIndexes(changes);
    // Most takes leave the log state as it is, and it is larger than a take.
    const isLogStateStored =
      changes.length > 0 && isEqual(this.logState, storedLogState);
    if (this.logState && !isLogStateStored) {
      this.entries[this.keys.logState] = cipher.encrypt(this.logState);
    }
    return changes;
  }

  private getTrackedRow(ref: RowRef): TrackedRow {
    const trackedRow = this.trackedRows.get(this.keys.getRowKey(ref));
    if (!trackedRow) {
      throw new Error(`loadRows was not called for ${ref.table}/${ref.id}`);
    }
    return trackedRow;
  }

  private async updateIndexes(changes: readonly RowChange[]): Promise<void> {
    const moves = changes
      .map(change => ({
        change,
        sourceKey: getIndexKey(this.keys, change.previous),
        targetKey: getIndexKey(this.keys, change.current),
      }))
      .filter(({sourceKey, targetKey}) => sourceKey !== targetKey);
    if (moves.length === 0) {
      return;
    }
    const indexKeys = new Set(
      moves.flatMap(({sourceKey, targetKey}) => [sourceKey, targetKey]),
    );
    const storedIndexes = await readIndexes(
      this.userStorage,
      this.projectId,
      [...indexKeys].filter(key => key !== null),
    );
    const indexes = new Map<string | null, Set<string>>();
    for (const [key, ids] of storedIndexes) {
      indexes.set(key, new Set(ids));
    }

    const dayIds = new Set<string>();
    for (const {change, sourceKey, targetKey} of moves) {
      indexes.get(sourceKey)?.delete(change.id);
      indexes.get(targetKey)?.add(change.id);
      for (const tableRow of [change.previous, change.current]) {
        if (tableRow?.table === 'takes' && isLiveRow(tableRow.row)) {
          dayIds.add(tableRow.row.dayId);
        }
      }
    }

    for (const key of storedIndexes.keys()) {
      this.entries[key] = JSON.stringify([...(indexes.get(key) ?? [])]);
    }
    if (dayIds.size > 0) {
      const takeCountsByDay = {...this.manifest.takeCountsByDay};
      for (const dayId of dayIds) {
        takeCountsByDay[dayId] =
          indexes.get(this.keys.getDayIndexKey(dayId))?.size ?? 0;
      }
      this.updateManifest({takeCountsByDay});
    }
  }
}
