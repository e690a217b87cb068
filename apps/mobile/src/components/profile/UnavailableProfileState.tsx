import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { useBackAction } from '@/components/navigation/useBackAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { hasErrorCode } from '@/services/http/apiError';

/** The same for a hidden, deleted or unknown profile. */
export function UnavailableProfileState({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const backAction = useBackAction();
  const isForbidden = hasErrorCode(error, 'role_forbidden');

  return (
    <EmptyState
      icon={EyeOff}
      tone="neutral"
      title={t('profile.unavailable.title')}
      message={t(
        isForbidden ? 'profile.unavailable.professionalsOnly' : 'profile.unavailable.message',
      )}
      action={backAction}
    />
  );
}
