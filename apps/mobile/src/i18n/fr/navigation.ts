import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  tabs: {
    Profile: 'Profil',
    Opportunities: 'Opportunités',
    Applications: 'Candidatures',
    PlayerSearch: 'Recherche',
    Shortlists: 'Listes',
    Network: 'Réseau',
    Club: 'Club',
    ClubOpportunities: 'Opportunités',
    Applicants: 'Candidats',
    Settings: 'Réglages',
  },
  notifications: 'Notifications',
};
