import { PLAYER_GENDER_CATEGORIES, STRONG_FEET } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSwitch } from '@/components/form/FormSwitch';

import { AgeGroupFilter } from './AgeGroupFilter';
import { CityFilter } from './CityFilter';
import { type FilterFormValues, useFilterForm } from './filterForm';
import { MoreFilters } from './MoreFilters';
import { ChipsFilter, CountriesFilter, LevelFilter, PositionFilter } from './optionFilters';
import { RadiusFilter } from './RadiusFilter';
import { RangeFilter } from './RangeFilter';
import type { SearchOrigin } from './useSearchOrigin';

const SECONDARY_FIELD_GROUPS: (keyof FilterFormValues)[][] = [
  ['city'],
  ['radiusKm'],
  ['nationality'],
  ['minHeightCm', 'maxHeightCm'],
  ['genderCategory'],
  ['available'],
  ['hasVideo'],
];

/** The children of a `FilterBar` over players. Without `origin` there is no radius filter. */
export function PlayerFilterFields({ origin }: { origin?: SearchOrigin }) {
  const { t } = useTranslation();
  const { control } = useFilterForm();

  return (
    <>
      <PositionFilter />
      <AgeGroupFilter />
      <ChipsFilter
        name="strongFoot"
        values={STRONG_FEET}
        getLabel={(foot) => t(`football.feet.${foot}`)}
      />
      <CountriesFilter name="country" label={t('filters.residence')} />
      <LevelFilter />
      <MoreFilters fieldGroups={SECONDARY_FIELD_GROUPS}>
        <CityFilter />
        {origin && <RadiusFilter origin={origin} />}
        <CountriesFilter name="nationality" label={t('filters.nationality')} />
        <RangeFilter range="height" />
        <ChipsFilter
          name="genderCategory"
          values={PLAYER_GENDER_CATEGORIES}
          getLabel={(category) => t(`football.genderCategories.${category}`)}
        />
        <View>
          <FormSwitch control={control} name="available" label={t('filters.available')} />
          <FormSwitch control={control} name="hasVideo" label={t('filters.hasVideo')} />
        </View>
      </MoreFilters>
    </>
  );
}
