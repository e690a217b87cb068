import { z } from 'zod';

import { createDecimalSchema, createIntegerSchema } from '../validation/number-fields';
import { latitudeSchema, longitudeSchema } from './common';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const RADIUS_OPTIONS_KM = [10, 25, 50, 100, 500] as const;

const MAX_FILTER_VALUE_COUNT = 300;

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: createIntegerSchema(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A query parameter that may repeat. A single occurrence arrives as a string, not an array. */
export function createMultiValueFilterSchema<Item extends z.ZodType>(item: Item) {
  return z
    .preprocess(
      (value: z.input<Item> | z.input<Item>[]) => (Array.isArray(value) ? value : [value]),
      z.array(item).max(MAX_FILTER_VALUE_COUNT),
    )
    .optional();
}

export const booleanFilterSchema = z.stringbool().optional();
export const ageFilterSchema = createIntegerSchema(0, 120).optional();

/** Without `lat` and `lng`, the origin is the caller's city. */
export const radiusFilterShape = {
  radiusKm: createDecimalSchema(1, Math.max(...RADIUS_OPTIONS_KM)).optional(),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
};

export function hasCompleteOrigin(filters: { lat?: number; lng?: number }): boolean {
  return (filters.lat === undefined) === (filters.lng === undefined);
}
