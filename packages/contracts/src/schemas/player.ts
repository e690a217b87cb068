import { z } from 'zod';

import { heightCmSchema } from '../validation/body-measurements';
import { withMessage } from '../validation/issues';
import { createRangeCheck, isOrdered } from '../validation/number-fields';
import { createTextSchema } from '../validation/text-fields';
import { MAX_NAME_LENGTH } from './account';
import { careerEntrySchema } from './career-entry';
import { cityIdSchema, countryCodeSchema, timestampSchema } from './common';
import { levelSchema, playerGenderCategorySchema, positionSchema, strongFootSchema } from './enums';
import {
  ageFilterSchema,
  booleanFilterSchema,
  createMultiValueFilterSchema,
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
  careerEntries: z.array(careerEntrySchema),
  videos: z.array(videoSchema),
  updatedAt: timestampSchema,
});
export type PlayerDetail = z.infer<typeof playerDetailSchema>;

const heightFilterSchema = heightCmSchema.check(createRangeCheck(0, 300)).optional();

export const rangeFilterShape = {
  minAge: ageFilterSchema,
  maxAge: ageFilterSchema,
  minHeightCm: heightFilterSchema,
  maxHeightCm: heightFilterSchema,
};
type RangeFilters = Partial<Record<keyof typeof rangeFilterShape, number>>;

export const RANGE_ORDER_CHECKS = [
  z.refine<RangeFilters>(
    (filters) => isOrdered(filters.minAge, filters.maxAge),
    withMessage({ key: 'rangeOrder' }, 'maxAge'),
  ),
  z.refine<RangeFilters>(
    (filters) => isOrdered(filters.minHeightCm, filters.maxHeightCm),
    withMessage({ key: 'rangeOrder' }, 'maxHeightCm'),
  ),
];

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
