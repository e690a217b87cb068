import type { search as english } from '../en/search';

export const search: typeof english = {
  videoBadge: 'Vidéo',
  closeMatches: 'Aucun résultat exact pour «\u00a0{{name}}\u00a0». Voici des noms proches.',
  noMatch: {
    title: 'Aucun joueur ne correspond',
    message: 'Retirez un filtre pour voir plus de joueurs.',
    nameMessage: 'Vérifiez l’orthographe ou saisissez seulement les premières lettres du nom.',
    radiusMessage:
      'Personne ne correspond à cette recherche à moins de {{radiusKm}}\u00a0km. Cherchez plus loin.',
    clear: 'Effacer la recherche',
  },
  noPlayers: {
    title: 'Pas encore de joueurs',
    message: 'Les joueurs apparaissent ici dès qu’ils publient leur profil.',
    refresh: 'Actualiser',
  },
};
