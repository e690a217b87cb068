import {
  CAREER_STATISTICS,
  type CareerEntryInput,
  type createCareerEntryInputSchema,
  MAX_CAREER_NOTES_LENGTH,
  type PlayerGenderCategory,
} from '@lucarne/contracts';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { FormField } from '@/components/form/FormField';
import { FormLevelField } from '@/components/form/FormLevelField';
import { FormNumberField } from '@/components/form/FormNumberField';
import { FormTextField } from '@/components/form/FormTextField';
import { FormCountryField } from '@/components/geo/FormCountryField';
import { Section } from '@/components/ui/Section';

import { PositionPicker } from '../PositionPicker';

type CareerEntryValues = z.input<ReturnType<typeof createCareerEntryInputSchema>>;

interface CareerEntryFieldsProps {
  control: Control<CareerEntryValues, unknown, CareerEntryInput>;
  isGoalkeeper: boolean;
  genderCategory: PlayerGenderCategory | null;
}

export function CareerEntryFields({
  control,
  genderCategory,
  isGoalkeeper,
}: CareerEntryFieldsProps) {
  const { t } = useTranslation();
  const [positions, cleanSheetCount] = useWatch({
    control,
    name: ['positions', 'cleanSheetCount'],
  });
  const hasCleanSheets = isGoalkeeper || Boolean(positions?.includes('GK') || cleanSheetCount);
  const statisticNames = CAREER_STATISTICS.filter(
    (name) => hasCleanSheets || name !== 'cleanSheetCount',
  );

  return (
    <>
      <FormTextField
        control={control}
        name="clubName"
        label={t('profile.career.clubName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="fromYear"
          dependentName="toYear"
          label={t('profile.career.fromYear')}
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name="toYear"
          label={t('profile.career.toYear')}
          hint={t('profile.career.toYearHint')}
          className="flex-1"
        />
      </View>
      <FormCountryField
        control={control}
        name="country"
        label={t('profile.career.country')}
        optional
      />
      <FormLevelField control={control} name="level" label={t('profile.career.level')} optional />
      <FormField control={control} name="positions">
        {(field) => (
          <PositionPicker
            optional
            genderCategory={genderCategory}
            label={t('profile.fields.positions')}
            {...field}
          />
        )}
      </FormField>
      <Section
        title={t('profile.career.statisticsTitle')}
        description={t('profile.career.statisticsDescription')}
      >
        <View className="flex-row flex-wrap gap-3">
          {statisticNames.map((name) => (
            <FormNumberField
              key={name}
              control={control}
              name={name}
              label={t(`football.statistics.${name}`)}
              className={hasCleanSheets ? 'min-w-[40%] flex-1' : 'flex-1'}
            />
          ))}
        </View>
      </Section>
      <FormTextField
        control={control}
        name="notes"
        label={t('profile.career.notes')}
        hint={t('profile.career.notesHint')}
        characterLimit={MAX_CAREER_NOTES_LENGTH}
        multiline
        optional
      />
    </>
  );
}
