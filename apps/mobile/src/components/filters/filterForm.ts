import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

import { removeEmptyFilters, searchFiltersSchema } from '@/utils/searchFilters';

/** react-hook-form reads undefined as "use the default", so every field has an empty value. */
export type FilterFormValues = Required<
  Omit<z.input<typeof searchFiltersSchema>, 'displayName' | 'radiusKm'>
> & { radiusKm: number | null };

export const EMPTY_FORM_VALUES: FilterFormValues = {
  type: [],
  position: [],
  minAge: '',
  maxAge: '',
  minBirthYear: '',
  maxBirthYear: '',
  minHeightCm: '',
  maxHeightCm: '',
  strongFoot: [],
  level: [],
  genderCategory: [],
  country: [],
  nationality: [],
  city: [],
  radiusKm: null,
  available: false,
  hasVideo: false,
};

export const filterFormSchema = z.preprocess(
  (values: FilterFormValues) => removeEmptyFilters(values),
  searchFiltersSchema,
);

/** The form of the enclosing `FilterModal`. */
export function useFilterForm() {
  return useFormContext<FilterFormValues, unknown, unknown>();
}
