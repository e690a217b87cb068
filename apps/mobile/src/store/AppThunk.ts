import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from './RootState';
import type { ThunkDependencies } from './ThunkDependencies';

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
