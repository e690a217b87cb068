import { getPagedItems } from '@/services/http/pagedQuery';
import { playerSearchApi } from '@/services/players/playerSearchApi';
import { profileApi } from '@/services/profile/profileApi';
import { safetyApi } from '@/services/safety/safetyApi';
import { shortlistsApi } from '@/services/shortlists/shortlistsApi';
import type { AppStore } from '@/store/AppStore';

import { createTestStore, restartTestStore } from '../../../testing/createTestStore';
import { createFakeServer, createProblemReply, failWithTimeout } from '../../../testing/fakeServer';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestPlayer } from '../../../testing/fixtures/player';
import { createTestShortlistItem } from '../../../testing/fixtures/shortlist';

const { searchPlayers } = playerSearchApi.endpoints;
const { listShortlistItems } = shortlistsApi.endpoints;
const players = ['awa', 'moussa'].map((id) => createTestPlayer({ id, userId: `user-${id}` }));

/** A search and a shortlist with both `players`, which no later request refreshes. */
async function loadLists() {
  const results = players.map((player) => ({ ...player, distanceKm: null }));
  const items = players.map((player) => createTestShortlistItem({ id: player.id, player }));
  const context = await createTestStore({
    handlers: {
      'GET /players': { ...createTestPage(results), isCloseMatch: false },
      'GET /shortlists/list-1/items': createTestPage(items),
      'GET /players/awa': createProblemReply('profile_unavailable'),
      'POST /blocks': {},
    },
  });
  await context.store.dispatch(searchPlayers.initiate({}));
  await context.store.dispatch(listShortlistItems.initiate('list-1'));
  context.server.setHandlers({
    'GET /players': failWithTimeout,
    'GET /shortlists/list-1/items': failWithTimeout,
  });
  return context;
}

describe.each([
  [
    'unavailable',
    (store: AppStore) => store.dispatch(profileApi.endpoints.getPlayer.initiate('awa')),
  ],
  [
    'blocked',
    (store: AppStore) => store.dispatch(safetyApi.endpoints.blockUser.initiate('user-awa')),
  ],
])('a player who is %s', (_description, hidePlayer) => {
  it('leaves the loaded search results', async () => {
    const { store } = await loadLists();

    await hidePlayer(store);

    const { data } = searchPlayers.select({})(store.getState());
    expect(getPagedItems(data)).toMatchObject([{ id: 'moussa' }]);
  });

  it('is redacted in the stored shortlist, which keeps its other players', async () => {
    const context = await loadLists();

    await hidePlayer(context.store);

    const { store } = await restartTestStore({ ...context, server: createFakeServer() });
    const { data } = await store.dispatch(listShortlistItems.initiate('list-1'));
    expect(getPagedItems(data)).toMatchObject([{ player: null }, { player: { id: 'moussa' } }]);
  });
});
