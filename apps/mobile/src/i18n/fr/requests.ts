import type { requests as english } from '../en/requests';

export const requests: typeof english = {
  errors: {
    offline: 'Vous êtes hors ligne. Réessayez une fois la connexion rétablie.',
    timeout: 'Lucarne met trop de temps à répondre. Réessayez.',
    network: 'Impossible de joindre Lucarne. Vérifiez votre connexion, puis réessayez.',
    cancelled: 'La demande a été interrompue. Réessayez.',
    response: 'Lucarne est indisponible pour le moment. Réessayez dans un instant.',
    unexpected: 'Un problème est survenu. Réessayez.',
  },
  staleData: 'Actualisation impossible. Voici le contenu enregistré sur ce téléphone.',
  unavailable: 'Contenu indisponible',
  goBack: 'Revenir en arrière',
};
