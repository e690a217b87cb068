import type { Role } from '@lucarne/contracts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, useEffect } from 'react';

import { useAlertTaps } from '@/components/notifications/useAlertTaps';
import { useAccount } from '@/context/AccountContext';
import type { TabParamList } from '@/navigation/paramLists';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ApplicantsScreen } from '@/screens/applicants/ApplicantsScreen';
import { ApplicationsScreen } from '@/screens/applications/ApplicationsScreen';
import { ClubScreen } from '@/screens/club/ClubScreen';
import { NetworkScreen } from '@/screens/network/NetworkScreen';
import { ClubOpportunitiesScreen } from '@/screens/opportunities/ClubOpportunitiesScreen';
import { OpportunitiesScreen } from '@/screens/opportunities/OpportunitiesScreen';
import { PlayerSearchScreen } from '@/screens/players/PlayerSearchScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShortlistsScreen } from '@/screens/shortlists/ShortlistsScreen';
import { useAccountCreation } from '@/services/account/accountApi';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS: Record<keyof TabParamList, ComponentType> = {
  Profile: ProfileScreen,
  Opportunities: OpportunitiesScreen,
  Applications: ApplicationsScreen,
  PlayerSearch: PlayerSearchScreen,
  Shortlists: ShortlistsScreen,
  Network: NetworkScreen,
  Club: ClubScreen,
  ClubOpportunities: ClubOpportunitiesScreen,
  Applicants: ApplicantsScreen,
  Settings: SettingsScreen,
};

const ROLE_TABS: Record<Role, (keyof TabParamList)[]> = {
  player: ['Profile', 'Opportunities', 'Applications', 'Network', 'Settings'],
  scout: ['PlayerSearch', 'Shortlists', 'Network', 'Settings'],
  agent: ['PlayerSearch', 'Shortlists', 'Network', 'Settings'],
  club: ['Club', 'ClubOpportunities', 'Applicants', 'PlayerSearch', 'Settings'],
};

const ROLE_EDITORS = {
  player: 'ProfileEditor',
  scout: 'ScoutAgentProfileEditor',
  agent: 'ScoutAgentProfileEditor',
  club: 'ClubEditor',
} as const;

function useOpenEditorForNewAccount(role: Role): void {
  const navigation = useAppNavigation();
  const [, { isSuccess: isNewAccount, reset }] = useAccountCreation();

  useEffect(() => {
    if (!isNewAccount) return;
    reset();
    navigation.navigate(ROLE_EDITORS[role]);
  }, [isNewAccount, navigation, reset, role]);
}

export function RoleTabs() {
  const { role } = useAccount();
  useOpenEditorForNewAccount(role);
  useAlertTaps();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {ROLE_TABS[role].map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
