import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import { usePermission } from '@/hooks/usePermission';

/** `requestPermission` first creates the channel, which Android needs for its prompt. */
export function useAlertPermission() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { permission, requestPermission } = usePermission(notifications);

  async function configureChannelAndRequest(): Promise<void> {
    await notifications.configureChannel(t('notifications.channelName'));
    await requestPermission();
  }

  return { permission, requestPermission: configureChannelAndRequest };
}
