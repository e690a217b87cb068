import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import type { AccountService } from '@/store/AccountService';
import type { AppStore } from '@/store/AppStore';
import { connectivityChanged, selectIsOnline } from '@/store/connectivitySlice';
import { observeStore } from '@/store/observeStore';

import { ACCOUNT_SERVICES } from './accountServices';

function startDeviceListeners(store: AppStore, device: DeviceAdapters): () => void {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? actions.onFocus() : actions.onFocusLost());
    });
    const unsubscribeConnectivity = device.connectivity.subscribe((connectivity) => {
      const wasOnline = selectIsOnline(store.getState());
      dispatch(connectivityChanged(connectivity));
      if (connectivity.isOnline === wasOnline) return;
      dispatch(connectivity.isOnline ? actions.onOnline() : actions.onOffline());
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
    };
  });
}

/** Forwards device events to the store, and runs `services` whenever an account is signed in. */
export function startServices(
  store: AppStore,
  device: DeviceAdapters,
  services: AccountService[] = ACCOUNT_SERVICES,
): () => void {
  const stopFunctions: (() => void)[] = [];
  const stopAccountServices = () => stopFunctions.splice(0).forEach((stop) => stop());

  const stopDeviceListeners = startDeviceListeners(store, device);
  const stopObserving = observeStore(
    store,
    (state) => state.session.account?.id,
    (accountId) => {
      stopAccountServices();
      if (accountId === undefined) return;
      stopFunctions.push(...services.map((service) => service.start(store, device)));
      device.backgroundTasks.registerTask().catch((error: unknown) => {
        console.warn('Cannot register the background task', error);
      });
    },
  );

  return () => {
    stopObserving();
    stopAccountServices();
    stopDeviceListeners();
  };
}

/** The body of the OS's periodic task. It needs no React tree. */
export async function runBackgroundServices(
  store: AppStore,
  device: DeviceAdapters,
  services: AccountService[] = ACCOUNT_SERVICES,
): Promise<void> {
  if (store.getState().session.account === null) return;
  store.dispatch(connectivityChanged(await device.connectivity.getState()));
  // Without the app, nothing else forwards connectivity to the store.
  const unsubscribe = device.connectivity.subscribe((connectivity) => {
    store.dispatch(connectivityChanged(connectivity));
  });

  const results = await Promise.allSettled(
    services.map(async (service) => service.runInBackground?.(store, device)),
  );
  unsubscribe();
  // The OS can end the process as soon as this function settles.
  await store.dispatch((_dispatch, _getState, { saveState }) => saveState());
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    const message = `runInBackground of services[${results.indexOf(failure)}] failed: ${failure.reason}`;
    throw new Error(message, { cause: failure.reason });
  }
}
