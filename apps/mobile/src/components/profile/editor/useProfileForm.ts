import {
  type CareerEntry,
  createPlausibleDatesCheck,
  createPlayerProfileInputSchema,
  getUtcDate,
  isBirthDateChangeAllowed,
  type PlayerProfile,
  withMessage,
} from '@lucarne/contracts';
import get from 'lodash/get';
import mapValues from 'lodash/mapValues';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { useZodForm } from '@/components/form/useZodForm';
import { fieldEntered } from '@/services/profile/profileInputSlice';
import { pickProfileValues } from '@/services/profile/profileMerge';
import { useAppStore } from '@/store/hooks';

/** The server's rules, which offline edits must also meet. */
function createFormSchema(savedProfile: PlayerProfile) {
  const savedBirthDate = savedProfile.birthDate;
  const currentDate = getUtcDate(new Date());
  const inputSchema = createPlayerProfileInputSchema(currentDate);

  return inputSchema
    .omit({ expectedUpdatedAt: true })
    .extend({
      birthDate: inputSchema.shape.birthDate.refine(
        (birthDate) =>
          !savedBirthDate || isBirthDateChangeAllowed(savedBirthDate, birthDate, currentDate),
        withMessage({ key: 'birthDateLocked' }),
      ),
      // The form of each entry has already validated and converted it.
      careerEntries: z.custom<CareerEntry[]>(),
    })
    .check(createPlausibleDatesCheck(savedProfile, currentDate));
}

type FormValues = z.input<ReturnType<typeof createFormSchema>>;

/** The fields that the player has edited are stored as `profileInput`. The others follow `profile`. */
export function useProfileForm(profile: PlayerProfile, savedProfile: PlayerProfile) {
  const store = useAppStore();
  const schema = useMemo(() => createFormSchema(savedProfile), [savedProfile]);
  const values = useMemo(() => {
    const enteredValues = mapValues(store.getState().profileInput.fields, 'value');
    const nationality = profile.nationality ?? profile.country;
    // A required field is null until it is first filled in.
    return { ...pickProfileValues(profile), nationality, ...enteredValues } as FormValues;
  }, [profile, store]);
  const form = useZodForm(schema, {
    values,
    resetOptions: { keepErrors: true, keepIsSubmitted: true },
  });

  // The form reports new `values` like input. The subscription is renewed after it has done so.
  const { subscribe } = form;
  useEffect(() => {
    let previousValues = values;
    return subscribe({
      formState: { values: true },
      callback({ name, values: currentValues }) {
        if (name !== undefined) {
          const value: unknown = get(currentValues, name);
          store.dispatch(fieldEntered({ name, value, startValue: get(previousValues, name) }));
        }
        previousValues = { ...currentValues };
      },
    });
  }, [store, subscribe, values]);

  return form;
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

export interface ProfileFieldsProps {
  control: ProfileForm['control'];
}
