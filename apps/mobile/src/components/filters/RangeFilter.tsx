import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormNumberField } from '@/components/form/FormNumberField';

import { useFilterForm } from './filterForm';

const BOUND_NAMES = {
  age: { min: 'minAge', max: 'maxAge' },
  height: { min: 'minHeightCm', max: 'maxHeightCm' },
} as const;

export function RangeFilter({ range }: { range: keyof typeof BOUND_NAMES }) {
  const { t } = useTranslation();
  const { control } = useFilterForm();
  const names = BOUND_NAMES[range];

  return (
    <View className="flex-row gap-3">
      {(['min', 'max'] as const).map((bound) => (
        <FormNumberField
          key={bound}
          control={control}
          name={names[bound]}
          label={t(`filters.${range}.${bound}`)}
          unit={t(`filters.${range}.unit`)}
          className="flex-1"
          // The order error is attached to the maximum, but either bound can cause or correct it.
          dependentName={bound === 'min' ? names.max : undefined}
        />
      ))}
    </View>
  );
}
