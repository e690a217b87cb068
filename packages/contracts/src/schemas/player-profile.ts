import { z } from 'zod';

import { calculateAge, MINIMUM_AGE } from '../rules/age';
import { heightCmSchema, weightKgSchema } from '../validation/body-measurements';
import { withMessage } from '../validation/issues';
import {
  createDefaultedTextSchema,
  createLineSchema,
  makeOptional,
} from '../validation/text-fields';
import { MAX_NAME_LENGTH } from './account';
import { createCareerInputSchema } from './career-entry';
import {
  calendarDateSchema,
  countryCodeSchema,
  createDefaultedListSchema,
  createUniqueListSchema,
  idSchema,
  timestampSchema,
} from './common';
import {
  contractStatusSchema,
  levelSchema,
  playerGenderCategorySchema,
  positionSchema,
  strongFootSchema,
} from './enums';
import { type PlayerDetail, playerDetailSchema } from './player';

export const MAX_POSITION_COUNT = 3;
export const MAX_OBJECTIVES_LENGTH = 1000;
const HEIGHT_RANGE_CM = { min: 120, max: 230 };
const WEIGHT_RANGE_KG = { min: 35, max: 150 };

export const profileVisibilitySchema = z.enum(['public', 'hidden']);
export type ProfileVisibility = z.infer<typeof profileVisibilitySchema>;

const heightSchema = heightCmSchema.refine(
  (height) => height >= HEIGHT_RANGE_CM.min && height <= HEIGHT_RANGE_CM.max,
  withMessage({ key: 'heightRange', ...HEIGHT_RANGE_CM }),
);

const weightSchema = weightKgSchema.refine(
  (weight) => weight >= WEIGHT_RANGE_KG.min && weight <= WEIGHT_RANGE_KG.max,
  withMessage({ key: 'weightRange', ...WEIGHT_RANGE_KG }),
);

/** The minimum age and the latest career year depend on `currentDate`, a UTC calendar date. */
export function createPlayerProfileInputSchema(currentDate: string) {
  return z.object({
    photoId: makeOptional(idSchema),
    birthDate: calendarDateSchema.refine(
      (birthDate) => calculateAge(birthDate, currentDate) >= MINIMUM_AGE,
      withMessage({ key: 'minimumAge', min: MINIMUM_AGE }),
    ),
    nationality: countryCodeSchema,
    secondNationality: makeOptional(countryCodeSchema),
    genderCategory: makeOptional(playerGenderCategorySchema),
    positions: createUniqueListSchema(positionSchema).min(1).max(MAX_POSITION_COUNT),
    strongFoot: strongFootSchema,
    heightCm: makeOptional(heightSchema),
    weightKg: makeOptional(weightSchema),
    level: levelSchema,
    objectives: createDefaultedTextSchema(MAX_OBJECTIVES_LENGTH),
    available: z.boolean(),
    availableFromDate: makeOptional(calendarDateSchema),
    contractStatus: makeOptional(contractStatusSchema),
    contractEndDate: makeOptional(calendarDateSchema),
    relocationCountries: createDefaultedListSchema(createUniqueListSchema(countryCodeSchema)),
    visibility: profileVisibilitySchema,
    careerEntries: createDefaultedListSchema(createCareerInputSchema(currentDate)),
    /** Null withdraws the consent. When omitted, the stored consent is unchanged. */
    guardianConsent: z.object({ guardianName: createLineSchema(MAX_NAME_LENGTH) }).nullish(),
    expectedUpdatedAt: makeOptional(z.iso.datetime({ offset: true })),
  });
}
export type PlayerProfileInput = z.output<ReturnType<typeof createPlayerProfileInputSchema>>;

/** The owner's view. Required fields are null until the first save. */
export const playerProfileSchema = playerDetailSchema.extend({
  isSaved: z.boolean(),
  photoId: z.string().nullable(),
  birthDate: z.string().nullable(),
  age: z.int().nullable(),
  birthYear: z.int().nullable(),
  nationality: z.string().nullable(),
  strongFoot: strongFootSchema.nullable(),
  level: levelSchema.nullable(),
  visibility: profileVisibilitySchema,
  guardianConsent: z.object({ guardianName: z.string(), consentedAt: timestampSchema }).nullable(),
});
export type PlayerProfile = z.infer<typeof playerProfileSchema>;

/** Removes what only the owner sees. Returns null while a required field is empty. */
export function convertToPlayerDetail(profile: PlayerProfile): PlayerDetail | null {
  return playerDetailSchema.safeParse(profile).data ?? null;
}

export const shareLinkInputSchema = z.object({ shouldRotateToken: z.boolean().nullish() });
export type ShareLinkInput = z.output<typeof shareLinkInputSchema>;

export const shareLinkSchema = z.object({ url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;
