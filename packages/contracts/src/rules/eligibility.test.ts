import { describe, expect, it } from 'vitest';

import { findIneligibilityReason, isAgeInRange } from './eligibility';

describe('isAgeInRange', () => {
  it.each([
    [false, 15],
    [true, 16],
    [true, 18],
    [false, 19],
  ])('is %s for age %i and the range 16 to 18', (expected, age) => {
    expect(isAgeInRange(age, { minAge: 16, maxAge: 18 })).toBe(expected);
  });

  it.each([13, 99])('accepts age %i when both bounds are null', (age) => {
    expect(isAgeInRange(age, { minAge: null, maxAge: null })).toBe(true);
  });
});

describe('findIneligibilityReason', () => {
  const OPPORTUNITY = { status: 'open', isDeadlinePassed: false, minAge: null, maxAge: null };
  const PLAYER = { age: 20, hasGuardianConsent: false };

  it.each([
    [null, {}, {}],
    ['opportunity_closed', { status: 'closed' }, {}],
    ['opportunity_closed', { status: 'closed', isDeadlinePassed: true }, {}],
    ['deadline_passed', { isDeadlinePassed: true }, {}],
    ['deadline_passed', { isDeadlinePassed: true }, { age: null }],
    ['profile_incomplete', {}, { age: null }],
    ['age_out_of_range', { maxAge: 19 }, { age: 20 }],
    ['age_out_of_range', { minAge: 16 }, { age: 15 }],
    ['guardian_consent_required', {}, { age: 15 }],
    [null, {}, { age: 15, hasGuardianConsent: true }],
    [null, {}, { age: 16 }],
  ])(
    'returns %s for the opportunity overrides %j and the player overrides %j',
    (expected, opportunity, player) => {
      const reason = findIneligibilityReason(
        { ...OPPORTUNITY, ...opportunity },
        { ...PLAYER, ...player },
      );

      expect(reason).toBe(expected);
    },
  );
});
