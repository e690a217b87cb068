import type { Language } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import type { AppThunk } from '@/store/AppThunk';
import { preferencesChanged } from '@/store/preferencesSlice';

import { api, TAG_TYPES } from './api';

export function changeLanguage(language: Language): AppThunk {
  return async (dispatch) => {
    dispatch(preferencesChanged({ language }));
    // The server localizes city names and messages.
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    await i18n.changeLanguage(language);
  };
}
