import type { Shortlist, ShortlistItem } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { listAllItems } from '../../../testing/pages';
import { createTestPlayer, updateTestProfile } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { addTestShortlistItem, createTestShortlist } from '../../../testing/shortlists';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

async function createListWithPlayer() {
  const scout = await createTestUser(server, { role: 'scout' });
  const player = await createTestPlayer(server, { displayName: 'Awa Diop' });
  const shortlist = await createTestShortlist(scout);
  const item = await addTestShortlistItem(scout, shortlist.id, player, 'Quick');
  const listPath = `/shortlists/${shortlist.id}`;
  const itemsPath = `${listPath}/items`;
  return {
    scout,
    player,
    shortlist,
    item,
    listPath,
    itemsPath,
    itemPath: `${itemsPath}/${item.id}`,
  };
}

describe('/shortlists', () => {
  it('creates a list that holds playerProfileId', async () => {
    const { scout, player } = await createListWithPlayer();

    const response = await scout.client.post('/shortlists', {
      name: ' Wingers ',
      playerProfileId: player.profile.id,
    });

    expect(response).toMatchObject({ status: 201, body: { name: 'Wingers', itemCount: 1 } });
  });

  it('creates no list when playerProfileId is hidden', async () => {
    const scout = await createTestUser(server, { role: 'scout' });
    const { profile } = await createTestPlayer(server, { visibility: 'hidden' });

    const response = await scout.client.post('/shortlists', {
      name: 'Wingers',
      playerProfileId: profile.id,
    });

    expect(response.body.code).toBe('profile_unavailable');
    expect(await listAllItems(scout.client, '/shortlists')).toEqual([]);
  });

  it.each([
    ['blank', '  '],
    ['51 characters long', 'x'.repeat(51)],
  ])('refuses a name that is %s', async (_description, name) => {
    const scout = await createTestUser(server, { role: 'scout' });

    const response = await scout.client.post('/shortlists', { name });

    expect(response.body.fieldErrors).toHaveProperty('name');
  });

  it('marks the lists that hold playerProfileId, across pages', async () => {
    const { scout, player, item } = await createListWithPlayer();
    await createTestShortlist(scout, 'Empty');

    const lists = await listAllItems<Shortlist>(scout.client, '/shortlists', {
      playerProfileId: player.profile.id,
      limit: 1,
    });

    expect(lists.map((list) => list.playerItemId)).toEqual([null, item.id]);
  });

  it('renames a list', async () => {
    const { scout, listPath } = await createListWithPlayer();

    const response = await scout.client.patch(listPath, { name: 'Trialists' });

    expect(response.body).toMatchObject({ name: 'Trialists', itemCount: 1 });
  });

  it('deletes a list', async () => {
    const { scout, listPath } = await createListWithPlayer();

    await requireSuccess(scout.client.delete(listPath));

    expect((await scout.client.get(listPath)).status).toBe(404);
  });

  it('refuses another professional on every route', async () => {
    const { scout, player, listPath, itemsPath, itemPath } = await createListWithPlayer();
    const { client } = await createTestUser(server, { role: 'agent' });

    const responses = await Promise.all([
      client.get(listPath),
      client.patch(listPath, { name: 'Changed' }),
      client.delete(listPath),
      client.get(itemsPath),
      client.post(itemsPath, { playerProfileId: player.profile.id }),
      client.patch(itemPath, { note: 'Changed' }),
      client.delete(itemPath),
    ]);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([404]));
    expect((await scout.client.get(listPath)).body).toMatchObject({ name: 'U18 strikers' });
    expect(await listAllItems(scout.client, itemsPath)).toMatchObject([{ note: 'Quick' }]);
  });
});

describe('/shortlists/:shortlistId/items', () => {
  it('pages the players, latest added first', async () => {
    const { scout, shortlist, itemsPath } = await createListWithPlayer();
    await addTestShortlistItem(
      scout,
      shortlist.id,
      await createTestPlayer(server, { displayName: 'Yao' }),
    );

    const items = await listAllItems<ShortlistItem>(scout.client, itemsPath, { limit: 1 });

    expect(items.map((item) => item.player?.displayName)).toEqual(['Yao', 'Awa Diop']);
  });

  it('keeps the item and its note when a player is added again', async () => {
    const { scout, player, item, itemsPath } = await createListWithPlayer();

    const response = await scout.client.post(itemsPath, { playerProfileId: player.profile.id });

    expect(response).toMatchObject({ status: 200, body: { id: item.id, note: 'Quick' } });
  });

  it.each([
    ['Strong left foot', 'Strong left foot'],
    [' ', null],
  ])('stores the note "%s" as %s', async (note, expected) => {
    const { scout, itemPath } = await createListWithPlayer();

    const response = await scout.client.patch<ShortlistItem>(itemPath, { note });

    expect(response.body.note).toBe(expected);
  });

  it('removes an item', async () => {
    const { scout, itemsPath, itemPath } = await createListWithPlayer();

    await requireSuccess(scout.client.delete(itemPath));

    expect(await listAllItems(scout.client, itemsPath)).toEqual([]);
  });

  it('keeps the note but no personal data of a player who is no longer visible', async () => {
    const { scout, player, item, itemsPath } = await createListWithPlayer();

    await updateTestProfile(player.client, { visibility: 'hidden' });

    expect(await listAllItems(scout.client, itemsPath)).toEqual([{ ...item, player: null }]);
  });
});
