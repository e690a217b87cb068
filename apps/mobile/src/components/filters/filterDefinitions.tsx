import {
  CONTRACT_STATUSES,
  GENDER_CATEGORIES,
  type GenderCategory,
  LEVELS,
  OPPORTUNITY_TYPES,
  PLAYER_GENDER_CATEGORIES,
  RADIUS_OPTIONS_KM,
  STRONG_FEET,
} from '@lucarne/contracts';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormField } from '@/components/form/FormField';
import { PositionPicker } from '@/components/profile/PositionPicker';

import { AgeGroupPresets } from './AgeGroupPresets';
import { CityFilter } from './CityFilter';
import {
  defineCountriesFilter,
  defineDateFilter,
  defineOptionsFilter,
  defineRangeFilter,
  defineSwitchFilter,
  type FilterDefinition,
  type FilterLayout,
} from './filterKinds';
import { RadiusFilter } from './RadiusFilter';

const POSITION_FILTER: FilterDefinition = {
  emptyValues: { position: [] },
  formatChip: ({ position }, { t }) => {
    const terms = position?.length === 1 ? 'positions' : 'positionAbbreviations';
    return position?.map((value) => t(`football.${terms}.${value}`)).join(', ');
  },
  renderField: ({ t, control }) => (
    <FormField control={control} name="position">
      {(field) => <PositionPicker label={t('filters.position')} {...field} />}
    </FormField>
  ),
};

const CITY_FILTER: FilterDefinition = {
  emptyValues: { city: [] },
  formatChip: ({ city }) => city?.map(({ name }) => name).join(', '),
  renderField: () => <CityFilter />,
};

const RADIUS_FILTER: FilterDefinition = {
  emptyValues: { radiusKm: null },
  formatChip: ({ radiusKm }, { t, origin }) => {
    if (radiusKm === undefined || origin === undefined) return undefined;
    return origin.isLoading || origin.devicePosition !== null
      ? t('filters.radius.chip', { radiusKm })
      : t('filters.radius.cityChip', { radiusKm, city: origin.cityName });
  },
  renderField: ({ origin }) => origin && <RadiusFilter origin={origin} />,
};

const VENUE_DISTANCE_FILTER: FilterDefinition = {
  emptyValues: { radiusKm: null },
  formatChip: ({ radiusKm }, { t }) =>
    radiusKm !== undefined && t('filters.radius.venueChip', { radiusKm }),
  renderField: ({ t, control }) => (
    <FormChipGroup
      optional
      control={control}
      name="radiusKm"
      label={t('filters.radius.venueLabel')}
      options={RADIUS_OPTIONS_KM.map((value) => ({
        value,
        label: t('common.units.kilometres', { value }),
      }))}
    />
  ),
};

const AGE_FILTER = defineRangeFilter('age', 'minAge', 'maxAge');
const BIRTH_YEAR_FILTER = defineRangeFilter(
  'birthYear',
  'minBirthYear',
  'maxBirthYear',
  <AgeGroupPresets />,
);
const LEVEL_FILTER = defineOptionsFilter('level', LEVELS, (level, t) =>
  t(`football.levels.${level}`),
);

function defineCategoryFilter(categories: readonly GenderCategory[]): FilterDefinition {
  return defineOptionsFilter('genderCategory', categories, (category, t) =>
    t(`football.genderCategories.${category}`),
  );
}

export const PLAYER_FILTER_LAYOUT: FilterLayout = {
  main: [
    POSITION_FILTER,
    BIRTH_YEAR_FILTER,
    AGE_FILTER,
    defineOptionsFilter('strongFoot', STRONG_FEET, (foot, t) => t(`filters.footedness.${foot}`)),
    defineCountriesFilter('country', 'residence'),
    LEVEL_FILTER,
  ],
  more: [
    CITY_FILTER,
    RADIUS_FILTER,
    defineCountriesFilter('nationality', 'nationality'),
    defineRangeFilter('height', 'minHeightCm', 'maxHeightCm'),
    defineCategoryFilter(PLAYER_GENDER_CATEGORIES),
    defineSwitchFilter('hasVideo'),
    defineSwitchFilter('available'),
    defineDateFilter('availableByDate'),
    defineOptionsFilter('contractStatus', CONTRACT_STATUSES, (status, t) =>
      t(`football.contractStatuses.${status}`),
    ),
    defineDateFilter('contractEndsByDate'),
    defineCountriesFilter('relocationCountry', 'relocationCountry'),
  ],
};

export const APPLICANT_FILTER_LAYOUT: FilterLayout = {
  main: [...PLAYER_FILTER_LAYOUT.main, VENUE_DISTANCE_FILTER],
  more: PLAYER_FILTER_LAYOUT.more.filter((filter) => filter !== RADIUS_FILTER),
};

export const OPPORTUNITY_FILTER_LAYOUT: FilterLayout = {
  main: [
    defineCountriesFilter('country', 'country'),
    RADIUS_FILTER,
    LEVEL_FILTER,
    defineOptionsFilter('type', OPPORTUNITY_TYPES, (type, t) =>
      t(`football.opportunityTypes.${type}`),
    ),
    POSITION_FILTER,
    AGE_FILTER,
    defineCategoryFilter(GENDER_CATEGORIES),
  ],
  more: [],
};
