import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ReportFormat} from '../domain/reportOptions';

/** Persisted unencrypted and shared by all accounts: no project data belongs here. */
export interface PreferencesState {
  reportFormats: ReportFormat[];
}

const initialState: PreferencesState = {reportFormats: ['pdf']};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    reportFormatsChanged(state, action: PayloadAction<ReportFormat[]>) {
      state.reportFormats = action.payload;
    },
  },
  selectors: {
    selectReportFormats: state => state.reportFormats,
  },
});

export const {reportFormatsChanged} = preferencesSlice.actions;
export const {selectReportFormats} = preferencesSlice.selectors;
