import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { DisplaySection } from '@/components/settings/DisplaySection';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAccount } from '@/context/AccountContext';
import { useSignOut } from '@/hooks/useSignOut';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();

  return (
    <ScrollScreen header={<ScreenHeader title={t('navigation.tabs.Settings')} />}>
      <ListGroup>
        <ListRow
          title={account.displayName}
          description={account.email}
          value={t(`football.roles.${account.role}`)}
        />
      </ListGroup>
      <DisplaySection />
      <ListGroup>
        <ListRow icon={LogOut} title={t('auth.signOut')} trailing={null} onPress={signOut} />
      </ListGroup>
    </ScrollScreen>
  );
}
