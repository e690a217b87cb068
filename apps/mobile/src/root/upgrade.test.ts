import { profileApi } from '@/services/profile/profileApi';

import { createFakeAccountServer } from '../../testing/fakeAccountServer';
import storedValues from '../../testing/fixtures/storage-1.0.0.json';
import { flushPromises } from '../../testing/flushPromises';
import { createSimulatedPhone } from '../../testing/simulatedPhone';

/** The first launch, offline, of a phone whose storage version 1.0.0 wrote. */
async function launchUpgradedPhone() {
  const server = createFakeAccountServer();
  const phone = await createSimulatedPhone(server, { storedValues, isOnline: false });
  await phone.device.uploadFiles.storeFile('file:///cache/clip.mp4');
  return { server, phone };
}

it('sends the queued profile edit, upload, note and messages', async () => {
  const { server, phone } = await launchUpgradedPhone();
  server.setHandlers({ 'DELETE /videos/cancelled-video': {} });

  phone.setOnline(true);
  await flushPromises();

  expect(server.profileVersions.at(-1)?.heightCm).toBe(180);
  expect([...server.videosById.values()]).toMatchObject([{ title: 'Cup final', offset: 5000 }]);
  expect(server.getRequests('DELETE /videos/cancelled-video')).toHaveLength(1);
  expect(server.privateNotes).toEqual(['Quick on the turn']);
  expect(server.messages).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  expect(phone.store.getState().outbox).toEqual([]);
});

it('keeps the account, the preferences and the saved searches', async () => {
  const { phone } = await launchUpgradedPhone();

  expect(phone.store.getState()).toMatchObject({
    session: storedValues['lucarne.session.v1'],
    preferences: storedValues['lucarne.preferences.v1'],
    savedSearches: storedValues['lucarne.savedSearches.v1'],
    seenNotifications: storedValues['lucarne.seenNotifications.v1'],
  });
});

it('shows the stored profile offline', async () => {
  const { phone } = await launchUpgradedPhone();

  const { data } = await phone.store.dispatch(profileApi.endpoints.getOwnProfile.initiate());

  expect(data).toMatchObject({ heightCm: 172, videos: [{ title: 'Season highlights' }] });
});

it('removes the v1 keys', async () => {
  const { phone } = await launchUpgradedPhone();

  expect(phone.listStorageKeys().filter((key) => key.endsWith('.v1'))).toEqual([]);
});
