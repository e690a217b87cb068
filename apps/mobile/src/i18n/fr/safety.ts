import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  menu: 'Signaler ou bloquer',
  warning: {
    title: 'C’est peut-être une arnaque',
    message:
      'Ne payez jamais un essai ou un visa. Restez sur Lucarne, et parlez-en à une personne de confiance.',
  },
  report: {
    action: 'Signaler',
    targets: {
      user: 'Signaler ce compte',
      video: 'Signaler cette vidéo',
      opportunity: 'Signaler cette opportunité',
      message: 'Signaler ce message',
      application: 'Signaler le message du club',
      connection: 'Signaler cette conversation',
    },
    reason: 'Quel est le problème\u00a0?',
    details: 'Ce qui s’est passé',
    confidentiality:
      'La personne concernée ne saura pas qui l’a signalée. Vos échanges avec elle sont joints au signalement.',
    emergency: 'Si un enfant est en danger immédiat, appelez d’abord la police.',
    submit: 'Envoyer le signalement',
    success: 'Signalement envoyé. Merci.',
  },
  reasons: {
    asked_for_money: 'On m’a demandé de l’argent',
    child_safety: 'Sécurité d’un enfant',
    harassment: 'Harcèlement ou menaces',
    impersonation: 'Usurpation d’identité',
    inappropriate_content: 'Contenu inapproprié',
    spam: 'Spam',
    other: 'Autre motif',
  },
  block: {
    action: 'Bloquer ce compte',
    title: 'Bloquer {{name}}\u00a0?',
    message:
      'Vous ne pourrez plus vous voir ni vous écrire. Ce compte n’en sera pas averti, et vous pourrez le débloquer dans les réglages.',
    report: 'Signaler aussi ce compte',
    replaceLink: 'Remplacer le lien de mon profil',
    replaceLinkHint:
      'Sans se connecter, ce compte pourrait encore ouvrir le lien actuel. Vos QR codes changent aussi.',
    reportHint: 'Lucarne examinera son profil et votre conversation.',
    confirm: 'Bloquer',
    confirmWithReport: 'Bloquer et signaler',
    reportSuccess: 'Vous avez bloqué et signalé {{name}}.',
    reportFailure:
      'Vous avez bloqué {{name}}, mais le signalement n’est pas parti. Envoyez-le depuis Comptes bloqués, dans les réglages.',
    success: 'Vous avez bloqué {{name}}.',
  },
  blockedUsers: {
    title: 'Comptes bloqués',
    blockedOn: 'Depuis le {{date}}',
    emptyTitle: 'Vous n’avez bloqué personne',
    emptyMessage:
      'Pour bloquer quelqu’un, ouvrez le menu en haut de son profil ou de votre conversation.',
  },
  unblock: {
    action: 'Débloquer',
    confirm: 'Débloquer le compte',
    title: 'Débloquer {{name}}\u00a0?',
    message:
      'Vous pourrez de nouveau vous voir. Pour vous écrire, il faudra une nouvelle demande de contact.',
  },
};
