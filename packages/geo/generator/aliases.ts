import { normalizeSearchText } from '../src/search-text';
import { AFRICA_COUNTRY_CODES } from './countries';
import type { GeoNamesRecord } from './sources';

// Outside Africa, the alternate names of villages are mostly machine transliterations.
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 3_000;
const MIN_POPULATION_FOR_FOREIGN_SCRIPTS = 500_000;

// Airport codes are uppercase, and machine romanisations are lowercase.
const CODE_OR_ROMANIZATION = /^([A-Z]{2,4}|[a-z' -]+)$/;
const LATIN_LETTER = /\p{Script=Latin}/u;

const SPELLING_VARIANTS: [RegExp, string][] = [
  [/\b(Saint|Sankt|Sint)(?=[ -])/g, 'St'],
  [/\bSainte(?=[ -])/g, 'Ste'],
  [/\bSt\.?(?=[ -])/g, 'Saint'],
  // Makes "Ascq" a word of "Villeneuve-d'Ascq".
  [/['’]/g, ' '],
];

/** Returns the normalised spellings that find `record`, other than its `displayNames`. */
export function createAliases(record: GeoNamesRecord, displayNames: string[]): string[] {
  const variants = displayNames.flatMap((name) =>
    SPELLING_VARIANTS.map(([pattern, replacement]) => name.replace(pattern, replacement)),
  );
  const aliases = new Set([...variants, ...selectAlternateNames(record)].map(normalizeSearchText));
  const normalizedNames = displayNames.map(normalizeSearchText);
  return [...aliases].filter((alias) => alias !== '' && !normalizedNames.includes(alias));
}

function selectAlternateNames({ alternateNames, country, population }: GeoNamesRecord): string[] {
  const isLatinCountry = new Intl.Locale(`und-${country}`).maximize().script === 'Latn';
  const includesLatinNames =
    population >= MIN_POPULATION_FOR_ALTERNATE_NAMES || AFRICA_COUNTRY_CODES.includes(country);
  const includesOtherScripts = !isLatinCountry || population >= MIN_POPULATION_FOR_FOREIGN_SCRIPTS;
  return alternateNames
    .filter((name) => !CODE_OR_ROMANIZATION.test(name))
    .filter((name) => (LATIN_LETTER.test(name) ? includesLatinNames : includesOtherScripts));
}
