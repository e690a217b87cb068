import type { OpportunitySummary } from '@lucarne/contracts';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { ApplicationStatusChip } from '@/components/applications/ApplicationStatusChip';
import { StatusChip } from '@/components/ui/StatusChip';

/** Says why a published opportunity takes no applications. Renders nothing for any other. */
export function OpportunityStatusChip({ opportunity }: { opportunity: OpportunitySummary }) {
  const { t } = useTranslation();

  if (opportunity.isCancelled) return <ApplicationStatusChip status="cancelled" />;
  if (opportunity.isEventPast) return <ApplicationStatusChip status="ended" />;
  return (
    opportunity.status === 'closed' && (
      <StatusChip icon={Lock} label={t('opportunities.close.success')} />
    )
  );
}
