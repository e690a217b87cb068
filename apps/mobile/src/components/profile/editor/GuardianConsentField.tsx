import { calculateAge, CONSENT_AGE, getUtcDate } from '@lucarne/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/form/FormField';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';

import type { ProfileFieldsProps } from './useProfileForm';

/** Shown under the consent age, and afterwards for as long as there is a consent to withdraw. */
export function GuardianConsentField({ control }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const [birthDate, consent] = useWatch({ control, name: ['birthDate', 'guardianConsent'] });
  const isRequired = birthDate && calculateAge(birthDate, getUtcDate(new Date())) < CONSENT_AGE;
  if (!isRequired && !consent) return null;

  return (
    <FormField control={control} name="guardianConsent">
      {({ value, error, onChange }) => (
        <Card>
          <Section
            title={t('profile.fields.guardianConsent')}
            description={t('profile.consent.description', { age: CONSENT_AGE })}
          >
            <Checkbox
              label={t('profile.consent.label')}
              value={Boolean(value)}
              onChange={(isChecked) => onChange(isChecked ? { guardianName: '' } : null)}
            />
            {value && (
              <TextField
                label={t('profile.consent.guardianName')}
                hint={t('profile.consent.guardianNameHint')}
                error={error}
                value={value.guardianName}
                autoCapitalize="words"
                autoCorrect={false}
                onChangeText={(guardianName) => onChange({ guardianName })}
              />
            )}
          </Section>
        </Card>
      )}
    </FormField>
  );
}
