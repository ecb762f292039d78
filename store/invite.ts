import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export interface InviteState {
  /** Kept across sign-out, sign-in and the Paywall until it is used or dismissed. */
  pendingToken: string | null;
  isScreenOpen: boolean;
}

const initialState: InviteState = {pendingToken: null, isScreenOpen: false};

export const inviteSlice = createSlice({
  name: 'invite',
  initialState,
  reducers: {
    pendingTokenChanged(state, action: PayloadAction<string | null>) {
      state.pendingToken = action.payload;
    },
    inviteScreenToggled(state, action: PayloadAction<boolean>) {
      state.isScreenOpen = action.payload;
    },
  },
  selectors: {
    selectPendingInviteToken: state => state.pendingToken,
    selectShouldPresentInvite: state =>
      state.pendingToken !== null && !state.isScreenOpen,
  },
});

export const {pendingTokenChanged, inviteScreenToggled} = inviteSlice.actions;
export const {selectPendingInviteToken, selectShouldPresentInvite} =
  inviteSlice.selectors;
