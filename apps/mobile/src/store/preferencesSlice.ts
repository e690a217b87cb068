import { languageSchema } from '@lucarne/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { getDeviceLanguage } from '@/i18n';

/** Settings of the phone, not of an account: they survive a sign-out. */
export const preferencesSchema = z.object({
  /** Set it with the `changeLanguage` thunk. */
  language: languageSchema,
  theme: z.enum(['system', 'light', 'dark']),
  isUploadWifiOnly: z.boolean(),
  playbackQuality: z.enum(['auto', '720p', '360p']),
  areNotificationsEnabled: z.boolean(),
});
export type PreferencesState = z.output<typeof preferencesSchema>;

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
