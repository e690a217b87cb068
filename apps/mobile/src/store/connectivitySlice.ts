import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ConnectivityState } from '@/device/types/connectivity';

const initialState: ConnectivityState = { isOnline: true, isCellular: false };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<ConnectivityState>) {
      state.isOnline = payload.isOnline;
      state.isCellular = payload.isCellular;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsCellular: (state) => state.isCellular,
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline, selectIsCellular } = connectivitySlice.selectors;
