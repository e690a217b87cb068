import {
  createPitchSvg,
  formatPlayer,
  getInitials,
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

function createVideoView(video: Video, language: Language) {
  const { shirtNumber, matchDate } = video;
  const [rendition, lightRendition] = video.renditions;
  const dateFormat = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  const sizeFormat = new Intl.NumberFormat(language, {
    style: 'unit',
    unit: 'megabyte',
    maximumSignificantDigits: 2,
  });
  const formatSize = (sizeBytes: number) => sizeFormat.format(Math.max(sizeBytes / 1_000_000, 0.1));
  return {
    ...video,
    lightVersion: lightRendition && {
      url: lightRendition.url,
      size: formatSize(lightRendition.sizeBytes),
    },
    details: joinDetails([
      shirtNumber === null ? null : SHARE_PAGE_TEXT[language].formatShirtNumber(shirtNumber),
      matchDate && dateFormat.format(new Date(matchDate)),
      rendition ? formatSize(rendition.sizeBytes) : null,
    ]),
  };
}

/** The data of the `share/profile` view. */
export function createSharePageView(player: PlayerDetail, language: Language, currentDate: string) {
  const text = SHARE_PAGE_TEXT[language];
  const formattedPlayer = formatPlayer(player, language, currentDate);
  const { positionNames, location, attributes, careerEntries } = formattedPlayer;
  const addCountryView = <Item extends { country?: string | null }>(item: Item) => ({
    ...item,
    country: item.country && createCountryView(item.country, language),
  });
  return {
    ...formattedPlayer,
    text,
    player,
    title: player.displayName,
    description: joinDetails([positionNames.join(', '), text.formatAge(player.age), location]),
    initials: getInitials(player.displayName),
    attributes: attributes.map(addCountryView),
    pitchSvg: createPitchSvg(player.positions, language, PITCH_COLORS),
    careerEntries: careerEntries.map(addCountryView),
    videos: player.videos.map((video) => createVideoView(video, language)),
  };
}
