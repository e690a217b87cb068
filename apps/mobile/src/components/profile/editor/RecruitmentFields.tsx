import {
  CONTRACT_STATUSES,
  MAX_OBJECTIVES_LENGTH,
  profileVisibilitySchema,
} from '@lucarne/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormDateField } from '@/components/form/FormDateField';
import { FormField } from '@/components/form/FormField';
import { FormSwitch } from '@/components/form/FormSwitch';
import { FormTextField } from '@/components/form/FormTextField';
import { CountriesField } from '@/components/geo/CountriesField';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Section } from '@/components/ui/Section';

import type { ProfileFieldsProps } from './useProfileForm';

export function RecruitmentFields({ control }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const [isAvailable, contractStatus] = useWatch({
    control,
    name: ['available', 'contractStatus'],
  });
  const visibilityOptions = profileVisibilitySchema.options.map((value) => ({
    value,
    label: t(`profile.editor.visibilities.${value}`),
    description: t(`profile.status.${value}.message`),
  }));

  return (
    <Section title={t('profile.editor.recruitment')}>
      <FormTextField
        control={control}
        name="objectives"
        label={t('profile.fields.objectives')}
        hint={t('profile.editor.objectivesHint')}
        characterLimit={MAX_OBJECTIVES_LENGTH}
        multiline
        optional
      />
      <FormSwitch
        control={control}
        name="available"
        label={t('profile.fields.available')}
        description={t('profile.editor.availableDescription')}
      />
      {isAvailable && (
        <FormDateField
          optional
          control={control}
          name="availableFromDate"
          label={t('profile.fields.availableFromDate')}
        />
      )}
      <FormChipGroup
        optional
        control={control}
        name="contractStatus"
        label={t('profile.fields.contractStatus')}
        options={CONTRACT_STATUSES.map((value) => ({
          value,
          label: t(`football.contractStatuses.${value}`),
        }))}
      />
      {contractStatus && contractStatus !== 'free_agent' && (
        <FormDateField
          optional
          control={control}
          name="contractEndDate"
          label={t('profile.fields.contractEndDate')}
        />
      )}
      <FormField control={control} name="relocationCountries">
        {(field) => (
          <CountriesField
            {...field}
            optional
            value={field.value ?? []}
            label={t('profile.fields.relocationCountries')}
            hint={t('profile.editor.relocationHint')}
            placeholder={t('common.actions.select')}
          />
        )}
      </FormField>
      <FormField control={control} name="visibility">
        {(field) => (
          <RadioGroup
            label={t('profile.fields.visibility')}
            options={visibilityOptions}
            {...field}
          />
        )}
      </FormField>
    </Section>
  );
}
