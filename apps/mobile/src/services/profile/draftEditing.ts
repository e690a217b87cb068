import type { AppThunk } from '@/store/AppThunk';
import type { RootState } from '@/store/RootState';

import { profileApi } from './profileApi';
import { draftDiscarded, draftEdited, selectProfileDraft } from './profileDraftSlice';
import type { ProfileFields } from './profileFields';

export interface ProfileEdit extends Omit<ProfileFields, 'photoId'> {
  /** A temporary file that replaces the photo. Null removes the photo, and undefined keeps it. */
  photoUri?: string | null;
  /** The `updatedAt` of the profile that the player edited. */
  baseUpdatedAt: string;
}

function selectCurrentPhoto(state: RootState) {
  const draft = selectProfileDraft(state);
  if (draft) return { photoId: draft.fields.photoId, photoPath: draft.photoPath };
  const profile = profileApi.endpoints.getOwnProfile.select()(state).data;
  return { photoId: profile?.photoId ?? null, photoPath: null };
}

/** Writes the state to storage, then deletes `photoPath` unless the draft still refers to it. */
export function persistDraftChange(photoPath: string | null | undefined): AppThunk {
  return async (_dispatch, getState, { device, saveState }) => {
    await saveState();
    if (photoPath && photoPath !== selectProfileDraft(getState())?.photoPath) {
      await device.uploadFiles.deleteFile(photoPath);
    }
  };
}

/** Resolves when the edit is in storage as the draft. `syncProfileDraft` sends it. */
export function saveProfileEdit({ photoUri, baseUpdatedAt, ...fields }: ProfileEdit): AppThunk {
  return async (dispatch, getState, { device }) => {
    const newPhotoPath = photoUri && (await device.uploadFiles.storeFile(photoUri));
    const previousPhoto = selectCurrentPhoto(getState());
    const { photoId, photoPath } =
      newPhotoPath === undefined ? previousPhoto : { photoId: null, photoPath: newPhotoPath };

    dispatch(draftEdited({ fields: { ...fields, photoId }, photoPath, baseUpdatedAt }));
    await dispatch(persistDraftChange(previousPhoto.photoPath));
  };
}

export function discardProfileDraft(): AppThunk {
  return async (dispatch, getState) => {
    const photoPath = selectProfileDraft(getState())?.photoPath;
    dispatch(draftDiscarded());
    await dispatch(persistDraftChange(photoPath));
  };
}
