import {
  type Club,
  CLUB_KINDS,
  type ClubInput,
  clubInputSchema,
  MAX_CLUB_DESCRIPTION_LENGTH,
} from '@lucarne/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/form/EditorScreen';
import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormField } from '@/components/form/FormField';
import { FormLevelField } from '@/components/form/FormLevelField';
import { FormTextField } from '@/components/form/FormTextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { FormLocationField } from '@/components/geo/FormLocationField';
import { useConfirmRename } from '@/components/verification/useConfirmRename';
import { useSaveOwnClubMutation } from '@/services/club/clubApi';

import { LogoField } from './LogoField';
import { useLogoUpload } from './useLogoUpload';

function createFormValues({ name, kind, cityId, level, description, logoId }: Club) {
  return { name, kind: kind ?? 'club', cityId, level: level ?? undefined, description, logoId };
}

export function ClubEditor({ header, club }: { header: ReactNode; club: Club }) {
  const { t } = useTranslation();
  const [saveClub] = useSaveOwnClubMutation();
  const confirmRename = useConfirmRename();
  const form = useEditorForm(clubInputSchema, createFormValues(club));
  const { control, setValue } = form;
  const logo = useLogoUpload(club.logoUrl, (id) => setValue('logoId', id, { shouldDirty: true }));

  function saveChanges(input: ClubInput) {
    // Before the first save, the form preselects a kind that the server does not have.
    const preselection = club.kind === null && { kind: input.kind };
    return saveClub({ ...preselection, ...form.getChanges(input) }).unwrap();
  }

  return (
    <EditorScreen
      header={header}
      successMessage={t('club.editor.saved')}
      form={form}
      submitDisabled={logo.isUploading}
      confirmSubmit={(values) => values.name === club.name || confirmRename()}
      onSubmit={saveChanges}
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
      <FormLevelField control={control} name="level" label={t('club.editor.level')} />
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
    </EditorScreen>
  );
}
