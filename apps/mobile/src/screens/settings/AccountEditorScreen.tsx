import { createAccountInputSchema } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/form/EditorScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { FormLocationField } from '@/components/geo/FormLocationField';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useConfirmRename } from '@/components/verification/useConfirmRename';
import { useAccount } from '@/context/AccountContext';
import { useUpdateAccountMutation } from '@/services/account/accountApi';

const accountFormSchema = createAccountInputSchema.pick({ displayName: true, cityId: true });

export function AccountEditorScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const { displayName, cityId, email, role } = account;
  const confirmRename = useConfirmRename();
  const form = useEditorForm(accountFormSchema, { displayName, cityId });

  return (
    <EditorScreen
      header={<ScreenHeader title={t('settings.account.title')} />}
      successMessage={t('settings.account.success')}
      form={form}
      confirmSubmit={(values) =>
        role === 'club' || values.displayName === displayName || confirmRename()
      }
      onSubmit={(values) => updateAccount(form.getChanges(values)).unwrap()}
    >
      {role === 'club' && <Notice message={t('settings.account.clubNotice')} />}
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('settings.account.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormLocationField control={form.control} name="cityId" initialLocation={account} />
      <ListGroup>
        <ListRow title={t('settings.account.email')} description={email} />
        <ListRow
          title={t(`football.roles.${role}`)}
          description={t('auth.rolePicker.permanentRole')}
        />
      </ListGroup>
    </EditorScreen>
  );
}
