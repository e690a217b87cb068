import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from './AppStore';
import type { AppDispatch } from './AppThunk';
import type { RootState } from './RootState';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
