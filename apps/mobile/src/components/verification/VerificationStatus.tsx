import type { Verification } from '@lucarne/contracts';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';

import { VerificationBenefits } from './VerificationBenefits';

function StatusNotice({ status, reason, updatedAt }: Verification) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (status === 'none' || updatedAt === null) return null;

  const title = t(`verification.statuses.${status}.title`, { date: formatDate(updatedAt, 'long') });
  const message = t(`verification.statuses.${status}.message`);
  if (status === 'refused' || status === 'revoked') {
    return (
      <Notice tone="error" title={title} message={reason ? `${reason}\n${message}` : message} />
    );
  }
  return (
    <Notice
      tone={status === 'renamed' ? 'warning' : 'info'}
      icon={status === 'pending' ? Clock : undefined}
      title={title}
      message={message}
    />
  );
}

export function VerificationStatus({ verification }: { verification: Verification }) {
  return (
    <>
      <VerificationBenefits isVerified={verification.status === 'verified'} />
      <StatusNotice {...verification} />
    </>
  );
}
