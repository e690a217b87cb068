import type { PlayerProfile } from '@lucarne/contracts';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { hasErrorCode, isApiError, isTransientError } from '@/services/http/apiError';
import { mediaApi } from '@/services/media/mediaApi';
import { QueuedWrite, RefusalError, type SendContext } from '@/services/offline/QueuedWrite';
import type { RootState } from '@/store/RootState';

import { profileApi } from './profileApi';
import { type FieldEdit, fieldEditSchema, getEditKey, mergeEdits } from './profileMerge';

const { getOwnProfile, saveOwnProfile } = profileApi.endpoints;

/** An account has one profile, so each write has one entry at most. */
export const PROFILE_KEY = 'own';

/** The values that hide a player. */
export const RESTRICTIONS = { visibility: 'hidden', guardianConsent: null } as const;

/** Sent apart from the other edits and over any version, so it waits for no photo or conflict. */
export const profileRestrictionWrite = new QueuedWrite<Partial<typeof RESTRICTIONS>>({
  type: 'profileRestriction',
  schema: z.object({ visibility: z.literal('hidden'), guardianConsent: z.null() }).partial(),
  tab: 'Profile',
  getKey: () => PROFILE_KEY,
  getLabel: () => i18n.t('profile.draft.restrictionLabel'),
  async send(restriction, { store }) {
    await store.dispatch(saveOwnProfile.initiate(restriction, { track: false })).unwrap();
  },
});

const profileEditSchema = z.object({
  edits: z.array(fieldEditSchema),
  /** A stored file that replaces the photo. Until it is uploaded, the edit of `photoId` is null. */
  photoPath: z.string().nullable(),
});
export type ProfileEdit = z.output<typeof profileEditSchema>;

export function findPhotoEdit(edits: FieldEdit[]): FieldEdit | undefined {
  return edits.find(({ name }) => name === 'photoId');
}

/** After a lost response the server can hold an older value, which a newer edit may replace. */
function combineEdits(older: ProfileEdit, newer: ProfileEdit): ProfileEdit {
  const editsByKey = new Map(older.edits.map((edit) => [getEditKey(edit), edit]));
  for (const edit of newer.edits) {
    const olderEdit = editsByKey.get(getEditKey(edit));
    const olderValues = olderEdit ? [...olderEdit.baseValues, olderEdit.value] : [];
    const baseValues = uniqWith([...olderValues, ...edit.baseValues], isEqual);
    editsByKey.set(getEditKey(edit), { ...olderEdit, ...edit, baseValues });
  }
  const { photoPath } = findPhotoEdit(newer.edits) ? newer : older;
  return { edits: [...editsByKey.values()], photoPath };
}

export function selectProfileEdit(state: RootState) {
  return profileEditWrite.selectEntry(state, PROFILE_KEY);
}

function changeEdits(
  { store }: SendContext,
  change: (edit: FieldEdit) => FieldEdit,
): Promise<void> {
  const edits = selectProfileEdit(store.getState())?.payload.edits.map(change);
  return store.dispatch(profileEditWrite.updatePayload(PROFILE_KEY, { edits }));
}

async function uploadPhoto(context: SendContext, photoPath: string): Promise<void> {
  const { store, device, signal } = context;
  const { uploadFiles } = device;
  if (!(await uploadFiles.hasFile(photoPath))) {
    throw new RefusalError('file_missing', i18n.t('profile.draft.photoMissing'));
  }
  const body = await uploadFiles.createImageFormData(uploadFiles.resolveUri(photoPath));
  const upload = store.dispatch(mediaApi.endpoints.uploadImage.initiate(body, { track: false }));
  signal.addEventListener('abort', () => upload.abort());
  const { id: value } = await upload.unwrap();

  // The player can have chosen another photo during the upload.
  if (selectProfileEdit(store.getState())?.payload.photoPath !== photoPath) return;
  await changeEdits(context, (edit) => (edit.name === 'photoId' ? { ...edit, value } : edit));
}

