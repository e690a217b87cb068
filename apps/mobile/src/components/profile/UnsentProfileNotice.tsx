import type { PlayerProfile } from '@lucarne/contracts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { retriesRestarted } from '@/services/offline/outboxSlice';
import { selectUnsentProfileWrite } from '@/services/profile/profileEditing';
import { selectHasProfileInput } from '@/services/profile/profileInputSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { ProfileConflictCard } from './ProfileConflictCard';
import { RefusalNotice } from './RefusalNotice';

/** Says what this phone holds that the server does not have. */
export function UnsentProfileNotice({ savedProfile }: { savedProfile: PlayerProfile }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { status, error } = useAppSelector(selectUnsentProfileWrite) ?? {};
  const hasInput = useAppSelector(selectHasProfileInput);
  const openEditor = () => navigation.navigate('ProfileEditor');
  const retryAction = {
    label: t('common.actions.retry'),
    onPress: () => dispatch(retriesRestarted()),
  };

  return (
    <>
      {(status === 'queued' || status === 'sending' || status === 'failed') && (
        <Notice
          tone={status === 'failed' ? 'warning' : 'info'}
          icon={CloudUpload}
          title={t('profile.draft.queuedTitle')}
          message={t('profile.draft.queuedMessage')}
          action={status === 'failed' ? retryAction : undefined}
        />
      )}
      {status === 'refused' && error && (
        <RefusalNotice
          refusal={error}
          action={{ label: t('profile.draft.review'), onPress: openEditor }}
        />
      )}
      {status === 'conflict' && <ProfileConflictCard savedProfile={savedProfile} />}
      {hasInput && (
        <Notice
          icon={Pencil}
          message={t('profile.draft.unsavedInput')}
          action={{ label: t('profile.draft.resume'), onPress: openEditor }}
        />
      )}
    </>
  );
}
