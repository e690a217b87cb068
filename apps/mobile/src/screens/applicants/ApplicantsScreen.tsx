import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { ApplicantCountsCard } from '@/components/applicants/ApplicantCountsCard';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useCreateOpportunityAction } from '@/components/opportunities/owner/useCreateOpportunityAction';
import { PagedList } from '@/components/query/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VerificationHint } from '@/components/verification/VerificationHint';
import { useListClubOpportunitiesInfiniteQuery } from '@/services/opportunities/opportunitiesApi';

export function ApplicantsScreen() {
  const { t } = useTranslation();
  const createAction = useCreateOpportunityAction();
  const query = useListClubOpportunitiesInfiniteQuery({ status: ['open', 'closed'] });

  return (
    <Screen header={<ScreenHeader title={t('navigation.tabs.Applicants')} />}>
      <VerificationHint list="applicants" />
      <PagedList
        query={query}
        renderItem={({ item }) => <ApplicantCountsCard opportunity={item} />}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t('applicants.noApplicants.title')}
            message={t('applicants.noOpportunities')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
