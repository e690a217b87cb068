import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

import {
  type FilterName,
  removeEmptyFilters,
  type SearchFilters,
  searchFiltersSchema,
} from '@/utils/searchFilters';

/** A number field holds the text as typed, and an empty field is null unless it holds a list. */
type FormValue<Value> = Value extends unknown[] ? Value : Value | string | null;

export type FilterFormValues = {
  [Name in FilterName]: FormValue<NonNullable<SearchFilters[Name]>>;
};

export const filterFormSchema = z.preprocess(
  (values: FilterFormValues) => removeEmptyFilters(values),
  searchFiltersSchema,
);

/** The form of the enclosing `FilterModal`. */
export function useFilterForm() {
  return useFormContext<FilterFormValues, unknown, unknown>();
}
