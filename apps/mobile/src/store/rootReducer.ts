import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';
import omit from 'lodash/omit';

import { api } from '@/services/api';

import { accountReducers } from './accountSlices';
import { connectivitySlice } from './connectivitySlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const combinedReducer = combineReducers({
  api: api.reducer,
  connectivity: connectivitySlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  ...accountReducers,
});

export type RootState = ReturnType<typeof combinedReducer>;

export const accountSlicesReset = createAction('accountSlices/reset');

export function rootReducer(state: Partial<RootState> | undefined, action: UnknownAction) {
  // A reducer that receives undefined returns its initial state.
  const retainedState = accountSlicesReset.match(action)
    ? omit(state, Object.keys(accountReducers))
    : state;
  return combinedReducer(retainedState, action);
}
