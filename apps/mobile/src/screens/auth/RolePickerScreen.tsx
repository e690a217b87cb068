import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { NewAccountForm } from '@/components/auth/NewAccountForm';
import { useSignOut } from '@/components/auth/useSignOut';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useGetAccountQuery } from '@/services/account/accountApi';
import { hasErrorCode } from '@/services/http/apiError';

/** Follows every sign-in. The navigator replaces it as soon as an account is loaded or created. */
export function RolePickerScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  // A failed refetch would replace the form and lose its input.
  const accountQuery = useGetAccountQuery(undefined, { refetchOnReconnect: false });
  const header = (
    <Header
      title={t('auth.rolePicker.title')}
      actions={<IconButton icon={LogOut} label={t('auth.signOut')} onPress={signOut} />}
    />
  );

  if (hasErrorCode(accountQuery.error, 'not_found')) return <NewAccountForm header={header} />;
  return <QueryScreen header={header} query={accountQuery} />;
}