async function fetchProfile({ store }: SendContext): Promise<PlayerProfile> {
  // A refetch would reuse a request in flight, which can predate the current version.
  await store.dispatch(profileApi.util.getRunningQueryThunk('getOwnProfile', undefined));
  const options = { forceRefetch: true, subscribe: false };
  return store.dispatch(getOwnProfile.initiate(undefined, options)).unwrap();
}

/** Throws if the entry was changed or paused during this attempt; the runner then starts another. */
function getSendableEdits({ store, signal }: SendContext): FieldEdit[] {
  const entry = selectProfileEdit(store.getState());
  if (signal.aborted || entry?.status !== 'sending') {
    throw new Error(`The attempt is superseded; the entry has status ${entry?.status}`);
  }
  return entry.payload.edits;
}

/** Saves the edits that do not conflict, and returns the version that the server then has. */
async function saveMergedEdits(
  context: SendContext,
  profile: PlayerProfile,
): Promise<PlayerProfile> {
  const { changes } = mergeEdits(profile, getSendableEdits(context));
  if (isEmpty(changes)) return profile;
  try {
    const body = { ...changes, expectedUpdatedAt: profile.updatedAt };
    return await context.store.dispatch(saveOwnProfile.initiate(body, { track: false })).unwrap();
  } catch (error) {
    if (hasErrorCode(error, 'profile_modified')) {
      return saveMergedEdits(context, await fetchProfile(context));
    }
    if (isTransientError(error)) {
      // The request can have arrived, so a restriction in a later version can be a new one.
      await changeEdits(context, (edit) =>
        edit.name in RESTRICTIONS && edit.name in changes
          ? { ...edit, baseValues: [changes[edit.name]], baseUpdatedAt: profile.updatedAt }
          : edit,
      );
    }
    throw error;
  }
}

async function sendEdits(context: SendContext): Promise<'conflict' | void> {
  const { store } = context;
  const { data: cached } = getOwnProfile.select()(store.getState());
  // A request verifies the cached version. With nothing to send, only a fetch can.
  const isCacheUsable = cached && !isEmpty(mergeEdits(cached, getSendableEdits(context)).changes);
  const saved = await saveMergedEdits(
    context,
    isCacheUsable ? cached : await fetchProfile(context),
  );

  const edits = mergeEdits(saved, getSendableEdits(context)).conflicts.map(({ edit }) => edit);
  if (edits.length === 0) return;
  await store.dispatch(replaceQueuedEdits(edits));
  return 'conflict';
}

/** Removes the entry when `edits` is empty, and its photo when no edit needs it. */
export function replaceQueuedEdits(edits: FieldEdit[]) {
  if (edits.length === 0) return profileEditWrite.removeEntry(PROFILE_KEY);
  const photoRemoval = !findPhotoEdit(edits) && { photoPath: null };
  return profileEditWrite.updatePayload(PROFILE_KEY, { edits, ...photoRemoval });
}

export const profileEditWrite: QueuedWrite<ProfileEdit> = new QueuedWrite({
  type: 'profileEdit',
  schema: profileEditSchema,
  tab: 'Profile',
  getKey: () => PROFILE_KEY,
  getLabel: () => i18n.t('profile.draft.label'),
  mergePayloads: combineEdits,
  listFilePaths: ({ photoPath }) => [photoPath],
  // An edit that lifts a queued restriction must arrive after it.
  isPaused: (state) =>
    profileRestrictionWrite.selectEntries(state).some(({ status }) => status !== 'refused'),

  async send({ edits, photoPath }, context) {
    const isUploaded = findPhotoEdit(edits)?.value !== null;
    if (photoPath !== null && !isUploaded) await uploadPhoto(context, photoPath);
    try {
      return await sendEdits(context);
    } catch (error) {
      if (photoPath === null || !isApiError(error) || !error.fieldErrors?.photoId) throw error;
      // The server deletes an image that stays unattached for a day.
      await uploadPhoto(context, photoPath);
      return sendEdits(context);
    }
  },
});
