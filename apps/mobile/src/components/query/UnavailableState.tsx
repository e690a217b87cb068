import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { useBackAction } from '@/components/navigation/useBackAction';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface UnavailableStateProps {
  error: unknown;
  secondaryAction?: Action;
}

export function UnavailableState({ error, secondaryAction }: UnavailableStateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const backAction = useBackAction();

  return (
    <EmptyState
      icon={EyeOff}
      tone="neutral"
      title={t('requests.unavailable')}
      message={getErrorMessage(error)}
      action={navigation.canGoBack() ? backAction : undefined}
      secondaryAction={secondaryAction}
    />
  );
}
