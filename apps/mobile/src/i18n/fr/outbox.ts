import type { outbox as english } from '../en/outbox';

export const outbox: typeof english = {
  status: {
    queued: 'En attente d’envoi',
    sending: 'Envoi…',
    failed: 'Pas encore envoyé',
    refused: 'Non envoyé',
    conflict: 'Modifié sur un autre téléphone',
  },
  willRetry: 'Enregistré sur ce téléphone. Lucarne réessaie automatiquement.',
  discard: 'Abandonner',
  discardConfirm: 'Abandonner l’envoi',
  discardTitle: 'Abandonner cet envoi\u00a0?',
  discardMessage: 'Lucarne n’essaiera plus de l’envoyer et le retirera de ce téléphone.',
  unsentCount_one: '{{count}} élément non envoyé',
  unsentCount_other: '{{count}} éléments non envoyés',
  refusedCount_one: '{{count}} envoi refusé',
  refusedCount_other: '{{count}} envois refusés',
  refusedTitle: 'Envois refusés',
  review: 'Voir',
  labels: {
    message: 'Message\u00a0: «\u00a0{{text}}\u00a0»',
    note: 'Note\u00a0: «\u00a0{{text}}\u00a0»',
    rosterChange: 'Pointage, évaluation ou note de {{name}}',
    upload: 'Vidéo «\u00a0{{name}}\u00a0»',
    videoDetails: 'Détails de «\u00a0{{name}}\u00a0»',
    videoOrder: 'Nouvel ordre de vos vidéos',
    deletion: 'Suppression de «\u00a0{{name}}\u00a0»',
    shortlist: 'Liste «\u00a0{{name}}\u00a0»',
    playerSaved: 'Ajout à une liste\u00a0: {{name}}',
    playerRemoved: 'Retrait de la liste\u00a0: {{name}}',
  },
  otherAccount: {
    title: 'Un autre compte a des envois en attente',
    message:
      'Ce téléphone contient des modifications, des vidéos, des notes ou des messages que le compte précédent n’a pas envoyés. Connectez-vous à ce compte pour les envoyer, ou effacez-les pour continuer.',
    keep: 'Utiliser le compte précédent',
    erase: 'Effacer et continuer',
  },
};
