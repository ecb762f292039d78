import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import {INITIAL_LOG_STATE} from '../domain/logState';
import type {LogState} from '../domain/logState';
import {catalogChanged, projectCommitted} from './rows';
import {signedOut} from './session';

/** By project id. */
export type LogStatesState = Record<string, LogState>;

const initialState: LogStatesState = {};

export const logStatesSlice = createSlice({
  name: 'logStates',
  initialState,
  reducers: {
    logStateChanged(
      state,
      {payload}: PayloadAction<{projectId: string; logState: LogState}>,
    ) {
      state[payload.projectId] = payload.logState;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(projectCommitted, (state, {payload}) => {
        if (payload.logState) {
          state[payload.projectId] = payload.logState;
        }
      })
      .addCase(catalogChanged, (state, {payload}) =>
        pick(state, payload.projectIds),
      )
      .addCase(signedOut, () => initialState);
  },
  selectors: {
    selectLogState: (state, projectId: string): LogState =>
      state[projectId] ?? INITIAL_LOG_STATE,
  },
});

export const {logStateChanged} = logStatesSlice.actions;
export const {selectLogState} = logStatesSlice.selectors;
