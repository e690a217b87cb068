import {
  type Application,
  type DisplayStatus,
  getDisplayStatus,
  isWithdrawable,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { AttendanceSection } from '@/components/applications/AttendanceSection';
import { HistorySection } from '@/components/applications/HistorySection';
import { OpportunityLink } from '@/components/applications/OpportunityLink';
import { StatusPanel } from '@/components/applications/StatusPanel';
import { WithdrawButton } from '@/components/applications/WithdrawButton';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useMarkApplicationRead } from '@/components/notifications/useMarkApplicationRead';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { AnnouncementsSection } from '@/components/trialPass/AnnouncementsSection';
import { TrialPassSection } from '@/components/trialPass/TrialPassSection';
import { Button } from '@/components/ui/Button';
import { TextSection } from '@/components/ui/TextSection';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetApplicationQuery } from '@/services/applications/applicationsApi';

const ACTIVE_STATUSES: DisplayStatus[] = [
  'submitted',
  'in_review',
  'shortlisted',
  'accepted',
  'called_back',
];

/** The pass replaces the status while it is valid. */
function ApplicationSummary({ application }: { application: Application }) {
  const isAccepted = getDisplayStatus(application) === 'accepted';
  const hasPass = isAccepted && Boolean(application.trialPassUrl);

  return (
    <>
      {hasPass ? (
        <TrialPassSection application={application} />
      ) : (
        <StatusPanel application={application} />
      )}
      {application.hasSafetyWarning && (
        <SafetyWarning targetType="application" targetId={application.id} />
      )}
      {isAccepted && <AttendanceSection application={application} />}
    </>
  );
}

export function ApplicationDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ApplicationDetail'>) {
  const { t } = useTranslation();
  const query = useGetApplicationQuery(route.params.applicationId);
  useMarkApplicationRead(query);

  function renderFooter(application: Application) {
    if (ACTIVE_STATUSES.includes(getDisplayStatus(application))) return null;
    return (
      <Button
        label={t('applications.browse')}
        onPress={() => navigation.popTo('Home', { screen: 'Opportunities' })}
      />
    );
  }

  return (
    <QueryScreen
      header={<ScreenHeader title={t('applications.detailTitle')} />}
      query={query}
      renderFooter={renderFooter}
    >
      {(application) => (
        <>
          <ApplicationSummary application={application} />
          <AnnouncementsSection application={application} />
          <OpportunityLink opportunity={application.opportunity} />
          <HistorySection application={application} />
          <TextSection title={t('applications.ownMessage')} text={application.message} />
          {isWithdrawable(application.status) &&
            !application.opportunity.isEventPast &&
            application.opportunity.club !== null && (
              <WithdrawButton applicationId={application.id} />
            )}
        </>
      )}
    </QueryScreen>
  );
}
