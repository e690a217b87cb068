import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title ?? t('common.error.title')}
      message={message}
      action={
        onRetry && { label: t('common.actions.retry'), icon: RotateCw, onPress: () => onRetry() }
      }
    />
  );
}
