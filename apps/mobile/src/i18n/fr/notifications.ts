import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  channelName: 'Candidatures et messages',
  unread: 'Non lue',
  markAllRead: 'Tout marquer comme lu',
  unknownClub: 'Le club',
  empty: {
    title: 'Aucune notification',
    player: 'Les réponses des clubs, les demandes de contact et les messages arrivent ici.',
    club: 'Les nouvelles candidatures, les réponses des joueurs et vos messages arrivent ici.',
    professional: 'Les demandes de contact et les messages arrivent ici.',
  },
  permission: {
    message: 'Autorisez les alertes pour suivre les réponses et les messages sans ouvrir Lucarne.',
    enable: 'Autoriser les alertes',
  },
  summary: { title: 'Plusieurs nouvelles notifications', message: 'Ouvrez Lucarne pour les lire.' },
  newApplications_one: '{{count}} nouvelle candidature',
  newApplications_other: '{{count}} nouvelles candidatures',
  decisions: {
    in_review: '{{name}} étudie votre candidature',
    shortlisted: '{{name}} a présélectionné votre candidature',
    accepted: '{{name}} a accepté votre candidature',
    rejected: '{{name}} n’a pas retenu votre candidature',
  },
  types: {
    application_status_changed: '{{name}} a mis à jour votre candidature',
    opportunity_changed: '{{name}} a modifié la date, l’heure, le lieu ou les conditions',
    opportunity_cancelled: '{{name}} a annulé l’événement',
    opportunity_invitation: '{{name}} vous invite à postuler',
    opportunity_ended: 'Votre événement est terminé, et des candidats attendent encore une réponse',
    place_released_one: 'Une place s’est libérée',
    place_released_other: '{{count}} places se sont libérées',
    application_submitted: '{{name}} a postulé',
    application_withdrawn: '{{name}} a retiré sa candidature',
    attendance_confirmed: '{{name}} a confirmé sa présence',
    attendance_declined: '{{name}} ne pourra pas venir',
    connection_requested: '{{name}} souhaite entrer en contact',
    connection_accepted: '{{name}} a accepté votre demande',
    message_received_one: '{{name}} vous a envoyé un message',
    message_received_other: '{{name}} vous a envoyé {{count}} messages',
  },
};
