import type { Language } from '@lucarne/contracts';

const en = {
  title: 'Delete your account',
  summary: 'You can delete your Lucarne account here, without the app. This cannot be undone.',
  confirmation: 'I want to permanently delete my account and my data.',
  confirmationRequired: 'Tick the box to confirm the deletion.',
  submit: 'Delete my account',
  consequencesHeading: 'What happens to your data',
  consequences: [
    'You are signed out on every phone. Your profile and your shared links stop working at once.',
    'Your profile, photos, videos, applications, shortlists, contacts and messages are erased, usually within minutes and at most within 30 days.',
    'A club’s upcoming opportunities are cancelled. Applicants keep the title and the date in their history.',
    'A report is kept for 12 months with its evidence, as the privacy policy explains.',
    'You can sign up again with the same email, at once or, if your account is suspended, after 12 months. To keep a copy of your data, first export it from Settings in the app.',
  ],
  deleted: {
    title: 'Your account has been deleted',
    message: 'Your data is being erased.',
  },
};

const fr: typeof en = {
  title: 'Supprimer votre compte',
  summary:
    'Vous pouvez supprimer votre compte Lucarne ici, sans l’application. Cette action est définitive.',
  confirmation: 'Je veux supprimer définitivement mon compte et mes données.',
  confirmationRequired: 'Cochez la case pour confirmer la suppression.',
  submit: 'Supprimer mon compte',
  consequencesHeading: 'Ce que deviennent vos données',
  consequences: [
    'Votre session est fermée sur tous vos téléphones. Votre profil et vos liens partagés cessent aussitôt de fonctionner.',
    'Votre profil, vos photos, vidéos, candidatures, listes, contacts et messages sont effacés, en général en quelques minutes et au plus tard sous 30 jours.',
    'Les opportunités à venir d’un club sont annulées. Les candidats en gardent le titre et la date dans leur historique.',
    'Un signalement est conservé 12 mois avec ses preuves, comme l’explique la politique de confidentialité.',
    'Vous pourrez vous réinscrire avec la même adresse e-mail, aussitôt ou, si votre compte est suspendu, après 12 mois. Pour garder une copie de vos données, exportez-les d’abord depuis les réglages de l’application.',
  ],
  deleted: {
    title: 'Votre compte a été supprimé',
    message: 'Vos données sont en cours d’effacement.',
  },
};

export const ACCOUNT_DELETION_TEXT: Record<Language, typeof en> = { en, fr };
