import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/context/AccountContext';

import { ReportDialog, type ReportTarget } from './ReportDialog';

interface SafetyWarningProps extends ReportTarget {
  className?: string;
}

/** Goes beneath a text that has `hasSafetyWarning`. Renders nothing for a professional. */
export function SafetyWarning({ className, ...target }: SafetyWarningProps) {
  const { t } = useTranslation();
  const { role } = useAccount();
  const [isReportOpen, setIsReportOpen] = useState(false);

  if (role !== 'player') return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={ShieldAlert}
        title={t('safety.warning.title')}
        message={t('safety.warning.message')}
        action={{
          label: t('safety.report.action'),
          icon: Flag,
          onPress: () => setIsReportOpen(true),
        }}
        className={className}
      />
      <ReportDialog {...target} visible={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}
