import { CITY_IDS } from '@lucarne/server/testing/cities';

/** GeoNames IDs. */
export const CITIES = {
  ...CITY_IDS,
  accra: 2306104,
  brussels: 2800866,
  casablanca: 2553604,
  douala: 2232593,
  grenoble: 3014728,
  lagos: 2332459,
  marseille: 2995469,
  montreal: 6077243,
  munich: 2867714,
  porto: 2735943,
  thies: 2244802,
  valencia: 2509954,
};
