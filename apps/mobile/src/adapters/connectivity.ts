import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityAdapter, ConnectivityState } from '@/device/types/connectivity';

// By default NetInfo polls a Google URL on iOS. The app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

function convertState({ isConnected, type }: NetInfoState): ConnectivityState {
  // isConnected is null while unknown; a request is then worth attempting.
  return { isOnline: isConnected !== false, isCellular: type === NetInfoStateType.cellular };
}

export const connectivity: ConnectivityAdapter = {
  getState: async () => convertState(await NetInfo.fetch()),

  subscribe(listener) {
    const removeListener = NetInfo.addEventListener((state) => listener(convertState(state)));
    // iOS delivers no network change to a suspended app. refresh() notifies the listeners.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void NetInfo.refresh();
    });
    return () => {
      removeListener();
      appStateSubscription.remove();
    };
  },
};
