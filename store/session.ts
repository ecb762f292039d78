import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {AuthUser} from '../services/AuthService';

export interface SessionState {
  /** `failed`: the keychain or the storage could not be read at start. */
  status: 'starting' | 'signedOut' | 'signedIn' | 'failed';
  user: AuthUser | null;
  /** The project that Log, Reports and the slate bar show. */
  openProjectId: string | null;
}

const initialState: SessionState = {
  status: 'starting',
  user: null,
  openProjectId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<AuthUser>) {
      state.status = 'signedIn';
      state.user = action.payload;
    },
    signedOut: (): SessionState => ({...initialState, status: 'signedOut'}),
    startFailed(state) {
      state.status = 'failed';
    },
    projectOpened(state, action: PayloadAction<string | null>) {
      state.openProjectId = action.payload;
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectUser: state => state.user,
    selectOpenProjectId: state => state.openProjectId,
  },
});

export const {signedIn, signedOut, startFailed, projectOpened} =
  sessionSlice.actions;
export const {selectSessionStatus, selectUser, selectOpenProjectId} =
  sessionSlice.selectors;
