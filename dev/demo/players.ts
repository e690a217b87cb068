import type {
  CareerEntryInput,
  ContractStatus,
  Level,
  PlayerGenderCategory,
  Position,
  StrongFoot,
} from '@lucarne/contracts';

import { CITIES } from './cities';

export interface DemoPlayer {
  displayName: string;
  age: number;
  cityId: number;
  nationality: string;
  secondNationality?: string;
  genderCategory: PlayerGenderCategory;
  positions: Position[];
  strongFoot: StrongFoot;
  heightCm: number;
  weightKg: number;
  level: Level;
  contractStatus?: ContractStatus;
  relocationCountries?: string[];
  objectives?: string;
  /** Most recent first. */
  clubNames: string[];
}

export const LOGIN_PLAYER: DemoPlayer = {
  displayName: 'Ibrahima Sagna',
  age: 18,
  cityId: CITIES.lyon,
  nationality: 'SN',
  secondNationality: 'FR',
  genderCategory: 'men',
  positions: ['ST', 'W', 'AM'],
  strongFoot: 'left',
  heightCm: 183,
  weightKg: 75,
  level: 'academy',
  contractStatus: 'free_agent',
  relocationCountries: ['BE', 'CH', 'PT'],
  objectives:
    'Earn a place in a senior squad this season. I attack the space behind the defence and press from the front.',
  clubNames: ['Académie des Deux Fleuves', 'AS Croix-Rousse Nord', 'Étoile de Médina'],
};

// One player per line reads as a table.
// prettier-ignore
export const OTHER_PLAYERS: DemoPlayer[] = [
  { displayName: 'Moussa Badiane', age: 17, cityId: CITIES.thies, nationality: 'SN', genderCategory: 'men', positions: ['CB', 'DM'], strongFoot: 'left', heightCm: 189, weightKg: 80, level: 'academy', clubNames: ['Académie du Baobab', 'ASC Randoulène'], objectives: 'Rejoindre un centre de formation et progresser dans la relance.' },
  { displayName: 'Sékou Dembélé', age: 18, cityId: CITIES.bamako, nationality: 'ML', genderCategory: 'men', positions: ['CB', 'FB'], strongFoot: 'left', heightCm: 186, weightKg: 78, level: 'amateur', clubNames: ['US Badalabougou'] },
  { displayName: 'Théo Marchal', age: 18, cityId: CITIES.grenoble, nationality: 'FR', genderCategory: 'men', positions: ['CB'], strongFoot: 'left', heightCm: 191, weightKg: 84, level: 'semi-pro', clubNames: ['Alpes Sud FC', 'ES Chartreuse'] },
  { displayName: 'Yao N’Guessan', age: 17, cityId: CITIES.abidjan, nationality: 'CI', genderCategory: 'men', positions: ['W', 'ST'], strongFoot: 'right', heightCm: 174, weightKg: 66, level: 'amateur', clubNames: ['Espoirs de la Lagune'], objectives: 'Être repéré par une académie à Abidjan.' },
  { displayName: 'Kwame Boadu', age: 21, cityId: CITIES.accra, nationality: 'GH', genderCategory: 'men', positions: ['DM', 'CM'], strongFoot: 'right', heightCm: 180, weightKg: 76, level: 'pro', contractStatus: 'under_contract', relocationCountries: ['FR', 'SE'], clubNames: ['Osu Mariners', 'Labadi Youth'], objectives: 'Out of contract in June and open to a move abroad.' },
  { displayName: 'Yassine El Fassi', age: 22, cityId: CITIES.casablanca, nationality: 'MA', genderCategory: 'men', positions: ['AM', 'W'], strongFoot: 'both', heightCm: 176, weightKg: 70, level: 'semi-pro', clubNames: ['Atlas Océan SC', 'Jeunesse de Maârif'] },
  { displayName: 'Tiago Valente', age: 23, cityId: CITIES.porto, nationality: 'PT', genderCategory: 'men', positions: ['GK'], strongFoot: 'right', heightCm: 193, weightKg: 87, level: 'pro', clubNames: ['Ribeira Atlético', 'União da Foz'] },
  { displayName: 'Noah Verlinden', age: 19, cityId: CITIES.brussels, nationality: 'BE', secondNationality: 'CD', genderCategory: 'men', positions: ['FB', 'W'], strongFoot: 'right', heightCm: 178, weightKg: 72, level: 'academy', clubNames: ['Royal Canal Bruxelles'] },
  { displayName: 'Chinedu Okafor', age: 20, cityId: CITIES.lagos, nationality: 'NG', genderCategory: 'men', positions: ['ST'], strongFoot: 'right', heightCm: 187, weightKg: 82, level: 'semi-pro', clubNames: ['Yaba Rovers'] },
  { displayName: 'Lukas Brandl', age: 25, cityId: CITIES.munich, nationality: 'DE', genderCategory: 'men', positions: ['CM', 'DM'], strongFoot: 'right', heightCm: 182, weightKg: 77, level: 'amateur', clubNames: ['SV Isarauen'] },
  { displayName: 'Inès Belkacem', age: 19, cityId: CITIES.marseille, nationality: 'FR', secondNationality: 'DZ', genderCategory: 'women', positions: ['AM', 'CM'], strongFoot: 'left', heightCm: 167, weightKg: 59, level: 'semi-pro', clubNames: ['Calanques Féminines'] },
  { displayName: 'Grâce Ebongué', age: 20, cityId: CITIES.douala, nationality: 'CM', genderCategory: 'women', positions: ['ST', 'W'], strongFoot: 'right', heightCm: 172, weightKg: 64, level: 'pro', clubNames: ['Lionnes du Wouri'] },
  { displayName: 'Lucía Ferrer', age: 17, cityId: CITIES.valencia, nationality: 'ES', genderCategory: 'women', positions: ['GK'], strongFoot: 'right', heightCm: 177, weightKg: 68, level: 'academy', clubNames: ['Escola del Túria'] },
  { displayName: 'Maëlle Gagnon', age: 22, cityId: CITIES.montreal, nationality: 'CA', genderCategory: 'women', positions: ['CB', 'FB'], strongFoot: 'both', heightCm: 175, weightKg: 67, level: 'amateur', clubNames: ['CS du Plateau'] },
];

/** Two seasons at each club, the first of which is the current one. */
export function createCareerEntries(player: DemoPlayer, currentYear: number): CareerEntryInput[] {
  const isForward = player.positions.includes('ST');
  return player.clubNames.map((clubName, index) => ({
    clubName,
    fromYear: currentYear - 2 * (index + 1),
    toYear: index === 0 ? null : currentYear - 2 * index,
    positions: player.positions.slice(0, 2),
    country: null,
    level: index === 0 ? player.level : 'amateur',
    appearanceCount: 41 - 6 * index,
    goalCount: isForward ? 23 - 4 * index : null,
    assistCount: isForward ? 9 - 2 * index : null,
    cleanSheetCount: player.positions.includes('GK') ? 16 - 3 * index : null,
    notes: null,
  }));
}
