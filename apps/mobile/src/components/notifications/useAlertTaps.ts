import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';

import { useOpenNotification } from './useOpenNotification';

/** Opens each tapped alert, including the one that launched the app. */
export function useAlertTaps(): void {
  const { notifications } = useDevice();
  const openNotification = useOpenNotification();
  useEffect(
    () => notifications.subscribeToTaps(openNotification),
    [notifications, openNotification],
  );
}
