import {
  type ApplicationSort,
  type ApplicationStatus,
  genderCategorySchema,
  opportunityTypeSchema,
  playerFiltersSchema,
  RADIUS_OPTIONS_KM,
  RANGE_ORDER_CHECKS,
} from '@lucarne/contracts';
import type { Coordinates } from '@lucarne/geo';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import { z } from 'zod';

/** The filters of every list of players or opportunities. Each list offers a subset. */
export const searchFiltersSchema = z
  .object({
    ...omit(playerFiltersSchema.shape, 'cityId'),
    type: z.array(opportunityTypeSchema),
    genderCategory: z.array(genderCategorySchema),
    city: z.array(z.object({ id: z.int(), name: z.string() })),
    radiusKm: z.number(),
    available: z.boolean(),
    hasVideo: z.boolean(),
  })
  .partial()
  .check(...RANGE_ORDER_CHECKS);

/** An inactive filter is absent: see `removeEmptyFilters`. */
export type SearchFilters = z.output<typeof searchFiltersSchema>;
export type FilterName = keyof SearchFilters;

/** The setter of `useState<SearchFilters>` has this type. */
export type UpdateFilters = (update: (filters: SearchFilters) => SearchFilters) => void;

export type FilterParams = Omit<SearchFilters, 'city'> &
  Partial<Coordinates> & { cityId?: number[] };

export type ApplicantParams = FilterParams & {
  opportunityId: string;
  status?: ApplicationStatus;
  sort?: ApplicationSort;
};

export function isEmptyFilter(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  if (Array.isArray(value)) return value.length === 0;
  return value === undefined || value === null || value === false;
}

export function removeEmptyFilters<Filters extends object>(filters: Filters): Partial<Filters> {
  return omitBy(filters, isEmptyFilter);
}

/** `devicePosition` is sent only with a radius. Without it, the origin is the account's city. */
export function createFilterParams(
  { city, displayName, ...filters }: SearchFilters,
  devicePosition: Coordinates | null = null,
): FilterParams {
  return removeEmptyFilters({
    ...filters,
    ...(filters.radiusKm !== undefined && devicePosition),
    displayName: displayName?.trim(),
    cityId: city?.map(({ id }) => id),
  });
}

/** Returns undefined when `radiusKm` is unset or already the largest option. */
export function findWiderRadiusKm({ radiusKm }: SearchFilters): number | undefined {
  return RADIUS_OPTIONS_KM.find((optionKm) => radiusKm !== undefined && optionKm > radiusKm);
}
