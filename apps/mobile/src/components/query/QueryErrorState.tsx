import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Replaces content that failed to load and is not in the offline cache. */
export function QueryErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (isOnline) return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('requests.notCached.title')}
      message={t('requests.notCached.message')}
      action={{ label: t('common.actions.retry'), icon: RotateCw, onPress: () => onRetry() }}
    />
  );
}
