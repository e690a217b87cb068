import type { Shortlist, ShortlistItem } from '@lucarne/contracts';

import type { TestPlayer } from './players';
import { requireSuccess } from './test-client';
import type { TestUser } from './users';

export function createTestShortlist(owner: TestUser, name = 'U18 strikers'): Promise<Shortlist> {
  return requireSuccess(owner.client.post<Shortlist>('/shortlists', { name }));
}

export function addTestShortlistItem(
  owner: TestUser,
  shortlistId: string,
  player: TestPlayer,
  note?: string,
): Promise<ShortlistItem> {
  const input = { playerProfileId: player.profile.id, note };
  return requireSuccess(
    owner.client.post<ShortlistItem>(`/shortlists/${shortlistId}/items`, input),
  );
}
