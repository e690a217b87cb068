import type { ConnectivityAdapter, ConnectivityState } from '@/device/types/connectivity';

// Desktop browsers report no connection type. Set this localStorage key to simulate cellular.
const CELLULAR_KEY = 'preview.cellular';

function readState(): ConnectivityState {
  return { isOnline: navigator.onLine, isCellular: localStorage.getItem(CELLULAR_KEY) !== null };
}

export const connectivity: ConnectivityAdapter = {
  getState: () => Promise.resolve(readState()),

  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(readState()), {
        signal: controller.signal,
      });
    }
    // Like NetInfo. Otherwise a change between getState() and subscribe() would be lost.
    listener(readState());
    return () => controller.abort();
  },
};
