import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';

interface StaleDataNoticeProps {
  className?: string;
  onRetry: () => unknown;
}

/** Says that a refetch failed. Offline, the header's banner already does. */
export function StaleDataNotice({ className, onRetry }: StaleDataNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return null;

  return (
    <Notice
      tone="warning"
      className={className}
      message={t('requests.staleData')}
      action={{ label: t('common.actions.retry'), onPress: () => onRetry() }}
    />
  );
}
