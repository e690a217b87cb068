export const APPLICATION_STATUSES = [
  'submitted',
  'in_review',
  'shortlisted',
  'accepted',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** The statuses that only a club can set. */
export const DECISION_STATUSES = ['in_review', 'shortlisted', 'accepted', 'rejected'] as const;
export type DecisionStatus = (typeof DECISION_STATUSES)[number];

export const UNDECIDED_STATUSES: readonly ApplicationStatus[] = ['submitted', 'in_review'];

/** The statuses that "reject the remaining" applies to. A shortlist ends with the event. */
export function getRemainingStatuses(isEventPast: boolean): readonly ApplicationStatus[] {
  return isEventPast ? [...UNDECIDED_STATUSES, 'shortlisted'] : UNDECIDED_STATUSES;
}

type Transitions = Partial<Record<ApplicationStatus, readonly ApplicationStatus[]>>;

const TRANSITIONS: Record<'club' | 'player', Transitions> = {
  club: {
    submitted: ['in_review', 'shortlisted', 'accepted', 'rejected'],
    in_review: ['shortlisted', 'accepted', 'rejected'],
    shortlisted: ['accepted', 'rejected'],
    accepted: ['rejected'],
    rejected: ['shortlisted', 'accepted'],
  },
  player: {
    submitted: ['withdrawn'],
    in_review: ['withdrawn'],
  },
};

export function isTransitionAllowed(
  role: 'club' | 'player',
  currentStatus: ApplicationStatus,
  nextStatus: ApplicationStatus,
): boolean {
  return TRANSITIONS[role][currentStatus]?.includes(nextStatus) ?? false;
}

export function isDecisionStatus(status: unknown): status is DecisionStatus {
  return DECISION_STATUSES.some((decisionStatus) => decisionStatus === status);
}

export function isWithdrawable(status: ApplicationStatus): boolean {
  return isTransitionAllowed('player', status, 'withdrawn');
}
