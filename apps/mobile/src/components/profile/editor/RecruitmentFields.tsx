import { MAX_OBJECTIVES_LENGTH, profileVisibilitySchema } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/form/FormField';
import { FormSwitch } from '@/components/form/FormSwitch';
import { FormTextField } from '@/components/form/FormTextField';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Section } from '@/components/ui/Section';

import type { ProfileFieldsProps } from './useProfileForm';

export function RecruitmentFields({ control }: ProfileFieldsProps) {
  const { t } = useTranslation();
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
