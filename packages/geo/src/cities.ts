import type { Language } from './language';

export type City = {
  /** The GeoNames ID, or a synthetic ID from 1,000,000,000. Both fit a PostgreSQL integer. */
  id: number;
  name: string;
  /** Null when French uses `name`. */
  frenchName: string | null;
  region: string | null;
  country: string;
  lat: number;
  lng: number;
  /** 0 when unknown. */
  population: number;
  /** IANA identifier. */
  timeZone: string;
  /** `name` and `frenchName` after normalizeSearchText, which is slow for a whole list on Hermes. */
  searchNames: string[];
  /** Other spellings, also normalised. */
  aliases: string[];
};

type CityRow = [
  id: string,
  name: string,
  frenchName: string,
  region: string,
  country: string,
  lat: string,
  lng: string,
  population: string,
  timeZone: string,
  searchNames: string,
  aliases: string,
];

const COLUMN_COUNT: CityRow['length'] = 11;

/** Parses the content of a `data/cities/*.tsv` file. Throws on a malformed row. */
export function parseCities(text: string): City[] {
  return text
    .split(/\r?\n/)
    .filter((line) => line !== '')
    .map((line, index) => parseCity(line, index + 1));
}

/** The inverse of parseCities. */
export function serializeCities(cities: readonly City[]): string {
  return cities.map((city) => `${createCityRow(city).join('\t')}\n`).join('');
}

export function getCityName(city: Pick<City, 'name' | 'frenchName'>, language: Language): string {
  return language === 'fr' ? (city.frenchName ?? city.name) : city.name;
}

function parseCity(line: string, rowNumber: number): City {
  const columns = line.split('\t');
  if (columns.length !== COLUMN_COUNT) {
    throw new Error(
      `City row ${rowNumber} has ${columns.length} columns, expected ${COLUMN_COUNT}`,
    );
  }
  const [
    id,
    name,
    frenchName,
    region,
    country,
    lat,
    lng,
    population,
    timeZone,
    searchNames,
    aliases,
  ] = columns as CityRow;
  return {
    id: parseNumber(id, 'id', rowNumber),
    name,
    frenchName: frenchName || null,
    region: region || null,
    country,
    lat: parseNumber(lat, 'lat', rowNumber),
    lng: parseNumber(lng, 'lng', rowNumber),
    population: parseNumber(population, 'population', rowNumber),
    timeZone,
    searchNames: searchNames.split(','),
    aliases: aliases ? aliases.split(',') : [],
  };
}

function parseNumber(text: string, columnName: string, rowNumber: number): number {
  const value = Number(text);
  if (text === '' || !Number.isFinite(value)) {
    throw new Error(`City row ${rowNumber} has a non-numeric ${columnName}: "${text}"`);
  }
  return value;
}

function createCityRow(city: City): CityRow {
  return [
    String(city.id),
    city.name,
    city.frenchName ?? '',
    city.region ?? '',
    city.country,
    String(city.lat),
    String(city.lng),
    String(city.population),
    city.timeZone,
    city.searchNames.join(','),
    city.aliases.join(','),
  ];
}
