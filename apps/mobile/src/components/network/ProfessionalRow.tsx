import type { UserSummary } from '@lucarne/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';

import { useOpenUserProfile } from './useOpenUserProfile';
import { UserOverview } from './UserOverview';

export const ProfessionalRow = memo(function ProfessionalRow({ user }: { user: UserSummary }) {
  const openProfile = useOpenUserProfile(user);

  return (
    <Card className="flex-row items-center p-3" onPress={openProfile}>
      <UserOverview user={user} />
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
});
