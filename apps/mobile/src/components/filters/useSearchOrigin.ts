import type { Coordinates } from '@lucarne/geo';
import { useCallback, useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useDevice } from '@/device/DeviceContext';
import { useForegroundListener } from '@/hooks/useForegroundListener';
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

  const readPosition = useCallback(() => {
    if (isGranted) void location.getPosition().then(setPosition);
  }, [isGranted, location]);
  useEffect(() => readPosition(), [readPosition]);
  useForegroundListener(readPosition);

  return {
    devicePosition: isGranted ? (position ?? null) : null,
    cityName: account.city,
    isLoading: permission === undefined || (isGranted && position === undefined),
    isDenied: permission === 'denied' || permission === 'blocked',
    permission,
    requestPermission,
  };
}
