import type { Video } from '@lucarne/contracts';
import QRCode from 'qrcode';

import { i18n } from '@/i18n';
import { MARK_PATHS, MARK_VIEW_BOX } from '@/theme/brandMark';
import { createFormatters } from '@/utils/format';

import { renderCareer } from './cvCareer';
import { type Cv, formatVideoDetails, getProfileUrl, getVideoUrl } from './cvContent';
import { renderAttributesAndPitch, renderHeader } from './cvOverview';
import { createCvStyles, type CvFonts } from './cvStyles';
import { html, Markup } from './html';

/** Every URI is a `data:` URI, since the print engine loads nothing else reliably. */
interface CvAssets extends CvFonts {
  photoUri: string | null;
}

const PLAY_ICON = html`<svg viewBox="0 0 26 26">
  <path d="M0 0H26V26H0Z" fill="var(--tint)" />
  <path d="M10 8L18 13L10 18Z" fill="var(--primary)" />
</svg>`;

function renderObjectives({ player, language }: Cv): Markup | null {
  if (player.objectives === '') return null;
  return html`<section class="unbroken">
    <h2>${i18n.getFixedT(language)('profile.fields.objectives')}</h2>
    <p class="objectives multiline">${player.objectives}</p>
  </section>`;
}

function renderVideo(cv: Cv, video: Video): Markup {
  return html`<li>
    <a href="${getVideoUrl(cv, video)}">
      ${PLAY_ICON}
      <div>
        <b><bdi>${video.title}</bdi></b>
        <p class="secondary">${formatVideoDetails(video, cv.language)}</p>
        <p class="secondary multiline">${video.description}</p>
      </div>
    </a>
  </li>`;
}

function renderVideos(cv: Cv): Markup | null {
  const { videos } = cv.player;
  if (videos.length === 0) return null;
  return html`<section class="unbroken">
    <h2>${i18n.getFixedT(cv.language)('cv.videos')}</h2>
    <ul>
      ${videos.map((video) => renderVideo(cv, video))}
    </ul>
  </section>`;
}

/** The address is also printed in full, for a paper copy. */
function renderFooter(cv: Cv): Markup {
  const t = i18n.getFixedT(cv.language);
  const date = createFormatters(cv.language).formatDate(cv.player.updatedAt, 'long');
  return html`<footer>
    <svg viewBox="${MARK_VIEW_BOX}">${MARK_PATHS.map((path) => html`<path d="${path}" />`)}</svg>
    <b>${t('common.appName')}</b>
    <div class="secondary">
      <p>${t('cv.updatedOn', { date })}</p>
      <a href="${getProfileUrl(cv)}">${getProfileUrl(cv)}</a>
    </div>
  </footer>`;
}

/** Returns a self-contained HTML document for A4 pages. */
export async function createCvDocument(cv: Cv, assets: CvAssets): Promise<string> {
  const qrCode = new Markup(await QRCode.toString(getProfileUrl(cv), { type: 'svg', margin: 0 }));

  return html`<!doctype html>
    <html lang="${cv.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${cv.player.displayName}</title>
        ${new Markup(`<style>${createCvStyles(assets)}</style>`)}
      </head>
      <body>
        ${[
          renderHeader(cv, assets.photoUri, qrCode),
          renderAttributesAndPitch(cv),
          renderObjectives(cv),
          renderCareer(cv),
          renderVideos(cv),
          renderFooter(cv),
        ]}
      </body>
    </html>`.source;
}
