import { skipToken } from '@reduxjs/toolkit/query';

import { ApplicantView } from '@/components/applicants/ApplicantView';
import { ClosingPrompt } from '@/components/applicants/ClosingPrompt';
import { DecisionFooter } from '@/components/applicants/DecisionFooter';
import { SequenceHeader } from '@/components/applicants/SequenceHeader';
import { useApplicantSequence } from '@/components/applicants/useApplicantSequence';
import { useMarkApplicationRead } from '@/components/notifications/useMarkApplicationRead';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetApplicationQuery } from '@/services/applications/applicationsApi';
import { useGetClubOpportunityQuery } from '@/services/opportunities/opportunitiesApi';
import { useGetPlayerQuery } from '@/services/profile/profileApi';

export function ApplicantDetailScreen({ route }: StackScreenProps<'ApplicantDetail'>) {
  const { applicationId, listParams, totalCount } = route.params;
  const sequence = useApplicantSequence(applicationId, listParams);
  const query = useGetApplicationQuery(sequence.applicationId);
  const playerQuery = useGetPlayerQuery(
    query.currentData?.player?.id ?? sequence.listedProfileId ?? skipToken,
  );
  const { currentData: opportunity } = useGetClubOpportunityQuery(
    listParams?.opportunityId ?? query.currentData?.opportunityId ?? skipToken,
  );
  useMarkApplicationRead(query);
  const player = query.currentData?.player;

  return (
    <>
      <SequenceHeader
        sequence={sequence}
        totalCount={totalCount}
        subtitle={opportunity?.title}
        menu={player && <SafetyMenu userId={player.userId} displayName={player.displayName} />}
      />
      <QueryScreen
        // Each applicant starts at the top. The header stays mounted, so Next keeps the focus.
        key={sequence.applicationId}
        header={null}
        query={query}
        renderFooter={(application) => (
          <DecisionFooter application={application} opportunity={opportunity} />
        )}
      >
        {(application) => <ApplicantView application={application} playerQuery={playerQuery} />}
      </QueryScreen>
      {opportunity && <ClosingPrompt noticeHidden opportunity={opportunity} />}
    </>
  );
}
