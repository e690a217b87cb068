import { describe, expect, it } from 'vitest';

import {
  APPLICATION_STATUSES,
  isDecisionStatus,
  isTransitionAllowed,
  isWithdrawable,
} from './application-status';

describe('isTransitionAllowed', () => {
  it.each([
    ['submitted', ['in_review', 'shortlisted', 'accepted', 'rejected']],
    ['in_review', ['shortlisted', 'accepted', 'rejected']],
    ['shortlisted', ['accepted', 'rejected']],
    ['accepted', ['rejected']],
    ['rejected', ['shortlisted', 'accepted']],
    ['withdrawn', []],
  ] as const)('limits the transitions of a club from %s to %j', (currentStatus, expected) => {
    const nextStatuses = APPLICATION_STATUSES.filter((status) =>
      isTransitionAllowed('club', currentStatus, status),
    );

    expect(nextStatuses).toEqual(expected);
  });

  it('lets a player set no status but withdrawn', () => {
    const nextStatuses = APPLICATION_STATUSES.filter((nextStatus) =>
      APPLICATION_STATUSES.some((status) => isTransitionAllowed('player', status, nextStatus)),
    );

    expect(nextStatuses).toEqual(['withdrawn']);
  });
});

describe('isWithdrawable', () => {
  it('holds until the club decides', () => {
    expect(APPLICATION_STATUSES.filter(isWithdrawable)).toEqual(['submitted', 'in_review']);
  });
});

describe('isDecisionStatus', () => {
  it('excludes the statuses that result from a player’s action', () => {
    const playerStatuses = APPLICATION_STATUSES.filter((status) => !isDecisionStatus(status));

    expect(playerStatuses).toEqual(['submitted', 'withdrawn']);
  });
});
