import {
  selectCurrentPosition,
  selectLogSnapshot,
} from '../../store/logSelectors';
import type {CurrentPosition} from '../../store/logSelectors';
import type {Take, TakeSettings} from '../../domain/rows';
import {selectAllTakes} from '../../store/rowSelectors';
import type {AppDispatch} from '../../store/types';
import {buildProjectRows, PROJECT_ID} from './builders';
import {createTestStore} from './createTestStore';
import type {TestStore, TestStoreOptions} from './createTestStore';
import {buildSceneLogState} from './logBuilders';

export interface LogStore extends TestStore {
  dispatch: AppDispatch;
  getTakes(): Take[];
  getPosition(): CurrentPosition;
  getDraft(): TakeSettings | undefined;
}

const addLogReaders = ({store, services}: TestStore): LogStore => ({
  store,
  services,
  dispatch: store.dispatch,
  getTakes: () => selectAllTakes(store.getState(), PROJECT_ID),
  getPosition: () => selectCurrentPosition(store.getState(), PROJECT_ID),
  getDraft: () =>
    selectLogSnapshot(store.getState(), PROJECT_ID)?.position.current?.state
      .draft,
});

/** A test store that is on scene 24 unless `options` says otherwise. */
export const createLogStore = async (
  options: TestStoreOptions = {},
): Promise<LogStore> =>
  addLogReaders(
    await createTestStore({
      rows: buildProjectRows(),
      logState: buildSceneLogState(),
      ...options,
    }),
  );

/** Starts a new store on the same storage, with only the current day loaded. */
export const restartLogStore = async ({
  services,
}: TestStore): Promise<LogStore> =>
  addLogReaders(await createTestStore({services, user: null}));
