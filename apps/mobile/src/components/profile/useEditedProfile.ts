import { calculateAge, getUtcDate, type PlayerProfile } from '@lucarne/contracts';
import { useMemo } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { mergeEdits } from '@/services/profile/profileMerge';
import { profileRestrictionWrite, selectProfileEdit } from '@/services/profile/profileWrites';
import { useAppSelector } from '@/store/hooks';

/** Returns `profile` as it will be once the server has the queued edits. */
export function useEditedProfile(
  profile: PlayerProfile,
  { includesRefusedEdits = false } = {},
): PlayerProfile {
  const { uploadFiles } = useDevice();
  const edit = useAppSelector((state) => {
    const entry = selectProfileEdit(state);
    return entry?.status !== 'refused' || includesRefusedEdits ? entry?.payload : undefined;
  });
  const restriction = useAppSelector(profileRestrictionWrite.selectEntries)[0]?.payload;

  return useMemo(() => {
    if (edit === undefined) return { ...profile, ...restriction };
    const currentDate = getUtcDate(new Date());
    const values = mergeEdits(profile, edit.edits).localValues;
    const { birthDate, guardianConsent, photoId } = values;
    const savedPhotoUrl = photoId === profile.photoId ? profile.photoUrl : null;
    return {
      ...profile,
      ...values,
      age: birthDate === null ? null : calculateAge(birthDate, currentDate),
      birthYear: birthDate === null ? null : Number(birthDate.slice(0, 4)),
      guardianConsent: guardianConsent && { ...guardianConsent, consentedAt: currentDate },
      photoUrl: edit.photoPath === null ? savedPhotoUrl : uploadFiles.resolveUri(edit.photoPath),
      ...restriction,
    };
  }, [profile, edit, restriction, uploadFiles]);
}
