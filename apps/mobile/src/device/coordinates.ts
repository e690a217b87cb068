import type { Coordinates } from '@lucarne/geo';
import round from 'lodash/round';

// Two decimals are about 1 km: enough for a 10 km radius, too coarse to identify a home.
const DECIMAL_COUNT = 2;

export const POSITION_TIMEOUT_MS = 8_000;
export const MAX_POSITION_AGE_MS = 10 * 60_000;

export function roundPosition(position: { latitude: number; longitude: number }): Coordinates {
  return {
    lat: round(position.latitude, DECIMAL_COUNT),
    lng: round(position.longitude, DECIMAL_COUNT),
  };
}
