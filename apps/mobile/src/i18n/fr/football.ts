import { FOOTBALL_TERMS, OPPORTUNITY_TERMS } from '@lucarne/contracts';

import type { football as english } from '../en/football';

export const football: typeof english = {
  ...FOOTBALL_TERMS.fr,
  roles: { player: 'Joueur', scout: 'Recruteur', club: 'Club', agent: 'Agent' },
  clubKinds: { club: 'Club', academy: 'Centre de formation' },
  opportunityTypes: OPPORTUNITY_TERMS.fr.types,
  opportunityStatuses: { draft: 'Brouillon', open: 'Ouverte', closed: 'Clôturée' },
  applicationStatuses: {
    submitted: 'Envoyée',
    in_review: 'À l’étude',
    shortlisted: 'Présélectionnée',
    accepted: 'Acceptée',
    rejected: 'Refusée',
    withdrawn: 'Retirée',
  },
};
