import { type NavigationContainerRef, StackActions } from '@react-navigation/native';

import { useDevice } from '@/device/DeviceContext';
import { useLinkListener } from '@/hooks/useLinkListener';
import type { StackParamList } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { pendingLinkChanged } from '@/store/pendingLinkSlice';

import { parseDeepLink } from './deepLinks';

/**
 * Opens each deep link over the current screen. A link to a signed-in screen stays pending until
 * sign-in, so call the returned function whenever the navigation state changes.
 */
export function useDeepLinks(navigationRef: NavigationContainerRef<StackParamList>): () => void {
  const { links } = useDevice();
  const store = useAppStore();

  function openLink(url: string): void {
    const route = parseDeepLink(url, links.prefixes);
    if (route === null) return;
    const isAvailable =
      navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes(route.name);
    store.dispatch(pendingLinkChanged(isAvailable ? null : url));
    if (isAvailable) navigationRef.dispatch(StackActions.push(route.name, route.params));
  }

  function openPendingLink(): void {
    const { url } = store.getState().pendingLink;
    // A new account starts with its editor open. The link waits until the user leaves it.
    if (url !== null && navigationRef.getRootState()?.routes.length === 1) openLink(url);
  }

  useLinkListener(openLink);

  return openPendingLink;
}
