import { MAX_POSITION_AGE_MS, POSITION_TIMEOUT_MS, roundPosition } from '@/device/coordinates';
import type { LocationAdapter } from '@/device/types/location';

import { queryPermission } from './permissions';

function requestPosition(): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(resolve, resolve, {
      timeout: POSITION_TIMEOUT_MS,
      maximumAge: MAX_POSITION_AGE_MS,
    });
  });
}

export const location: LocationAdapter = {
  getPermission: () => queryPermission('geolocation'),

  async requestPermission() {
    const result = await requestPosition();
    return 'code' in result && result.code === result.PERMISSION_DENIED ? 'blocked' : 'granted';
  },

  async getPosition() {
    if ((await queryPermission('geolocation')) !== 'granted') return null;
    const result = await requestPosition();
    return 'coords' in result ? roundPosition(result.coords) : null;
  },
};
