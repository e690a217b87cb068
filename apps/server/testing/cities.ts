/** GeoNames IDs. */
export const CITY_IDS = {
  abidjan: 2293538,
  auckland: 2193733,
  bamako: 2460596,
  dakar: 2253354,
  london: 2643743,
  lyon: 2996944,
  paris: 2988507,
  saintEtienne: 2980291,
};
