import { expect, it } from 'vitest';

import { createCareerEntryInputSchema } from '../schemas/career-entry';
import type { Language } from '../schemas/enums';
import { type PlayerDetail, playerDetailSchema } from '../schemas/player';
import { CONTINENTS } from './locations';
import { formatPlayer } from './player-format';

const CURRENT_DATE = '2027-01-08';

const GOALKEEPER = playerDetailSchema.parse({
  id: 'profile',
  userId: 'user',
  displayName: 'Awa Diop',
  photoUrl: null,
  age: 21,
  birthYear: 2005,
  nationality: 'SN',
  secondNationality: null,
  genderCategory: 'women',
  positions: ['GK'],
  strongFoot: 'right',
  heightCm: 178,
  weightKg: null,
  level: 'semi-pro',
  available: true,
  hasVideo: false,
  country: 'SN',
  city: 'Dakar',
  cityId: 1,
  objectives: '',
  careerEntries: [],
  videos: [],
  updatedAt: '2027-01-01T00:00:00Z',
});

function formatGoalkeeper(fields: Partial<PlayerDetail>, language: Language = 'en') {
  return formatPlayer({ ...GOALKEEPER, ...fields }, language, CURRENT_DATE);
}

it.each([
  ['women', 'Gardienne de but · Semi-pro'],
  ['men', 'Gardien de but · Semi-pro'],
] as const)('makes the French position agree with the category %s', (genderCategory, expected) => {
  expect(formatGoalkeeper({ genderCategory }, 'fr').subtitle).toBe(expected);
});

it.each<[Partial<PlayerDetail>, string]>([
  [{ contractStatus: 'on_loan', contractEndDate: '2027-06-30' }, 'On loan until 30 June 2027'],
  [{ contractStatus: 'free_agent', contractEndDate: '2027-06-30' }, 'Free agent'],
  [{ availableFromDate: '2027-07-01' }, 'From 1 July 2027'],
  [{ availableFromDate: '2026-07-01' }, 'Available'],
  [{ availableFromDate: '2027-07-01', available: false }, 'Not available'],
  [
    { relocationCountries: [...CONTINENTS.flatMap(({ codes }) => codes), 'CA'] },
    'Europe, Africa, Canada',
  ],
])('formats the attribute of case %#', (fields, expected) => {
  expect(formatGoalkeeper(fields).attributes.map(({ value }) => value)).toContain(expected);
});

it('puts the reported career totals in the header', () => {
  const entry = createCareerEntryInputSchema(CURRENT_DATE).parse({
    clubName: 'Casa Sports',
    fromYear: 2024,
    cleanSheetCount: 9,
  });
  const careerEntries = ['first', 'second'].map((id) => ({ ...entry, id }));

  expect(formatGoalkeeper({ careerEntries }).headerStatistics).toEqual([
    { label: 'Age', value: '21' },
    { label: 'Clean sheets', value: '18' },
  ]);
});
