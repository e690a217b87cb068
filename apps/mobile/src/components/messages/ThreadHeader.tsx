import type { UserSummary } from '@lucarne/contracts';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useOpenUserProfile } from '@/components/network/useOpenUserProfile';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { IconButton } from '@/components/ui/IconButton';

export function ThreadHeader({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const openProfile = useOpenUserProfile(user);

  return (
    <ScreenHeader
      title={user.displayName}
      subtitle={t(`football.roles.${user.role}`)}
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
