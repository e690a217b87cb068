import type { UserSummary } from '@lucarne/contracts';
import compact from 'lodash/compact';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useOpenUserProfile } from './useOpenUserProfile';
import { UserOverview } from './UserOverview';

export const ProfessionalRow = memo(function ProfessionalRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const openProfile = useOpenUserProfile(user);

  return (
    <Card className="flex-row items-center border-0 px-4 py-2.5" onPress={openProfile}>
      <UserOverview user={user}>
        <Text variant="caption" color="foreground-secondary">
          {compact([user.city, user.level && t(`football.levels.${user.level}`)]).join(' · ')}
        </Text>
      </UserOverview>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
});
