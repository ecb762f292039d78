import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export interface InviteState {
  /** Kept across sign-out, sign-in and the Paywall until it is used or dismissed. */
  pendingToken: string | null;
}

const initialState: InviteState = {pendingToken: null};

export const inviteSlice = createSlice({
  name: 'invite',
  initialState,
  reducers: {
    pendingTokenChanged(state, action: PayloadAction<string | null>) {
      state.pendingToken = action.payload;
    },
  },
  selectors: {
    selectPendingInviteToken: state => state.pendingToken,
  },
});

export const {pendingTokenChanged} = inviteSlice.actions;
export const {selectPendingInviteToken} = inviteSlice.selectors;
