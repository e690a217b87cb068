import type { PlayerProfile } from '@lucarne/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import get from 'lodash/get';
import omit from 'lodash/omit';

import { outboxService } from '@/root/queuedWrites';
import { getStorageKey } from '@/services/offline/persistence';

import { createTestStore, restartTestStore, saveState } from '../../../testing/createTestStore';
import { createFakeProfileServer } from '../../../testing/fakeProfileServer';
import { createDeferredHandler, createProblemReply } from '../../../testing/fakeServer';
import { createTestCareerEntry, createTestProfile } from '../../../testing/fixtures/player';
import { flushPromises } from '../../../testing/flushPromises';
import { profileApi } from './profileApi';
import { changePhoto, saveProfileInput } from './profileEditing';
import { fieldEntered } from './profileInputSlice';
import { pickProfileValues, type ProfileValues } from './profileMerge';
import { selectProfileEdit } from './profileWrites';

const CONSENT = { guardianName: 'Mariam Koné', consentedAt: '2026-02-01T10:00:00.000Z' };
const PHOTO_URI = 'file:///cache/portrait.jpg';

async function createPhone(overrides: Partial<PlayerProfile> = {}) {
  const profile = createTestProfile({ heightCm: 170, ...overrides });
  const { remote, handlers } = createFakeProfileServer(profile);
  const context = await createTestStore({
    handlers: { ...handlers, 'POST /media': { id: 'photo-1' } },
  });
  const { store, device } = context;
  await store.dispatch(profileApi.endpoints.getOwnProfile.initiate());
  const shownValues = pickProfileValues(profile);

  /** Saves `changes` in an editor that shows the first profile and this phone's own edits. */
  async function saveEdit(changes: Partial<ProfileValues>, photoUri?: string): Promise<void> {
    if (photoUri) await store.dispatch(changePhoto(photoUri));
    for (const [name, value] of Object.entries(changes)) {
      store.dispatch(fieldEntered({ name, value, startValue: get(shownValues, name) }));
    }
    Object.assign(shownValues, changes);
    await store.dispatch(saveProfileInput(profile, changes));
  }

  const sendOutbox = () => outboxService.runInBackground(store, device);
  const getStatus = () => selectProfileEdit(store.getState())?.status ?? 'accepted';

  async function saveAndLoseResponse(changes: Partial<ProfileValues>): Promise<void> {
    await saveEdit(changes);
    remote.losesNextResponse = true;
    await sendOutbox();
    remote.isReachable = true;
  }

  return { ...context, remote, saveEdit, saveAndLoseResponse, sendOutbox, getStatus };
}

describe('after a lost response', () => {
  it('accepts the edit after a restart, without saving it again', async () => {
    const phone = await createPhone();
    await phone.saveAndLoseResponse({ heightCm: 180 });
    const savedProfile = phone.remote.profile;
    const { store, device } = await restartTestStore(phone);

    await outboxService.runInBackground(store, device);

    expect(store.getState().outbox).toEqual([]);
    expect(phone.remote.profile).toBe(savedProfile);
  });

  it.each([181, 170])('saves a second edit of the field, to %i', async (heightCm) => {
    const phone = await createPhone();
    await phone.saveAndLoseResponse({ heightCm: 180 });

    await phone.saveEdit({ heightCm });
    await phone.sendOutbox();

    expect(phone.remote.profile.heightCm).toBe(heightCm);
  });

  it('does not repeat a consent that another phone has since withdrawn', async () => {
    const phone = await createPhone({ guardianConsent: null });
    await phone.saveAndLoseResponse({ guardianConsent: { guardianName: 'Mariam Koné' } });
    phone.remote.saveChanges({ guardianConsent: null });

    await phone.sendOutbox();

    expect(phone.getStatus()).toBe('conflict');
    expect(phone.remote.profile.guardianConsent).toBeNull();
  });
});

it('sends an edit that is saved while the previous one is in flight', async () => {
  const { server, remote, saveEdit, sendOutbox } = await createPhone();
  server.setHandlers({
    'PUT /profile': jest.fn(remote.handleSave).mockImplementationOnce(async (request) => {
      await saveEdit({ heightCm: 181 });
      return remote.handleSave(request);
    }),
  });

  await saveEdit({ heightCm: 180 });
  await sendOutbox();

  expect(remote.profile.heightCm).toBe(181);
});

it('does not restore a consent that another phone withdrew', async () => {
  const { remote, saveEdit, sendOutbox } = await createPhone({ guardianConsent: CONSENT });
  await saveEdit({ heightCm: 180 });
  remote.saveChanges({ guardianConsent: null });

  await sendOutbox();

  expect(remote.profile).toMatchObject({ heightCm: 180, guardianConsent: null });
});

