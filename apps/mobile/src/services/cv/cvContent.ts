import {
  createPlayerDeepLink,
  formatPlayer,
  getUtcDate,
  type Language,
  type PlayerDetail,
  type Video,
} from '@lucarne/contracts';
import compact from 'lodash/compact';

import { i18n } from '@/i18n';
import { createFormatters, formatDuration } from '@/utils/format';

export interface Cv {
  /** This type has no birth date or guardian, so no CV can contain them. */
  player: PlayerDetail;
  language: Language;
  /** The player's share link. It is null in a professional's CV, whose links open the app. */
  shareUrl: string | null;
}

export function formatCvPlayer({ player, language }: Cv) {
  return formatPlayer(player, language, getUtcDate(new Date()));
}

export function getProfileUrl({ player, shareUrl }: Cv): string {
  return shareUrl ?? createPlayerDeepLink(player.id);
}

export function getVideoUrl(cv: Cv, video: Video): string {
  return cv.shareUrl === null ? getProfileUrl(cv) : `${cv.shareUrl}#video-${video.id}`;
}

export function formatVideoDetails(video: Video, language: Language): string {
  const t = i18n.getFixedT(language);
  return compact([
    video.durationSec !== null && formatDuration(video.durationSec),
    video.matchDate !== null && createFormatters(language).formatDate(video.matchDate),
    video.shirtNumber !== null && t('videos.shirtNumber', { number: video.shirtNumber }),
  ]).join(' · ');
}
