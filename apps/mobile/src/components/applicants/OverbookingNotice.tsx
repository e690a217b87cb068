import { type ClubOpportunity, countFreePlaces } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

interface OverbookingNoticeProps {
  opportunity: ClubOpportunity | undefined;
  acceptedCount: number;
}

/** Warns when accepting `acceptedCount` more applicants exceeds the places. */
export function OverbookingNotice({ opportunity, acceptedCount }: OverbookingNoticeProps) {
  const { t } = useTranslation();
  const excessCount = opportunity ? acceptedCount - countFreePlaces(opportunity) : 0;
  if (excessCount <= 0) return null;
  return <Notice tone="warning" message={t('applicants.overbooking', { count: excessCount })} />;
}
