import { expect, it } from 'vitest';

import { getDisplayStatus } from './display-status';

const club = { id: 'club', name: 'AS Confluence', isVerified: false, logoUrl: null };
const OPPORTUNITIES = {
  open: { status: 'open', isCancelled: false, isEventPast: false, club },
  closed: { status: 'closed', isCancelled: false, isEventPast: false, club },
  past: { status: 'closed', isCancelled: false, isEventPast: true, club },
  cancelled: { status: 'closed', isCancelled: true, isEventPast: false, club },
  'cancelled by a deletion': {
    status: 'closed',
    isCancelled: true,
    isEventPast: false,
    club: null,
  },
  'hidden with its club': { status: 'open', isCancelled: false, isEventPast: false, club: null },
} as const;

it.each([
  ['submitted', 'open', 'submitted'],
  ['submitted', 'closed', 'closed_undecided'],
  ['in_review', 'closed', 'closed_undecided'],
  ['shortlisted', 'closed', 'shortlisted'],
  ['accepted', 'closed', 'accepted'],
  ['accepted', 'past', 'ended'],
  ['shortlisted', 'past', 'ended_undecided'],
  ['rejected', 'past', 'rejected'],
  ['accepted', 'cancelled', 'cancelled'],
  ['rejected', 'cancelled', 'rejected'],
  ['withdrawn', 'cancelled', 'withdrawn'],
  ['submitted', 'cancelled by a deletion', 'cancelled'],
  ['accepted', 'hidden with its club', 'club_unavailable'],
] as const)(
  'maps the status %s, when the opportunity is %s, to %s',
  (status, state, expectedStanding) => {
    expect(getDisplayStatus({ status, opportunity: OPPORTUNITIES[state] })).toBe(expectedStanding);
  },
);
