import type { Geo } from '@lucarne/contracts';
import { EARTH_RADIUS_KM } from '@lucarne/geo';
import { sql, type RawBuilder } from 'kysely';
import type { Condition } from '../../database/filters';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** The haversine distance from `origin` to the `lat` and `lng` columns of `table`. */
export function selectDistanceKm(table: string, origin: Geo): RawBuilder<number> {
  const lat = sql.ref(`${table}.lat`);
  const lng = sql.ref(`${table}.lng`);
  // Rounding can push the haversine above 1 for antipodal points, where asin raises an error.
  return sql<number>`(2 * ${sql.lit(EARTH_RADIUS_KM)} * asin(sqrt(least(1,
    (1 - cosd(${lat} - ${origin.lat})) / 2 +
    (1 - cosd(${lng} - ${origin.lng})) / 2 * cosd(${lat}) * cosd(${origin.lat})
  ))))`;
}

/** The bounding box contains the whole circle, and lets an index on `(lat, lng)` serve the filter. */
export function isWithinRadius(table: string, origin: Geo, radiusKm: number): Condition {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const latDelta = angularRadius * DEGREES_PER_RADIAN;
  const containsPole = Math.abs(origin.lat) + latDelta >= 90;
  const lngDelta =
    Math.asin(Math.sin(angularRadius) / Math.cos(origin.lat / DEGREES_PER_RADIAN)) *
    DEGREES_PER_RADIAN;
  const crossesAntimeridian = containsPole || Math.abs(origin.lng) + lngDelta > 180;
  const [minLng, maxLng] = crossesAntimeridian
    ? [-180, 180]
    : [origin.lng - lngDelta, origin.lng + lngDelta];

  return sql`(
    ${sql.ref(`${table}.lat`)} between ${origin.lat - latDelta} and ${origin.lat + latDelta}
    and ${sql.ref(`${table}.lng`)} between ${minLng} and ${maxLng}
    and ${selectDistanceKm(table, origin)} <= ${radiusKm}
  )`;
}
