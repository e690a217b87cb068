import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableState } from '@/components/query/UnavailableState';
import { ReportDialog } from '@/components/safety/ReportDialog';

/** The server keeps the messages, so blocking or removing the user does not prevent a report. */
export function UnavailableThread({
  connectionId,
  error,
}: {
  connectionId: string;
  error: unknown;
}) {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const reportAction = {
    label: t('safety.report.targets.connection'),
    icon: Flag,
    onPress: () => setIsReportOpen(true),
  };

  return (
    <>
      <UnavailableState error={error} secondaryAction={reportAction} />
      <ReportDialog
        targetType="connection"
        targetId={connectionId}
        visible={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
