import {combineSlices} from '@reduxjs/toolkit';
import {inviteSlice} from './invite';
import {logStatesSlice} from './logStates';
import {preferencesSlice} from './preferences';
import {reportSelectionSlice} from './reportSelection';
import {rowsReducer} from './rows';
import {sessionSlice} from './session';
import {subscriptionSlice} from './subscription';
import {syncSlice} from './sync';

export const rootReducer = combineSlices(
  sessionSlice,
  subscriptionSlice,
  inviteSlice,
  preferencesSlice,
  reportSelectionSlice,
  logStatesSlice,
  syncSlice,
  {rows: rowsReducer},
);
