import type { Language, Resolution } from '@lucarne/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage } from '@/i18n';
import type { ThemePreference } from '@/theme/ThemeProvider';

type PlaybackQuality = 'auto' | Resolution;

/** Settings of the phone, not of an account: they survive a sign-out. */
export interface PreferencesState {
  /** Set it with the `changeLanguage` thunk. */
  language: Language;
  theme: ThemePreference;
  isUploadWifiOnly: boolean;
  playbackQuality: PlaybackQuality;
  areNotificationsEnabled: boolean;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    language: getDeviceLanguage(),
    theme: 'system',
    isUploadWifiOnly: false,
    playbackQuality: 'auto',
    areNotificationsEnabled: true,
  }),
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<PreferencesState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectPreferences: (state) => state,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
