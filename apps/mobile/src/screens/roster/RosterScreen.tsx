import type { ClubOpportunity } from '@lucarne/contracts';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryScreen } from '@/components/query/QueryScreen';
import { useRefetchOnScreenFocus } from '@/components/query/useRefetchOnScreenFocus';
import { CheckInTab } from '@/components/roster/CheckInTab';
import { InviteTab } from '@/components/roster/InviteTab';
import { ResultsTab } from '@/components/roster/ResultsTab';
import { RosterMenu } from '@/components/roster/RosterMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { TopTabs } from '@/components/ui/TopTabs';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectRosterEntries } from '@/services/applicants/rosterChanges';
import { isUnavailableError } from '@/services/http/apiError';
import { useGetClubOpportunityQuery } from '@/services/opportunities/opportunitiesApi';
import { useGetRosterQuery } from '@/services/roster/rosterApi';
import { hasEventStarted } from '@/services/roster/rosterRules';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

/** During check-in, so that this phone learns the bibs that the club's other phones give. */
export const ROSTER_POLL_INTERVAL_MS = 15_000;

const TAB_NAMES = ['invite', 'checkIn', 'results'] as const;
type TabName = (typeof TAB_NAMES)[number];
const TABS = { invite: InviteTab, checkIn: CheckInTab, results: ResultsTab };

function getDefaultTabName(opportunity: ClubOpportunity | undefined): TabName {
  if (!opportunity || opportunity.isCancelled || !hasEventStarted(opportunity)) return 'invite';
  return opportunity.isEventPast ? 'results' : 'checkIn';
}

export function RosterScreen({ navigation, route }: StackScreenProps<'Roster'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { opportunityId } = route.params;
  const [selectedTabName, setSelectedTabName] = useState<TabName>();
  const [searchText, setSearchText] = useState('');

  const opportunityQuery = useGetClubOpportunityQuery(opportunityId);
  const opportunity = opportunityQuery.currentData;
  const tabName = selectedTabName ?? getDefaultTabName(opportunity);
  const rosterQuery = useGetRosterQuery(opportunityId, {
    pollingInterval: tabName === 'checkIn' ? ROSTER_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  useRefetchOnScreenFocus(rosterQuery);
  const entries = useAppSelector((state) => selectRosterEntries(state, opportunityId));

  function selectTab(nextTabName: TabName): void {
    setSelectedTabName(nextTabName);
    setSearchText('');
  }

  // A notice that came and went with each poll would move the rows under the user's finger.
  const header = (
    <ScreenHeader
      title={t('roster.title')}
      subtitle={isOnline && rosterQuery.error ? t('roster.stale') : opportunity?.title}
      actions={opportunity && <RosterMenu opportunity={opportunity} entries={entries} />}
    />
  );

  if (!opportunity) return <QueryScreen header={header} query={opportunityQuery} />;
  if (entries.length === 0 || isUnavailableError(rosterQuery.error)) {
    const onPress = () => navigation.popTo('OpportunityApplicants', { opportunityId });
    return (
      <QueryScreen header={header} query={rosterQuery}>
        {() => (
          <EmptyState
            icon={Ticket}
            title={t('roster.empty.title')}
            message={t('roster.empty.message')}
            action={{ label: t('roster.empty.action'), onPress }}
          />
        )}
      </QueryScreen>
    );
  }

  const Tab = TABS[tabName];
  return (
    <View className="flex-1 bg-background">
      {header}
      {opportunity.isCancelled ? (
        <Notice tone="warning" message={t('roster.cancelled')} className="mx-4 mt-3" />
      ) : (
        <TopTabs
          label={t('roster.title')}
          options={TAB_NAMES.map((value) => ({ value, label: t(`roster.tabs.${value}`) }))}
          value={tabName}
          onChange={selectTab}
        />
      )}
      <Tab
        opportunity={opportunity}
        entries={entries}
        searchText={searchText}
        onSearch={setSearchText}
        onRefresh={rosterQuery.refetch}
      />
    </View>
  );
}
