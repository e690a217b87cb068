import { createPitchSvg, getInitials } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { DOCUMENT_COLORS } from '@/services/documents/documentStyles';
import { html, Markup } from '@/services/documents/html';
import { renderKeyFigures } from '@/services/documents/pdfDocument';
import {
  findCurrentClubName,
  formatResidence,
  hasLongName,
  listAttributes,
  listKeyFigures,
  type PlayerFact,
} from '@/utils/playerFacts';

import { type Cv, getProfileUrl } from './cvContent';
import { renderFlag } from './cvFlag';

const PITCH_COLORS = {
  background: DOCUMENT_COLORS['surface-inset'],
  line: DOCUMENT_COLORS['border-input'],
  position: DOCUMENT_COLORS.primary,
};

export function renderHeader(cv: Cv, photoUri: string | null, qrCode: Markup): Markup {
  const { player, language } = cv;
  const t = i18n.getFixedT(language);
  const [mainPosition] = player.positions;
  const portrait =
    photoUri === null
      ? html`<div class="portrait">${getInitials(player.displayName)}</div>`
      : html`<img class="portrait" src="${photoUri}" alt="" />`;

  return html`<header>
      ${portrait}
      <div class="identity">
        <p class="kind">${t('cv.documentTitle')}</p>
        <h1 class="${hasLongName(player) && 'long'}"><bdi>${player.displayName}</bdi></h1>
        <p class="subtitle">${mainPosition && t(`football.positions.${mainPosition}`)}</p>
        <p>
          <b><bdi>${findCurrentClubName(player)}</bdi></b>
        </p>
        <p>${formatResidence(player, language)}</p>
      </div>
      <a class="qr-code" href="${getProfileUrl(cv)}">${qrCode}${t('cv.scanCode')}</a>
    </header>
    ${renderKeyFigures(listKeyFigures(player, language))}`;
}

function listCvAttributes({ player, language }: Cv): PlayerFact[] {
  const t = i18n.getFixedT(language);
  const availability = t(player.available ? 'profile.available' : 'profile.notAvailable');
  return [
    ...listAttributes(player, language),
    { label: t('cv.availability'), value: availability },
  ];
}

export function renderAttributesAndPitch(cv: Cv): Markup {
  const { player, language } = cv;
  const t = i18n.getFixedT(language);

  return html`<div class="columns unbroken">
    <section>
      <h2>${t('profile.attributes')}</h2>
      ${listCvAttributes(cv).map(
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
        ${player.positions.map(
          (position, index) =>
            html`<span><b>${index + 1}</b> ${t(`football.positions.${position}`)}</span>`,
        )}
      </p>
    </section>
  </div>`;
}
