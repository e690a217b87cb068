import { normalizeSearchText } from '../src/search-text';
import { readDivisionNames, readFrenchNames, type GeoNamesRecord } from './sources';

const divisionNames = readDivisionNames();
const frenchNames = readFrenchNames();

// Ancient, colonial, superseded or misspelled names in the French catalog.
const REJECTED_FRENCH_NAMES = new Set([
  'Affreville',
  'Allāhābād',
  'Antioche',
  'Auschwitz',
  'Bouafra',
  'Brégence',
  'Cap-Saint-Jacques',
  'Chisra',
  'Citium',
  'Édesse',
  'Egra',
  'El Escorial',
  'El Giof',
  'Elx',
  'Gondelour',
  'Guyoville',
  'Héraclée',
  'Myrte',
  'Nicée',
  'Nour-Soultan',
  'Pergame',
  'Port Elizabeth',
  'Portage-aux-Rats',
  'Ruhengeri',
  'Sékondi',
  'Stakhanov',
  'Tighina',
  'Tolbiac',
  'Vaihingen-sur-lEnz',
  'Vratislavie',
]);
const DIVISION_LABEL =
  /\(|^(Amphoe|Baie|Commune|Comté|District|Municipalité|Préfecture|Province|Région|Xian) /;

// Regions have one name for both languages, so the word for the kind of division is removed.
const DIVISION_PREFIX =
  /^(Département du|State of|Provincia di|Provincia de|Province of|Landkreis) /;
const DIVISION_SUFFIX =
  /( Autonomous)? (County|Department|District|Governorate|Municipality|Province|Region|State)$/;

const FRENCH_DEPARTMENT_CORRECTIONS: Record<string, string> = {
  "Cote d'Or": "Côte-d'Or",
  'Loire-et-Cher': 'Loir-et-Cher',
  'Meurthe et Moselle': 'Meurthe-et-Moselle',
  'South Corsica': 'Corse-du-Sud',
  'Upper Corsica': 'Haute-Corse',
  'Upper Garonne': 'Haute-Garonne',
  "Val d'Oise": "Val-d'Oise",
};

export function getFrenchName({ id, name, country }: GeoNamesRecord): string | null {
  const frenchName = frenchNames.get(String(id));
  if (!frenchName || frenchName === name || country === 'FR') return null;
  return REJECTED_FRENCH_NAMES.has(frenchName) || DIVISION_LABEL.test(frenchName)
    ? null
    : frenchName;
}

/** Uses the second-level division in France, and wherever the first level has a homonym. */
export function getRegionName(record: GeoNamesRecord, hasHomonymInRegion: boolean): string | null {
  const regionCode = `${record.country}.${record.admin1}`;
  const subregionName = divisionNames.get(`${regionCode}.${record.admin2}`);
  if (subregionName && (record.country === 'FR' || hasHomonymInRegion)) {
    return FRENCH_DEPARTMENT_CORRECTIONS[subregionName] ?? removeDivisionKind(subregionName);
  }

  const name = removeDivisionKind(divisionNames.get(regionCode) ?? '');
  const accentedName = frenchNames.get(regionCode) ?? name;
  return (
    (normalizeSearchText(accentedName) === normalizeSearchText(name) ? accentedName : name) || null
  );
}

function removeDivisionKind(name: string): string {
  return name === 'Free State'
    ? name
    : name.replace(DIVISION_PREFIX, '').replace(DIVISION_SUFFIX, '');
}
