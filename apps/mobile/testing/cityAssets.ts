import { readFileSync } from 'node:fs';

/** Returns the bundled city file of `country`, for a fake `assets.readText` to resolve with. */
export function readCityAsset(country: string): string {
  return readFileSync(require.resolve(`@lucarne/geo/data/cities/${country}.tsv`), 'utf8');
}
