import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function UnsavedProfileState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon={Shirt}
      title={t('profile.emptyTitle')}
      message={t('profile.status.unsaved.message')}
      action={{
        label: t('profile.status.unsaved.action'),
        onPress: () => navigation.navigate('ProfileEditor'),
      }}
    />
  );
}
