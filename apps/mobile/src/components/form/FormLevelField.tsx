import { LEVELS } from '@lucarne/contracts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';

import { FormChipGroup } from './FormChipGroup';
import type { ControlledProps } from './FormField';

export function FormLevelField<Values extends FieldValues>(
  props: ControlledProps<Values, FieldProps & { multiple?: boolean }>,
) {
  const { t } = useTranslation();
  const options = LEVELS.map((value) => ({ value, label: t(`football.levels.${value}`) }));
  return <FormChipGroup {...props} options={options} />;
}
