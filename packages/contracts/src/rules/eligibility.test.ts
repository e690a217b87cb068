import { describe, expect, it } from 'vitest';

import { findIneligibilityReason, meetsAgeLimits } from './eligibility';

const NO_LIMITS = { minAge: null, maxAge: null, minBirthYear: null, maxBirthYear: null };

describe('meetsAgeLimits', () => {
  it.each([
    [false, 15],
    [true, 16],
    [true, 18],
    [false, 19],
  ])('is %s for age %i and the range 16 to 18', (expected, age) => {
    const limits = { ...NO_LIMITS, minAge: 16, maxAge: 18 };

    expect(meetsAgeLimits({ age, birthYear: 2010 }, limits)).toBe(expected);
  });

  it.each([13, 99])('accepts age %i when every bound is null', (age) => {
    expect(meetsAgeLimits({ age, birthYear: 2010 }, NO_LIMITS)).toBe(true);
  });
});

describe('findIneligibilityReason', () => {
  const OPPORTUNITY = { status: 'open', isDeadlinePassed: false, ...NO_LIMITS };
  const PLAYER = { age: 20, birthYear: 2010 };

  it('returns null for a saved profile and an open opportunity', () => {
    expect(findIneligibilityReason(OPPORTUNITY, PLAYER)).toBeNull();
  });

  it.each([
    ['opportunity_closed', 'a closed opportunity', { status: 'closed' }, {}],
    [
      'opportunity_closed',
      'a closed opportunity with a past deadline',
      { status: 'closed', isDeadlinePassed: true },
      {},
    ],
    ['deadline_passed', 'a past deadline', { isDeadlinePassed: true }, {}],
    [
      'deadline_passed',
      'a past deadline and an unsaved profile',
      { isDeadlinePassed: true },
      { age: null },
    ],
    ['profile_incomplete', 'an unsaved profile', {}, { age: null }],
    ['age_out_of_range', 'an age above maxAge', { maxAge: 19 }, { age: 20 }],
    ['age_out_of_range', 'an age below minAge', { minAge: 16 }, { age: 15 }],
    ['age_out_of_range', 'a birth year before minBirthYear', { minBirthYear: 2011 }, {}],
  ])('returns %s for %s', (expected, _description, opportunity, player) => {
    const reason = findIneligibilityReason(
      { ...OPPORTUNITY, ...opportunity },
      { ...PLAYER, ...player },
    );

    expect(reason).toBe(expected);
  });
});
