import type { ClubOpportunity } from '@lucarne/contracts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Renders nothing until an applicant is accepted. */
export function RosterButton({
  opportunity,
  className,
}: {
  opportunity: ClubOpportunity;
  className?: string;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (opportunity.applicantCounts.statusCounts.accepted === 0) return null;

  return (
    <Button
      variant="secondary"
      icon={ClipboardList}
      label={t(opportunity.isEventPast ? 'roster.openPast' : 'roster.open')}
      className={className}
      onPress={() => navigation.navigate('Roster', { opportunityId: opportunity.id })}
    />
  );
}
