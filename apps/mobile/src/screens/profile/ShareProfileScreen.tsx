import { getProfileStatus } from '@lucarne/contracts';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ProfileStatusNotice } from '@/components/profile/ProfileStatusNotice';
import { QueryScreen } from '@/components/query/QueryScreen';
import { ShareCard } from '@/components/share/ShareCard';
import { ShareLinkActions } from '@/components/share/ShareLinkActions';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/context/AccountContext';
import { useDevice } from '@/device/DeviceContext';
import { useGetOwnProfileQuery, useGetShareLinkQuery } from '@/services/profile/profileApi';

export function ShareProfileScreen() {
  const { t } = useTranslation();
  const { share } = useDevice();
  const { displayName } = useAccount();
  const showError = useShowError();
  const { currentData: profile } = useGetOwnProfileQuery();
  const linkQuery = useGetShareLinkQuery();

  function sendLink(url: string): void {
    share.shareLink({ url, message: t('share.message', { name: displayName }) }).catch(showError);
  }

  return (
    <QueryScreen
      header={<ScreenHeader title={t('share.title')} />}
      query={linkQuery}
      renderFooter={({ url }) => (
        <Button icon={Share2} label={t('share.send')} onPress={() => sendLink(url)} />
      )}
    >
      {({ url }) => (
        <>
          {profile && getProfileStatus(profile) !== 'public' && (
            <ProfileStatusNotice profile={profile} warning={t('share.notVisible')} />
          )}
          <ShareCard profile={profile} url={url} />
          <ShareLinkActions url={url} />
        </>
      )}
    </QueryScreen>
  );
}
