import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCityName, parseCities, serializeCities } from './cities';

const LONDON_ROW =
  '2643743\tLondon\tLondres\tEngland\tGB\t51.5\t-0.12\t8961989\tEurope/London\tlondon,londres\tlondra,londyn';
const MBOUR_ROW = '1000000001\tMbour\t\t\tSN\t14.42\t-16.96\t0\tAfrica/Dakar\tmbour\t';

describe('parseCities', () => {
  it('maps each column to its field', () => {
    expect(parseCities(LONDON_ROW)).toEqual([
      {
        id: 2643743,
        name: 'London',
        frenchName: 'Londres',
        region: 'England',
        country: 'GB',
        lat: 51.5,
        lng: -0.12,
        population: 8961989,
        timeZone: 'Europe/London',
        searchNames: ['london', 'londres'],
        aliases: ['londra', 'londyn'],
      },
    ]);
  });

  it('maps empty columns to null or an empty array', () => {
    expect(parseCities(MBOUR_ROW)).toMatchObject([{ frenchName: null, region: null, aliases: [] }]);
  });

  it('accepts the CRLF line endings of a Windows checkout', () => {
    expect(parseCities(`${LONDON_ROW}\r\n${MBOUR_ROW}\r\n`)).toEqual(
      parseCities(`${LONDON_ROW}\n${MBOUR_ROW}\n`),
    );
  });

  it('names the row that is truncated', () => {
    expect(() => parseCities(`${LONDON_ROW}\n2996944\tLyon`)).toThrow(
      'City row 2 has 2 columns, expected 11',
    );
  });

  it('names the column that is not numeric', () => {
    expect(() => parseCities(LONDON_ROW.replace('51.5', '51,5'))).toThrow(
      'City row 1 has a non-numeric lat: "51,5"',
    );
  });

  it('inverts serializeCities', () => {
    const text = fc.string({ unit: 'grapheme', minLength: 1 });
    const listItem = text.filter((item) => !item.includes(','));
    const degrees = fc.integer({ min: -9_000_000, max: 9_000_000 }).map((value) => value / 100_000);
    const city = fc.record({
      id: fc.nat(),
      name: text,
      frenchName: fc.option(text),
      region: fc.option(text),
      country: fc.constantFrom('FR', 'SN', 'XK'),
      lat: degrees,
      lng: degrees,
      population: fc.nat(),
      timeZone: text,
      searchNames: fc.array(listItem, { minLength: 1 }),
      aliases: fc.array(listItem),
    });

    fc.assert(
      fc.property(fc.array(city), (cities) => {
        expect(parseCities(serializeCities(cities))).toEqual(cities);
      }),
      { seed: 1 },
    );
  });
});

describe('getCityName', () => {
  it.each([
    { name: 'London', frenchName: 'Londres', language: 'fr', expected: 'Londres' },
    { name: 'London', frenchName: 'Londres', language: 'en', expected: 'London' },
    { name: 'Dakar', frenchName: null, language: 'fr', expected: 'Dakar' },
  ] as const)('returns $expected for $name in $language', ({ language, expected, ...city }) => {
    expect(getCityName(city, language)).toBe(expected);
  });
});
