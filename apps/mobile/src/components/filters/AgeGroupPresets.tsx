import { getEarliestBirthYear, getUtcDate } from '@lucarne/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';

import { useFilterForm } from './filterForm';

const AGE_GROUPS = [17, 19, 21, 23];

/** Sets the earliest birth year to that of an age group in the current season. */
export function AgeGroupPresets() {
  const { t } = useTranslation();
  const { control, setValue } = useFilterForm();
  const minBirthYear = useWatch({ control, name: 'minBirthYear' });
  const options = AGE_GROUPS.map((ageGroup) => ({
    value: getEarliestBirthYear(ageGroup, getUtcDate(new Date())),
    label: `U${ageGroup}`,
  }));

  function setMinBirthYear(value: number | '') {
    setValue('minBirthYear', value, { shouldValidate: true });
  }

  return (
    <ChipGroup
      label={t('filters.ageGroup')}
      options={options}
      value={Number(minBirthYear)}
      onChange={setMinBirthYear}
      onClear={() => setMinBirthYear('')}
    />
  );
}
