import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function useCreateOpportunityAction(): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('opportunities.create'),
    icon: Plus,
    onPress: () => navigation.navigate('OpportunityEditor'),
  };
}
