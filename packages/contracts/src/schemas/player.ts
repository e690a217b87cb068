import { z } from 'zod';

import { heightCmSchema } from '../validation/body-measurements';
import { withMessage } from '../validation/issues';
import { createIntegerSchema, createRangeCheck, isOrdered } from '../validation/number-fields';
import { createTextSchema } from '../validation/text-fields';
import { MAX_NAME_LENGTH } from './account';
import { careerEntrySchema } from './career-entry';
import { calendarDateSchema, cityIdSchema, countryCodeSchema, timestampSchema } from './common';
import {
  contractStatusSchema,
  levelSchema,
  playerGenderCategorySchema,
  positionSchema,
  strongFootSchema,
} from './enums';
import {
  ageFilterSchema,
  booleanFilterSchema,
  createMultiValueFilterSchema,
  createPageSchema,
  hasCompleteOrigin,
  pageQuerySchema,
  radiusFilterShape,
} from './lists';
import { videoSchema } from './video';

/** A player in a list. `id` is the profile ID, and `photoUrl` is the small variant. */
export const playerSummarySchema = z.object({
  id: z.string(),
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  age: z.int(),
  birthYear: z.int(),
  nationality: z.string(),
  secondNationality: z.string().nullable(),
  genderCategory: playerGenderCategorySchema.nullable(),
  positions: z.array(positionSchema),
  strongFoot: strongFootSchema,
  heightCm: z.int().nullable(),
  level: levelSchema,
  currentClubName: z.string().nullable().default(null),
  available: z.boolean(),
  hasVideo: z.boolean(),
  country: z.string(),
  city: z.string(),
  cityId: z.int(),
});
export type PlayerSummary = z.infer<typeof playerSummarySchema>;

/** A player as other users see them: no birth date, email or guardian. */
export const playerDetailSchema = playerSummarySchema.extend({
  weightKg: z.int().nullable(),
  objectives: z.string(),
  contractStatus: contractStatusSchema.nullable().default(null),
  contractEndDate: z.string().nullable().default(null),
  availableFromDate: z.string().nullable().default(null),
  /** The countries where the player would move. */
  relocationCountries: z.array(z.string()).default([]),
  careerEntries: z.array(careerEntrySchema),
  videos: z.array(videoSchema),
  updatedAt: timestampSchema,
});
export type PlayerDetail = z.infer<typeof playerDetailSchema>;

const heightFilterSchema = heightCmSchema.check(createRangeCheck(0, 300)).optional();

const birthYearFilterSchema = createIntegerSchema(1900, 2099).optional();

export const rangeFilterShape = {
  minAge: ageFilterSchema,
  maxAge: ageFilterSchema,
  minBirthYear: birthYearFilterSchema,
  maxBirthYear: birthYearFilterSchema,
  minHeightCm: heightFilterSchema,
  maxHeightCm: heightFilterSchema,
};
type RangeFilters = Partial<Record<keyof typeof rangeFilterShape, number>>;

export const RANGE_ORDER_CHECKS = (['Age', 'BirthYear', 'HeightCm'] as const).map((range) =>
  z.refine<RangeFilters>(
    (filters) => isOrdered(filters[`min${range}`], filters[`max${range}`]),
    withMessage({ key: 'rangeOrder' }, `max${range}`),
  ),
);

/** The filters that Player Search and the applicant list have in common. */
export const playerFiltersSchema = z
  .object({
    displayName: createTextSchema(MAX_NAME_LENGTH).optional(),
    position: createMultiValueFilterSchema(positionSchema),
    ...rangeFilterShape,
    strongFoot: createMultiValueFilterSchema(strongFootSchema),
    level: createMultiValueFilterSchema(levelSchema),
    genderCategory: createMultiValueFilterSchema(playerGenderCategorySchema),
    nationality: createMultiValueFilterSchema(countryCodeSchema),
    country: createMultiValueFilterSchema(countryCodeSchema),
    cityId: createMultiValueFilterSchema(cityIdSchema),
    available: booleanFilterSchema,
    availableByDate: calendarDateSchema.optional(),
    contractStatus: createMultiValueFilterSchema(contractStatusSchema),
    /** A free agent also matches. */
    contractEndsByDate: calendarDateSchema.optional(),
    relocationCountry: createMultiValueFilterSchema(countryCodeSchema),
    hasVideo: booleanFilterSchema,
  })
  .check(...RANGE_ORDER_CHECKS);
export type PlayerFilters = z.output<typeof playerFiltersSchema>;

export const playerSearchQuerySchema = playerFiltersSchema
  .safeExtend({ ...pageQuerySchema.shape, ...radiusFilterShape })
  .refine(hasCompleteOrigin, withMessage({ key: 'coordinatePair' }, 'lat'));
export type PlayerSearchQuery = z.output<typeof playerSearchQuerySchema>;

/** `distanceKm` is null when the search has no radius. */
export const playerSearchResultSchema = playerSummarySchema.extend({
  distanceKm: z.number().nullable(),
});
export type PlayerSearchResult = z.infer<typeof playerSearchResultSchema>;

export const playerSearchPageSchema = createPageSchema(playerSearchResultSchema).extend({
  /** True when no name matches `displayName`, and the items are its close spellings, best first. */
  isCloseMatch: z.boolean().default(false),
});
export type PlayerSearchPage = z.infer<typeof playerSearchPageSchema>;
