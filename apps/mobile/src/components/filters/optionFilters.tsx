import { LEVELS } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormField } from '@/components/form/FormField';
import { CountriesField } from '@/components/geo/CountriesField';
import { PositionPicker } from '@/components/profile/PositionPicker';

import { useFilterForm } from './filterForm';

interface ChipsFilterProps<Value> {
  name: 'type' | 'strongFoot' | 'level' | 'genderCategory';
  values: readonly Value[];
  getLabel: (value: Value) => string;
}

export function ChipsFilter<Value extends string>({
  name,
  values,
  getLabel,
}: ChipsFilterProps<Value>) {
  const { t } = useTranslation();
  const { control } = useFilterForm();
  return (
    <FormChipGroup
      multiple
      control={control}
      name={name}
      label={t(`filters.${name}`)}
      options={values.map((value) => ({ value, label: getLabel(value) }))}
    />
  );
}

export function LevelFilter() {
  const { t } = useTranslation();
  return (
    <ChipsFilter name="level" values={LEVELS} getLabel={(level) => t(`football.levels.${level}`)} />
  );
}

export function PositionFilter() {
  const { t } = useTranslation();
  const { control } = useFilterForm();
  return (
    <FormField control={control} name="position">
      {(field) => <PositionPicker label={t('filters.position')} {...field} />}
    </FormField>
  );
}

export function CountriesFilter({
  name,
  label,
}: {
  name: 'country' | 'nationality';
  label: string;
}) {
  const { control } = useFilterForm();
  return (
    <FormField control={control} name={name}>
      {(field) => <CountriesField label={label} {...field} />}
    </FormField>
  );
}
