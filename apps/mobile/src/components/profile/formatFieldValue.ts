import { type CareerEntry, formatCareerEntry, type Language } from '@lucarne/contracts';
import { getCountryName } from '@lucarne/geo';
import compact from 'lodash/compact';

import { i18n } from '@/i18n';
import type { ProfileFieldName, ProfileValues } from '@/services/profile/profileMerge';
import { createFormatters } from '@/utils/format';

type Item<Value> = Value extends (infer Element)[] ? Element : NonNullable<Value>;

/** Each formats a value, or one item of a list. Any other field is shown as its text. */
type ItemFormatters = { [Name in ProfileFieldName]?: (item: Item<ProfileValues[Name]>) => string };

function describeCareerEntry(entry: CareerEntry, language: Language): string {
  const { years, role, statistics } = formatCareerEntry(entry, language);
  return compact([
    entry.clubName,
    years,
    entry.country && getCountryName(entry.country, language),
    role,
    ...statistics.map(({ label, value }) => `${label} ${value}`),
    entry.notes,
  ]).join(' · ');
}

function createItemFormatters(language: Language): ItemFormatters {
  const t = i18n.getFixedT(language);
  const formatDate = (date: string) => createFormatters(language).formatDate(date);
  const formatCountry = (country: string) => getCountryName(country, language);
  return {
    available: (isAvailable) => t(isAvailable ? 'profile.conflict.yes' : 'profile.conflict.no'),
    availableFromDate: formatDate,
    birthDate: formatDate,
    careerEntries: (entry) => describeCareerEntry(entry, language),
    contractEndDate: formatDate,
    contractStatus: (status) => t(`football.contractStatuses.${status}`),
    genderCategory: (category) => t(`football.genderCategories.${category}`),
    guardianConsent: ({ guardianName }) => t('profile.conflict.consentBy', { name: guardianName }),
    heightCm: (value) => t('common.units.centimetres', { value }),
    level: (level) => t(`football.levels.${level}`),
    nationality: formatCountry,
    positions: (position) => t(`football.positions.${position}`),
    relocationCountries: formatCountry,
    secondNationality: formatCountry,
    strongFoot: (foot) => t(`football.feet.${foot}`),
    visibility: (visibility) => t(`profile.editor.visibilities.${visibility}`),
    weightKg: (value) => t('common.units.kilograms', { value }),
  };
}

/** The text of `value` in the profile field `name`, as one side of a conflict. */
export function formatFieldValue(
  name: ProfileFieldName,
  value: unknown,
  language: Language,
): string {
  const items = [value].flat().filter((item) => item !== null && item !== '');
  if (items.length === 0) {
    const key = name === 'careerEntries' || name === 'guardianConsent' ? name : 'other';
    return i18n.getFixedT(language)(`profile.conflict.empty.${key}`);
  }
  const formatItem = (createItemFormatters(language)[name] ?? String) as (item: unknown) => string;
  return items.map(formatItem).join(name === 'careerEntries' ? '\n' : ', ');
}
