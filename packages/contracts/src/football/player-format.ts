import { getCountryName } from '@lucarne/geo';

import type { CareerEntryInput } from '../schemas/career-entry';
import type { Language, PlayerGenderCategory, Position } from '../schemas/enums';
import type { PlayerDetail, PlayerSummary } from '../schemas/player';
import {
  CAREER_STATISTICS,
  type CareerStatistics,
  findCurrentClubName,
  formatCareerYears,
  sortCareerEntries,
  sumCareerStatistics,
} from './career';
import { formatLocalizedDate } from './dates';
import { formatCountries, formatLocation } from './locations';
import { PROFILE_TEXT } from './profile-text';
import { FOOTBALL_TERMS, formatPositions } from './terms';

const LONG_NAME_LENGTH = 28;
const MAX_COUNTRY_NAME_COUNT = 8;

export interface LabelledValue {
  label: string;
  value: string;
  /** The code of the flag shown before `value`. */
  country?: string;
}

function listValue(label: string, value: string | number | null, unit = ''): LabelledValue[] {
  return value === null || value === '' ? [] : [{ label, value: `${value}${unit}` }];
}

export function getPositionName(
  position: Position,
  genderCategory: PlayerGenderCategory | null | undefined,
  language: Language,
): string {
  const womenName = genderCategory === 'women' && PROFILE_TEXT[language].womenPositions[position];
  return womenName || FOOTBALL_TERMS[language].positions[position];
}

export function listNationalities({ nationality, secondNationality }: PlayerSummary): string[] {
  return [...new Set([nationality, secondNationality ?? nationality])];
}

/** Omits the statistics that are not reported. */
function listStatistics(statistics: CareerStatistics, language: Language): LabelledValue[] {
  const labels = FOOTBALL_TERMS[language].statistics;
  return CAREER_STATISTICS.flatMap((name) => listValue(labels[name], statistics[name]));
}

export function formatCareerEntry(entry: CareerEntryInput, language: Language) {
  const terms = FOOTBALL_TERMS[language];
  const positions = formatPositions(entry.positions, language);
  return {
    years: formatCareerYears(entry, PROFILE_TEXT[language].present),
    /** The level and positions, such as "Academy · ST, W", or '' when there are none. */
    role: [entry.level && terms.levels[entry.level], positions].filter(Boolean).join(' · '),
    statistics: listStatistics(entry, language),
  };
}

function formatAvailability(player: PlayerDetail, language: Language, currentDate: string): string {
  const text = PROFILE_TEXT[language];
  const startDate = player.availableFromDate ?? currentDate;
  if (!player.available) return text.notAvailable;
  if (startDate <= currentDate) return text.available;
  return text.formatAvailableFrom(formatLocalizedDate(startDate, language, 'long'));
}

function formatContract({ contractStatus, contractEndDate }: PlayerDetail, language: Language) {
  if (contractStatus === null) return null;
  const status = FOOTBALL_TERMS[language].contractStatuses[contractStatus];
  if (contractStatus === 'free_agent' || contractEndDate === null) return status;
  const endDate = formatLocalizedDate(contractEndDate, language, 'long');
  return PROFILE_TEXT[language].formatContractEnd(status, endDate);
}

/** Every fact that the profile screen, the CV and the share page show, each exactly once. */
export function formatPlayer(player: PlayerDetail, language: Language, currentDate: string) {
  const text = PROFILE_TEXT[language];
  const terms = FOOTBALL_TERMS[language];
  const { genderCategory, careerEntries } = player;
  const positionNames = player.positions.map((position) =>
    getPositionName(position, genderCategory, language),
  );
  const totals = listStatistics(sumCareerStatistics(careerEntries), language);
  const hasTotals = totals.length > 0;
  const measurements = [
    ...listValue(text.height, player.heightCm, '\u00a0cm'),
    ...listValue(text.weight, player.weightKg, '\u00a0kg'),
  ];
  const attributes: LabelledValue[] = [
    ...listValue(text.availability, formatAvailability(player, language, currentDate)),
    ...listValue(text.contract, formatContract(player, language)),
    ...listValue(
      text.relocationCountries,
      formatCountries(player.relocationCountries, language, MAX_COUNTRY_NAME_COUNT),
    ),
    ...listNationalities(player).map((country, index) => ({
      label: index === 0 ? text.nationality : text.secondNationality,
      value: getCountryName(country, language),
      country,
    })),
    ...listValue(text.birthYear, player.birthYear),
    ...(hasTotals ? measurements : []),
    ...listValue(text.strongFoot, terms.feet[player.strongFoot]),
    ...listValue(text.genderCategory, genderCategory && terms.genderCategories[genderCategory]),
  ];

  return {
    /** A long name is set in a smaller size. */
    hasLongName: player.displayName.length > LONG_NAME_LENGTH,
    /** The main position and the level. */
    subtitle: [...positionNames.slice(0, 1), terms.levels[player.level]].join(' · '),
    // Not `player.currentClubName`, which does not follow the owner's unsent edits.
    clubName: findCurrentClubName(careerEntries, currentDate),
    location: formatLocation(player, language),
    headerStatistics: [...listValue(text.age, player.age), ...(hasTotals ? totals : measurements)],
    hasTotals,
    positionNames,
    attributes,
    careerEntries: sortCareerEntries(careerEntries).map((entry) => ({
      ...entry,
      ...formatCareerEntry(entry, language),
    })),
  };
}
export type FormattedPlayer = ReturnType<typeof formatPlayer>;
