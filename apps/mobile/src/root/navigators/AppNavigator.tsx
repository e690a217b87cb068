import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';

import { AccountContext } from '@/context/AccountContext';
import { DEFAULT_ORIENTATION } from '@/navigation/orientations';
import type { StackParamList } from '@/navigation/routes';
import { RolePickerScreen } from '@/screens/auth/RolePickerScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { SharedProfileScreen } from '@/screens/profile/SharedProfileScreen';
import { MediaGalleryScreen } from '@/screens/videos/MediaGalleryScreen';
import { useAppSelector } from '@/store/hooks';
import { selectAccount, selectSessionStatus } from '@/store/sessionSlice';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import { signedInScreens } from './signedInScreens';
import { Stack } from './Stack';
import { useDeepLinks } from './useDeepLinks';

export function AppNavigator() {
  const theme = useNavigationTheme();
  const account = useAppSelector(selectAccount);
  const sessionStatus = useAppSelector(selectSessionStatus);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const openPendingLink = useDeepLinks(navigationRef);

  function renderScreens() {
    if (account !== null) return signedInScreens;
    if (sessionStatus === 'authenticated') {
      return <Stack.Screen name="RolePicker" component={RolePickerScreen} />;
    }
    return <Stack.Screen name="Welcome" component={WelcomeScreen} />;
  }

  return (
    <AccountContext value={account}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        onReady={openPendingLink}
        onStateChange={openPendingLink}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, orientation: DEFAULT_ORIENTATION }}>
          {renderScreens()}
          {/* A new key closes these screens, which would otherwise have nothing under them. */}
          <Stack.Group navigationKey={account?.id ?? sessionStatus}>
            <Stack.Screen name="SharedProfile" component={SharedProfileScreen} />
            <Stack.Screen name="MediaGallery" component={MediaGalleryScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}
