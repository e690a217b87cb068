import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';

import { useFilterForm } from './filterForm';
import { RangeFilter } from './RangeFilter';

/** Exclusive limits: "U19" sets `maxAge` to 18. */
const AGE_GROUP_LIMITS = [17, 19, 21, 23];

/** The age range, with presets for its maximum. */
export function AgeGroupFilter() {
  const { t } = useTranslation();
  const { control, setValue } = useFilterForm();
  const maxAge = useWatch({ control, name: 'maxAge' });

  function setMaxAge(value: number | '') {
    setValue('maxAge', value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-3">
      <ChipGroup
        label={t('filters.age.label')}
        options={AGE_GROUP_LIMITS.map((limit) => ({ value: limit - 1, label: `U${limit}` }))}
        value={Number(maxAge)}
        onChange={setMaxAge}
        onClear={() => setMaxAge('')}
      />
      <RangeFilter range="age" />
    </View>
  );
}
