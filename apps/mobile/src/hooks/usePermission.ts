import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionAdapter, PermissionState } from '@/device/types/permission';

/** `permission` is undefined until it has been read. A return from the system settings rereads it. */
export function usePermission(adapter: PermissionAdapter) {
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    const readPermission = () => void adapter.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [adapter]);

  async function requestPermission(): Promise<PermissionState> {
    const nextPermission = await adapter.requestPermission();
    setPermission(nextPermission);
    return nextPermission;
  }

  return { permission, requestPermission };
}
