import { createContext, type ReactNode, useContext } from 'react';

import type { DeviceAdapters } from './DeviceAdapters';

const DeviceContext = createContext<DeviceAdapters | null>(null);

interface DeviceProviderProps {
  device: DeviceAdapters;
  children: ReactNode;
}

export function DeviceProvider({ device, children }: DeviceProviderProps) {
  return <DeviceContext.Provider value={device}>{children}</DeviceContext.Provider>;
}

export function useDevice(): DeviceAdapters {
  const device = useContext(DeviceContext);
  if (device === null) {
    throw new Error('useDevice was called outside DeviceProvider');
  }
  return device;
}
