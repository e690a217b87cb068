import type { Language } from '@lucarne/contracts';
import QRCode from 'qrcode';

import { i18n } from '@/i18n';
import { MARK_PATHS, MARK_VIEW_BOX } from '@/theme/brandMark';

import { createDocumentStyles, type DocumentFonts } from './documentStyles';
import { html, Markup } from './html';

export interface PdfDocument {
  /** Also the name of the file. */
  title: string;
  language: Language;
  /** CSS that follows the shared rules. It must contain no text from a user. */
  styles: string;
  /** An image needs a `data:` URI, since the print engine loads nothing else reliably. */
  sections: (Markup | null)[];
}

export async function renderQrCode(url: string): Promise<Markup> {
  return new Markup(await QRCode.toString(url, { type: 'svg', margin: 0 }));
}

export function renderHeaderStatistics(figures: { label: string; value: string }[]): Markup {
  return html`<div class="figures">
    ${figures.map(
      ({ label, value }) =>
        html`<div><b>${value}</b> <span class="secondary">${label}</span></div>`,
    )}
  </div>`;
}

/** `url` is printed in full, for a paper copy. */
export function renderFooter(caption: string, url?: string): Markup {
  return html`<footer>
    <svg viewBox="${MARK_VIEW_BOX}">${MARK_PATHS.map((path) => html`<path d="${path}" />`)}</svg>
    <b>${i18n.t('common.appName')}</b>
    <div class="secondary">
      <p>${caption}</p>
      ${url && html`<a href="${url}">${url}</a>`}
    </div>
  </footer>`;
}

/** Returns self-contained HTML for A4 pages. */
export function renderDocument(document: PdfDocument, fonts: DocumentFonts): string {
  return html`<!doctype html>
    <html lang="${document.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${document.title}</title>
        ${new Markup(`<style>${createDocumentStyles(fonts)}${document.styles}</style>`)}
      </head>
      <body>
        ${document.sections}
      </body>
    </html>`.source;
}
