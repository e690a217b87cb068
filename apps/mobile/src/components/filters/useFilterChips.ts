import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { useCountrySummary } from '@/components/geo/useCountrySummary';
import { formatRange } from '@/utils/formatRange';
import type { FilterName, SearchFilters } from '@/utils/searchFilters';

import type { SearchOrigin } from './useSearchOrigin';

interface FilterChip {
  label: string;
  /** The filters that removing the chip clears. */
  names: FilterName[];
}

function createChip(label: string | false | undefined, ...names: FilterName[]): FilterChip | null {
  return label ? { label, names } : null;
}

function formatRadius(t: TFunction, radiusKm?: number, origin?: SearchOrigin) {
  if (radiusKm === undefined || origin === undefined) return undefined;
  return origin.isLoading || origin.devicePosition !== null
    ? t('filters.radius.chip', { radiusKm })
    : t('filters.radius.cityChip', { radiusKm, city: origin.cityName });
}

function formatList<Value>(values: Value[] | undefined, getLabel: (value: Value) => string) {
  return values?.map(getLabel).join(', ');
}

/** One chip for each active filter, except `displayName`, which stays in the search field. */
export function useFilterChips(filters: SearchFilters, origin?: SearchOrigin): FilterChip[] {
  const { t } = useTranslation();
  const summarizeCountries = useCountrySummary();
  const { country, nationality, position } = filters;
  const positionTerms = position?.length === 1 ? 'positions' : 'positionAbbreviations';

  const labels = {
    type: formatList(filters.type, (value) => t(`football.opportunityTypes.${value}`)),
    position: formatList(position, (value) => t(`football.${positionTerms}.${value}`)),
    age: formatRange(t, 'age', filters.minAge, filters.maxAge),
    height: formatRange(t, 'height', filters.minHeightCm, filters.maxHeightCm),
    strongFoot: formatList(filters.strongFoot, (value) => t(`filters.footedness.${value}`)),
    level: formatList(filters.level, (value) => t(`football.levels.${value}`)),
    gender: formatList(filters.genderCategory, (value) => t(`football.genderCategories.${value}`)),
    city: formatList(filters.city, ({ name }) => name),
    nationality:
      nationality && t('filters.nationalityChip', { countries: summarizeCountries(nationality) }),
  };

  return compact([
    createChip(labels.type, 'type'),
    createChip(labels.position, 'position'),
    createChip(labels.age, 'minAge', 'maxAge'),
    createChip(labels.strongFoot, 'strongFoot'),
    createChip(country && summarizeCountries(country), 'country'),
    createChip(labels.level, 'level'),
    createChip(labels.city, 'city'),
    createChip(formatRadius(t, filters.radiusKm, origin), 'radiusKm'),
    createChip(labels.nationality, 'nationality'),
    createChip(labels.height, 'minHeightCm', 'maxHeightCm'),
    createChip(labels.gender, 'genderCategory'),
    createChip(filters.available && t('filters.availableChip'), 'available'),
    createChip(filters.hasVideo && t('filters.hasVideo'), 'hasVideo'),
  ]);
}
