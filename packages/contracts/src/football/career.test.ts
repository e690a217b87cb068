import { expect, it } from 'vitest';

import {
  findCurrentClubName,
  formatCareerYears,
  sortCareerEntries,
  sumCareerStatistics,
} from './career';

it.each([
  { fromYear: 2021, toYear: 2023, expected: '2021 – 2023' },
  { fromYear: 2021, toYear: 2021, expected: '2021' },
  { fromYear: 2021, toYear: null, expected: '2021 – present' },
])('formats fromYear $fromYear and toYear $toYear as $expected', ({ expected, ...years }) => {
  expect(formatCareerYears(years, 'present')).toBe(expected);
});

it('sorts the current club before a later loan that has ended', () => {
  const youthClub = { fromYear: 2015, toYear: 2020 };
  const currentClub = { fromYear: 2020, toYear: null };
  const loan = { fromYear: 2023, toYear: 2024 };

  expect(sortCareerEntries([youthClub, loan, currentClub])).toEqual([currentClub, loan, youthClub]);
});

it('distinguishes a total of zero from a statistic that is never reported', () => {
  const totals = sumCareerStatistics([
    { appearanceCount: 20, goalCount: 0, assistCount: null, cleanSheetCount: null },
    { appearanceCount: 14, goalCount: null, assistCount: null, cleanSheetCount: null },
  ]);

  expect(totals).toEqual({
    appearanceCount: 34,
    goalCount: 0,
    assistCount: null,
    cleanSheetCount: null,
  });
});

it.each([
  { toYear: null, currentDate: '2027-01-08', expected: 'Casa Sports' },
  { toYear: 2029, currentDate: '2027-01-08', expected: 'Casa Sports' },
  { toYear: 2027, currentDate: '2027-06-30', expected: 'Casa Sports' },
  { toYear: 2027, currentDate: '2027-07-01', expected: null },
])('finds the current club $expected for toYear $toYear on $currentDate', (testCase) => {
  const entries = [
    { clubName: 'AS Pikine', fromYear: 2020, toYear: 2024 },
    { clubName: 'Casa Sports', fromYear: 2024, toYear: testCase.toYear },
  ];

  expect(findCurrentClubName(entries, testCase.currentDate)).toBe(testCase.expected);
});
