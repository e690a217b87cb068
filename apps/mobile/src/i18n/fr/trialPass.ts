import type { trialPass as english } from '../en/trialPass';

export const trialPass: typeof english = {
  title: 'Convocation',
  unverifiedHint:
    'Lucarne n’a pas vérifié ce club. Renseignez-vous sur son site officiel avant de vous déplacer.',
  player: 'Au nom de',
  arrivalTime: 'Rendez-vous',
  venue: 'Lieu',
  requirements: 'À prévoir',
  contact: 'Contact',
  code: 'Code',
  qrCode: 'QR code de la convocation',
  scanHint: 'Un parent peut le scanner pour vérifier la convocation, sans l’application.',
  terms: 'C’est gratuit\u00a0: ne payez personne. Ceci n’est pas un document de visa.',
  share: 'Envoyer le lien',
  shareMessage: 'Pour vérifier ma convocation ({{code}})\u00a0:',
  footer: 'Valable tant que cette page le confirme\u00a0:',
  announcements: 'Messages du club',
};
