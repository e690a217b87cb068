import { describe, expect, it } from 'vitest';
import {
  AFRICA_COUNTRY_CODES,
  COUNTRY_CODES,
  EUROPE_COUNTRY_CODES,
  getCountryName,
  getFlagSvg,
  isCountryCode,
  searchCountries,
} from './countries';

describe('isCountryCode', () => {
  it.each(['FR', 'SN', 'XK'])('accepts %s', (code) => {
    expect(isCountryCode(code)).toBe(true);
  });

  it.each(['fr', 'EU', 'ZZ', '', 'constructor'])('rejects %j', (code) => {
    expect(isCountryCode(code)).toBe(false);
  });
});

describe('getCountryName', () => {
  it.each([
    ['DE', 'en', 'Germany'],
    ['DE', 'fr', 'Allemagne'],
    ['ZZ', 'fr', 'ZZ'],
  ] as const)('names %s in %s as %s', (code, language, expected) => {
    expect(getCountryName(code, language)).toBe(expected);
  });
});

describe('getFlagSvg', () => {
  it('has an SVG document for every country', () => {
    expect(COUNTRY_CODES.filter((code) => !getFlagSvg(code).startsWith('<svg '))).toEqual([]);
  });
});

describe('continent presets', () => {
  it('include Kosovo, Türkiye and Cyprus in Europe', () => {
    expect(EUROPE_COUNTRY_CODES).toEqual(expect.arrayContaining(['XK', 'TR', 'CY']));
  });

  it('do not overlap', () => {
    expect(AFRICA_COUNTRY_CODES.filter((code) => EUROPE_COUNTRY_CODES.includes(code))).toEqual([]);
  });
});

describe('searchCountries', () => {
  it.each([
    ['senegal', 'SN'],
    ["cote d'ivoire", 'CI'],
    ['Ivory Coast', 'CI'],
    ['Germany', 'DE'],
    ['Angleterre', 'GB'],
    ['RDC', 'CD'],
    ['niger', 'NE'],
  ])('answers the query %j with %s first', (query, expectedCode) => {
    expect(searchCountries(query, 'fr')[0]).toBe(expectedCode);
  });

  it('sorts accented initials with their base letter', () => {
    const codes = searchCountries('', 'fr').filter((code) => ['DK', 'EG', 'ES'].includes(code));

    expect(codes.map((code) => getCountryName(code, 'fr'))).toEqual([
      'Danemark',
      'Égypte',
      'Espagne',
    ]);
  });
});
