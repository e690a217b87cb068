import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

/** `value` is as typed, so it can be invalid. */
const fieldInputSchema = z.object({ value: z.unknown(), startValue: z.unknown() });
type FieldInput = z.output<typeof fieldInputSchema> & { name: string };

export const profileInputSchema = z.object({
  /** The edited fields, by name. */
  fields: z.record(z.string(), fieldInputSchema),
  /** A stored file that replaces the photo. Null removes the photo. */
  photoPath: z.string().nullish(),
  /** The form of one career entry. `entryId` is null for a new one. */
  careerForm: z
    .object({ entryId: z.string().nullable(), values: z.record(z.string(), z.unknown()) })
    .optional(),
});
type ProfileInput = z.output<typeof profileInputSchema>;

const initialState: ProfileInput = { fields: {} };

/** What the player has entered in the profile editor and not yet saved. */
export const profileInputSlice = createSlice({
  name: 'profileInput',
  initialState,
  reducers: {
    /** A field keeps the `startValue` of its first change. */
    fieldEntered(state, { payload: { name, ...field } }: PayloadAction<FieldInput>) {
      const { startValue } = state.fields[name] ?? field;
      if (isEqual(field.value, startValue)) delete state.fields[name];
      else state.fields[name] = { value: field.value, startValue };
    },
    photoSelected(state, { payload }: PayloadAction<string | null>) {
      state.photoPath = payload;
    },
    careerFormChanged(state, { payload }: PayloadAction<ProfileInput['careerForm']>) {
      state.careerForm = payload;
    },
    profileInputCleared: () => initialState,
  },
  selectors: {
    selectHasProfileInput: ({ fields, photoPath, careerForm }) =>
      !isEmpty(fields) || photoPath !== undefined || careerForm !== undefined,
  },
});

export const { fieldEntered, photoSelected, careerFormChanged, profileInputCleared } =
  profileInputSlice.actions;
export const { selectHasProfileInput } = profileInputSlice.selectors;
