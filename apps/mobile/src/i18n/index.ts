// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';

import { LANGUAGES, type Language } from '@lucarne/contracts';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language of `languageCodes`, or English. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().map((locale) => locale.languageCode));
}

export const i18n = createInstance();

// With bundled resources, init() completes synchronously.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  // React Native renders strings as text. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});
