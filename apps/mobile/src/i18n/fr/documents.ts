import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  columns: {
    name: 'Nom',
    birthYear: 'Année',
    foot: 'Pied',
    club: 'Club',
    time: 'Heure',
    notes: 'Observations',
  },
  privateFooter: 'Confidentiel\u00a0: contient vos notes. Exporté le {{date}}',
};
