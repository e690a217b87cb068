import {
  type ClubOpportunity,
  formatPositions,
  type Language,
  type RosterItem,
} from '@lucarne/contracts';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { i18n } from '@/i18n';
import { html } from '@/services/documents/html';
import type { PdfDocument } from '@/services/documents/pdfDocument';
import {
  createTableDocument,
  renderNoteCell,
  renderTwoLineCell,
  type TableColumn,
} from '@/services/documents/tableDocument';
import { createFormatters } from '@/utils/format';

// Drawn, because the embedded font has neither a ballot box nor a check mark.
function renderCheckbox(isChecked: boolean) {
  return html`<svg
    viewBox="0 0 14 14"
    width="16"
    fill="none"
    stroke="currentColor"
    style="margin: auto"
  >
    <path d="M1 1H13V13H1Z" stroke-width="0.7" />
    ${isChecked && html`<path d="M3.5 7L6 10L10.5 4" stroke-width="1.8" />`}
  </svg>`;
}

/** By arrival time, then by name: the order in which players come to the desk. */
export function createRosterDocument(
  { title, club, eventDate }: ClubOpportunity,
  items: RosterItem[],
  language: Language,
): PdfDocument {
  const t = i18n.getFixedT(language);
  const columns = compact<TableColumn<RosterItem>>([
    {
      label: t('roster.checkIn.done'),
      width: 'narrow',
      renderCell: (item) => renderCheckbox(item.isCheckedIn),
    },
    {
      label: t('roster.bib.label'),
      width: 'narrow',
      renderCell: (item) => html`<b>${item.bibNumber}</b>`,
    },
    {
      label: t('documents.columns.name'),
      width: 'medium',
      renderCell: ({ player, trialPassCode }) =>
        renderTwoLineCell(
          player.displayName,
          [player.birthYear, formatPositions(player.positions, language), trialPassCode].join(
            ' · ',
          ),
        ),
    },
    { label: t('documents.columns.time'), width: 'narrow', renderCell: (item) => item.arrivalTime },
    {
      label: t('roster.rating.label'),
      width: 'narrow',
      renderCell: (item) => item.rating && `${item.rating} / 5`,
    },
    {
      label: t('documents.columns.notes'),
      width: 'wide',
      renderCell: (item) => renderNoteCell(item.privateNote),
    },
    items.some((item) => item.outcome !== null) && {
      label: t('roster.outcome.label'),
      width: 'narrow',
      renderCell: ({ outcome }) => outcome && t(`applications.statuses.${outcome}`),
    },
  ]);

  return createTableDocument({
    kind: t('roster.title'),
    title,
    subtitle: compact([
      club.name,
      eventDate && createFormatters(language).formatDate(eventDate, 'full'),
      t('roster.playerCount', { count: items.length }),
    ]).join(' · '),
    language,
    columns,
    rows: sortBy(items, (item) => item.arrivalTime),
  });
}
