import { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES, parseCities, type City } from '@lucarne/geo';

import { readCityFiles } from '../../src/database/city-import';

const SAMPLE_SIZE = 200_000;
const MAIN_COUNTRY_CODES = ['FR', 'BE', 'SN', 'CI', 'ML', 'CM', 'MA'];

/** Players per inhabitant, in relative terms. */
function getCountryWeight(country: string): number {
  if (MAIN_COUNTRY_CODES.includes(country)) return 100;
  return AFRICA_COUNTRY_CODES.includes(country) || EUROPE_COUNTRY_CODES.includes(country) ? 20 : 1;
}

/** Real cities, each repeated in proportion to its share of players. */
export async function listWeightedCities(): Promise<City[]> {
  const cities = (await readCityFiles()).flatMap((cityFile) => parseCities(cityFile));
  const getWeight = (city: City) => city.population * getCountryWeight(city.country);
  const totalWeight = cities.reduce((sum, city) => sum + getWeight(city), 0);

  const sample: City[] = [];
  let cumulativeWeight = 0;
  for (const city of cities) {
    cumulativeWeight += getWeight(city);
    while (sample.length < (cumulativeWeight / totalWeight) * SAMPLE_SIZE) sample.push(city);
  }
  return sample;
}
