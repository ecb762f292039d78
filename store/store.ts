import {configureStore} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistReducer, persistStore} from 'redux-persist';
import type {Storage} from 'redux-persist';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {Services} from '../services/Services';
import {readText} from '../sync/UserStorage';
import {rootReducer} from './rootReducer';
import {dayLoaded, projectCommitted, projectLoaded} from './rows';
import {createSessionHolder} from './sessionHolder';
import type {AppStore, ThunkContext} from './types';

const adaptStorage = (storage: KeyValueStorage): Storage => ({
  getItem: (key: string) => readText(storage, key),
  setItem: (key: string, value: string) => storage.setMany({[key]: value}),
  removeItem: (key: string) => storage.removeMany([key]),
});

export const createStore = (services: Services): AppStore => {
  const sessionHolder = createSessionHolder();
  const extraArgument: ThunkContext = {...services, sessionHolder};
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'settings',
        version: 1,
        storage: adaptStorage(services.storage),
        whitelist: ['preferences', 'subscription'],
        // The default timeout would replace slow-loading values with defaults.
        timeout: 0,
        writeFailHandler: error => services.crashReporter.reportError(error),
      },
      rootReducer,
    ),
    // The development checks would visit every take on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: {ignoredPaths: ['rows']},
        serializableCheck: {
          ignoredPaths: ['rows'],
          ignoredActions: [
            FLUSH,
            PERSIST,
            projectLoaded.type,
            projectCommitted.type,
            dayLoaded.type,
          ],
        },
      }),
  });
  // A session starts only after rehydration, which would overwrite its state.
  sessionHolder.runSerially(
    () => new Promise<void>(resolve => persistStore(store, null, resolve)),
  );
  return store;
};
