import { GENDER_CATEGORIES, OPPORTUNITY_TYPES } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { AgeGroupFilter } from '@/components/filters/AgeGroupFilter';
import {
  ChipsFilter,
  CountriesFilter,
  LevelFilter,
  PositionFilter,
} from '@/components/filters/optionFilters';
import { RadiusFilter } from '@/components/filters/RadiusFilter';
import type { SearchOrigin } from '@/components/filters/useSearchOrigin';

export function OpportunityFilterFields({ origin }: { origin: SearchOrigin }) {
  const { t } = useTranslation();

  return (
    <>
      <CountriesFilter name="country" label={t('geo.countries')} />
      <RadiusFilter origin={origin} />
      <LevelFilter />
      <ChipsFilter
        name="type"
        values={OPPORTUNITY_TYPES}
        getLabel={(type) => t(`football.opportunityTypes.${type}`)}
      />
      <PositionFilter />
      <AgeGroupFilter />
      <ChipsFilter
        name="genderCategory"
        values={GENDER_CATEGORIES}
        getLabel={(category) => t(`football.genderCategories.${category}`)}
      />
    </>
  );
}
