import { createPitchSvg, getInitials } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { DOCUMENT_COLORS } from '@/services/documents/documentStyles';
import { html, Markup } from '@/services/documents/html';
import { renderHeaderStatistics } from '@/services/documents/pdfDocument';

import { type Cv, formatCvPlayer, getProfileUrl } from './cvContent';
import { renderFlag } from './cvFlag';

const PITCH_COLORS = {
  background: DOCUMENT_COLORS['surface-inset'],
  line: DOCUMENT_COLORS['border-input'],
  position: DOCUMENT_COLORS.primary,
};

export function renderHeader(cv: Cv, photoUri: string | null, qrCode: Markup): Markup {
  const { player, language } = cv;
  const t = i18n.getFixedT(language);
  const { hasLongName, subtitle, clubName, location, headerStatistics } = formatCvPlayer(cv);
  const portrait =
    photoUri === null
      ? html`<div class="portrait">${getInitials(player.displayName)}</div>`
      : html`<img class="portrait" src="${photoUri}" alt="" />`;

  return html`<header>
      ${portrait}
      <div class="identity">
        <p class="kind">${t('cv.documentTitle')}</p>
        <h1 class="${hasLongName && 'long'}"><bdi>${player.displayName}</bdi></h1>
        <p class="subtitle">${subtitle}</p>
        <p>
          <b><bdi>${clubName}</bdi></b>
        </p>
        <p>${location}</p>
      </div>
      <a class="qr-code" href="${getProfileUrl(cv)}">${qrCode}${t('cv.scanCode')}</a>
    </header>
    ${renderHeaderStatistics(headerStatistics)}`;
}

export function renderAttributesAndPitch(cv: Cv): Markup {
  const { player, language } = cv;
  const t = i18n.getFixedT(language);
  const { attributes, positionNames } = formatCvPlayer(cv);

  return html`<div class="columns unbroken">
    <section>
      <h2>${t('profile.attributes')}</h2>
      ${attributes.map(
        ({ label, value, country }) =>
          html`<p class="attribute">
            <span>${label}</span> <b>${country && renderFlag(country, language)}${value}</b>
          </p>`,
      )}
    </section>
    <section>
      <h2>${t('profile.fields.positions')}</h2>
      <div class="pitch">
        ${new Markup(createPitchSvg(player.positions, language, PITCH_COLORS))}
      </div>
      <p class="legend">
        ${positionNames.map((name, index) => html`<span><b>${index + 1}</b> ${name}</span>`)}
      </p>
    </section>
  </div>`;
}
