import type { ApplicationSort, ApplicationStatus } from '@lucarne/contracts';
import isEmpty from 'lodash/isEmpty';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicantList } from '@/components/applicants/ApplicantList';
import { ApplicantStatusTabs } from '@/components/applicants/ApplicantStatusTabs';
import { BulkDecisionDialog } from '@/components/applicants/BulkDecisionDialog';
import { DecisionButtons } from '@/components/applicants/DecisionButtons';
import { SelectionHeader } from '@/components/applicants/SelectionHeader';
import { useApplicantSelection } from '@/components/applicants/useApplicantSelection';
import { useDecisionDialog } from '@/components/applicants/useDecisionDialog';
import { FilterBar } from '@/components/filters/FilterBar';
import { APPLICANT_FILTER_LAYOUT } from '@/components/filters/filterDefinitions';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OpportunityMenu } from '@/components/opportunities/owner/OpportunityMenu';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetClubOpportunityQuery } from '@/services/opportunities/opportunitiesApi';
import { createFilterParams, type SearchFilters, type UpdateFilters } from '@/utils/searchFilters';

export function OpportunityApplicantsScreen({ route }: StackScreenProps<'OpportunityApplicants'>) {
  const { t } = useTranslation();
  const { opportunityId } = route.params;
  const { currentData: opportunity, refetch } = useGetClubOpportunityQuery(opportunityId, {
    refetchOnFocus: true,
  });
  const [status, setStatus] = useState(route.params.status);
  const [filters, setFilters] = useState<SearchFilters>({});
  const [sort, setSort] = useState<ApplicationSort>();
  const usesDistance = sort === 'distance' || filters.radiusKm !== undefined;
  const venue = usesDistance ? opportunity?.geo : undefined;
  const params = useMemo(
    () => ({ ...createFilterParams(filters), ...venue, opportunityId, status, sort }),
    [filters, opportunityId, sort, status, venue],
  );
  const selection = useApplicantSelection(params);
  const { isSelecting, applications } = selection;
  const { decision, isOpen, openDialog, closeDialog } = useDecisionDialog();

  // Both changes clear the selection, so that a decision never reaches an unlisted applicant.
  function changeStatus(nextStatus: ApplicationStatus | undefined) {
    setStatus(nextStatus);
    selection.clearSelection();
  }
  const changeFilters: UpdateFilters = (update) => {
    setFilters(update);
    selection.clearSelection();
  };

  function showAllApplicants() {
    changeStatus(undefined);
    setFilters({});
  }

  const actions = opportunity && (
    <>
      {opportunity.applicantCounts.totalCount > 0 && !opportunity.isCancelled && (
        <IconButton
          icon={ListChecks}
          label={t('applicants.selection.start')}
          onPress={selection.startSelection}
        />
      )}
      <OpportunityMenu opportunity={opportunity} />
    </>
  );
  const header = isSelecting ? (
    <SelectionHeader selection={selection} />
  ) : (
    <ScreenHeader
      title={t('navigation.tabs.Applicants')}
      subtitle={opportunity?.title}
      actions={actions}
    />
  );
  const footer = isSelecting && (
    <DecisionButtons
      statuses={applications.map((application) => application.status)}
      onPress={(nextStatus) => openDialog({ status: nextStatus, applications })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ApplicantStatusTabs
        status={status}
        counts={opportunity?.applicantCounts}
        onChange={changeStatus}
      />
      <FilterBar
        layout={APPLICANT_FILTER_LAYOUT}
        filters={filters}
        searchLabel={t('filters.searchByName')}
        onChange={changeFilters}
      />
      <ApplicantList
        // A new tab or filter starts at the top of the list.
        key={JSON.stringify(params)}
        params={params}
        hasPlayerFilters={!isEmpty(filters)}
        opportunity={opportunity}
        selection={selection}
        onSort={setSort}
        onShowAll={showAllApplicants}
        onRefreshCounts={refetch}
      />
      <BulkDecisionDialog
        visible={isOpen}
        decision={decision}
        opportunity={opportunity}
        onDecided={selection.endSelection}
        onClose={closeDialog}
      />
    </Screen>
  );
}
