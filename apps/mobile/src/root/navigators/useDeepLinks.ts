import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useRef } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useLinkListener } from '@/hooks/useLinkListener';
import type { StackParamList } from '@/navigation/routes';

import { type DeepLinkRoute, parseDeepLink } from './deepLinks';

/**
 * Opens each deep link over the current screen. A link to a signed-in screen stays pending until
 * sign-in, so call the returned function whenever the navigation state changes.
 */
export function useDeepLinks(navigationRef: NavigationContainerRef<StackParamList>): () => void {
  const { links } = useDevice();
  const pendingRouteRef = useRef<DeepLinkRoute | null>(null);

  function openPendingLink(): void {
    const route = pendingRouteRef.current;
    if (route === null || !navigationRef.isReady()) return;
    if (!navigationRef.getRootState()?.routeNames.includes(route.name)) return;
    pendingRouteRef.current = null;
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }

  useLinkListener((url) => {
    pendingRouteRef.current = parseDeepLink(url, links.prefixes) ?? pendingRouteRef.current;
    openPendingLink();
  });

  return openPendingLink;
}
