import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Connection, DownloadProgress} from '../sync/SyncContext';
import {catalogChanged, projectCommitted} from './rows';
import {signedOut} from './session';

export interface SyncState {
  connection: Connection;
  isNetworkConnected: boolean;
  /** By project id, during a first pull of more than one page of takes. */
  downloads: Record<string, DownloadProgress>;
  unsyncedRecordIds: string[];
}

const initialState: SyncState = {
  connection: 'connecting',
  isNetworkConnected: true,
  downloads: {},
  unsyncedRecordIds: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<Connection>) {
      state.connection = action.payload;
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
      if (!action.payload && state.connection !== 'signedOut') {
        state.connection = 'offline';
      }
    },
    downloadProgressed(
      state,
      {payload}: PayloadAction<{projectId: string; progress: DownloadProgress}>,
    ) {
      state.downloads[payload.projectId] = payload.progress;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(projectCommitted, (state, {payload}) => {
        if (!payload.manifest.isDownloading) {
          delete state.downloads[payload.projectId];
        }
      })
      .addCase(catalogChanged, (state, {payload}) => {
        state.unsyncedRecordIds = payload.unsyncedRecordIds;
      })
      .addCase(signedOut, () => initialState);
  },
});

export const {connectionChanged, networkChanged, downloadProgressed} =
  syncSlice.actions;
