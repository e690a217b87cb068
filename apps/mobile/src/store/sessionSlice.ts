import { type Account, accountSchema } from '@lucarne/contracts';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const sessionSchema = z.object({
  /** A refused refresh signs out as `deleted`, or as `expired` with the account slices kept. */
  status: z.enum(['signedOut', 'expired', 'deleted', 'authenticated']),
  /** Null until the role is selected and the account is loaded. An invalid one is loaded again. */
  account: accountSchema.nullable().catch(null),
  /** The account that the account slices and the upload files belong to. */
  dataOwnerId: z.string().nullable(),
});
export type SessionState = z.output<typeof sessionSchema>;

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
    accountDeleted: (): SessionState => ({ ...initialState, status: 'deleted' }),
    sessionEnded: () => initialState,
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectAccount: (state) => state.account,
  },
});

export const accountSlicesReset = createAction('accountSlices/reset');

export const { sessionStarted, accountLoaded, sessionExpired, accountDeleted, sessionEnded } =
  sessionSlice.actions;
export const { selectSessionStatus, selectAccount } = sessionSlice.selectors;
