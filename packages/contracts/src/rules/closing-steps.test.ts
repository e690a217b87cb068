import { expect, it } from 'vitest';

import { getClosingStep } from './closing-steps';

function createCounts({ accepted = 0, submitted = 0, shortlisted = 0 }) {
  const statusCounts = {
    submitted,
    in_review: 0,
    shortlisted,
    accepted,
    rejected: 0,
    withdrawn: 0,
  };
  return {
    statusCounts,
    totalCount: accepted + submitted + shortlisted,
    filledPlaceCount: accepted,
  };
}

it.each([
  [null, 'an open opportunity has a free place', 'open', 20, { accepted: 19, submitted: 5 }],
  ['close', 'an open opportunity is full', 'open', 20, { accepted: 20 }],
  ['close', 'accepted applications exceed places', 'open', 20, { accepted: 21 }],
  [null, 'places is null', 'open', null, { accepted: 500 }],
  ['reject_remaining', 'an applicant is undecided after closing', 'closed', 20, { submitted: 1 }],
  [null, 'every applicant is shortlisted after closing', 'closed', 20, { shortlisted: 3 }],
] as const)('returns %s when %s', (expectedStep, _description, status, places, counts) => {
  const opportunity = {
    status,
    places,
    isCancelled: false,
    isEventPast: false,
    applicantCounts: createCounts(counts),
  };

  expect(getClosingStep(opportunity)).toBe(expectedStep);
});

it('returns null after a cancellation', () => {
  const applicantCounts = createCounts({ submitted: 5 });

  expect(
    getClosingStep({
      status: 'closed',
      places: 20,
      isCancelled: true,
      isEventPast: false,
      applicantCounts,
    }),
  ).toBeNull();
});

it('returns reject_remaining for a shortlisted applicant after the event', () => {
  const applicantCounts = createCounts({ shortlisted: 1 });

  expect(
    getClosingStep({
      status: 'closed',
      places: 20,
      isCancelled: false,
      isEventPast: true,
      applicantCounts,
    }),
  ).toBe('reject_remaining');
});
