import { convertToPlayerDetail, type PlayerProfile } from '@lucarne/contracts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { PendingVideos } from '@/components/videos/PendingVideos';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectProfileDraft } from '@/services/profile/profileDraftSlice';
import { useAppSelector } from '@/store/hooks';

import { DraftConflictCard, type ProfileVersion } from './DraftConflictCard';
import { PlayerProfileView } from './PlayerProfileView';
import { ProfileChecklist } from './ProfileChecklist';
import { ProfileShortcuts } from './ProfileShortcuts';
import { ProfileStatusNotice } from './ProfileStatusNotice';
import { RefusalNotice } from './RefusalNotice';
import { UnsavedProfileState } from './UnsavedProfileState';
import { useProfileWithDraft } from './useProfileWithDraft';

/** The profile as professionals will see it, with the owner's notices and actions. */
export function OwnProfileView({ savedProfile }: { savedProfile: PlayerProfile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useAppSelector(selectProfileDraft);
  const [conflictVersion, setConflictVersion] = useState<ProfileVersion>('local');
  const showsDraft =
    draft?.status === 'queued' || (draft?.status === 'conflict' && conflictVersion === 'local');
  const player = convertToPlayerDetail(
    useProfileWithDraft(savedProfile, showsDraft ? draft : null),
  );

  return (
    <>
      {draft?.status === 'queued' && (
        <Notice
          icon={CloudUpload}
          title={t('profile.draft.queuedTitle')}
          message={t('profile.draft.queuedMessage')}
        />
      )}
      {draft?.refusal && (
        <RefusalNotice
          refusal={draft.refusal}
          action={{
            label: t('profile.draft.review'),
            onPress: () => navigation.navigate('ProfileEditor'),
          }}
        />
      )}
      {draft?.status === 'conflict' && (
        <DraftConflictCard
          draft={draft}
          savedProfile={savedProfile}
          version={conflictVersion}
          onChangeVersion={setConflictVersion}
        />
      )}
      {player === null ? (
        <UnsavedProfileState />
      ) : (
        <PlayerProfileView player={player}>
          <View className="-mt-3 gap-2">
            <ProfileShortcuts />
            {savedProfile.isSaved && <ProfileStatusNotice profile={savedProfile} />}
            <PendingVideos serverVideos={savedProfile.videos} />
            <ProfileChecklist player={player} />
          </View>
        </PlayerProfileView>
      )}
    </>
  );
}
