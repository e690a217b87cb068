export { getCityName, parseCities, type City } from './cities';
export { searchCities } from './city-search';
export {
  AFRICA_COUNTRY_CODES,
  COUNTRY_CODES,
  EUROPE_COUNTRY_CODES,
  getCountryName,
  getFlagSvg,
  isCountryCode,
  searchCountries,
} from './countries';
export { calculateDistanceKm, EARTH_RADIUS_KM, type Coordinates } from './distance';
export { findNearestCity, selectSpacedCities } from './nearby-cities';
export { normalizeSearchText } from './search-text';
export { createSpellingMatcher, foldSpelling } from './spelling';
