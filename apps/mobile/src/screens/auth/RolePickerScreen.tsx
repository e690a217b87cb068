import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewAccountForm } from '@/components/auth/NewAccountForm';
import { OtherAccountWork } from '@/components/auth/OtherAccountWork';
import { useSignOut } from '@/components/auth/useSignOut';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useGetAccountQuery } from '@/services/account/accountApi';
import { hasErrorCode } from '@/services/http/apiError';
import { selectHasUnsentWork } from '@/services/session/unsentWork';
import { useAppSelector } from '@/store/hooks';

/** Follows every sign-in. The navigator replaces it as soon as an account is loaded or created. */
export function RolePickerScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const accountQuery = useGetAccountQuery();
  const unsentWorkOwnerId = useAppSelector((state) =>
    selectHasUnsentWork(state) ? state.session.dataOwnerId : null,
  );
  const account = accountQuery.currentData;
  // It stays true, because a failed refetch would otherwise replace the form and lose its input.
  const [isNewUser, setIsNewUser] = useState(false);
  if (!isNewUser && hasErrorCode(accountQuery.error, 'not_found')) setIsNewUser(true);
  const isOtherAccount = isNewUser || (account !== undefined && account.id !== unsentWorkOwnerId);
  const header = (
    <Header
      title={t('auth.rolePicker.title')}
      actions={<IconButton icon={LogOut} label={t('auth.signOut')} onPress={signOut} />}
    />
  );

  if (unsentWorkOwnerId !== null && isOtherAccount) return <OtherAccountWork account={account} />;
  if (isNewUser) return <NewAccountForm header={header} />;
  return <QueryScreen header={header} query={accountQuery} />;
}
