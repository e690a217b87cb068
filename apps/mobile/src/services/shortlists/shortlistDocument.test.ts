import type { ShortlistItem } from '@lucarne/contracts';

import { createTestPlayer } from '../../../testing/fixtures/player';
import { createTestShortlistItem } from '../../../testing/fixtures/shortlist';
import { renderTestDocument } from '../../../testing/renderTestDocument';
import { createShortlistDocument } from './shortlistDocument';

function renderShortlist(name: string, item: Partial<ShortlistItem>): string {
  return renderTestDocument(createShortlistDocument(name, [createTestShortlistItem(item)], 'en'));
}

it('keeps the list name, the player name, the club and the note as text', () => {
  const markup = '</title><img src="x">';
  const player = createTestPlayer({ displayName: markup, currentClubName: markup });

  expect(renderShortlist(markup, { player, note: markup })).not.toContain('<img');
});

it('keeps the note on a player who is no longer visible', () => {
  expect(renderShortlist('Keepers', { player: null, note: 'Great reflexes' })).toMatch(
    /Player unavailable.*Great reflexes/s,
  );
});
