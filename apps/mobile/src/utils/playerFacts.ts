import {
  CAREER_STATISTICS,
  type CareerEntryInput,
  type CareerStatistics,
  FOOTBALL_TERMS,
  type Language,
  type PlayerDetail,
  type PlayerSummary,
  sortCareerEntries,
} from '@lucarne/contracts';
import { getCountryName } from '@lucarne/geo';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { i18n } from '@/i18n';

const LONG_NAME_LENGTH = 28;

/** A labelled value that the profile screens and the CV both show. */
export interface PlayerFact {
  label: string;
  value: string;
  /** The code of the flag shown before `value`. */
  country?: string;
}

export function listKeyFigures(player: PlayerDetail, language: Language): PlayerFact[] {
  const t = i18n.getFixedT(language);
  return compact([
    { label: t('profile.age'), value: t('common.units.years', { count: player.age }) },
    player.heightCm !== null && {
      label: t('profile.fields.heightCm'),
      value: t('common.units.centimetres', { value: player.heightCm }),
    },
    player.weightKg !== null && {
      label: t('profile.fields.weightKg'),
      value: t('common.units.kilograms', { value: player.weightKg }),
    },
    { label: t('profile.fields.strongFoot'), value: t(`football.feet.${player.strongFoot}`) },
  ]);
}

export function listAttributes(player: PlayerDetail, language: Language): PlayerFact[] {
  const t = i18n.getFixedT(language);
  const { nationality, secondNationality, genderCategory } = player;

  function createCountryFact(label: string, country: string): PlayerFact {
    return { label, country, value: getCountryName(country, language) };
  }

  return compact([
    { label: t('profile.fields.level'), value: t(`football.levels.${player.level}`) },
    { label: t('profile.birthYear'), value: String(player.birthYear) },
    createCountryFact(t('profile.fields.nationality'), nationality),
    secondNationality !== null &&
      secondNationality !== nationality &&
      createCountryFact(t('profile.fields.secondNationality'), secondNationality),
    genderCategory !== null && {
      label: t('profile.fields.genderCategory'),
      value: t(`football.genderCategories.${genderCategory}`),
    },
  ]);
}

export function listNationalities(player: PlayerSummary): string[] {
  return uniq(compact([player.nationality, player.secondNationality]));
}

/** Omits the statistics that are not reported. */
export function listStatistics(statistics: CareerStatistics, language: Language): PlayerFact[] {
  const t = i18n.getFixedT(language);
  return CAREER_STATISTICS.filter((name) => statistics[name] !== null).map((name) => ({
    label: t(`profile.career.statistics.${name}`),
    value: String(statistics[name]),
  }));
}

/** Returns the level and positions, such as "Academy · ST, W", or '' when there are none. */
export function formatCareerRole(entry: CareerEntryInput, language: Language): string {
  const terms = FOOTBALL_TERMS[language];
  const positions = entry.positions.map((position) => terms.positionAbbreviations[position]);
  return compact([entry.level && terms.levels[entry.level], positions.join(', ')]).join(' · ');
}

/** A long name is set in a smaller size. */
export function hasLongName(player: PlayerDetail): boolean {
  return player.displayName.length > LONG_NAME_LENGTH;
}

export function findCurrentClubName(player: PlayerDetail): string | undefined {
  return sortCareerEntries(player.careerEntries).find((entry) => entry.toYear === null)?.clubName;
}

export function formatResidence(
  player: Pick<PlayerDetail, 'city' | 'country'>,
  language: Language,
): string {
  return `${player.city}, ${getCountryName(player.country, language)}`;
}
