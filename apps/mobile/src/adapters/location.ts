import * as Location from 'expo-location';

import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS, roundPosition } from '@/device/coordinates';
import type { LocationAdapter } from '@/device/types/location';

import { convertPermission } from './permissions';
import { awaitWithTimeout } from './timers';

async function readPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    recentPosition ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const location: LocationAdapter = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    try {
      // The library has no timeout, and indoors a fix may never arrive.
      const position = await awaitWithTimeout(readPosition(), POSITION_TIMEOUT_MS);
      return position && roundPosition(position.coords);
    } catch {
      // The library rejects when the permission is missing or location services are off.
      return null;
    }
  },
};
