import {
  formatPositions,
  type Language,
  type PlayerSummary,
  type ShortlistItem,
} from '@lucarne/contracts';
import { getCountryName } from '@lucarne/geo';
import compact from 'lodash/compact';

import { i18n } from '@/i18n';
import type { PdfDocument } from '@/services/documents/pdfDocument';
import {
  createTableDocument,
  renderNoteCell,
  renderTwoLineCell,
} from '@/services/documents/tableDocument';

/** A player who is no longer visible keeps a row, for the note. */
export function createShortlistDocument(
  name: string,
  items: Pick<ShortlistItem, 'player' | 'note'>[],
  language: Language,
): PdfDocument {
  const t = i18n.getFixedT(language);

  function renderPlayer({ displayName, positions, heightCm, nationality }: PlayerSummary) {
    const details = compact([
      formatPositions(positions, language),
      heightCm && t('common.units.centimetres', { value: heightCm }),
      getCountryName(nationality, language),
    ]);
    return renderTwoLineCell(displayName, details.join(' · '));
  }

  function renderClub({ currentClubName, level, city }: PlayerSummary) {
    return renderTwoLineCell(currentClubName, `${t(`football.levels.${level}`)} · ${city}`);
  }

  return createTableDocument({
    kind: t('shortlists.fallbackTitle'),
    title: name,
    subtitle: t('shortlists.playerCount', { count: items.length }),
    language,
    rows: items,
    columns: [
      {
        label: t('documents.columns.name'),
        width: 'medium',
        renderCell: ({ player }) =>
          player ? renderPlayer(player) : t('shortlists.unavailable.title'),
      },
      {
        label: t('documents.columns.birthYear'),
        width: 'narrow',
        renderCell: ({ player }) => player && player.birthYear,
      },
      {
        label: t('documents.columns.foot'),
        width: 'narrow',
        renderCell: ({ player }) => player && t(`football.feet.${player.strongFoot}`),
      },
      {
        label: t('documents.columns.club'),
        width: 'medium',
        renderCell: ({ player }) => player && renderClub(player),
      },
      {
        label: t('documents.columns.notes'),
        width: 'wide',
        renderCell: ({ note }) => renderNoteCell(note),
      },
    ],
  });
}
