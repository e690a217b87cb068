import { calculateDistanceKm, type Coordinates } from './distance';

/** Returns null when no city is within `maxDistanceKm` of `point`. */
export function findNearestCity<Item extends Coordinates>(
  cities: readonly Item[],
  point: Coordinates,
  maxDistanceKm: number,
): Item | null {
  let nearestCity: Item | null = null;
  let nearestDistanceKm = maxDistanceKm;
  for (const city of cities) {
    const distanceKm = calculateDistanceKm(point, city);
    if (distanceKm >= nearestDistanceKm) continue;
    nearestCity = city;
    nearestDistanceKm = distanceKm;
  }
  return nearestCity;
}

/** Selects map labels around `center`. Of two cities closer than `spacingKm`, the first is kept. */
export function selectSpacedCities<Item extends Coordinates>(
  cities: readonly Item[],
  center: Coordinates,
  { radiusKm, spacingKm }: { radiusKm: number; spacingKm: number },
): Item[] {
  const selectedCities: Item[] = [];
  for (const city of cities) {
    if (calculateDistanceKm(center, city) > radiusKm) continue;
    const isSpaced = selectedCities.every((other) => calculateDistanceKm(other, city) >= spacingKm);
    if (isSpaced) selectedCities.push(city);
  }
  return selectedCities;
}