it('saves the other fields of an edit that has a conflict', async () => {
  const { remote, saveEdit, sendOutbox, getStatus } = await createPhone();
  await saveEdit({ heightCm: 180, weightKg: 70 });
  remote.saveChanges({ heightCm: 175 });

  await sendOutbox();

  expect(getStatus()).toBe('conflict');
  expect(remote.profile).toMatchObject({ heightCm: 175, weightKg: 70 });
});

describe.each<Partial<ProfileValues>>([{ visibility: 'hidden' }, { guardianConsent: null }])(
  'the restriction %j',
  (restriction) => {
    it('does not wait for a conflict', async () => {
      const { remote, saveEdit, sendOutbox } = await createPhone({ guardianConsent: CONSENT });
      await saveEdit({ heightCm: 180, ...restriction });
      remote.saveChanges({
        heightCm: 175,
        guardianConsent: { ...CONSENT, guardianName: 'Ali Koné' },
      });

      await sendOutbox();

      expect(remote.profile).toMatchObject(restriction);
    });

    it('does not wait for a photo that is being uploaded', async () => {
      const { server, remote, saveEdit, sendOutbox } = await createPhone({
        guardianConsent: CONSENT,
      });
      server.setHandlers({ 'POST /media': createDeferredHandler().handler });
      await saveEdit({}, PHOTO_URI);
      void sendOutbox();
      await flushPromises();

      await saveEdit(restriction);
      void sendOutbox();
      await flushPromises();

      expect(remote.profile).toMatchObject(restriction);
    });
  },
);

it.each([
  ['hidden', 'public'],
  ['public', 'hidden'],
] as const)('keeps the order of two queued visibilities, %s then %s', async (first, second) => {
  const { remote, saveEdit, sendOutbox } = await createPhone({ visibility: second });
  await saveEdit({ visibility: first });
  await saveEdit({ visibility: second });

  await sendOutbox();

  expect(remote.profile.visibility).toBe(second);
});

describe('a queued photo', () => {
  it('is kept through a later edit of another field', async () => {
    const { remote, saveEdit, sendOutbox } = await createPhone();
    await saveEdit({}, PHOTO_URI);

    await saveEdit({ heightCm: 180 });
    await sendOutbox();

    expect(remote.profile).toMatchObject({ photoId: 'photo-1', heightCm: 180 });
  });

  it('is deleted from the phone once the server has accepted it', async () => {
    const { device, saveEdit, sendOutbox } = await createPhone();
    await saveEdit({}, PHOTO_URI);

    await sendOutbox();

    expect(device.uploadFiles.deleteFile).toHaveBeenCalledWith('uploads/portrait.jpg');
  });

  it('is uploaded again when the server has deleted the first upload', async () => {
    const { server, remote, saveEdit, sendOutbox, getStatus } = await createPhone();
    const refusal = createProblemReply('invalid_input', { fieldErrors: { photoId: 'Unknown' } });
    server.setHandlers({ 'PUT /profile': jest.fn(remote.handleSave).mockReturnValueOnce(refusal) });
    await saveEdit({}, PHOTO_URI);

    await sendOutbox();

    expect(getStatus()).toBe('accepted');
    expect(server.getRequests('POST /media')).toHaveLength(2);
  });
});

describe('a draft of version 1.0.0', () => {
  const savedEntry = createTestCareerEntry();
  const v1Entry = omit(savedEntry, 'id', 'cleanSheetCount');

  async function sendV1Draft(changes: object, otherPhoneChanges?: Partial<PlayerProfile>) {
    const phone = await createPhone({ weightKg: 60, careerEntries: [savedEntry] });
    const draft = {
      revision: 1,
      fields: { photoId: null, heightCm: 170, weightKg: 60, careerEntries: [v1Entry], ...changes },
      photoPath: null,
      baseUpdatedAt: phone.remote.profile.updatedAt,
      sentFields: [],
      status: 'queued',
      refusal: null,
    };
    await saveState(phone.store);
    await AsyncStorage.removeItem(getStorageKey('outbox'));
    await AsyncStorage.setItem('lucarne.profileDraft.v1', JSON.stringify({ draft }));
    if (otherPhoneChanges) phone.remote.saveChanges(otherPhoneChanges);

    const { store, device } = await restartTestStore(phone);
    await outboxService.runInBackground(store, device);
    return { profile: phone.remote.profile, entry: selectProfileEdit(store.getState()) };
  }

  it('is saved over the version that it started from', async () => {
    const changes = { heightCm: 180, careerEntries: [v1Entry, { ...v1Entry, clubName: 'ASEC' }] };

    const { profile } = await sendV1Draft(changes);

    expect(profile).toMatchObject(changes);
  });

  it('has a conflict on each field that differs from a newer version', async () => {
    const { entry } = await sendV1Draft({ heightCm: 180 }, { weightKg: 65 });

    expect(entry).toMatchObject({
      status: 'conflict',
      payload: { edits: [{ name: 'heightCm' }, { name: 'weightKg' }] },
    });
  });
});
