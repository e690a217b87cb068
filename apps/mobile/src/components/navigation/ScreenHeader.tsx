import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useAccount } from '@/context/AccountContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { messageWrite } from '@/services/messages/messageWrite';
import { shortlistItemWrite, shortlistWrite } from '@/services/shortlists/shortlistWrites';
import { useAppSelector } from '@/store/hooks';

/** The bell, and a club's links to the two screens that it has no tab for. */
function TabActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name: routeName } = useRoute();
  const { role } = useAccount();
  const unsentMessageCount = useAppSelector((state) => messageWrite.selectEntries(state).length);
  const unsentShortlistCount = useAppSelector(
    (state) =>
      shortlistWrite.selectEntries(state).length + shortlistItemWrite.selectEntries(state).length,
  );

  return (
    <>
      {routeName === 'PlayerSearch' && role === 'club' && (
        <IconButton
          icon={Bookmark}
          label={t('navigation.tabs.Shortlists')}
          count={unsentShortlistCount}
          onPress={() => navigation.navigate('Shortlists')}
        />
      )}
      {routeName === 'Club' && (
        <IconButton
          icon={UsersRound}
          label={t('navigation.tabs.Network')}
          count={unsentMessageCount}
          onPress={() => navigation.navigate('Network')}
        />
      )}
      <NotificationBell />
    </>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

/** Adds Back on a stack screen, the tab actions on a tab, and the Offline banner on both. */
export function ScreenHeader({ actions, ...props }: ScreenHeaderProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <>
      <Header
        {...props}
        actions={
          <>
            {actions}
            {isTab && <TabActions />}
          </>
        }
        onBack={isTab ? undefined : () => navigation.goBack()}
      />
      {!isOnline && <OfflineBanner />}
    </>
  );
}
