import {
  ADULT_AGE,
  formatLocation,
  getLatestBirthDate,
  getUtcDate,
  isBirthDateChangeAllowed,
  PLAYER_GENDER_CATEGORIES,
  type PlayerProfile,
} from '@lucarne/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormDateField } from '@/components/form/FormDateField';
import { FormCountryField } from '@/components/geo/FormCountryField';
import { useOpenHostedPage } from '@/components/settings/useOpenHostedPage';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { GuardianConsentField } from './GuardianConsentField';
import type { ProfileFieldsProps } from './useProfileForm';

export function IdentityFields({
  control,
  profile,
}: ProfileFieldsProps & { profile: PlayerProfile }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const openPage = useOpenHostedPage();
  const currentDate = getUtcDate(new Date());
  const birthDate = useWatch({ control, name: 'birthDate' });
  const isBirthDateLocked =
    profile.isSaved &&
    !isBirthDateChangeAllowed(profile.birthDate ?? birthDate, birthDate, currentDate);

  return (
    <Section title={t('profile.editor.identity')}>
      <ListGroup>
        <ListRow
          title={profile.displayName}
          description={formatLocation(profile, language)}
          value={t('common.actions.edit')}
          onPress={() => navigation.navigate('AccountEditor')}
        />
      </ListGroup>
      <FormDateField
        control={control}
        name="birthDate"
        label={t('profile.fields.birthDate')}
        hint={t('profile.editor.birthDateHint')}
        initialValue={getLatestBirthDate(ADULT_AGE, currentDate)}
        maximumDate={currentDate}
        startsWithYear
      />
      {isBirthDateLocked && (
        <Button
          variant="secondary"
          label={t('verification.birthDate.contactSupport')}
          onPress={() => openPage('/support')}
        />
      )}
      <GuardianConsentField control={control} />
      <FormCountryField
        control={control}
        name="nationality"
        label={t('profile.fields.nationality')}
      />
      <FormCountryField
        control={control}
        name="secondNationality"
        label={t('profile.fields.secondNationality')}
        optional
      />
      <FormChipGroup
        control={control}
        name="genderCategory"
        label={t('profile.fields.genderCategory')}
        options={PLAYER_GENDER_CATEGORIES.map((value) => ({
          value,
          label: t(`football.genderCategories.${value}`),
        }))}
        optional
      />
    </Section>
  );
}
