import type { requests as english } from '../en/requests';

export const requests: typeof english = {
  errors: {
    offline: 'Vous êtes hors ligne. Réessayez une fois la connexion rétablie.',
    timeout: 'Lucarne met trop de temps à répondre. Réessayez.',
    network: 'Impossible de joindre Lucarne. Vérifiez votre connexion, puis réessayez.',
    cancelled: 'La connexion a été interrompue. Réessayez.',
    response: 'Lucarne est indisponible pour le moment. Réessayez dans un instant.',
    unexpected: 'Un problème est survenu. Réessayez.',
  },
  notCached: {
    title: 'Pas encore enregistré sur ce téléphone',
    message: 'Vous êtes hors ligne. Il faut une connexion pour afficher cet écran.',
  },
  staleData: 'Actualisation impossible. Voici le contenu enregistré sur ce téléphone.',
  unavailable: 'Contenu indisponible',
  goBack: 'Revenir en arrière',
};
