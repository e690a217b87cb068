import {
  careerEntrySchema,
  createPlayerProfileInputSchema,
  getUtcDate,
  liftsAgeRestriction,
  type PlayerProfile,
  withMessage,
} from '@lucarne/contracts';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { useZodForm } from '@/components/form/useZodForm';
import { pickProfileFields } from '@/services/profile/profileFields';

/** The server's rules, which offline edits must also meet. The output is a `ProfileEdit`. */
function createFormSchema(savedBirthDate: string | null) {
  const currentDate = getUtcDate(new Date());
  const inputSchema = createPlayerProfileInputSchema(currentDate);

  return inputSchema.omit({ photoId: true, expectedUpdatedAt: true }).extend({
    birthDate: inputSchema.shape.birthDate.refine(
      (birthDate) =>
        !savedBirthDate || !liftsAgeRestriction(savedBirthDate, birthDate, currentDate),
      withMessage({ key: 'birthDateLocked' }),
    ),
    // The form of each entry has already validated and converted it.
    careerEntries: z.array(careerEntrySchema.omit({ id: true })),
    photoUri: z.string().nullish(),
    baseUpdatedAt: z.string(),
  });
}

function createFormValues(profile: PlayerProfile) {
  const { photoId, ...fields } = pickProfileFields(profile);
  return {
    ...fields,
    birthDate: fields.birthDate ?? undefined,
    nationality: fields.nationality ?? undefined,
    strongFoot: fields.strongFoot ?? undefined,
    level: fields.level ?? undefined,
    photoUri: undefined,
    baseUpdatedAt: profile.updatedAt,
  };
}

/** Until the first edit, the form follows `profile`, which can open from an outdated cache. */
export function useProfileForm(profile: PlayerProfile, savedBirthDate: string | null) {
  const schema = useMemo(() => createFormSchema(savedBirthDate), [savedBirthDate]);
  const form = useZodForm(schema, { defaultValues: createFormValues(profile) });
  const { isDirty } = form.formState;
  const { getValues, reset } = form;

  useEffect(() => {
    if (isDirty || getValues('baseUpdatedAt') === profile.updatedAt) return;
    reset(createFormValues(profile), { keepErrors: true });
  }, [getValues, isDirty, profile, reset]);

  return form;
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

export interface ProfileFieldsProps {
  control: ProfileForm['control'];
}
