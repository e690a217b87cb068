import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/auth/useSignOut';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountDeletionDialog } from '@/components/settings/AccountDeletionDialog';
import { AccountSection } from '@/components/settings/AccountSection';
import { DataUseSection } from '@/components/settings/DataUseSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { PermissionsSection } from '@/components/settings/PermissionsSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { useDeleteAccountMutation } from '@/services/account/personalDataApi';

export function SettingsScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <ScrollScreen header={<ScreenHeader title={t('navigation.tabs.Settings')} />}>
      <AccountSection />
      <DisplaySection />
      <PermissionsSection />
      <DataUseSection />
      <PrivacySection />
      <AboutSection />
      <ListGroup>
        <ListRow icon={LogOut} title={t('auth.signOut')} trailing={null} onPress={signOut} />
        <ListRow
          destructive
          icon={Trash}
          title={t('settings.deletion.action')}
          trailing={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      <AccountDeletionDialog
        visible={isDialogOpen}
        onDelete={() => deleteAccount().unwrap()}
        onClose={() => setIsDialogOpen(false)}
      />
    </ScrollScreen>
  );
}
