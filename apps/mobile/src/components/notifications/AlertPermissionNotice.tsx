import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/device/DeviceContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferencesSlice';

import { useAlertPermission } from './useAlertPermission';

/** Shown while the user wants alerts and the system does not allow them. */
export function AlertPermissionNotice() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { permission, requestPermission } = useAlertPermission();
  const { areNotificationsEnabled } = useAppSelector(selectPreferences);
  if (!areNotificationsEnabled || permission === undefined || permission === 'granted') return null;

  return (
    <Notice
      icon={BellRing}
      className="mb-3"
      message={t('notifications.permission.message')}
      action={
        permission === 'blocked'
          ? { label: t('common.actions.openSettings'), onPress: links.openSystemSettings }
          : { label: t('notifications.permission.enable'), onPress: requestPermission }
      }
    />
  );
}
