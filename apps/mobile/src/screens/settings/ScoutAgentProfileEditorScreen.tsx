import {
  MAX_BIO_LENGTH,
  type ScoutAgentProfile,
  scoutAgentProfileInputSchema,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/form/EditorScreen';
import { FormField } from '@/components/form/FormField';
import { FormTextField } from '@/components/form/FormTextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { CountriesField } from '@/components/geo/CountriesField';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Text } from '@/components/ui/Text';
import { useConfirmRename } from '@/components/verification/useConfirmRename';
import { useAccount } from '@/context/AccountContext';
import {
  useGetOwnScoutAgentProfileQuery,
  useSaveOwnScoutAgentProfileMutation,
} from '@/services/network/professionalsApi';

function ScoutAgentProfileEditor({
  profile: { organisation, regions, bio },
}: {
  profile: ScoutAgentProfile;
}) {
  const { t } = useTranslation();
  const [saveProfile] = useSaveOwnScoutAgentProfileMutation();
  const confirmRename = useConfirmRename();
  const { country } = useAccount();
  const isBlank = organisation === null && regions.length === 0 && bio === '';
  const form = useEditorForm(scoutAgentProfileInputSchema, {
    organisation: organisation ?? '',
    regions: isBlank ? [country] : regions,
    bio,
  });

  return (
    <EditorScreen
      header={<ScreenHeader title={t('network.editor.title')} />}
      successMessage={t('network.editor.success')}
      form={form}
      confirmSubmit={(values) => values.organisation === organisation || confirmRename()}
      onSubmit={(values) =>
        saveProfile({
          ...(isBlank && { regions: values.regions }),
          ...form.getChanges(values),
        }).unwrap()
      }
    >
      <Text color="foreground-secondary">{t('network.editor.introduction')}</Text>
      <FormTextField
        optional
        control={form.control}
        name="organisation"
        label={t('network.professional.organisation')}
        hint={t('network.editor.organisationHint')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormField control={form.control} name="regions">
        {(field) => (
          <CountriesField
            {...field}
            optional
            value={field.value ?? []}
            label={t('network.professional.regions')}
            placeholder={t('common.actions.select')}
          />
        )}
      </FormField>
      <FormTextField
        multiline
        optional
        control={form.control}
        name="bio"
        label={t('network.professional.bio')}
        hint={t('network.editor.bioHint')}
        characterLimit={MAX_BIO_LENGTH}
      />
    </EditorScreen>
  );
}

export function ScoutAgentProfileEditorScreen() {
  const { t } = useTranslation();
  const query = useGetOwnScoutAgentProfileQuery();

  if (query.currentData) return <ScoutAgentProfileEditor profile={query.currentData} />;
  return <QueryScreen header={<ScreenHeader title={t('network.editor.title')} />} query={query} />;
}
