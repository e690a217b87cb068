import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A deep link that waits for sign-in. It is stored, because Android can stop the app meanwhile. */
export const pendingLinkSchema = z.object({ url: z.string().nullable() });
export type PendingLinkState = z.output<typeof pendingLinkSchema>;

export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: (): PendingLinkState => ({ url: null }),
  reducers: {
    pendingLinkChanged: (_state, { payload: url }: PayloadAction<string | null>) => ({ url }),
  },
});

export const { pendingLinkChanged } = pendingLinkSlice.actions;
