import type { Video } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { html, type Markup } from '@/services/documents/html';
import { type PdfDocument, renderFooter, renderQrCode } from '@/services/documents/pdfDocument';
import { createFormatters } from '@/utils/format';

import { renderCareer } from './cvCareer';
import { type Cv, formatVideoDetails, getProfileUrl, getVideoUrl } from './cvContent';
import { renderAttributesAndPitch, renderHeader } from './cvOverview';
import { CV_STYLES } from './cvStyles';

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

/** `photoUri` is a `data:` URI. */
export async function createCvDocument(cv: Cv, photoUri: string | null): Promise<PdfDocument> {
  const { player, language } = cv;
  const date = createFormatters(language).formatDate(player.updatedAt, 'long');
  return {
    title: `CV ${player.displayName}`,
    language,
    styles: CV_STYLES,
    sections: [
      renderHeader(cv, photoUri, await renderQrCode(getProfileUrl(cv))),
      renderAttributesAndPitch(cv),
      renderObjectives(cv),
      renderCareer(cv),
      renderVideos(cv),
      renderFooter(i18n.getFixedT(language)('cv.updatedOn', { date }), getProfileUrl(cv)),
    ],
  };
}
