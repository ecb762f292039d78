import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {BillingStatus, SubscriptionRenewal} from '../domain/subscription';
import {signedOut} from './session';

export interface SubscriptionState {
  /** The last status read from the server; `null` before the first read. */
  billingStatus: BillingStatus | null;
  renewal: SubscriptionRenewal | null;
  /** Counts purchases, restores and cancellations, to detect an outdated read. */
  revision: number;
}

const initialState: SubscriptionState = {
  billingStatus: null,
  renewal: null,
  revision: 0,
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    billingStatusReceived(state, action: PayloadAction<BillingStatus>) {
      state.billingStatus = action.payload;
    },
    subscriptionChanged(state, action: PayloadAction<BillingStatus>) {
      state.billingStatus = action.payload;
      state.renewal = null;
      state.revision += 1;
    },
    renewalReceived(state, action: PayloadAction<SubscriptionRenewal>) {
      state.renewal = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectBillingStatus: state => state.billingStatus,
    selectRenewal: state => state.renewal,
    selectSubscriptionRevision: state => state.revision,
  },
});

export const {billingStatusReceived, subscriptionChanged, renewalReceived} =
  subscriptionSlice.actions;
export const {selectBillingStatus, selectRenewal, selectSubscriptionRevision} =
  subscriptionSlice.selectors;
