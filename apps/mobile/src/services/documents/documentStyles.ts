import { PALETTES } from '@/theme/colors';

export const PAGE_MARGIN_PT = 34;
export const DOCUMENT_COLORS = PALETTES.light;

export interface DocumentFonts {
  regularUri: string;
  boldUri: string;
}

function createFontFace(dataUri: string, weight: number): string {
  // Without `swap`, a web view that prints before the font is decoded prints no text.
  return `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url("${dataUri}"); }`;
}

/** WebKit does not paginate flex containers, so only blocks and tables cross a page break. */
export function createDocumentStyles({ regularUri, boldUri }: DocumentFonts): string {
  return `
${createFontFace(regularUri, 400)}
${createFontFace(boldUri, 700)}
@page {
  size: A4;
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 7.5pt Inter, sans-serif; color: ${DOCUMENT_COLORS['foreground-secondary']}; }
}
:root {
  --primary: ${DOCUMENT_COLORS.primary};
  --stripe: #176A54;
  --accent: #A8E6CF;
  --tint: ${DOCUMENT_COLORS['primary-tint']};
  --secondary: ${DOCUMENT_COLORS['foreground-secondary']};
  --border: 0.5pt solid ${DOCUMENT_COLORS.border};
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 9.5pt/1.38 Inter, sans-serif; color: ${DOCUMENT_COLORS.foreground}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
a { color: inherit; text-decoration: none; }
svg { display: block; }
section { margin-top: 14pt; }
h2 { padding-bottom: 4pt; border-bottom: 1.2pt solid var(--primary); font-size: 11pt; color: var(--primary); break-after: avoid; }
tr, li, footer, .unbroken { break-inside: avoid; }
.secondary { font-size: 8.5pt; color: var(--secondary); }
.multiline { white-space: pre-line; unicode-bidi: plaintext; }

header { display: flex; align-items: center; gap: 16pt; padding: 14pt; color: white; background: var(--primary) repeating-linear-gradient(90deg, var(--primary) 0 12.5%, var(--stripe) 12.5% 25%); }
.identity { flex: 1; min-width: 0; font-size: 10pt; }
h1 { margin: 2pt 0 3pt; font-size: 26pt; line-height: 1.12; }
h1.long { font-size: 18pt; }
.kind { font-size: 8.5pt; color: var(--tint); }
.subtitle { margin-bottom: 8pt; font-size: 13pt; font-weight: 700; color: var(--accent); }

.figures { display: flex; padding: 7pt 0; background: var(--tint); text-align: center; }
.figures div { flex: 1; }
.figures div + div { border-left: var(--border); }
.figures b { display: block; font-size: 15pt; line-height: 1.25; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: var(--border); text-align: left; vertical-align: baseline; }
thead th { font-size: 8pt; font-weight: 400; color: var(--secondary); }
td .multiline { text-align: left; }

footer { display: flex; align-items: center; gap: 7pt; margin-top: 14pt; padding-top: 8pt; border-top: var(--border); break-before: avoid; }
footer svg { width: 18pt; height: 18pt; fill: var(--primary); }
footer b { flex: 1; font-size: 12pt; white-space: nowrap; }
footer .secondary { font-size: 7.5pt; text-align: right; }
`;
}
