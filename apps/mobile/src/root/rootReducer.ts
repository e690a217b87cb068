import {
  combineReducers,
  type StateFromReducersMapObject,
  type UnknownAction,
} from '@reduxjs/toolkit';
import omit from 'lodash/omit';

import { api } from '@/services/http/api';
import { connectivitySlice } from '@/store/connectivitySlice';
import { pendingLinkSlice } from '@/store/pendingLinkSlice';
import { preferencesSlice } from '@/store/preferencesSlice';
import type { RootState } from '@/store/RootState';
import { accountSlicesReset, sessionSlice } from '@/store/sessionSlice';

import { accountReducers } from './accountSlices';

const combinedReducer = combineReducers({
  api: api.reducer,
  connectivity: connectivitySlice.reducer,
  pendingLink: pendingLinkSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  ...accountReducers,
});

declare module '@/store/RootState' {
  interface RootState extends StateFromReducersMapObject<typeof accountReducers> {
    api: ReturnType<typeof api.reducer>;
  }
}

export function rootReducer(state: Partial<RootState> | undefined, action: UnknownAction) {
  // A reducer that receives undefined returns its initial state.
  const retainedState = accountSlicesReset.match(action)
    ? omit(state, Object.keys(accountReducers))
    : state;
  return combinedReducer(retainedState, action);
}
