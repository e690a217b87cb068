import {
  createPitchSvg,
  FOOTBALL_TERMS,
  formatCareerYears,
  getInitials,
  type CareerEntry,
  type Language,
  type PlayerDetail,
  type Video,
} from '@lucarne/contracts';
import { getCountryName, getFlagSvg } from '@lucarne/geo';

import { SHARE_PAGE_TEXT } from '../../locales/share-page';

const PITCH_COLORS = {
  background: 'var(--surface-inset)',
  line: 'var(--border-input)',
  position: 'var(--primary)',
};

function joinDetails(details: (string | null)[]): string {
  return details.filter((detail) => detail !== null).join(' · ');
}

function createCountryView(code: string, language: Language) {
  // Inline flags would conflict, because each has a mask with the same ID.
  const flagUrl = `data:image/svg+xml,${encodeURIComponent(getFlagSvg(code))}`;
  return { name: getCountryName(code, language), flagUrl };
}

function listAttributes(player: PlayerDetail, language: Language) {
  const text = SHARE_PAGE_TEXT[language];
  const terms = FOOTBALL_TERMS[language];
  return [
    { label: text.age, value: text.formatAge(player.age) },
    { label: text.birthYear, value: player.birthYear },
    { label: text.height, value: player.heightCm && `${player.heightCm} cm` },
    { label: text.weight, value: player.weightKg && `${player.weightKg} kg` },
    { label: text.strongFoot, value: terms.feet[player.strongFoot] },
    { label: text.level, value: terms.levels[player.level] },
  ].filter(({ value }) => value !== null);
}

function createCareerEntryView(entry: CareerEntry, language: Language) {
  const text = SHARE_PAGE_TEXT[language];
  const terms = FOOTBALL_TERMS[language];
  return {
    ...entry,
    years: formatCareerYears(entry, text.present),
    country: entry.country && createCountryView(entry.country, language),
    details: joinDetails([
      entry.level && terms.levels[entry.level],
      ...entry.positions.map((position) => terms.positions[position]),
    ]),
    statistics: [
      { label: text.appearances, value: entry.appearanceCount },
      { label: text.goals, value: entry.goalCount },
      { label: text.assists, value: entry.assistCount },
    ].filter(({ value }) => value !== null),
  };
}

function createVideoView(video: Video, language: Language) {
  const { shirtNumber, matchDate } = video;
  const [rendition] = video.renditions;
  const dateFormat = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  const sizeFormat = new Intl.NumberFormat(language, {
    style: 'unit',
    unit: 'megabyte',
    maximumSignificantDigits: 2,
  });
  return {
    ...video,
    details: joinDetails([
      shirtNumber === null ? null : SHARE_PAGE_TEXT[language].formatShirtNumber(shirtNumber),
      matchDate && dateFormat.format(new Date(matchDate)),
      rendition ? sizeFormat.format(Math.max(rendition.sizeBytes / 1_000_000, 0.1)) : null,
    ]),
  };
}

/** The data of the `share/profile` view. */
export function createSharePageView(player: PlayerDetail, language: Language) {
  const text = SHARE_PAGE_TEXT[language];
  const terms = FOOTBALL_TERMS[language];
  const location = `${player.city}, ${getCountryName(player.country, language)}`;
  const positionNames = player.positions.map((position) => terms.positions[position]);
  return {
    text,
    player,
    location,
    positionNames,
    title: player.displayName,
    description: joinDetails([positionNames.join(', '), text.formatAge(player.age), location]),
    initials: getInitials(player.displayName),
    genderCategory: player.genderCategory && terms.genderCategories[player.genderCategory],
    nationalities: [...new Set([player.nationality, player.secondNationality])]
      .filter((code) => code !== null)
      .map((code) => createCountryView(code, language)),
    attributes: listAttributes(player, language),
    pitchSvg: createPitchSvg(player.positions, language, PITCH_COLORS),
    careerEntries: player.careerEntries.map((entry) => createCareerEntryView(entry, language)),
    videos: player.videos.map((video) => createVideoView(video, language)),
  };
}
