import type { Language } from '@lucarne/contracts';

export function getCityNameColumn(language: Language): 'cities.nameFr' | 'cities.nameEn' {
  return language === 'fr' ? 'cities.nameFr' : 'cities.nameEn';
}
