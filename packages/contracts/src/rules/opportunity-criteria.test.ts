import { describe, expect, it } from 'vitest';

import {
  compareCriteria,
  type ComparedPlayer,
  isMinorApplyingAbroad,
  type OpportunityCriteria,
} from './opportunity-criteria';

const UNRESTRICTED: OpportunityCriteria = {
  minAge: null,
  maxAge: null,
  minBirthYear: null,
  maxBirthYear: null,
  positions: [],
  levels: [],
  genderCategory: 'mixed',
};
const PLAYER: ComparedPlayer = {
  age: 17,
  birthYear: 2013,
  positions: ['ST'],
  level: 'academy',
  genderCategory: null,
};

describe('compareCriteria', () => {
  it('matches every criterion of an unrestricted opportunity', () => {
    const results = compareCriteria(UNRESTRICTED, PLAYER);

    expect(Object.values(results)).toEqual(['match', 'match', 'match', 'match']);
  });

  it('matches a secondary position', () => {
    const results = compareCriteria(
      { ...UNRESTRICTED, positions: ['W'] },
      { ...PLAYER, positions: ['ST', 'W'] },
    );

    expect(results.positions).toBe('match');
  });

  it('reports an age above maxAge as a mismatch', () => {
    const results = compareCriteria({ ...UNRESTRICTED, maxAge: 16 }, { ...PLAYER, age: 17 });

    expect(results.age).toBe('mismatch');
  });

  it('does not rank levels', () => {
    const results = compareCriteria(
      { ...UNRESTRICTED, levels: ['amateur'] },
      { ...PLAYER, level: 'pro' },
    );

    expect(results.levels).toBe('mismatch');
  });

  it('reports a gender category that the profile omits as unknown', () => {
    const results = compareCriteria(
      { ...UNRESTRICTED, genderCategory: 'women' },
      { ...PLAYER, genderCategory: null },
    );

    expect(results.genderCategory).toBe('unknown');
  });
});

describe('isMinorApplyingAbroad', () => {
  it.each([
    { age: 17, venueCountry: 'FR', expected: true },
    { age: 18, venueCountry: 'FR', expected: false },
    { age: 17, venueCountry: 'CI', expected: false },
  ])(
    'is $expected for a player of $age in CI and a venue in $venueCountry',
    ({ age, venueCountry, expected }) => {
      expect(isMinorApplyingAbroad({ age, country: 'CI' }, { country: venueCountry })).toBe(
        expected,
      );
    },
  );
});
