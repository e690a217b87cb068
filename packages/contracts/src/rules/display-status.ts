import type { ApplicationOpportunity } from '../schemas/application';
import type { TrialOutcome } from '../schemas/trial-day';
import { UNDECIDED_STATUSES, type ApplicationStatus } from './application-status';

export type DisplayStatus =
  | ApplicationStatus
  | TrialOutcome
  | 'removed'
  | 'cancelled'
  | 'club_unavailable'
  | 'closed_undecided'
  | 'ended'
  | 'ended_undecided';

interface DisplayStatusInput {
  status: ApplicationStatus;
  opportunity: Pick<ApplicationOpportunity, 'status' | 'isCancelled' | 'isEventPast' | 'club'> & {
    isRemoved?: boolean;
  };
  outcome?: TrialOutcome | null;
}

/** The displayed status: `status`, unless `outcome` or the state of `opportunity` overrides it. */
export function getDisplayStatus({
  status,
  outcome,
  opportunity,
}: DisplayStatusInput): DisplayStatus {
  if (status === 'rejected' || status === 'withdrawn') return status;
  if (opportunity.isRemoved) return 'removed';
  if (opportunity.isCancelled) return 'cancelled';
  if (opportunity.club === null) return 'club_unavailable';
  if (outcome) return outcome;
  if (opportunity.isEventPast) return status === 'accepted' ? 'ended' : 'ended_undecided';
  if (opportunity.status === 'closed' && UNDECIDED_STATUSES.includes(status)) {
    return 'closed_undecided';
  }
  return status;
}
