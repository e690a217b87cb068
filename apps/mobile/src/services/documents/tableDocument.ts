import type { Language } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { createFormatters } from '@/utils/format';

import { html, type Markup } from './html';
import { type PdfDocument, renderFooter } from './pdfDocument';

const TABLE_STYLES = `
header { margin-bottom: 6pt; }
.subtitle { margin-bottom: 0; font-size: 11pt; }
th, td { padding: 4pt 6pt; vertical-align: middle; }
td { height: 30pt; }
td + td { border-left: var(--border); }
.narrow { width: 1%; white-space: nowrap; text-align: center; }
.medium { width: 27%; }
`;

export interface TableColumn<Row> {
  label: string;
  /** A narrow column fits its content on one line. The wide one takes the remaining width. */
  width: 'narrow' | 'medium' | 'wide';
  renderCell: (row: Row) => Markup | string | number | null;
}

interface Table<Row> {
  /** What the document is, such as "Shortlist". */
  kind: string;
  title: string;
  subtitle: string;
  language: Language;
  columns: TableColumn<Row>[];
  rows: Row[];
}

export function renderTwoLineCell(title: string | null, caption: string): Markup {
  return html`<b><bdi>${title}</bdi></b>
    <p class="secondary">${caption}</p>`;
}

export function renderNoteCell(note: string | null): Markup {
  return html`<p class="multiline">${note}</p>`;
}

/** One table with private notes, under the striped header. An empty cell has room for handwriting. */
export function createTableDocument<Row>(table: Table<Row>): PdfDocument {
  const { kind, title, subtitle, language, columns, rows } = table;
  const date = createFormatters(language).formatDateTime(new Date().toISOString());

  function renderRow(row: Row): Markup {
    const cells = columns.map(
      ({ width, renderCell }) => html`<td class="${width}">${renderCell(row)}</td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  }

  return {
    title: `${kind} - ${title}`,
    language,
    styles: TABLE_STYLES,
    sections: [
      html`<header>
        <div class="identity">
          <p class="kind">${kind}</p>
          <h1 class="long"><bdi>${title}</bdi></h1>
          <p class="subtitle">${subtitle}</p>
        </div>
      </header>`,
      html`<table>
        <thead>
          <tr>
            ${columns.map(({ label, width }) => html`<th class="${width}">${label}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${rows.map(renderRow)}
        </tbody>
      </table>`,
      renderFooter(i18n.getFixedT(language)('documents.privateFooter', { date })),
    ],
  };
}
