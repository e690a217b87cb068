import type { ApplicationOpportunity } from '../schemas/application';
import { UNDECIDED_STATUSES, type ApplicationStatus } from './application-status';

export type ApplicationStanding =
  | ApplicationStatus
  | 'cancelled'
  | 'club_unavailable'
  | 'closed_undecided'
  | 'ended'
  | 'ended_undecided';

interface StandingInput {
  status: ApplicationStatus;
  opportunity: Pick<ApplicationOpportunity, 'status' | 'isCancelled' | 'isEventPast' | 'club'>;
}

/** The displayed status: `status`, unless the state of `opportunity` overrides it. */
export function getApplicationStanding({
  status,
  opportunity,
}: StandingInput): ApplicationStanding {
  if (status === 'rejected' || status === 'withdrawn') return status;
  if (opportunity.isCancelled) return 'cancelled';
  if (opportunity.club === null) return 'club_unavailable';
  if (opportunity.isEventPast) return status === 'accepted' ? 'ended' : 'ended_undecided';
  if (opportunity.status === 'closed' && UNDECIDED_STATUSES.includes(status)) {
    return 'closed_undecided';
  }
  return status;
}
