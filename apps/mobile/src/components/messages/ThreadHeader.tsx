import type { UserSummary } from '@lucarne/contracts';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useEndConnection } from '@/components/network/useEndConnection';
import { useOpenUserProfile } from '@/components/network/useOpenUserProfile';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { IconButton } from '@/components/ui/IconButton';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ThreadHeader({ connectionId, user }: { connectionId: string; user: UserSummary }) {
  const { t } = useTranslation();
  const openProfile = useOpenUserProfile(user);
  const navigation = useAppNavigation();
  const removeContact = useEndConnection('remove');

  async function removeAndLeave(): Promise<void> {
    if ((await removeContact(connectionId)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScreenHeader
      title={user.displayName}
      subtitle={
        user.role === 'player' ? (
          t('football.roles.player')
        ) : (
          <VerificationLabel userRole={user.role} isVerified={user.isVerified} />
        )
      }
      actions={
        <>
          {openProfile && (
            <IconButton
              icon={UserRound}
              label={t('network.thread.viewProfile')}
              onPress={openProfile}
            />
          )}
          <SafetyMenu
            userId={user.id}
            displayName={user.displayName}
            otherActions={[
              { icon: UserRoundMinus, label: t('network.remove.action'), onPress: removeAndLeave },
            ]}
          />
        </>
      }
    />
  );
}
