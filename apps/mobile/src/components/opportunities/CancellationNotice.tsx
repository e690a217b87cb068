import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function CancellationNotice({ reason }: { reason?: string | null }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon={Ban}
      title={t('opportunities.cancel.success')}
      message={reason ?? t('opportunities.cancel.notice')}
    />
  );
}
