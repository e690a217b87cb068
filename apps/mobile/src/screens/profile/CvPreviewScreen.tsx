import { convertToPlayerDetail, getProfileStatus, type PlayerProfile } from '@lucarne/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CvPreview } from '@/components/cv/CvPreview';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { ProfileStatusNotice } from '@/components/profile/ProfileStatusNotice';
import { UnavailableProfileState } from '@/components/profile/UnavailableProfileState';
import { UnsavedProfileState } from '@/components/profile/UnsavedProfileState';
import { useEditedProfile } from '@/components/profile/useEditedProfile';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/navigation/routes';
import { isUnavailableError } from '@/services/http/apiError';
import {
  useGetOwnProfileQuery,
  useGetPlayerQuery,
  useGetShareLinkQuery,
} from '@/services/profile/profileApi';

/** Includes queued edits, so that a CV exported offline is current. */
function OwnCv({ header, savedProfile }: { header: ReactNode; savedProfile: PlayerProfile }) {
  const { t } = useTranslation();
  const linkQuery = useGetShareLinkQuery();
  const player = convertToPlayerDetail(useEditedProfile(savedProfile));

  /** Another phone can have replaced the link, so a PDF gets only one that the server confirms. */
  async function fetchShareUrl(): Promise<string | null> {
    const result = await linkQuery.refetch();
    return result.isSuccess ? result.data.url : null;
  }

  if (player === null) {
    return (
      <ScrollScreen header={header}>
        <UnsavedProfileState />
      </ScrollScreen>
    );
  }
  const hasLinkError = linkQuery.error !== undefined;
  const notice = (
    <>
      {getProfileStatus(savedProfile) !== 'public' && (
        <ProfileStatusNotice profile={savedProfile} warning={t('cv.notVisible')} />
      )}
      {hasLinkError && <Notice message={t('cv.linkUnconfirmed')} />}
    </>
  );
  return (
    <CvPreview
      header={header}
      notice={notice}
      player={player}
      shareUrl={hasLinkError ? null : (linkQuery.currentData?.url ?? null)}
      fetchShareUrl={fetchShareUrl}
    />
  );
}

function OwnCvLoader({ header }: { header: ReactNode }) {
  const profileQuery = useGetOwnProfileQuery();
  const profile = profileQuery.currentData;

  if (profile !== undefined) return <OwnCv header={header} savedProfile={profile} />;
  return <QueryScreen header={header} query={profileQuery} skeleton={<ProfileSkeleton />} />;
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
