import type { UserSummary } from '@lucarne/contracts';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useOpenUserProfile } from '@/components/network/useOpenUserProfile';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { IconButton } from '@/components/ui/IconButton';
import { VerificationLabel } from '@/components/verification/VerificationLabel';

export function ThreadHeader({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const openProfile = useOpenUserProfile(user);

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
          <SafetyMenu userId={user.id} displayName={user.displayName} />
        </>
      }
    />
  );
}
