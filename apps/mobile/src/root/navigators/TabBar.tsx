import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RefusalBanner } from '@/components/outbox/RefusalBanner';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { TAB_BAR_HEIGHT } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { TabParamList } from '@/navigation/paramLists';
import { QUEUED_WRITES } from '@/root/queuedWrites';
import { hasFailed } from '@/services/offline/outboxSlice';
import { type QueuedWrite, selectAllEntries } from '@/services/offline/QueuedWrite';
import { useAppSelector } from '@/store/hooks';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Profile: UserRound,
  Opportunities: CalendarDays,
  Applications: ClipboardList,
  PlayerSearch: Search,
  Shortlists: Bookmark,
  Network: UsersRound,
  Club: Shield,
  ClubOpportunities: CalendarDays,
  Applicants: ClipboardList,
  Settings,
};

/** A club opens these two screens from the header of another tab. */
const PARENT_TABS: Partial<Record<keyof TabParamList, keyof TabParamList>> = {
  Shortlists: 'PlayerSearch',
  Network: 'Club',
};

function listTabWrites(tabNames: string[], tabName: string | undefined): QueuedWrite[] {
  return QUEUED_WRITES.filter(
    ({ definition: { tab } }) => (tabNames.includes(tab) ? tab : PARENT_TABS[tab]) === tabName,
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  writes: QueuedWrite[];
  selected: boolean;
  onPress: () => void;
}

/** A tab is as wide as its label needs: five equal cells would cut French labels at 320 points. */
function TabButton({ name, writes, selected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`navigation.tabs.${name}`);
  const color = selected ? 'primary' : 'foreground-secondary';
  const unsentCount = useAppSelector((state) => selectAllEntries(state, writes).length);
  const needsAttention = useAppSelector((state) =>
    selectAllEntries(state, writes).some(
      (entry) => hasFailed(entry) || entry.status === 'conflict',
    ),
  );

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      accessibilityHint={
        unsentCount > 0 ? t('outbox.unsentCount', { count: unsentCount }) : undefined
      }
      // The label cannot grow with the system text size, so iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className={`min-w-11 shrink grow items-center justify-center gap-0.5 border-t-2 active:bg-foreground/10 ${selected ? 'border-primary' : 'border-transparent'}`}
      style={{ height: TAB_BAR_HEIGHT }}
      onPress={onPress}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} color={color} size={22} />
        <View className="absolute -top-1 left-4">
          <CountBadge count={unsentCount} isError={needsAttention} />
        </View>
      </View>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="tracking-[-0.4px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <>
      <RefusalBanner writes={listTabWrites(state.routeNames, state.routes[state.index]?.name)} />
      <View
        role="tablist"
        className="flex-row border-t border-border bg-header px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            writes={listTabWrites(state.routeNames, route.name)}
            selected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </>
  );
}
