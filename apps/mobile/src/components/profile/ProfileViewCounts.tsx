import { PROFILE_VIEW_DAY_COUNT, PROFESSIONAL_ROLES } from '@lucarne/contracts';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchOnScreenFocus } from '@/components/query/useRefetchOnScreenFocus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useGetProfileViewCountsQuery } from '@/services/profile/profileViewsApi';

/** Renders nothing until a professional has opened the profile. */
export function ProfileViewCounts() {
  const { t } = useTranslation();
  const query = useGetProfileViewCountsQuery();
  useRefetchOnScreenFocus(query);
  const counts = PROFESSIONAL_ROLES.flatMap((role) => {
    const count = query.currentData?.[`${role}Count`];
    return count ? t(`profile.views.${role}`, { count }) : [];
  });
  if (counts.length === 0) return null;

  return (
    <View className="flex-row items-center gap-2 py-1">
      <Icon icon={Eye} color="primary" size={16} />
      <Text className="flex-1 font-medium">
        {t('profile.views.summary', {
          counts: counts.join(', '),
          dayCount: PROFILE_VIEW_DAY_COUNT,
        })}
      </Text>
    </View>
  );
}
