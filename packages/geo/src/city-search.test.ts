import { describe, expect, it } from 'vitest';
import { searchCities } from './city-search';
import { readCities } from './testing/read-cities';

const frenchCities = readCities('FR');

describe('searchCities', () => {
  it.each([
    ['thies', 'SN', 'Thiès'],
    ['Mbour', 'SN', 'Mbour'],
    ['M’bour', 'SN', 'Mbour'],
    ["N'djamena", 'TD', "N'Djamena"],
    ['n djamena', 'TD', "N'Djamena"],
    ['Londres', 'GB', 'London'],
    ['Saint Albans', 'GB', 'St Albans'],
    ['Munchen', 'DE', 'Munich'],
    ['Muenchen', 'DE', 'Munich'],
    ['lodz', 'PL', 'Łódź'],
    ['bobo', 'BF', 'Bobo-Dioulasso'],
    ['الدار البيضاء', 'MA', 'Casablanca'],
    ['Київ', 'UA', 'Kyiv'],
  ])('answers the query %j in %s with %s first', (query, country, expectedName) => {
    expect(searchCities(readCities(country), query)[0]?.name).toBe(expectedName);
  });

  it.each([
    ['St Etienne', 'Saint-Étienne'],
    ['st-eti', 'Saint-Étienne'],
    ['saintetienne', 'Saint-Étienne'],
    ['ste foy lyon', 'Sainte-Foy-lès-Lyon'],
    ['  LYON ', 'Lyon'],
    ['marse', 'Marseille'],
    ['mans', 'Le Mans'],
    ['aix provence', 'Aix-en-Provence'],
    ['ascq', "Villeneuve-d'Ascq"],
  ])('answers the query %j in FR with %s first', (query, expectedName) => {
    expect(searchCities(frenchCities, query)[0]?.name).toBe(expectedName);
  });

  it.each([
    ['Marsielle', 'Marseille'],
    ['Bordaux', 'Bordeaux'],
    ['Montpelier', 'Montpellier'],
    ['saint etiene', 'Saint-Étienne'],
  ])('answers the misspelt query %j with %s first', (query, expectedName) => {
    expect(searchCities(frenchCities, query)[0]?.name).toBe(expectedName);
  });

  it('ranks a whole name above a more populous prefix match', () => {
    const names = searchCities(frenchCities, 'Toul').map((city) => city.name);

    expect(names.slice(0, 3)).toEqual(['Toul', 'Toulouse', 'Toulon']);
  });

  it('orders homonyms by population', () => {
    expect(searchCities(frenchCities, 'Valence').slice(0, 2)).toMatchObject([
      { name: 'Valence', region: 'Drôme' },
      { name: 'Valence', region: 'Tarn-et-Garonne' },
    ]);
  });

  it('returns the most populous cities for a blank query', () => {
    const names = searchCities(frenchCities, ' ').map((city) => city.name);

    expect(names.slice(0, 3)).toEqual(['Paris', 'Marseille', 'Lyon']);
  });

  it('returns at most 50 cities', () => {
    expect(searchCities(frenchCities, 'saint')).toHaveLength(50);
  });

  it('does not match inside a word', () => {
    const names = searchCities(frenchCities, 'seille').map((city) => city.name);

    expect(names).not.toContain('Marseille');
  });
});
