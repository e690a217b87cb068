import type { Coordinates } from '@lucarne/geo';

/** Web Mercator pixels from the top left corner of the world. */
export interface Point {
  x: number;
  y: number;
}

// Zoom 8 is close to the phone's initial view.
export const WORLD_SIZE_PX = 256 * 2 ** 8;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (0.5 + lng / 360) * WORLD_SIZE_PX,
    y: (0.5 - northing / (2 * Math.PI)) * WORLD_SIZE_PX,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const northing = (0.5 - y / WORLD_SIZE_PX) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lng: (x / WORLD_SIZE_PX - 0.5) * 360,
  };
}
