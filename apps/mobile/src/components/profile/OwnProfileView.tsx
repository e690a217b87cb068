import {
  CONSENT_AGE,
  convertToPlayerDetail,
  getProfileStatus,
  type PlayerProfile,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { PendingVideos } from '@/components/videos/PendingVideos';

import { PlayerProfileView } from './PlayerProfileView';
import { ProfileChecklist } from './ProfileChecklist';
import { ProfileShortcuts } from './ProfileShortcuts';
import { ProfileStatusNotice } from './ProfileStatusNotice';
import { ProfileViewCounts } from './ProfileViewCounts';
import { UnsavedProfileState } from './UnsavedProfileState';
import { UnsentProfileNotice } from './UnsentProfileNotice';
import { useEditedProfile } from './useEditedProfile';

/** The profile as professionals will see it, with the owner's notices and actions. */
export function OwnProfileView({ savedProfile }: { savedProfile: PlayerProfile }) {
  const { t } = useTranslation();
  const player = convertToPlayerDetail(useEditedProfile(savedProfile));
  const isPublic = getProfileStatus(savedProfile) === 'public';

  return (
    <>
      <UnsentProfileNotice savedProfile={savedProfile} />
      {savedProfile.isSaved && !isPublic && <ProfileStatusNotice profile={savedProfile} />}
      {player === null ? (
        <UnsavedProfileState />
      ) : (
        <PlayerProfileView
          player={player}
          headerNote={
            <>
              <ProfileViewCounts />
              {isPublic && player.age < CONSENT_AGE && (
                <Text variant="caption" color="foreground-secondary">
                  {t('verification.childProfile')}
                </Text>
              )}
            </>
          }
        >
          <PendingVideos serverVideos={savedProfile.videos} />
          <ProfileShortcuts />
          <ProfileChecklist player={player} />
        </PlayerProfileView>
      )}
      {isPublic && <ProfileStatusNotice profile={savedProfile} />}
    </>
  );
}
