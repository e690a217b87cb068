import { convertToPlayerDetail, type PlayerProfile } from '@lucarne/contracts';
import { View } from 'react-native';

import { PendingVideos } from '@/components/videos/PendingVideos';

import { PlayerProfileView } from './PlayerProfileView';
import { ProfileChecklist } from './ProfileChecklist';
import { ProfileShortcuts } from './ProfileShortcuts';
import { ProfileStatusNotice } from './ProfileStatusNotice';
import { UnsavedProfileState } from './UnsavedProfileState';
import { UnsentProfileNotice } from './UnsentProfileNotice';
import { useEditedProfile } from './useEditedProfile';

/** The profile as professionals will see it, with the owner's notices and actions. */
export function OwnProfileView({ savedProfile }: { savedProfile: PlayerProfile }) {
  const player = convertToPlayerDetail(useEditedProfile(savedProfile));

  return (
    <>
      <UnsentProfileNotice savedProfile={savedProfile} />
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
