import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ReportSelection} from '../domain/reportOptions';
import {signedOut} from './session';

/** What the user chose on the Reports screen, and where the log stood then. */
export interface ReportChoice {
  projectId: string;
  currentDayId: string | null;
  selection: ReportSelection;
}

export interface ReportSelectionState {
  choice: ReportChoice | null;
}

const initialState: ReportSelectionState = {choice: null};

export const reportSelectionSlice = createSlice({
  name: 'reportSelection',
  initialState,
  reducers: {
    reportChoiceMade(state, action: PayloadAction<ReportChoice>) {
      state.choice = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectReportChoice: state => state.choice,
  },
});

export const {reportChoiceMade} = reportSelectionSlice.actions;
export const {selectReportChoice} = reportSelectionSlice.selectors;
