import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  calculateAge,
  getEarliestBirthYear,
  getLatestBirthDate,
  getUtcDate,
  isBirthDateChangeAllowed,
} from './age';

const DAY_MS = 86_400_000;

const dateArbitrary = fc
  .date({ min: new Date('2024-01-01'), max: new Date('2060-12-31'), noInvalidDate: true })
  .map(getUtcDate);

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('calculateAge', () => {
  it.each([
    ['2017-06-15', '2030-06-14', 12],
    ['2017-06-15', '2030-06-15', 13],
    ['2014-12-31', '2030-12-30', 15],
    ['2014-12-31', '2030-12-31', 16],
    ['2016-02-29', '2029-02-28', 12],
    ['2016-02-29', '2029-03-01', 13],
    ['2016-02-29', '2032-02-28', 15],
    ['2016-02-29', '2032-02-29', 16],
  ])('calculates the age for birthDate %s on %s as %i', (birthDate, currentDate, expected) => {
    expect(calculateAge(birthDate, currentDate)).toBe(expected);
  });
});

describe('getLatestBirthDate', () => {
  it('returns the last birth date for which calculateAge reaches the age', () => {
    const property = fc.property(fc.integer({ min: 1, max: 100 }), dateArbitrary, (age, date) => {
      const birthDate = getLatestBirthDate(age, date);
      const nextDate = getUtcDate(new Date(Date.parse(birthDate) + DAY_MS));

      expect(calculateAge(birthDate, date)).toBe(age);
      expect(calculateAge(nextDate, date)).toBe(age - 1);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it.each([
    [13, '2028-02-29', '2015-02-28'],
    [16, '2028-02-29', '2012-02-29'],
    [13, '2029-02-28', '2016-02-28'],
  ])('calculates the date for age %i on %s as %s', (age, currentDate, expected) => {
    expect(getLatestBirthDate(age, currentDate)).toBe(expected);
  });

  it.each(['Pacific/Pitcairn', 'Africa/Lagos', 'Pacific/Kiritimati'])(
    'gives the same date in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      expect(getLatestBirthDate(16, '2030-01-01')).toBe('2014-01-01');
    },
  );
});

describe('isBirthDateChangeAllowed', () => {
  it.each([
    ['a minor one day older', '2014-01-02', '2014-01-01', false],
    ['a minor older on the day before they turn 18', '2012-06-16', '2012-06-15', false],
    ['a minor younger', '2014-01-01', '2015-01-01', true],
    ['a minor the same age', '2014-01-01', '2014-01-01', true],
    ['an adult older', '2012-06-15', '2005-01-01', true],
  ])('for a date that makes %s', (_description, oldBirthDate, newBirthDate, expected) => {
    expect(isBirthDateChangeAllowed(oldBirthDate, newBirthDate, '2030-06-15')).toBe(expected);
  });
});

describe('getEarliestBirthYear', () => {
  it.each([
    ['2026-07-01', 2010],
    ['2027-06-30', 2010],
    ['2027-07-01', 2011],
  ])('starts the U17 group on %s at the birth year %i', (currentDate, expected) => {
    expect(getEarliestBirthYear(17, currentDate)).toBe(expected);
  });
});
