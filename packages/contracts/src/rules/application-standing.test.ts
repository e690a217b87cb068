import { expect, it } from 'vitest';

import { getApplicationStanding } from './application-standing';

const club = { id: 'club', name: 'AS Confluence', isVerified: false, logoUrl: null };
const OPPORTUNITIES = {
  open: { status: 'open', isCancelled: false, club },
  closed: { status: 'closed', isCancelled: false, club },
  cancelled: { status: 'closed', isCancelled: true, club },
  'cancelled by a deletion': { status: 'closed', isCancelled: true, club: null },
  'hidden with its club': { status: 'open', isCancelled: false, club: null },
} as const;

it.each([
  ['submitted', 'open', 'submitted'],
  ['submitted', 'closed', 'closed_undecided'],
  ['in_review', 'closed', 'closed_undecided'],
  ['shortlisted', 'closed', 'shortlisted'],
  ['accepted', 'closed', 'accepted'],
  ['accepted', 'cancelled', 'cancelled'],
  ['rejected', 'cancelled', 'rejected'],
  ['withdrawn', 'cancelled', 'withdrawn'],
  ['submitted', 'cancelled by a deletion', 'cancelled'],
  ['accepted', 'hidden with its club', 'club_unavailable'],
] as const)(
  'maps the status %s, when the opportunity is %s, to %s',
  (status, state, expectedStanding) => {
    expect(getApplicationStanding({ status, opportunity: OPPORTUNITIES[state] })).toBe(
      expectedStanding,
    );
  },
);
