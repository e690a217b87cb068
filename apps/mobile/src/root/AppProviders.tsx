import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { DeviceProvider } from '@/device/DeviceContext';
import type { AppStore } from '@/store/AppStore';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';

function PreferredThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector((state) => state.preferences.theme);
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}

type AppProvidersProps = PropsWithChildren<{ device: DeviceAdapters; store: AppStore }>;

export function AppProviders({ device, store, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceProvider device={device}>
            <StoreProvider store={store}>
              <PreferredThemeProvider>
                <ErrorBoundary>
                  <OverlayProvider>{children}</OverlayProvider>
                </ErrorBoundary>
              </PreferredThemeProvider>
            </StoreProvider>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
