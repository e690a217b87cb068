import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** The server's time of the latest publication that the list has shown. Null before the first. */
export const seenOpportunitiesSchema = z.object({ latestPublishedAt: z.string().nullable() });

const initialState: z.output<typeof seenOpportunitiesSchema> = { latestPublishedAt: null };

export const seenOpportunitiesSlice = createSlice({
  name: 'seenOpportunities',
  initialState,
  reducers: {
    publicationSeen(state, { payload: publishedAt }: PayloadAction<string>) {
      if (publishedAt > (state.latestPublishedAt ?? '')) state.latestPublishedAt = publishedAt;
    },
  },
});

export const { publicationSeen } = seenOpportunitiesSlice.actions;
