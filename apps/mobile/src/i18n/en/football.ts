import { FOOTBALL_TERMS } from '@lucarne/contracts';

export const football = {
  ...FOOTBALL_TERMS.en,
  roles: { player: 'Player', scout: 'Scout', club: 'Club', agent: 'Agent' },
  clubKinds: { club: 'Club', academy: 'Academy' },
  opportunityTypes: { trial: 'Trial', recruitment: 'Recruitment', event: 'Scouting event' },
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
