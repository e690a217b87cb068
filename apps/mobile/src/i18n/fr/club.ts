import type { club as english } from '../en/club';

export const club: typeof english = {
  title: 'Club',
  edit: 'Modifier le profil du club',
  about: 'Présentation',
  responseRate: {
    label: 'Taux de réponse',
    value: '{{percentage}}\u00a0%',
    hint: 'Candidats ayant reçu un oui ou un non ces 12\u00a0derniers mois.',
  },
  incomplete: {
    title: 'Complétez le profil du club',
    message: 'Les joueurs le voient sur chaque opportunité, avant de postuler.',
    action: 'Compléter le profil',
  },
  opportunities: {
    title: 'Opportunités ouvertes',
    empty: 'Ce club n’a aucune opportunité ouverte pour le moment.',
    ownerHint: 'Publiez un essai pour recevoir des candidatures.',
    showMore: 'Voir plus',
  },
  editor: {
    title: 'Profil du club',
    name: 'Nom du club',
    kind: 'Type',
    level: 'Niveau',
    description: 'Présentation',
    descriptionHint:
      'Votre championnat, vos équipes, vos installations et les joueurs que vous avez formés.',
    addLogo: 'Ajouter un logo',
    changeLogo: 'Changer de logo',
    removeLogo: 'Retirer le logo',
    logoError: 'Impossible d’ouvrir cette image. Choisissez-en une autre.',
    saved: 'Profil du club enregistré',
  },
};
