import type { Account } from '@lucarne/contracts';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** `expired` is signed out by a refused refresh, with the account slices kept. */
  status: 'signedOut' | 'expired' | 'authenticated';
  /** Null until the role is selected and the account is loaded. */
  account: Account | null;
  /** The account that the account slices and the upload files belong to. */
  dataOwnerId: string | null;
}

const initialState: SessionState = { status: 'signedOut', account: null, dataOwnerId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'authenticated';
    },
    accountLoaded(state, { payload: account }: PayloadAction<Account>) {
      if (state.status !== 'authenticated') return;
      state.account = account;
      state.dataOwnerId = account.id;
    },
    sessionExpired(state) {
      if (state.status !== 'authenticated') return;
      state.status = 'expired';
      state.account = null;
    },
    sessionEnded: () => initialState,
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectAccount: (state) => state.account,
  },
});

export const accountSlicesReset = createAction('accountSlices/reset');

export const { sessionStarted, accountLoaded, sessionExpired, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectAccount } = sessionSlice.selectors;
