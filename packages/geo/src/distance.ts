export const EARTH_RADIUS_KM = 6371;

/** WGS 84 decimal degrees. */
export type Coordinates = { lat: number; lng: number };

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latitudeDelta = (destination.lat - origin.lat) * RADIANS_PER_DEGREE;
  const longitudeDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      Math.sin(longitudeDelta / 2) ** 2;
  // Rounding can push `haversine` above 1 for antipodal points, where asin returns NaN.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
