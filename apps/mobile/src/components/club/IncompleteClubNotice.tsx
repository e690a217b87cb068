import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function IncompleteClubNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Notice
      tone="warning"
      title={t('club.incomplete.title')}
      message={t('club.incomplete.message')}
      action={{
        label: t('club.incomplete.action'),
        onPress: () => navigation.navigate('ClubEditor'),
      }}
    />
  );
}
