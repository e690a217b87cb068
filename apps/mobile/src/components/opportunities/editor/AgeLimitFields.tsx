import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormNumberField } from '@/components/form/FormNumberField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import type { OpportunityForm } from './opportunityForm';

/** Each is also the suffix of a `min` and a `max` field. */
const AGE_UNITS = ['Age', 'BirthYear'] as const;
type AgeUnit = (typeof AGE_UNITS)[number];

const LABEL_KEYS = {
  minAge: 'filters.age.min',
  maxAge: 'filters.age.max',
  minBirthYear: 'opportunities.fields.minBirthYear',
  maxBirthYear: 'opportunities.fields.maxBirthYear',
} as const;

/** A range of ages or of birth years. Selecting one unit clears the other. */
export function AgeLimitFields({ form }: { form: OpportunityForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const birthYears = useWatch({ control, name: ['minBirthYear', 'maxBirthYear'] });
  const [selectedUnit, setSelectedUnit] = useState<AgeUnit>('Age');
  const unit = birthYears.some((year) => year !== null) ? 'BirthYear' : selectedUnit;

  function selectUnit(nextUnit: AgeUnit): void {
    if (nextUnit === unit) return;
    for (const name of [`min${unit}`, `max${unit}`] as const) {
      form.setValue(name, null, { shouldDirty: true });
      form.clearErrors(name);
    }
    setSelectedUnit(nextUnit);
  }

  return (
    <View className="gap-3">
      <Field label={t('opportunities.editor.ageUnit')}>
        <SegmentedControl
          label={t('opportunities.editor.ageUnit')}
          options={AGE_UNITS.map((value) => ({
            value,
            label: t(`opportunities.editor.ageUnits.${value}`),
          }))}
          value={unit}
          onChange={selectUnit}
        />
      </Field>
      <View key={unit} className="flex-row gap-3">
        <FormNumberField
          control={control}
          name={`min${unit}`}
          dependentName={`max${unit}`}
          label={t(LABEL_KEYS[`min${unit}`])}
          placeholder={t('opportunities.editor.noLimit')}
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name={`max${unit}`}
          label={t(LABEL_KEYS[`max${unit}`])}
          placeholder={t('opportunities.editor.noLimit')}
          className="flex-1"
        />
      </View>
    </View>
  );
}
