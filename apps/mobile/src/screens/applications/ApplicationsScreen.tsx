import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ApplicationCard } from '@/components/applications/ApplicationCard';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { PagedList } from '@/components/query/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useListOwnApplicationsInfiniteQuery } from '@/services/applications/applicationsApi';

export function ApplicationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListOwnApplicationsInfiniteQuery();
  const browseAction = {
    label: t('applications.browse'),
    onPress: () => navigation.navigate('Home', { screen: 'Opportunities' }),
  };

  return (
    <Screen header={<ScreenHeader title={t('navigation.tabs.Applications')} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <ApplicationCard application={item} />}
        emptyState={
          <EmptyState
            icon={Send}
            title={t('applications.empty.title')}
            message={t('applications.empty.message')}
            action={browseAction}
          />
        }
      />
    </Screen>
  );
}
