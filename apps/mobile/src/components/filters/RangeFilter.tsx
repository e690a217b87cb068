import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormNumberField } from '@/components/form/FormNumberField';
import type { RangeName } from '@/utils/formatRange';
import type { FilterName } from '@/utils/searchFilters';

import { useFilterForm } from './filterForm';

interface RangeFilterProps {
  range: RangeName;
  names: Record<'min' | 'max', FilterName>;
  presets?: ReactNode;
}

export function RangeFilter({ range, names, presets }: RangeFilterProps) {
  const { t } = useTranslation();
  const { control } = useFilterForm();

  return (
    <View className="gap-3">
      {presets}
      <View className="flex-row gap-3">
        {(['min', 'max'] as const).map((bound) => (
          <FormNumberField
            key={bound}
            control={control}
            name={names[bound]}
            label={t(`filters.${range}.${bound}`)}
            unit={range === 'birthYear' ? undefined : t(`filters.${range}.unit`)}
            className="flex-1"
            // The order error is attached to the maximum, but either bound can cause or correct it.
            dependentName={bound === 'min' ? names.max : undefined}
          />
        ))}
      </View>
    </View>
  );
}
