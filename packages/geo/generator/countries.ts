import type { Language } from '../src/language';
import { readSourceJson, readSourceText } from './sources';

type ContainmentFile = {
  supplemental: { territoryContainment: Record<string, { _contains: string[] }> };
};
type TerritoriesFile = {
  main: Record<Language, { localeDisplayNames: { territories: Record<string, string> } }>;
};

// UN M49 area codes.
const WORLD_CODE = '001';
const AFRICA_CODE = '002';
const EUROPE_CODE = '150';

const NON_ISO_CODES = ['AC', 'CP', 'CQ', 'DG', 'EA', 'IC', 'TA'];
const UNINHABITED_CODES = ['AQ', 'BV', 'GS', 'HM', 'IO', 'TF', 'UM'];
// M49 assigns these UEFA and Council of Europe members to Asia.
const ADDITIONAL_EUROPE_CODES = ['AM', 'AZ', 'CY', 'GE', 'TR'];

// CLDR keys of the names that are more usual than the default ones.
const PREFERRED_NAME_KEYS: Record<string, string> = {
  CD: 'CD-alt-variant',
  HK: 'HK-alt-short',
  MO: 'MO-alt-short',
  PS: 'PS-alt-short',
};

const { territoryContainment } = readSourceJson<ContainmentFile>(
  'cldr-core/supplemental/territoryContainment.json',
).supplemental;

export const COUNTRY_CODES = listCountryCodes(WORLD_CODE).sort();
export const AFRICA_COUNTRY_CODES = listCountryCodes(AFRICA_CODE).sort();
export const EUROPE_COUNTRY_CODES = [
  ...listCountryCodes(EUROPE_CODE),
  ...ADDITIONAL_EUROPE_CODES,
].sort();

export function readCountryName(code: string, language: Language): string {
  const file = readSourceJson<TerritoriesFile>(
    `cldr-localenames-full/main/${language}/territories.json`,
  );
  const name =
    file.main[language].localeDisplayNames.territories[PREFERRED_NAME_KEYS[code] ?? code];
  if (!name) throw new Error(`CLDR has no name for code ${code} in language ${language}`);
  return name;
}

/** Removes the fixed size, so that the flag fills its container. */
export function readFlagSvg(code: string): string {
  return readSourceText(`circle-flags/flags/${code.toLowerCase()}.svg`)
    .replace(' width="512" height="512"', '')
    .trim();
}

function listCountryCodes(areaCode: string): string[] {
  const childCodes = territoryContainment[areaCode]?._contains;
  if (childCodes) return childCodes.flatMap(listCountryCodes);
  return [...NON_ISO_CODES, ...UNINHABITED_CODES].includes(areaCode) ? [] : [areaCode];
}
