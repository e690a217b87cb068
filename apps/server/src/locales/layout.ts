import type { Language } from '@lucarne/contracts';

const en = {
  languageName: 'English',
  languageSwitch: 'Language',
  terms: 'Terms',
  privacy: 'Privacy',
  childSafety: 'Child safety',
  accountDeletion: 'Account deletion',
  contact: 'Contact',
  showPassword: 'Show',
  hidePassword: 'Hide',
  retry: 'Try again',
  support: {
    title: 'Contact support',
    message: 'Write to us from the email address of your account, and say what you need.',
  },
  formExpired: {
    title: 'This page has expired',
    message: 'Open it again to continue. If this keeps happening, allow cookies in your browser.',
  },
};

const fr: typeof en = {
  languageName: 'Français',
  languageSwitch: 'Langue',
  terms: 'Conditions',
  privacy: 'Confidentialité',
  childSafety: 'Protection des mineurs',
  accountDeletion: 'Suppression du compte',
  contact: 'Contact',
  showPassword: 'Afficher',
  hidePassword: 'Masquer',
  retry: 'Réessayer',
  support: {
    title: 'Contacter l’assistance',
    message: 'Écrivez-nous depuis l’adresse e-mail de votre compte, en précisant votre demande.',
  },
  formExpired: {
    title: 'Cette page a expiré',
    message:
      'Rouvrez-la pour continuer. Si cela se reproduit, autorisez les cookies dans votre navigateur.',
  },
};

export const LAYOUT_TEXT: Record<Language, typeof en> = { en, fr };
