import { calculateAge, type PlayerProfile, type PlayerProfileInput } from '@lucarne/contracts';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

export type ProfileFields = Omit<PlayerProfileInput, 'expectedUpdatedAt'>;

const FIELD_NAMES = [
  'photoId',
  'birthDate',
  'guardianConsent',
  'nationality',
  'secondNationality',
  'genderCategory',
  'positions',
  'strongFoot',
  'level',
  'heightCm',
  'weightKg',
  'careerEntries',
  'objectives',
  'available',
  'visibility',
] as const satisfies (keyof ProfileFields)[];

/** The editable part of `profile`, in the shape of a request. */
export function pickProfileFields(profile: PlayerProfile) {
  return {
    ...pick(profile, FIELD_NAMES),
    careerEntries: profile.careerEntries.map(({ id, ...entry }) => entry),
    guardianConsent: profile.guardianConsent && pick(profile.guardianConsent, 'guardianName'),
  };
}

export function listChangedFields(fields: ProfileFields, profile: PlayerProfile) {
  const savedFields = pickProfileFields(profile);
  return FIELD_NAMES.filter((name) => !isEqual(fields[name], savedFields[name]));
}

/** Returns the profile that the server will have once it has saved `fields`. */
export function applyProfileFields(
  profile: PlayerProfile,
  fields: ProfileFields,
  currentDate: string,
): PlayerProfile {
  return {
    ...profile,
    ...fields,
    age: calculateAge(fields.birthDate, currentDate),
    birthYear: Number(fields.birthDate.slice(0, 4)),
    careerEntries: fields.careerEntries.map((entry, index) => ({ ...entry, id: String(index) })),
    guardianConsent: fields.guardianConsent
      ? { ...fields.guardianConsent, consentedAt: currentDate }
      : null,
  };
}
