import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon={Bell}
      label={t('navigation.notifications')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
