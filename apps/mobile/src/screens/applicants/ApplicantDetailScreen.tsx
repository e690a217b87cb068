import type { Application, DecisionStatus } from '@lucarne/contracts';
import { skipToken } from '@reduxjs/toolkit/query';
import { View } from 'react-native';

import { ApplicantView } from '@/components/applicants/ApplicantView';
import { ClosingPrompt } from '@/components/applicants/ClosingPrompt';
import { DecisionFooter } from '@/components/applicants/DecisionFooter';
import { SequenceHeader } from '@/components/applicants/SequenceHeader';
import { useApplicantSequence } from '@/components/applicants/useApplicantSequence';
import { useUndoableDecision } from '@/components/applicants/useUndoableDecision';
import { useMarkApplicationRead } from '@/components/notifications/useMarkApplicationRead';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetApplicantQuery } from '@/services/applicants/applicantsApi';
import { useGetClubOpportunityQuery } from '@/services/opportunities/opportunitiesApi';
import { useGetPlayerQuery } from '@/services/profile/profileApi';

/** The next applicant is loaded ahead, and is not requested again if opened within this many seconds. */
const QUERY_OPTIONS = { refetchOnMountOrArgChange: 60 };

export function ApplicantDetailScreen({ route }: StackScreenProps<'ApplicantDetail'>) {
  const { applicationId, listParams, totalCount } = route.params;
  const sequence = useApplicantSequence(applicationId, listParams);
  const query = useGetApplicantQuery(sequence.applicationId, QUERY_OPTIONS);
  const playerQuery = useGetPlayerQuery(
    query.currentData?.player?.id ?? sequence.listedProfileId ?? skipToken,
    QUERY_OPTIONS,
  );
  useGetApplicantQuery(sequence.nextId ?? skipToken, QUERY_OPTIONS);
  useGetPlayerQuery(sequence.nextProfileId ?? skipToken, QUERY_OPTIONS);
  const { currentData: opportunity } = useGetClubOpportunityQuery(
    listParams?.opportunityId ?? query.currentData?.opportunityId ?? skipToken,
  );
  useMarkApplicationRead(query);
  const queueDecision = useUndoableDecision(sequence.showApplicant);
  const { guardStyle, blockTaps } = useDoubleTapGuard();
  const player = query.currentData?.player;

  function renderFooter(application: Application) {
    if (application.opportunity.isCancelled) return null;

    function decideAndAdvance(status: DecisionStatus, note: string | null): void {
      queueDecision(application, status, note);
      blockTaps();
      if (sequence.hasNext) void sequence.showNext();
    }

    return (
      <View style={guardStyle}>
        <DecisionFooter
          application={application}
          opportunity={opportunity}
          onDecide={decideAndAdvance}
        />
      </View>
    );
  }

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
        renderFooter={renderFooter}
      >
        {(application) => <ApplicantView application={application} playerQuery={playerQuery} />}
      </QueryScreen>
      {opportunity && <ClosingPrompt noticeHidden opportunity={opportunity} />}
    </>
  );
}
