import { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES, getCountryName } from '@lucarne/geo';

import type { Language } from '../schemas/enums';

export interface Continent {
  names: Record<Language, string>;
  codes: readonly string[];
}

export const CONTINENTS: Continent[] = [
  { names: { en: 'Europe', fr: 'Europe' }, codes: EUROPE_COUNTRY_CODES },
  { names: { en: 'Africa', fr: 'Afrique' }, codes: AFRICA_COUNTRY_CODES },
];

export function includesContinent(codes: readonly string[], continent: Continent): boolean {
  return continent.codes.every((code) => codes.includes(code));
}

/** Such as "Africa, France +2", with a continent in place of all its countries; '' for none. */
export function formatCountries(
  codes: readonly string[],
  language: Language,
  maxNameCount = 2,
): string {
  const continents = CONTINENTS.filter((continent) => includesContinent(codes, continent));
  const continentCodes = new Set(continents.flatMap((continent) => continent.codes));
  const otherCodes = codes.filter((code) => !continentCodes.has(code));
  const names = [
    ...continents.map((continent) => continent.names[language]),
    ...otherCodes.map((code) => getCountryName(code, language)),
  ];
  const summary = names.slice(0, maxNameCount).join(', ');
  const omittedCount = names.length - maxNameCount;
  return omittedCount > 0 ? `${summary}\u00a0+${omittedCount}` : summary;
}

export function formatLocation(
  { city, country }: { city: string; country: string },
  language: Language,
): string {
  return `${city}, ${getCountryName(country, language)}`;
}
