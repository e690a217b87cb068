import type { Account } from '@lucarne/contracts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { clearAccountData } from '@/services/session/signOut';
import { useAppDispatch } from '@/store/hooks';
import { accountLoaded, sessionExpired } from '@/store/sessionSlice';

/** Asks before a sign-in erases the previous account's outbox. A new user has no `account` yet. */
export function OtherAccountWork({ account }: { account: Account | undefined }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function eraseAndContinue(): Promise<void> {
    await dispatch(clearAccountData());
    if (account) dispatch(accountLoaded(account));
  }

  const footer = (
    <>
      <Button label={t('outbox.otherAccount.keep')} onPress={() => dispatch(sessionExpired())} />
      <Button
        variant="destructive"
        label={t('outbox.otherAccount.erase')}
        onPress={eraseAndContinue}
      />
    </>
  );

  return (
    <ScrollScreen header={<Header title={t('auth.rolePicker.title')} />} footer={footer}>
      <EmptyState
        icon={CloudUpload}
        title={t('outbox.otherAccount.title')}
        message={t('outbox.otherAccount.message')}
      />
    </ScrollScreen>
  );
}
