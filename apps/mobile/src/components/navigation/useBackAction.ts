import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function useBackAction(): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('requests.goBack'), onPress: () => navigation.goBack() };
}
