import type { shortlists as english } from '../en/shortlists';

export const shortlists: typeof english = {
  fallbackTitle: 'Liste',
  playerCount_one: '{{count}} joueur',
  playerCount_other: '{{count}} joueurs',
  name: 'Nom de la liste',
  new: 'Nouvelle liste',
  create: 'Créer',
  rename: 'Renommer',
  empty: {
    title: 'Aucune liste',
    message:
      'Regroupez les joueurs que vous suivez et notez vos observations. Vos listes restent privées.',
    action: 'Créer une liste',
  },
  noPlayers: {
    title: 'Aucun joueur dans cette liste',
    message: 'Ouvrez le profil d’un joueur, puis touchez «\u00a0Ajouter à une liste\u00a0».',
  },
  findPlayers: 'Rechercher des joueurs',
  delete: {
    action: 'Supprimer la liste',
    title: 'Supprimer «\u00a0{{name}}\u00a0»\u00a0?',
    message: 'La liste et les notes qu’elle contient seront définitivement supprimées.',
  },
  remove: {
    title: 'Retirer de cette liste\u00a0?',
    message: 'Si vous avez écrit une note sur ce joueur dans cette liste, elle sera supprimée.',
  },
  note: {
    label: 'Note',
    hint: 'Cette note n’est visible que par vous.',
    add: 'Ajouter une note',
    edit: 'Modifier la note',
  },
  unavailable: {
    title: 'Profil indisponible',
    message: 'Ce profil est masqué ou n’existe plus.',
  },
  save: {
    action: 'Ajouter à une liste',
    savedCount_one: 'Dans {{count}} liste',
    savedCount_other: 'Dans {{count}} listes',
    createAndSave: 'Créer et ajouter',
    showMore: 'Voir plus de listes',
    success: 'Profil ajouté à «\u00a0{{name}}\u00a0».',
  },
};
