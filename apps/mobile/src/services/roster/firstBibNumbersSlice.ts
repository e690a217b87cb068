import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const firstBibNumbersSchema = z.record(z.string(), z.int());

const initialState: z.output<typeof firstBibNumbersSchema> = {};

/** By opportunity ID: the lowest bib that this phone gives. */
export const firstBibNumbersSlice = createSlice({
  name: 'firstBibNumbers',
  initialState,
  reducers: {
    firstBibNumberChanged(
      state,
      { payload }: PayloadAction<{ opportunityId: string; bibNumber: number }>,
    ) {
      state[payload.opportunityId] = payload.bibNumber;
    },
  },
  selectors: {
    selectFirstBibNumber: (state, opportunityId: string) => state[opportunityId] ?? 1,
  },
});

export const { firstBibNumberChanged } = firstBibNumbersSlice.actions;
export const { selectFirstBibNumber } = firstBibNumbersSlice.selectors;
