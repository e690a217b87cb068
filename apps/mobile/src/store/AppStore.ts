import type { Store } from '@reduxjs/toolkit';

import type { AppDispatch } from './AppThunk';
import type { RootState } from './RootState';

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
