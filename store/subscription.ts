import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {BillingStatus, SubscriptionRenewal} from '../domain/subscription';
import {signedOut} from './session';

export interface SubscriptionState {
  /** The last status read from the server; `null` before the first read. */
  billingStatus: BillingStatus | null;
  renewal: SubscriptionRenewal | null;
}

const initialState: SubscriptionState = {billingStatus: null, renewal: null};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    billingStatusReceived(state, action: PayloadAction<BillingStatus>) {
      state.billingStatus = action.payload;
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
  },
});

export const {billingStatusReceived, renewalReceived} =
  subscriptionSlice.actions;
export const {selectBillingStatus, selectRenewal} = subscriptionSlice.selectors;
