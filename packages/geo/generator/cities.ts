import type { City } from '../src/cities';
import { normalizeSearchText } from '../src/search-text';
import { createAliases } from './aliases';
import { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES } from './countries';
import { getFrenchName, getRegionName } from './display-names';
import { mergeRecords } from './merge-records';
import { readGeoNamesRecords, readRecentRecords, type GeoNamesRecord } from './sources';

const OVERSEAS_FRANCE_CODES = ['BL', 'GF', 'GP', 'MF', 'MQ', 'NC', 'PF', 'PM', 'RE', 'WF', 'YT'];
const FULL_COVERAGE_CODES = new Set([
  ...EUROPE_COUNTRY_CODES,
  ...AFRICA_COUNTRY_CODES,
  ...OVERSEAS_FRANCE_CODES,
  // Tokelau has no capital and no town above the threshold.
  'TK',
]);
const MIN_POPULATION_ELSEWHERE = 5_000;

const CAPITAL_FEATURE_CODE = 'PPLC';
// Historical, abandoned and destroyed settlements.
const EXCLUDED_FEATURE_CODES = new Set(['PPLH', 'PPLCH', 'PPLQ', 'PPLW']);
// A player who selected "Lyon 03" would be missing from a search for Lyon.
const FRENCH_CITY_DISTRICT = /^(Paris|Lyon|Marseille) /;

const geoNamesRecords = readGeoNamesRecords();
const recentRecords = readRecentRecords();

/** Returns the cities of `country`, the most populous first. */
export function createCities(country: string): City[] {
  const records = mergeRecords(
    geoNamesRecords.filter((record) => record.country === country),
    recentRecords.filter((record) => record.country === country),
  )
    .filter(isIncluded)
    .sort((first, second) => second.population - first.population || first.id - second.id);

  const homonymCounts = new Map<string, number>();
  for (const key of records.map(getHomonymKey)) {
    homonymCounts.set(key, (homonymCounts.get(key) ?? 0) + 1);
  }
  return records.map((record) =>
    createCity(record, homonymCounts.get(getHomonymKey(record)) !== 1),
  );
}

function getHomonymKey({ admin1, name }: GeoNamesRecord): string {
  return `${admin1}|${name}`;
}

function isIncluded({ country, featureCode, name, population }: GeoNamesRecord): boolean {
  if (EXCLUDED_FEATURE_CODES.has(featureCode)) return false;
  if (country === 'FR' && FRENCH_CITY_DISTRICT.test(name)) return false;
  return (
    FULL_COVERAGE_CODES.has(country) ||
    population >= MIN_POPULATION_ELSEWHERE ||
    featureCode === CAPITAL_FEATURE_CODE
  );
}

function createCity(record: GeoNamesRecord, hasHomonymInRegion: boolean): City {
  const frenchName = getFrenchName(record);
  const displayNames = frenchName ? [record.name, frenchName] : [record.name];
  return {
    id: record.id,
    name: record.name,
    frenchName,
    region: getRegionName(record, hasHomonymInRegion),
    country: record.country,
    lat: record.lat,
    lng: record.lng,
    population: record.population,
    timeZone: record.timeZone,
    searchNames: displayNames.map(normalizeSearchText),
    aliases: createAliases(record, displayNames),
  };
}
