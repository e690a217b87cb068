import { OPPORTUNITY_GROUPS } from '@lucarne/contracts';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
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

const EMPTY_STATE_ICONS = { upcoming: CalendarPlus, draft: Pencil, past: Flag };

export function ClubOpportunitiesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabProps['navigation']>();
  const group = useRoute<TabProps['route']>().params?.group ?? 'upcoming';
  const createAction = useCreateOpportunityAction();
  const query = useListClubOpportunitiesInfiniteQuery({ group });

  return (
    <Screen
      header={<ScreenHeader title={t('navigation.tabs.ClubOpportunities')} />}
      footer={<Button {...createAction} />}
    >
      <TopTabs
        label={t('opportunities.owner.status')}
        options={OPPORTUNITY_GROUPS.map((value) => ({
          value,
          label: t(`opportunities.owner.tabs.${value}`),
        }))}
        value={group}
        onChange={(nextGroup) => navigation.setParams({ group: nextGroup })}
      />
      <PagedList
        key={group}
        query={query}
        renderItem={({ item }) => <ClubOpportunityCard opportunity={item} />}
        emptyState={
          <EmptyState
            icon={EMPTY_STATE_ICONS[group]}
            title={t(`opportunities.owner.empty.${group}.title`)}
            message={t(`opportunities.owner.empty.${group}.message`)}
          />
        }
      />
    </Screen>
  );
}
