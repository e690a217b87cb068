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
  formExpired: {
    title: 'Cette page a expiré',
    message:
      'Rouvrez-la pour continuer. Si cela se reproduit, autorisez les cookies dans votre navigateur.',
  },
};

export const LAYOUT_TEXT: Record<Language, typeof en> = { en, fr };
