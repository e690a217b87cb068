import { type RouteProp, useRoute } from '@react-navigation/native';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ContactRow } from '@/components/network/ContactRow';
import { RequestRow } from '@/components/network/RequestRow';
import { PagedList } from '@/components/query/PagedList';
import { useRefetchOnScreenFocus } from '@/components/query/useRefetchOnScreenFocus';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { VerificationHint } from '@/components/verification/VerificationHint';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { StackParamList } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getPagedItems } from '@/services/http/pagedQuery';
import { useListConnectionsInfiniteQuery } from '@/services/network/connectionsApi';

const TAB_FILTERS = {
  contacts: { status: 'accepted' },
  incoming: { status: 'pending', direction: 'incoming' },
  outgoing: { status: 'pending', direction: 'outgoing' },
} as const;

export function NetworkScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tab = useRoute<RouteProp<StackParamList, 'Network'>>().params?.tab ?? 'contacts';
  const query = useListConnectionsInfiniteQuery(TAB_FILTERS[tab]);
  const incomingQuery = useListConnectionsInfiniteQuery(TAB_FILTERS.incoming);
  useRefetchOnScreenFocus(incomingQuery);
  const incomingCount = getPagedItems(incomingQuery.currentData).length;
  const { guardStyle, blockTaps } = useDoubleTapGuard();

  const directoryAction = {
    icon: UserRoundSearch,
    label: t('network.directory.open'),
    onPress: () => navigation.navigate('Directory'),
  };
  const title = t('navigation.tabs.Network');

  return (
    <Screen header={<ScreenHeader title={title} actions={<IconButton {...directoryAction} />} />}>
      <TopTabs
        label={title}
        options={[
          { value: 'contacts', label: t('network.tabs.contacts') },
          {
            value: 'incoming',
            label: t('network.tabs.incoming'),
            count: incomingQuery.hasNextPage ? `${incomingCount}+` : incomingCount || undefined,
          },
          { value: 'outgoing', label: t('network.tabs.outgoing') },
        ]}
        value={tab}
        onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
      />
      <VerificationHint list="contacts" />
      <View className="flex-1" style={guardStyle}>
        <PagedList
          key={tab}
          query={query}
          renderItem={({ item }) =>
            tab === 'contacts' ? (
              <ContactRow connection={item} />
            ) : (
              <RequestRow connection={item} onAnswer={blockTaps} />
            )
          }
          emptyState={
            <EmptyState
              icon={UsersRound}
              title={t(`network.empty.${tab}.title`)}
              message={t(`network.empty.${tab}.message`)}
              action={directoryAction}
            />
          }
        />
      </View>
    </Screen>
  );
}
