import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { type ComponentType, type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { AccountContext } from '@/context/AccountContext';
import { AppProviders } from '@/root/AppProviders';
import { startServices } from '@/root/serviceRunner';
import type { AccountService } from '@/store/AccountService';
import { useAppSelector } from '@/store/hooks';
import { selectAccount } from '@/store/sessionSlice';

import { createTestStore, type TestContext, type TestStoreOptions } from './createTestStore';

export interface RenderOptions extends TestStoreOptions {
  /** The account services to run; none by default. */
  services?: AccountService[];
  /** An existing store, device and server, which replace the options of `createTestStore`. */
  context?: TestContext;
}

/** Renders `element` in the app's providers, with no navigator. */
export async function renderWithStore(
  element: ReactElement,
  { services = [], ...options }: RenderOptions = {},
): Promise<TestContext> {
  const context = options.context ?? (await createTestStore(options));

  function Root() {
    useEffect(() => startServices(context.store, context.device, services), []);
    return (
      <AppProviders device={context.device} store={context.store}>
        {element}
      </AppProviders>
    );
  }

  await renderAsync(<Root />);
  return context;
}

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/** Like the app's navigator, it unmounts a signed-in screen when the session ends. */
function AccountScope({ isPublic, children }: PropsWithChildren<{ isPublic: boolean }>) {
  const account = useAppSelector(selectAccount);
  return <AccountContext value={account}>{(isPublic || account) && children}</AccountContext>;
}

/**
 * Renders one screen as the route `Current`, over an empty route `Previous`. No other screen is
 * mounted: `getRoute` returns the name and params of the route that the screen navigated to.
 */
export async function renderScreen<Props>(
  screenComponent: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  let requestedRoute: { name?: string; params?: object } | undefined;

  const context = await renderWithStore(
    <AccountScope isPublic={options.account === null}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
        onUnhandledAction={({ payload }) => (requestedRoute = payload)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Current" component={screenComponent as ComponentType} />
        </Stack.Navigator>
      </NavigationContainer>
    </AccountScope>,
    options,
  );

  function getRoute() {
    const route = requestedRoute ?? navigationRef.getCurrentRoute();
    return { name: route?.name, params: route?.params };
  }

  return { ...context, getRoute };
}
