import type { football as english } from '../en/football';

export const football: typeof english = {
  roles: { player: 'Joueur', scout: 'Recruteur', club: 'Club', agent: 'Agent' },
  positions: {
    GK: 'Gardien de but',
    CB: 'Défenseur central',
    FB: 'Latéral',
    DM: 'Milieu défensif',
    CM: 'Milieu central',
    AM: 'Milieu offensif',
    W: 'Ailier',
    ST: 'Buteur',
  },
  positionAbbreviations: {
    GK: 'G',
    CB: 'DC',
    FB: 'LAT',
    DM: 'MDC',
    CM: 'MC',
    AM: 'MOC',
    W: 'AIL',
    ST: 'BU',
  },
  levels: {
    amateur: 'Amateur',
    academy: 'Centre de formation',
    'semi-pro': 'Semi-pro',
    pro: 'Pro',
  },
  feet: { left: 'Gauche', right: 'Droit', both: 'Les deux' },
  genderCategories: { men: 'Masculin', women: 'Féminin', mixed: 'Mixte' },
  clubKinds: { club: 'Club', academy: 'Centre de formation' },
  opportunityTypes: { trial: 'Essai', recruitment: 'Recrutement', event: 'Détection' },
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
