import type { Language } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { api, TAG_TYPES } from '@/services/http/api';
import type { AppThunk } from '@/store/AppThunk';
import { preferencesChanged } from '@/store/preferencesSlice';

export function changeLanguage(language: Language): AppThunk {
  return async (dispatch) => {
    dispatch(preferencesChanged({ language }));
    // The server localizes city names and messages.
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    await i18n.changeLanguage(language);
  };
}
