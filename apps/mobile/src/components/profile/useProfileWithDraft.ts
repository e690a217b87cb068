import { getUtcDate, type PlayerProfile } from '@lucarne/contracts';
import { useMemo } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { ProfileDraft } from '@/services/profile/profileDraftSlice';
import { applyProfileFields } from '@/services/profile/profileFields';

/** Returns `profile` with the fields and the local photo of `draft`. */
export function useProfileWithDraft(
  profile: PlayerProfile,
  draft: ProfileDraft | null,
): PlayerProfile {
  const { uploadFiles } = useDevice();

  return useMemo(() => {
    if (draft === null) return profile;
    const savedPhotoUrl = draft.fields.photoId === profile.photoId ? profile.photoUrl : null;
    return {
      ...applyProfileFields(profile, draft.fields, getUtcDate(new Date())),
      photoUrl: draft.photoPath === null ? savedPhotoUrl : uploadFiles.resolveUri(draft.photoPath),
    };
  }, [profile, draft, uploadFiles]);
}
