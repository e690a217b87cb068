import { heightCmSchema, STRONG_FEET, weightKgSchema } from '@lucarne/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormField } from '@/components/form/FormField';
import { FormLevelField } from '@/components/form/FormLevelField';
import { FormNumberField } from '@/components/form/FormNumberField';
import { Section } from '@/components/ui/Section';

import { PositionPicker } from '../PositionPicker';
import type { ProfileFieldsProps } from './useProfileForm';

export function GameFields({ control }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const [typedHeight, typedWeight, genderCategory] = useWatch({
    control,
    name: ['heightCm', 'weightKg', 'genderCategory'],
  });

  /** Shows what will be saved, unless it is what was typed. */
  function getSavedValueHint(
    schema: z.ZodType<number>,
    typedValue: unknown,
    unit: 'centimetres' | 'kilograms',
  ) {
    const { data: value } = schema.safeParse(typedValue);
    if (value === undefined || value === Number(typedValue)) return undefined;
    return t('profile.editor.savedValue', { value: t(`common.units.${unit}`, { value }) });
  }

  return (
    <Section title={t('profile.editor.game')}>
      <FormField control={control} name="positions">
        {(field) => (
          <PositionPicker
            ordered
            genderCategory={genderCategory}
            label={t('profile.fields.positions')}
            {...field}
          />
        )}
      </FormField>
      <FormChipGroup
        control={control}
        name="strongFoot"
        label={t('profile.fields.strongFoot')}
        options={STRONG_FEET.map((value) => ({ value, label: t(`football.feet.${value}`) }))}
      />
      <FormLevelField control={control} name="level" label={t('profile.fields.level')} />
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="heightCm"
          label={t('profile.fields.heightCm')}
          unit="cm"
          hint={getSavedValueHint(heightCmSchema, typedHeight, 'centimetres')}
          className="flex-1"
          optional
        />
        <FormNumberField
          control={control}
          name="weightKg"
          label={t('profile.fields.weightKg')}
          unit="kg"
          hint={getSavedValueHint(weightKgSchema, typedWeight, 'kilograms')}
          className="flex-1"
          decimal
          optional
        />
      </View>
    </Section>
  );
}
