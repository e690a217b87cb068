import type { ClubOpportunity } from '../schemas/club-opportunity';
import { getRemainingStatuses } from './application-status';

type CountedOpportunity = Pick<
  ClubOpportunity,
  'status' | 'isCancelled' | 'isEventPast' | 'places' | 'applicantCounts'
>;

export function countUndecidedApplicants({
  applicantCounts,
  isEventPast,
}: CountedOpportunity): number {
  return getRemainingStatuses(isEventPast).reduce(
    (sum, status) => sum + applicantCounts.statusCounts[status],
    0,
  );
}

/** Infinite without a limit, and negative when the club accepted more players than `places`. */
export function countFreePlaces({ places, applicantCounts }: CountedOpportunity): number {
  return (places ?? Infinity) - applicantCounts.filledPlaceCount;
}

/** The action that the club is prompted to take next, if any. */
export function getClosingStep(
  opportunity: CountedOpportunity,
): 'close' | 'reject_remaining' | null {
  if (opportunity.isCancelled) return null;
  if (opportunity.status === 'open' && !opportunity.isEventPast) {
    return countFreePlaces(opportunity) <= 0 ? 'close' : null;
  }
  return countUndecidedApplicants(opportunity) > 0 ? 'reject_remaining' : null;
}
