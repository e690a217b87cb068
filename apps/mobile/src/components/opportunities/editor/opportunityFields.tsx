import {
  COVERED_COSTS,
  GENDER_CATEGORIES,
  MAX_OPPORTUNITY_TEXT_LENGTH,
  OPPORTUNITY_TYPES,
} from '@lucarne/contracts';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Phone from 'lucide-react-native/icons/phone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormDateField } from '@/components/form/FormDateField';
import { FormField } from '@/components/form/FormField';
import { FormLevelField } from '@/components/form/FormLevelField';
import { FormNumberField } from '@/components/form/FormNumberField';
import { FormSwitch } from '@/components/form/FormSwitch';
import { FormTextField } from '@/components/form/FormTextField';
import { PositionPicker } from '@/components/profile/PositionPicker';
import { UnverifiedClubNotice } from '@/components/verification/VerificationHint';

import { AgeLimitFields } from './AgeLimitFields';
import { FieldGroup } from './FieldGroup';
import type { OpportunityForm } from './opportunityForm';

type FieldsProps = Pick<OpportunityForm, 'control'>;

export function SummaryFields({ control }: FieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormChipGroup
        control={control}
        name="type"
        label={t('opportunities.fields.type')}
        options={OPPORTUNITY_TYPES.map((value) => ({
          value,
          label: t(`football.opportunityTypes.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('opportunities.fields.title')}
        placeholder={t('opportunities.editor.titlePlaceholder')}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('opportunities.fields.description')}
        hint={t('opportunities.editor.descriptionHint')}
        characterLimit={MAX_OPPORTUNITY_TEXT_LENGTH}
      />
    </>
  );
}

export function ScheduleFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const eventDate = useWatch({ control, name: 'eventDate' });
  const currentDate = dayjs().format('YYYY-MM-DD');

  return (
    <FieldGroup icon={CalendarDays} title={t('opportunities.editor.schedule')}>
      <FormDateField
        control={control}
        name="eventDate"
        dependentName="deadline"
        label={t('opportunities.fields.eventDate')}
        minimumDate={currentDate}
      />
      <FormDateField
        optional
        mode="time"
        control={control}
        name="startTime"
        label={t('opportunities.fields.startTime')}
        hint={t('opportunities.editor.startTimeHint')}
        initialValue="09:00"
      />
      <FormDateField
        control={control}
        name="deadline"
        label={t('opportunities.fields.deadline')}
        hint={t('opportunities.editor.deadlineHint')}
        initialValue={eventDate ?? undefined}
        minimumDate={currentDate}
      />
    </FieldGroup>
  );
}

export function CriteriaFields({ form }: { form: OpportunityForm }) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <FieldGroup icon={UsersRound} title={t('opportunities.editor.players')}>
      <FormLevelField
        multiple
        control={control}
        name="levels"
        label={t('opportunities.criteria.levels')}
      />
      <FormChipGroup
        control={control}
        name="genderCategory"
        label={t('opportunities.criteria.genderCategory')}
        options={GENDER_CATEGORIES.map((value) => ({
          value,
          label: t(`football.genderCategories.${value}`),
        }))}
      />
      <FormField control={control} name="positions">
        {(field) => (
          <PositionPicker
            optional
            label={t('opportunities.criteria.positions')}
            hint={t('opportunities.editor.positionsHint')}
            {...field}
          />
        )}
      </FormField>
      <AgeLimitFields form={form} />
      <UnverifiedClubNotice />
      <FormNumberField
        control={control}
        name="places"
        label={t('opportunities.fields.places')}
        placeholder={t('opportunities.editor.noLimit')}
      />
      <FormTextField
        optional
        multiline
        control={control}
        name="requirements"
        label={t('opportunities.fields.requirements')}
        hint={t('opportunities.editor.requirementsHint')}
        characterLimit={MAX_OPPORTUNITY_TEXT_LENGTH}
      />
    </FieldGroup>
  );
}

export function OfferFields({ control }: FieldsProps) {
  const { t } = useTranslation();

  return (
    <FieldGroup icon={HandCoins} title={t('opportunities.editor.offer')}>
      <FormChipGroup
        optional
        multiple
        control={control}
        name="coveredCosts"
        label={t('opportunities.fields.coveredCosts')}
        options={COVERED_COSTS.map((value) => ({
          value,
          label: t(`opportunities.coveredCosts.${value}`),
        }))}
      />
      <FormSwitch
        control={control}
        name="requiresWorkPermit"
        label={t('opportunities.fields.requiresWorkPermit')}
        description={t('opportunities.editor.workPermitHint')}
      />
    </FieldGroup>
  );
}

export function ContactFields({ control }: FieldsProps) {
  const { t } = useTranslation();

  return (
    <FieldGroup
      icon={Phone}
      title={t('opportunities.editor.contact')}
      description={t('opportunities.editor.contactHint')}
    >
      <FormTextField
        optional
        control={control}
        name="contactName"
        label={t('opportunities.fields.contactName')}
        autoCapitalize="words"
      />
      <FormTextField
        optional
        control={control}
        name="contactPhone"
        label={t('opportunities.fields.contactPhone')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FieldGroup>
  );
}
