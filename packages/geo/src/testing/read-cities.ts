import { readFileSync } from 'node:fs';
import { parseCities, type City } from '../cities';

export function readCities(country: string): City[] {
  return parseCities(
    readFileSync(new URL(`../../data/cities/${country}.tsv`, import.meta.url), 'utf8'),
  );
}
