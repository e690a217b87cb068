import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OwnProfileView } from '@/components/profile/OwnProfileView';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { QueryScreen } from '@/components/query/QueryScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGetOwnProfileQuery } from '@/services/profile/profileApi';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profileQuery = useGetOwnProfileQuery();

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('profile.editor.editTitle')}
      onPress={() => navigation.navigate('ProfileEditor')}
    />
  );

  return (
    <QueryScreen
      header={<ScreenHeader title={t('navigation.tabs.Profile')} actions={editButton} />}
      query={profileQuery}
      skeleton={<ProfileSkeleton />}
    >
      {(profile) => <OwnProfileView savedProfile={profile} />}
    </QueryScreen>
  );
}
