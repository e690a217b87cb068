import type { Language } from '@lucarne/contracts';

const en = {
  email: {
    subject: 'Confirm your email for Lucarne',
    introduction: 'Open this link to confirm your email address. It works for 24 hours.',
    conclusion: 'If you did not ask for it, ignore this email.',
  },
  form: {
    title: 'Confirm your email',
    warning: 'Confirm only if you asked for this link yourself, in the Lucarne app.',
    submit: 'Confirm this address',
  },
  confirmed: { title: 'Your email is confirmed', message: 'You can go back to the app.' },
  invalidLink: { title: 'This link no longer works', message: 'Ask for a new one in the app.' },
  emailTaken: {
    title: 'This email already has an account',
    message: 'Your own address has not changed. Choose another one in the app.',
  },
  openApp: 'Open Lucarne',
};

const fr: typeof en = {
  email: {
    subject: 'Confirmez votre adresse e-mail pour Lucarne',
    introduction: 'Ouvrez ce lien pour confirmer votre adresse e-mail. Il est valable 24 heures.',
    conclusion: 'Si vous n’avez rien demandé, ignorez cet e-mail.',
  },
  form: {
    title: 'Confirmez votre adresse e-mail',
    warning: 'Ne confirmez que si vous avez vous-même demandé ce lien dans l’application Lucarne.',
    submit: 'Confirmer cette adresse',
  },
  confirmed: {
    title: 'Votre adresse est confirmée',
    message: 'Vous pouvez revenir à l’application.',
  },
  invalidLink: {
    title: 'Ce lien ne fonctionne plus',
    message: 'Demandez-en un nouveau dans l’application.',
  },
  emailTaken: {
    title: 'Cette adresse a déjà un compte',
    message: 'Votre adresse n’a pas changé. Choisissez-en une autre dans l’application.',
  },
  openApp: 'Ouvrir Lucarne',
};

export const EMAIL_CONFIRMATION_TEXT: Record<Language, typeof en> = { en, fr };
