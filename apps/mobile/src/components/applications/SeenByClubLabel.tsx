import { type ApplicationSummary, getDisplayStatus } from '@lucarne/contracts';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '@/components/ui/StatusLabel';

/** Renders nothing once the club has answered, which says more. */
export function SeenByClubLabel({ application }: { application: ApplicationSummary }) {
  const { t } = useTranslation();
  if (!application.isSeenByClub || getDisplayStatus(application) !== 'submitted') return null;
  return <StatusLabel icon={Eye} label={t('applications.seenByClub')} />;
}
