import type { Account } from '@lucarne/contracts';
import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { accountApi } from '@/services/account/accountApi';
import type { AppDispatch, AppThunk } from '@/store/AppThunk';
import type { RootState } from '@/store/RootState';
import { accountDeleted, accountLoaded } from '@/store/sessionSlice';

import { clearAccountData, clearSessionData } from './signOut';
import { selectHasUnsentWork } from './unsentWork';

const isAccountResponse = isAnyOf(
  accountApi.endpoints.getAccount.matchFulfilled,
  accountApi.endpoints.createAccount.matchFulfilled,
  accountApi.endpoints.updateAccount.matchFulfilled,
);

function storeAccount(account: Account): AppThunk {
  return async (dispatch, getState) => {
    const { session } = getState();
    if (isEqual(session.account, account)) return;
    if (session.dataOwnerId !== null && session.dataOwnerId !== account.id) {
      // RolePickerScreen asks the user first.
      if (selectHasUnsentWork(getState())) return;
      await dispatch(clearAccountData());
    }
    dispatch(accountLoaded(account));
  };
}

export function createSessionMiddleware() {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    predicate: (action) => isAccountResponse(action),
    effect: (action, { dispatch }) => dispatch(storeAccount(action.payload)),
  });
  startListening({
    predicate: (_action, { session }, { session: previousSession }) =>
      session.status === 'expired' && previousSession.status !== 'expired',
    effect: (_action, { dispatch }) => dispatch(clearSessionData()),
  });
  startListening({
    actionCreator: accountDeleted,
    async effect(_action, { dispatch }) {
      await Promise.all([dispatch(clearSessionData()), dispatch(clearAccountData())]);
    },
  });

  return middleware;
}
