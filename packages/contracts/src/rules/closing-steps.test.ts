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
  ['open', 20, { accepted: 19, submitted: 5 }, null],
  ['open', 20, { accepted: 20 }, 'close'],
  ['open', 20, { accepted: 21 }, 'close'],
  ['open', null, { accepted: 500 }, null],
  ['closed', 20, { submitted: 1 }, 'reject_remaining'],
  ['closed', 20, { shortlisted: 3 }, null],
] as const)('%s with %s places and %o has the step %s', (status, places, counts, expectedStep) => {
  const opportunity = { status, places, isCancelled: false, applicantCounts: createCounts(counts) };

  expect(getClosingStep(opportunity)).toBe(expectedStep);
});

it('has no step after a cancellation', () => {
  const applicantCounts = createCounts({ submitted: 5 });

  expect(
    getClosingStep({ status: 'closed', places: 20, isCancelled: true, applicantCounts }),
  ).toBeNull();
});
