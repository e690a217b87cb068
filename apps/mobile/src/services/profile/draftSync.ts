import type { PlayerProfile } from '@lucarne/contracts';

import { i18n } from '@/i18n';
import { hasErrorCode, isApiError, isTransientError } from '@/services/http/apiError';
import { mediaApi } from '@/services/media/mediaApi';
import type { AppThunk } from '@/store/AppThunk';
import { selectIsOnline } from '@/store/connectivitySlice';
import type { RootState } from '@/store/RootState';
import type { ThunkDependencies } from '@/store/ThunkDependencies';

import { persistDraftChange } from './draftEditing';
import { profileApi } from './profileApi';
import {
  draftAccepted,
  draftConflicted,
  draftPhotoIdChanged,
  draftRebased,
  draftRefused,
  draftSent,
  type ProfileDraft,
  selectProfileDraft,
} from './profileDraftSlice';
import { listChangedFields } from './profileFields';

const { getOwnProfile, saveOwnProfile } = profileApi.endpoints;

export function selectSendableDraft(state: RootState): ProfileDraft | null {
  const draft = selectProfileDraft(state);
  return draft?.status === 'queued' && selectIsOnline(state) ? draft : null;
}

function uploadPhoto(revision: number, photoPath: string): AppThunk {
  return async (dispatch, _getState, { device: { uploadFiles } }) => {
    if (!(await uploadFiles.hasFile(photoPath))) {
      const fieldErrors = { photoId: i18n.t('profile.draft.photoMissing') };
      dispatch(draftRefused({ revision, fieldErrors }));
      return;
    }
    const body = await uploadFiles.createImageFormData(uploadFiles.resolveUri(photoPath));
    const upload = dispatch(mediaApi.endpoints.uploadImage.initiate(body, { track: false }));
    dispatch(draftPhotoIdChanged({ photoPath, photoId: (await upload.unwrap()).id }));
  };
}

function acceptDraft(draft: ProfileDraft, profile: PlayerProfile): AppThunk {
  return async (dispatch) => {
    const entry = { endpointName: 'getOwnProfile', arg: undefined, value: profile } as const;
    dispatch(profileApi.util.upsertQueryEntries([entry]));
    dispatch(draftAccepted({ revision: draft.revision, updatedAt: profile.updatedAt }));
    await dispatch(persistDraftChange(draft.photoPath));
  };
}

/** The server has a version newer than `draft.baseUpdatedAt`. Only another phone's is a conflict. */
function reconcileDraft(draft: ProfileDraft): AppThunk {
  return async (dispatch, getState) => {
    // A refetch would reuse a request in flight, which can predate the newer version.
    await dispatch(profileApi.util.getRunningQueryThunk('getOwnProfile', undefined));
    const profile = await dispatch(
      getOwnProfile.initiate(undefined, { forceRefetch: true, subscribe: false }),
    ).unwrap();
    if (listChangedFields(draft.fields, profile).length === 0) {
      return dispatch(acceptDraft(draft, profile));
    }

    const isOwnVersion =
      profile.updatedAt === getState().profileDraft.lastSavedUpdatedAt ||
      draft.sentFields.some((fields) => listChangedFields(fields, profile).length === 0);
    dispatch(isOwnVersion ? draftRebased(profile.updatedAt) : draftConflicted());
  };
}

function sendFields(draft: ProfileDraft): AppThunk {
  return async (dispatch, _getState, { saveState }) => {
    const { fields, photoPath, baseUpdatedAt } = draft;
    // Stored before the request, because the app can be killed before the response.
    dispatch(draftSent(fields));
    await saveState();

    try {
      const body = { ...fields, expectedUpdatedAt: baseUpdatedAt };
      const profile = await dispatch(saveOwnProfile.initiate(body, { track: false })).unwrap();
      await dispatch(acceptDraft(draft, profile));
    } catch (error) {
      if (hasErrorCode(error, 'profile_modified')) return dispatch(reconcileDraft(draft));
      if (photoPath === null || !isApiError(error) || !error.fieldErrors?.photoId) throw error;
      // The server deletes an image that stays unattached for a day, so it is uploaded again.
      dispatch(draftPhotoIdChanged({ photoPath, photoId: null }));
    }
  };
}

/** Ends when the draft is accepted, waits for the player, or meets a transient failure. */
function sendDraft(): AppThunk {
  return async (dispatch, getState) => {
    let draft = selectSendableDraft(getState());
    while (draft !== null) {
      const { revision, photoPath, fields } = draft;
      try {
        const needsUpload = photoPath !== null && fields.photoId === null;
        await dispatch(needsUpload ? uploadPhoto(revision, photoPath) : sendFields(draft));
      } catch (error) {
        if (!isApiError(error)) return console.warn('Cannot send the profile draft', error);
        if (isTransientError(error)) return;
        dispatch(draftRefused({ revision, detail: error.detail, fieldErrors: error.fieldErrors }));
      }
      draft = selectSendableDraft(getState());
    }
  };
}

const runningSyncs = new WeakMap<ThunkDependencies, Promise<void>>();

/** Resolves to the draft's status afterwards. Concurrent calls on one store share one run. */
export function syncProfileDraft(): AppThunk<Promise<ProfileDraft['status'] | 'accepted'>> {
  return async (dispatch, getState, dependencies) => {
    if (!runningSyncs.has(dependencies)) {
      const sync = dispatch(sendDraft()).finally(() => runningSyncs.delete(dependencies));
      runningSyncs.set(dependencies, sync);
    }
    await runningSyncs.get(dependencies);
    return selectProfileDraft(getState())?.status ?? 'accepted';
  };
}
