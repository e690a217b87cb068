import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useUnreadCount } from './useUnreadCount';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon={Bell}
      label={t('navigation.notifications')}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
