import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { AppProviders } from '@/root/AppProviders';
import { loadAppStore } from '@/root/loadAppStore';
import { AppNavigator } from '@/root/navigators/AppNavigator';
import { startServices } from '@/root/serviceRunner';
import type { AppStore } from '@/store/AppStore';
import { useAppFonts } from '@/theme/useAppFonts';

void preventAutoHideAsync();

export function App({ device }: { device: DeviceAdapters }) {
  const [store, setStore] = useState<AppStore | null>(null);
  const isReady = useAppFonts() && store !== null;

  useEffect(() => {
    void loadAppStore(device).then(setStore);
  }, [device]);

  useEffect(() => {
    if (!isReady) return undefined;
    hideSplashScreen();
    return startServices(store, device);
  }, [device, isReady, store]);

  if (!isReady) return null;
  return (
    <AppProviders device={device} store={store}>
      <AppNavigator />
    </AppProviders>
  );
}
