import { FOOTBALL_TERMS, OPPORTUNITY_TERMS } from '@lucarne/contracts';

export const football = {
  ...FOOTBALL_TERMS.en,
  roles: { player: 'Player', scout: 'Scout', club: 'Club', agent: 'Agent' },
  clubKinds: { club: 'Club', academy: 'Academy' },
  opportunityTypes: OPPORTUNITY_TERMS.en.types,
  opportunityStatuses: { draft: 'Draft', open: 'Open', closed: 'Closed' },
  applicationStatuses: {
    submitted: 'Submitted',
    in_review: 'In review',
    shortlisted: 'Shortlisted',
    accepted: 'Accepted',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
};
