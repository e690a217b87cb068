import { COUNTRY_NAMES } from '../data/countries';
import { FLAG_SVGS } from '../data/flags';
import type { Language } from './language';
import { createIndexEntry, searchIndex, type IndexEntry } from './name-index';
import { normalizeSearchText } from './search-text';

export { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES } from '../data/countries';

/** ISO 3166-1 alpha-2 codes of the inhabited countries and territories, and XK for Kosovo. */
export const COUNTRY_CODES: readonly string[] = [...COUNTRY_NAMES.keys()];

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'EAU'],
  CD: [
    'DR Congo',
    'RD Congo',
    'Democratic Republic of the Congo',
    'République démocratique du Congo',
    'Congo-Kinshasa',
  ],
  CF: ['Centrafrique', 'RCA'],
  CG: ['Republic of the Congo', 'République du Congo'],
  CI: ['Ivory Coast', 'Ivoire', 'RCI'],
  CV: ['Cabo Verde', 'Cape Verde'],
  CZ: ['Czech Republic', 'République tchèque'],
  GB: [
    'UK',
    'Great Britain',
    'Grande-Bretagne',
    'England',
    'Angleterre',
    'Scotland',
    'Écosse',
    'Wales',
    'Pays de Galles',
    'Northern Ireland',
    'Irlande du Nord',
  ],
  GN: ['Guinée-Conakry', 'Guinea-Conakry'],
  NL: ['Holland', 'Hollande'],
  SZ: ['Swaziland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

const indexCache: Partial<Record<Language, IndexEntry<string>[]>> = {};

export function isCountryCode(code: string): boolean {
  return COUNTRY_NAMES.has(code);
}

/** Returns `code` itself when it is not in COUNTRY_CODES. */
export function getCountryName(code: string, language: Language): string {
  return COUNTRY_NAMES.get(code)?.[language] ?? code;
}

/** Returns a round flag as an SVG document with a viewBox and no size, or '' for an unknown code. */
export function getFlagSvg(code: string): string {
  return FLAG_SVGS.get(code) ?? '';
}

/**
 * Returns the codes whose English name, French name or alias matches `query`. Equal matches, and
 * all codes for a blank `query`, are in the alphabetical order of `language`.
 */
export function searchCountries(query: string, language: Language): string[] {
  indexCache[language] ??= createCountryIndex(language);
  return searchIndex(indexCache[language], query);
}

function createCountryIndex(language: Language): IndexEntry<string>[] {
  const collator = new Intl.Collator(language);
  return [...COUNTRY_NAMES]
    .sort(([, first], [, second]) => collator.compare(first[language], second[language]))
    .map(([code, names]) => {
      const aliases = [names.en, names.fr, ...(COUNTRY_ALIASES[code] ?? [])];
      return createIndexEntry(
        code,
        [normalizeSearchText(names[language])],
        aliases.map(normalizeSearchText),
      );
    });
}
