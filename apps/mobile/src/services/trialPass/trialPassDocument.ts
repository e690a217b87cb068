import { i18n } from '@/i18n';
import { html } from '@/services/documents/html';
import {
  type PdfDocument,
  renderFooter,
  renderHeaderStatistics,
  renderQrCode,
} from '@/services/documents/pdfDocument';
import { PALETTES } from '@/theme/colors';

import type { TrialPass } from './trialPass';

// The ticket is a table, so that long requirements can continue on a second page.
const PASS_STYLES = `
.warning { margin-bottom: 8pt; padding: 10pt 14pt; border: 1.5pt solid; background: ${PALETTES.dark.warning}; }
.warning b { display: block; font-size: 16pt; }
.ticket td { padding: 0; border: 1pt solid var(--primary); vertical-align: top; }
header { padding: 20pt 16pt; }
.subtitle { margin-bottom: 0; }
.figures { padding: 10pt 0; }
.figures b { font-size: 22pt; }
dl { padding: 6pt 16pt 16pt; }
dt { margin-top: 9pt; }
dd { font-size: 11pt; }
.ticket .stub { width: 156pt; padding: 20pt 18pt; border-left: 1.5pt dashed var(--primary); text-align: center; }
.stub svg { margin-bottom: 12pt; }
.code { margin-bottom: 8pt; font-size: 19pt; font-weight: 700; white-space: nowrap; }
.terms { margin-top: 12pt; font-size: 11pt; font-weight: 700; text-align: center; }
`;

export async function createTrialPassDocument(pass: TrialPass): Promise<PdfDocument> {
  const t = i18n.getFixedT(pass.language);
  const warning = html`<p class="warning">
    <b>${t('verification.label.unverified')}</b> ${t('trialPass.unverifiedHint')}
  </p>`;
  const details = html`<header>
      <div class="identity">
        <p class="kind">
          ${t('trialPass.title')}${pass.isClubVerified && ` · ${t('verification.label.verified')}`}
        </p>
        <h1><bdi>${pass.clubName}</bdi></h1>
        <p class="subtitle"><bdi>${pass.title}</bdi></p>
      </div>
    </header>
    ${renderHeaderStatistics(pass.headerStatistics)}
    <dl>
      ${pass.facts.map(
        ({ label, value }) =>
          html`<dt class="secondary">${label}</dt>
            <dd class="multiline">${value}</dd>`,
      )}
    </dl>`;
  const stub = html`<a href="${pass.url}">${await renderQrCode(pass.url)}</a>
    <p class="secondary">${t('trialPass.code')}</p>
    <p class="code">${pass.code}</p>
    <p class="secondary">${t('trialPass.scanHint')}</p>`;

  return {
    title: `${t('trialPass.title')} - ${pass.clubName}`,
    language: pass.language,
    styles: PASS_STYLES,
    sections: [
      pass.isClubVerified ? null : warning,
      html`<table class="ticket">
        <tr>
          <td>${details}</td>
          <td class="stub">${stub}</td>
        </tr>
      </table>`,
      html`<p class="terms">${t('trialPass.terms')}</p>`,
      renderFooter(t('trialPass.footer'), pass.url),
    ],
  };
}
