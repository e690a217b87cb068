import type { network as english } from '../en/network';

export const network: typeof english = {
  tabs: { contacts: 'Contacts', incoming: 'Reçues', outgoing: 'Envoyées' },
  empty: {
    contacts: {
      title: 'Aucun contact',
      message: 'Dès qu’une demande de contact est acceptée, vous pouvez vous écrire ici.',
    },
    incoming: {
      title: 'Aucune demande reçue',
      message: 'Personne ne peut vous écrire tant que vous n’avez pas accepté sa demande.',
    },
    outgoing: {
      title: 'Aucune demande en attente',
      message: 'Les demandes que vous envoyez restent ici en attendant une réponse.',
    },
  },
  connect: {
    action: 'Entrer en contact',
    message: 'Envoyer un message',
    outgoing: 'Demande envoyée. Vous pourrez écrire dès qu’elle sera acceptée.',
    incoming: 'Ce compte souhaite entrer en contact avec vous.',
    declined: 'Votre demande a été refusée. Vous pourrez la renouveler à partir du {{date}}.',
    notAllowed: 'Un agent et un joueur de moins de 18\u00a0ans ne peuvent pas entrer en contact.',
  },
  answer: {
    accept: 'Accepter',
    decline: 'Refuser',
    declineTitle: 'Refuser cette demande\u00a0?',
    declineMessage: 'Ce compte ne pourra pas vous en envoyer une autre avant le {{date}}.',
    declineConfirm: 'Refuser la demande',
    accepted: '{{name}} fait maintenant partie de vos contacts.',
    declined: 'Demande refusée',
  },
  withdraw: {
    action: 'Retirer la demande',
    title: 'Retirer votre demande\u00a0?',
    message: 'Elle disparaît de ses demandes reçues. Vous pourrez en envoyer une autre.',
    confirm: 'Retirer',
    success: 'Demande retirée',
  },
  remove: {
    action: 'Retirer de mes contacts',
    title: 'Retirer ce contact\u00a0?',
    message:
      'Vous ne pourrez plus vous écrire sans une nouvelle demande acceptée. Ce compte ne sera pas prévenu.',
    confirm: 'Retirer',
    success: 'Contact retiré',
  },
  requestTime: { incoming: 'Demande reçue {{time}}', outgoing: 'Demande envoyée {{time}}' },
  contact: { ownMessage: 'Vous\u00a0: {{body}}', unread: 'Non lu' },
  directory: {
    title: 'Annuaire',
    open: 'Ouvrir l’annuaire',
    search: 'Nom ou structure',
    roles: { scout: 'Recruteurs', club: 'Clubs', agent: 'Agents' },
    emptyTitle: 'Aucun professionnel',
    emptyMessage: 'Les recruteurs, les agents et les clubs apparaissent ici dès leur inscription.',
    noMatchTitle: 'Aucun résultat',
    noMatchMessage: 'Vérifiez l’orthographe, ou essayez d’autres rôles et d’autres pays.',
    showAll: 'Tout afficher',
  },
  professional: {
    organisation: 'Structure',
    regions: 'Pays couverts',
    bio: 'Présentation',
    neverPay: 'Ne payez jamais pour un essai ou un contrat. Signalez toute demande d’argent.',
  },
  editor: {
    title: 'Profil professionnel',
    introduction: 'Les joueurs et les clubs lisent ce profil avant d’accepter votre demande.',
    organisationHint: 'Le club ou l’agence qui vous emploie.',
    bioHint: 'Votre expérience et les profils que vous recherchez.',
    success: 'Profil enregistré',
  },
  thread: {
    title: 'Messages',
    emptyTitle: 'Aucun message',
    emptyMessage: 'Présentez-vous et dites ce que vous recherchez.',
    input: 'Message',
    delete: 'Supprimer ce message',
    copy: 'Copier le texte',
    copied: 'Texte copié',
    showEarlier: 'Voir les messages précédents',
    viewProfile: 'Voir le profil',
    optionsHint: 'Permet de copier ou de signaler ce message',
  },
};
