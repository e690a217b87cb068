import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  display: 'Affichage',
  language: 'Langue',
  theme: 'Thème',
  themes: { light: 'Clair', dark: 'Sombre', system: 'Système' },
};
