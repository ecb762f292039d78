import noop from 'lodash/noop';
import type {RowWrite, Take} from '../../../domain/rows';
import type {AuthUser} from '../../../services/AuthService';
import {selectAllTakes} from '../../../store/rowSelectors';
import {commitChanges, loadProjectTakes} from '../../../store/rowThunks';
import {requireSession} from '../../../store/sessionHolder';
import {
  closeSession,
  completeSignIn,
  restoreSession,
} from '../../../store/sessionThunks';
import {createStore} from '../../../store/store';
import {selectUnsyncedRecordIds} from '../../../store/syncStatus';
import type {AppStore} from '../../../store/types';
import {loadUnsyncedTakes} from '../../../store/unsyncedTakeThunks';
import {createFakeServices} from '../../fakes/createFakeServices';
import type {FakeServices} from '../../fakes/createFakeServices';
import {createFakeCustomToken} from '../../fakes/fakeServer';
import {PROJECT_ID} from '../builders';
import {SimulatedLink, waitFor} from './SimulatedLink';
import type {SimulatedServer} from './SimulatedServer';

/** A phone that runs the real store and sync engine, and can be killed. */
export class SimulatedDevice {
  readonly user: AuthUser;
  readonly link: SimulatedLink;
  /** These outlive a kill, as the phone's storage does. */
  readonly services: FakeServices;
  store: AppStore;
  getStorageLatencyMs: () => number = () => 0;
  private process = {isAlive: true, remainingWriteCount: Infinity};

  constructor(server: SimulatedServer, user: AuthUser) {
    this.user = user;
    this.link = new SimulatedLink(server, user.id);
    this.services = createFakeServices({
      remoteStore: this.link.createRemoteStore(),
    });
    this.services.serverFunctions.handlers.getServerTime = () =>
      this.link.sendRequest(() => ({serverTime: Date.now()}));
    this.store = this.createProcessStore();
  }

  isAlive(): boolean {
    return this.process.isAlive;
  }

  signIn(): Promise<void> {
    return this.store.dispatch(
      completeSignIn(createFakeCustomToken(this.user)),
    );
  }

  kill(): void {
    this.process.isAlive = false;
    this.store.dispatch(closeSession());
  }

  /** Kills the app right after its `writeCount`-th write, before it is confirmed. */
  killAfterWrites(writeCount: number): void {
    this.process.remainingWriteCount = writeCount;
  }

  restart(): Promise<void> {
    this.kill();
    this.process = {isAlive: true, remainingWriteCount: Infinity};
    this.store = this.createProcessStore();
    return this.store.dispatch(restoreSession());
  }

  /** Airplane mode: both the route and the reported network state change. */
  setOnline(isOnline: boolean): void {
    this.link.setReachable(isOnline);
    this.services.connectivity.setConnected(isOnline);
  }

  /**
   * Has the effect of changing the phone's clock by `errorMs`: the stored
   * offset is wrong by that much until it is measured again.
   */
  setClockError(errorMs: number): Promise<void> {
    return this.store.dispatch((_dispatch, _getState, {sessionHolder}) =>
      requireSession(sessionHolder).account.updateRecord({
        clockOffsetMs: errorMs,
      }),
    );
  }

  writeRows(rows: RowWrite[]): Promise<void> {
    return this.store.dispatch(commitChanges(PROJECT_ID, () => ({rows})));
  }

  writeTakes(...takes: Take[]): Promise<void> {
    return this.writeRows(takes.map(row => ({table: 'takes', row})));
  }

  async readTakes(): Promise<Take[]> {
    await this.store.dispatch(loadProjectTakes(PROJECT_ID));
    return selectAllTakes(this.store.getState(), PROJECT_ID);
  }

  async readUnsyncedTakes(): Promise<Take[]> {
    const recordIds = selectUnsyncedRecordIds(this.store.getState());
    const takeSets = await this.store.dispatch(loadUnsyncedTakes(recordIds));
    return takeSets.flatMap(({takes}) => takes);
  }

  getProjectKeys(): string[] {
    return [...this.services.storage.entries.keys()].filter(key =>
      key.includes(`/projects/${PROJECT_ID}/`),
    );
  }

  /** A storage call of a killed process does nothing and never settles. */
  private createProcessStore(): AppStore {
    const {process} = this;
    const {storage} = this.services;
    const haltIfKilled = () => (process.isAlive ? null : new Promise(noop));
    const callStorage = async <Result>(
      call: () => Promise<Result>,
      isWrite: boolean,
    ): Promise<Result> => {
      await waitFor(this.getStorageLatencyMs());
      await haltIfKilled();
      const result = await call();
      if (isWrite && --process.remainingWriteCount === 0 && process.isAlive) {
        this.kill();
      }
      await haltIfKilled();
      return result;
    };
    return createStore({
      ...this.services,
      storage: {
        getMany: keys => callStorage(() => storage.getMany(keys), false),
        getAllKeys: () => callStorage(() => storage.getAllKeys(), false),
        setMany: entries => callStorage(() => storage.setMany(entries), true),
        removeMany: keys => callStorage(() => storage.removeMany(keys), true),
      },
    });
  }
}
