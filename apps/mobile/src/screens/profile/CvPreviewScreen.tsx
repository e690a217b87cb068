import { convertToPlayerDetail, getProfileStatus, type PlayerProfile } from '@lucarne/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CvPreview } from '@/components/cv/CvPreview';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { ProfileStatusNotice } from '@/components/profile/ProfileStatusNotice';
import { UnavailableProfileState } from '@/components/profile/UnavailableProfileState';
import { UnsavedProfileState } from '@/components/profile/UnsavedProfileState';
import { useProfileWithDraft } from '@/components/profile/useProfileWithDraft';
import { QueryScreen } from '@/components/query/QueryScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/navigation/routes';
import { isUnavailableError } from '@/services/http/apiError';
import {
  useGetOwnProfileQuery,
  useGetPlayerQuery,
  useGetShareLinkQuery,
} from '@/services/profile/profileApi';
import { selectProfileDraft } from '@/services/profile/profileDraftSlice';
import { useAppSelector } from '@/store/hooks';

interface OwnCvProps {
  header: ReactNode;
  savedProfile: PlayerProfile;
  shareUrl: string;
}

/** Includes queued edits, so that a CV exported offline is current. */
function OwnCv({ header, savedProfile, shareUrl }: OwnCvProps) {
  const { t } = useTranslation();
  const draft = useAppSelector(selectProfileDraft);
  const profile = useProfileWithDraft(savedProfile, draft?.status === 'queued' ? draft : null);
  const player = convertToPlayerDetail(profile);

  if (player === null) {
    return (
      <ScrollScreen header={header}>
        <UnsavedProfileState />
      </ScrollScreen>
    );
  }
  const notice = getProfileStatus(savedProfile) !== 'public' && (
    <ProfileStatusNotice profile={savedProfile} warning={t('cv.notVisible')} />
  );
  return <CvPreview header={header} notice={notice} player={player} shareUrl={shareUrl} />;
}

function OwnCvLoader({ header }: { header: ReactNode }) {
  const profileQuery = useGetOwnProfileQuery();
  const linkQuery = useGetShareLinkQuery();
  const profile = profileQuery.currentData;
  const link = linkQuery.currentData;

  if (profile === undefined || link === undefined) {
    const query = profile === undefined ? profileQuery : linkQuery;
    return <QueryScreen<unknown> header={header} query={query} skeleton={<ProfileSkeleton />} />;
  }
  return <OwnCv header={header} savedProfile={profile} shareUrl={link.url} />;
}

function ProfessionalCvLoader({ header, profileId }: { header: ReactNode; profileId: string }) {
  const playerQuery = useGetPlayerQuery(profileId);
  const { currentData: player, error } = playerQuery;

  if (player === undefined || isUnavailableError(error)) {
    return (
      <QueryScreen
        header={header}
        query={playerQuery}
        skeleton={<ProfileSkeleton />}
        unavailableState={<UnavailableProfileState error={error} />}
      />
    );
  }
  return <CvPreview header={header} player={player} shareUrl={null} />;
}

export function CvPreviewScreen({ route }: StackScreenProps<'CvPreview'>) {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('cv.title')} />;

  if (route.params === undefined) return <OwnCvLoader header={header} />;
  return <ProfessionalCvLoader header={header} profileId={route.params.profileId} />;
}
