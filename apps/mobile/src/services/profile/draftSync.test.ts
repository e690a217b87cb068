import { createPlayerProfileInputSchema, type PlayerProfileInput } from '@lucarne/contracts';
import { waitFor } from '@testing-library/react-native';

import { selectHasUnsentWork } from '@/services/session/unsentWork';

import { createTestStore, restartTestStore } from '../../../testing/createTestStore';
import {
  createProblemReply,
  failWithTimeout,
  type RecordedRequest,
} from '../../../testing/fakeServer';
import { createTestProfile } from '../../../testing/fixtures/player';
import { type ProfileEdit, saveProfileEdit } from './draftEditing';
import { syncProfileDraft } from './draftSync';
import { DRAFT_RETRY_INTERVAL_MS, profileDraftService } from './profileDraftService';
import { selectProfileDraft } from './profileDraftSlice';
import { applyProfileFields } from './profileFields';

const CURRENT_DATE = '2026-06-01';
const INITIAL_PROFILE = createTestProfile({ heightCm: 170 });

/** An edit made in an editor that opened on `INITIAL_PROFILE`. */
function saveEdit(changes: Partial<ProfileEdit>) {
  const { photoId, expectedUpdatedAt, ...fields } =
    createPlayerProfileInputSchema(CURRENT_DATE).parse(INITIAL_PROFILE);
  return saveProfileEdit({ ...fields, baseUpdatedAt: INITIAL_PROFILE.updatedAt, ...changes });
}

/** The fake server keeps one profile in `remote`, and checks `expectedUpdatedAt`. */
async function createSyncContext() {
  const remote = { profile: INITIAL_PROFILE, dropsResponses: false };

  function handleSave({ body }: RecordedRequest) {
    const { expectedUpdatedAt, ...fields } = body as PlayerProfileInput;
    if (expectedUpdatedAt !== remote.profile.updatedAt)
      return createProblemReply('profile_modified');
    const updatedAt = new Date(Date.parse(expectedUpdatedAt) + 1).toISOString();
    remote.profile = { ...applyProfileFields(remote.profile, fields, CURRENT_DATE), updatedAt };
    return remote.dropsResponses ? failWithTimeout() : remote.profile;
  }

  const context = await createTestStore({
    handlers: {
      'GET /profile': () => remote.profile,
      'PUT /profile': handleSave,
      'POST /media': { id: 'photo-1' },
    },
  });
  return { ...context, remote, handleSave };
}

it('accepts a save whose response was lost before a restart', async () => {
  const context = await createSyncContext();
  context.remote.dropsResponses = true;
  await context.store.dispatch(saveEdit({ heightCm: 180 }));
  expect(await context.store.dispatch(syncProfileDraft())).toBe('queued');

  const { store } = await restartTestStore(context);

  expect(await store.dispatch(syncProfileDraft())).toBe('accepted');
});

it('sends a second edit over a save whose response was lost', async () => {
  const { store, remote } = await createSyncContext();
  remote.dropsResponses = true;
  await store.dispatch(saveEdit({ heightCm: 180 }));
  await store.dispatch(syncProfileDraft());
  remote.dropsResponses = false;

  await store.dispatch(saveEdit({ heightCm: 181 }));

  expect(await store.dispatch(syncProfileDraft())).toBe('accepted');
  expect(remote.profile.heightCm).toBe(181);
});

it('sends an edit from an editor that opened before this phone’s last save', async () => {
  const { store, remote } = await createSyncContext();
  await store.dispatch(saveEdit({ heightCm: 180 }));
  await store.dispatch(syncProfileDraft());

  await store.dispatch(saveEdit({ heightCm: 181 }));

  expect(await store.dispatch(syncProfileDraft())).toBe('accepted');
  expect(remote.profile.heightCm).toBe(181);
});

it('sends an edit that is saved while the previous one is in flight', async () => {
  const { store, server, remote, handleSave } = await createSyncContext();
  server.setHandlers({
    'PUT /profile': jest
      .fn<unknown, [RecordedRequest]>(handleSave)
      .mockImplementationOnce(async (request) => {
        await store.dispatch(saveEdit({ heightCm: 181 }));
        return handleSave(request);
      }),
  });

  await store.dispatch(saveEdit({ heightCm: 180 }));
  await store.dispatch(syncProfileDraft());

  expect(remote.profile.heightCm).toBe(181);
});

it('does not overwrite a newer save from another phone', async () => {
  const { store, remote } = await createSyncContext();
  await store.dispatch(saveEdit({ heightCm: 180 }));
  remote.profile = createTestProfile({ heightCm: 175, updatedAt: '2026-05-01T10:00:00.000Z' });

  expect(await store.dispatch(syncProfileDraft())).toBe('conflict');
  expect(remote.profile.heightCm).toBe(175);
});

it('keeps the queued photo through a later edit of another field', async () => {
  const { store, remote } = await createSyncContext();
  await store.dispatch(saveEdit({ photoUri: 'file:///cache/portrait.jpg' }));

  await store.dispatch(saveEdit({ heightCm: 180 }));
  await store.dispatch(syncProfileDraft());

  expect(remote.profile).toMatchObject({ photoId: 'photo-1', heightCm: 180 });
});

it('deletes the stored photo once the server has accepted it', async () => {
  const { store, device } = await createSyncContext();
  await store.dispatch(saveEdit({ photoUri: 'file:///cache/portrait.jpg' }));

  await store.dispatch(syncProfileDraft());

  expect(device.uploadFiles.deleteFile).toHaveBeenCalledWith('uploads/portrait.jpg');
});

it('uploads the photo again when the server has deleted the first upload', async () => {
  const { store, server, handleSave } = await createSyncContext();
  const refusal = createProblemReply('invalid_input', { fieldErrors: { photoId: 'Unknown' } });
  server.setHandlers({ 'PUT /profile': jest.fn(handleSave).mockReturnValueOnce(refusal) });
  await store.dispatch(saveEdit({ photoUri: 'file:///cache/portrait.jpg' }));

  expect(await store.dispatch(syncProfileDraft())).toBe('accepted');
  expect(server.getRequests('POST /media')).toHaveLength(2);
});

it('retries automatically after a server error', async () => {
  const { store, server, device, handleSave } = await createSyncContext();
  const failure = createProblemReply('service_unavailable');
  server.setHandlers({ 'PUT /profile': jest.fn(handleSave).mockReturnValueOnce(failure) });
  await store.dispatch(saveEdit({ heightCm: 180 }));

  const stopService = profileDraftService.start(store, device);
  await jest.advanceTimersByTimeAsync(DRAFT_RETRY_INTERVAL_MS);

  await waitFor(() => expect(selectProfileDraft(store.getState())).toBeNull());
  stopService();
});

it('counts a draft as unsent work', async () => {
  const { store } = await createSyncContext();

  await store.dispatch(saveEdit({ heightCm: 180 }));

  expect(selectHasUnsentWork(store.getState())).toBe(true);
});
