import type { Coordinates } from '@lucarne/geo';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/context/AccountContext';
import { useDevice } from '@/device/DeviceContext';
import { usePermission } from '@/hooks/usePermission';

export type SearchOrigin = ReturnType<typeof useSearchOrigin>;

/** The centre of a radius filter: the device position, kept in memory only, or else `cityName`. */
export function useSearchOrigin() {
  const { location } = useDevice();
  const account = useAccount();
  const { permission, requestPermission } = usePermission(location);
  // Undefined until the first attempt ends, and null when the device has no fix.
  const [position, setPosition] = useState<Coordinates | null>();
  const isGranted = permission === 'granted';

  useEffect(() => {
    if (!isGranted) return;
    void location.getPosition().then(setPosition);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void location.getPosition().then(setPosition);
    });
    return () => subscription.remove();
  }, [isGranted, location]);

  return {
    devicePosition: isGranted ? (position ?? null) : null,
    cityName: account.city,
    isLoading: permission === undefined || (isGranted && position === undefined),
    isDenied: permission === 'denied' || permission === 'blocked',
    permission,
    requestPermission,
  };
}
