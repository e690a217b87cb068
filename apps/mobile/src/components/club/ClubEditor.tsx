import {
  type Club,
  CLUB_KINDS,
  clubInputSchema,
  LEVELS,
  MAX_CLUB_DESCRIPTION_LENGTH,
} from '@lucarne/contracts';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormField } from '@/components/form/FormField';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { FormLocationField } from '@/components/geo/FormLocationField';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useToast } from '@/components/ui/useToast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useShowError } from '@/hooks/useShowError';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSaveOwnClubMutation } from '@/services/clubApi';

import { LogoField } from './LogoField';
import { useLogoUpload } from './useLogoUpload';

function createFormValues({ name, kind, cityId, level, description, logoId }: Club) {
  return { name, kind: kind ?? 'club', cityId, level: level ?? undefined, description, logoId };
}

function useClubForm(club: Club) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const showError = useShowError();
  const [saveClub, { isLoading: isSaving }] = useSaveOwnClubMutation();
  const form = useZodForm(clubInputSchema, { defaultValues: createFormValues(club) });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  // A refetch replaces the cached values, except in the fields that the user has edited.
  const { reset } = form;
  useEffect(
    () => reset(createFormValues(club), { keepDirtyValues: true, keepDirty: true }),
    [club, reset],
  );

  const submitForm = form.handleSubmit(async (input) => {
    const { error } = await saveClub(input);
    if (error) return showError(error, form);
    toast.showSuccess(t('club.editor.saved'));
    disableDiscardGuard();
    if (navigation.isFocused()) navigation.goBack();
  });

  return { form, isSaving, submitForm };
}

export function ClubEditor({ header, club }: { header: ReactNode; club: Club }) {
  const { t } = useTranslation();
  const { form, isSaving, submitForm } = useClubForm(club);
  const { control, setValue } = form;
  const logo = useLogoUpload(club.logoUrl, (id) => setValue('logoId', id, { shouldDirty: true }));

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('common.actions.save')}
          busy={isSaving}
          disabled={logo.isUploading}
          onPress={submitForm}
        />
      }
    >
      <FormField control={control} name="logoId">
        {({ error }) => <LogoField clubName={club.name} logo={logo} error={error} />}
      </FormField>
      <FormTextField
        control={control}
        name="name"
        label={t('club.editor.name')}
        autoCapitalize="words"
      />
      <FormChipGroup
        control={control}
        name="kind"
        label={t('club.editor.kind')}
        options={CLUB_KINDS.map((value) => ({ value, label: t(`football.clubKinds.${value}`) }))}
      />
      <FormChipGroup
        control={control}
        name="level"
        label={t('club.editor.level')}
        options={LEVELS.map((value) => ({ value, label: t(`football.levels.${value}`) }))}
      />
      <FormLocationField control={control} name="cityId" initialLocation={club} />
      <FormTextField
        optional
        multiline
        control={control}
        name="description"
        label={t('club.editor.description')}
        hint={t('club.editor.descriptionHint')}
        characterLimit={MAX_CLUB_DESCRIPTION_LENGTH}
      />
    </FormScreen>
  );
}
