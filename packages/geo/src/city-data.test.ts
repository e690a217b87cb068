import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from './countries';
import { normalizeSearchText } from './search-text';
import { readCities } from './testing/read-cities';

const cities = COUNTRY_CODES.flatMap(readCities);

describe('bundled cities', () => {
  it('cover every country', () => {
    expect([...new Set(cities.map((city) => city.country))]).toEqual(COUNTRY_CODES);
  });

  it('have unique IDs', () => {
    expect(new Set(cities.map((city) => city.id)).size).toBe(cities.length);
  });

  it('have IDs that fit a PostgreSQL integer', () => {
    expect(cities.filter(({ id }) => !Number.isInteger(id) || id < 1 || id >= 2 ** 31)).toEqual([]);
  });

  it.each([
    ['Lyon', 2996944],
    ['Mbour', 1007285871],
  ])('keep the ID of %s, which accounts refer to', (name, id) => {
    expect(cities.find((city) => city.id === id)?.name).toBe(name);
  });

  it('have valid IANA time zones', () => {
    for (const timeZone of new Set(cities.map((city) => city.timeZone))) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  });

  it('have aliases in the form that normalizeSearchText returns', () => {
    const aliases = cities.flatMap((city) => city.aliases);

    expect(aliases.filter((alias) => normalizeSearchText(alias) !== alias)).toEqual([]);
  });
});
