import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportDialog } from '@/components/safety/ReportDialog';
import { Notice } from '@/components/ui/Notice';

export function NoFeeNotice({ opportunityId }: { opportunityId: string }) {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);

  return (
    <>
      <Notice
        icon={ShieldAlert}
        title={t('opportunities.detail.noFeeTitle')}
        message={t('opportunities.detail.noFeeMessage')}
        action={{ label: t('opportunities.detail.report'), onPress: () => setIsReportOpen(true) }}
      />
      <ReportDialog
        targetType="opportunity"
        targetId={opportunityId}
        visible={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
