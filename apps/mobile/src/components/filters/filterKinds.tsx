import { formatCountries, type Language } from '@lucarne/contracts';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormDateField } from '@/components/form/FormDateField';
import { FormField } from '@/components/form/FormField';
import { FormSwitch } from '@/components/form/FormSwitch';
import { CountriesField } from '@/components/geo/CountriesField';
import { createFormatters } from '@/utils/format';
import { formatRange, type RangeName } from '@/utils/formatRange';
import type { FilterName, SearchFilters } from '@/utils/searchFilters';

import type { FilterFormValues } from './filterForm';
import { RangeFilter } from './RangeFilter';
import type { SearchOrigin } from './useSearchOrigin';

export interface FilterContext {
  t: TFunction;
  language: Language;
  /** Without it, the radius filter is not offered. */
  origin?: SearchOrigin;
}

type FieldContext = FilterContext & { control: Control<FilterFormValues, unknown, unknown> };

/** Everything that the form and the chips know about one filter. */
export interface FilterDefinition {
  /** Its parameters, each with the value of its empty field. A range has two. */
  emptyValues: Partial<FilterFormValues>;
  /** Returns a falsy value while the filter is inactive. */
  formatChip: (filters: SearchFilters, context: FilterContext) => string | false | undefined;
  renderField: (context: FieldContext) => ReactNode;
}

export interface FilterLayout {
  main: FilterDefinition[];
  /** Shown behind "More filters". */
  more: FilterDefinition[];
}

export function listFilterNames({ emptyValues }: FilterDefinition): FilterName[] {
  return Object.keys(emptyValues) as FilterName[];
}

/** The names of the filters that hold a `Value`. */
type NameOf<Value> = {
  [Name in FilterName]-?: NonNullable<SearchFilters[Name]> extends Value ? Name : never;
}[FilterName];

export function defineOptionsFilter<Value extends string>(
  name: NameOf<string[]>,
  values: readonly Value[],
  getLabel: (value: Value, t: TFunction) => string,
): FilterDefinition {
  return {
    emptyValues: { [name]: [] },
    formatChip: (filters, { t }) =>
      values
        .filter((value) => filters[name]?.some((selected) => selected === value))
        .map((value) => getLabel(value, t))
        .join(', '),
    renderField: ({ t, control }) => (
      <FormChipGroup
        multiple
        control={control}
        name={name}
        label={t(`filters.${name}`)}
        options={values.map((value) => ({ value, label: getLabel(value, t) }))}
      />
    ),
  };
}

export function defineCountriesFilter(
  name: NameOf<string[]>,
  textKey: 'country' | 'residence' | 'nationality' | 'relocationCountry',
): FilterDefinition {
  return {
    emptyValues: { [name]: [] },
    formatChip: ({ [name]: codes }, { t, language }) =>
      codes && t(`filters.chips.${textKey}`, { countries: formatCountries(codes, language) }),
    renderField: ({ t, control }) => (
      <FormField control={control} name={name}>
        {(field) => <CountriesField label={t(`filters.${textKey}`)} {...field} />}
      </FormField>
    ),
  };
}

export function defineRangeFilter(
  range: RangeName,
  minName: NameOf<number>,
  maxName: NameOf<number>,
  presets?: ReactNode,
): FilterDefinition {
  return {
    emptyValues: { [minName]: '', [maxName]: '' },
    formatChip: (filters, { t }) => formatRange(t, range, filters[minName], filters[maxName]),
    renderField: () => (
      <RangeFilter range={range} names={{ min: minName, max: maxName }} presets={presets} />
    ),
  };
}

export function defineDateFilter(name: Exclude<NameOf<string>, 'displayName'>): FilterDefinition {
  return {
    emptyValues: { [name]: null },
    formatChip: ({ [name]: date }, { t, language }) =>
      date && t(`filters.chips.${name}`, { date: createFormatters(language).formatDate(date) }),
    renderField: ({ t, control }) => (
      <FormDateField optional control={control} name={name} label={t(`filters.${name}`)} />
    ),
  };
}

export function defineSwitchFilter(name: NameOf<boolean>): FilterDefinition {
  return {
    emptyValues: { [name]: false },
    formatChip: (filters, { t }) => filters[name] && t(`filters.chips.${name}`),
    renderField: ({ t, control }) => (
      <FormSwitch control={control} name={name} label={t(`filters.${name}`)} />
    ),
  };
}
