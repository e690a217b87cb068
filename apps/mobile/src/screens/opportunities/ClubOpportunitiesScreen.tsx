import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ClubOpportunityCard } from '@/components/opportunities/owner/ClubOpportunityCard';
import { useCreateOpportunityAction } from '@/components/opportunities/owner/useCreateOpportunityAction';
import { PagedList } from '@/components/query/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import type { TabParamList } from '@/navigation/paramLists';
import { useListClubOpportunitiesInfiniteQuery } from '@/services/opportunities/opportunitiesApi';

type TabProps = BottomTabScreenProps<TabParamList, 'ClubOpportunities'>;

const TAB_STATUSES = ['open', 'draft', 'closed'] as const;
const EMPTY_STATE_ICONS = { open: CalendarPlus, draft: Pencil, closed: Lock };

export function ClubOpportunitiesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps['navigation']>();
  const status = useRoute<TabProps['route']>().params?.status ?? 'open';
  const createAction = useCreateOpportunityAction();
  const query = useListClubOpportunitiesInfiniteQuery({ status: [status] });

  return (
    <Screen
      header={<ScreenHeader title={t('navigation.tabs.ClubOpportunities')} />}
      footer={<Button {...createAction} />}
    >
      <TopTabs
        label={t('opportunities.owner.status')}
        options={TAB_STATUSES.map((value) => ({
          value,
          label: t(`opportunities.owner.tabs.${value}`),
        }))}
        value={status}
        onChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
      />
      <PagedList
        key={status}
        query={query}
        renderItem={({ item }) => <ClubOpportunityCard opportunity={item} />}
        emptyState={
          <EmptyState
            icon={EMPTY_STATE_ICONS[status]}
            title={t(`opportunities.owner.empty.${status}.title`)}
            message={t(`opportunities.owner.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
