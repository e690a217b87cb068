import { createHash } from 'node:crypto';
import { calculateDistanceKm } from '../src/distance';
import { normalizeSearchText } from '../src/search-text';
import type { GeoNamesRecord, RecentRecord } from './sources';

const SAME_NAME_RADIUS_KM = 10;
const SAME_POINT_RADIUS_KM = 0.05;
// Synthetic IDs lie above every GeoNames ID and below 2^31.
const MIN_SYNTHETIC_ID = 1_000_000_000;
const SYNTHETIC_ID_COUNT = 1_000_000_000;

/** Applies the names, divisions and new towns of `recentRecords` to `records`, both of one country. */
export function mergeRecords(
  records: GeoNamesRecord[],
  recentRecords: RecentRecord[],
): GeoNamesRecord[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const recentNames = new Set(recentRecords.map(({ name }) => name));
  const addedRecords: GeoNamesRecord[] = [];
  for (const recent of recentRecords) {
    const neighbors = findRecordsWithin(records, recent, SAME_NAME_RADIUS_KM);
    const samePointRecords = findRecordsWithin(neighbors, recent, SAME_POINT_RADIUS_KM);
    const previous = neighbors.some(({ name }) => name === recent.name)
      ? samePointRecords.find(({ name }) => name === recent.name)
      : samePointRecords.find(({ name }) => !recentNames.has(name));
    if (previous) {
      const alternateNames = [previous.name, ...previous.alternateNames];
      const { name, admin1, admin2 } = recent;
      recordsById.set(previous.id, { ...previous, name, admin1, admin2, alternateNames });
    } else if (!neighbors.some((record) => hasName(record, recent.name))) {
      addedRecords.push(createSyntheticRecord(recent, records));
    }
  }
  return [...recordsById.values(), ...addedRecords];
}

function findRecordsWithin(records: GeoNamesRecord[], origin: RecentRecord, radiusKm: number) {
  // A degree of latitude exceeds 100 km, so the subtraction rejects most records cheaply.
  return records.filter(
    (record) =>
      Math.abs(record.lat - origin.lat) < radiusKm / 100 &&
      calculateDistanceKm(record, origin) <= radiusKm,
  );
}

function hasName(record: GeoNamesRecord, name: string): boolean {
  const createKey = (text: string) => normalizeSearchText(text).replaceAll(' ', '');
  return [record.name, ...record.alternateNames].map(createKey).includes(createKey(name));
}

function createSyntheticRecord(recent: RecentRecord, records: GeoNamesRecord[]): GeoNamesRecord {
  const nearest = records.reduce((best, record) =>
    calculateDistanceKm(record, recent) < calculateDistanceKm(best, recent) ? record : best,
  );
  const digest = createHash('sha256')
    .update([recent.country, recent.name, recent.lat, recent.lng].join('|'))
    .digest();
  return {
    ...recent,
    id: MIN_SYNTHETIC_ID + (digest.readUInt32BE() % SYNTHETIC_ID_COUNT),
    alternateNames: [],
    featureCode: 'PPL',
    population: 0,
    timeZone: nearest.timeZone,
  };
}
