import { useCallback, useEffect, useState } from 'react';

import type { PermissionAdapter, PermissionState } from '@/device/types/permission';

import { useForegroundListener } from './useForegroundListener';

/** `permission` is undefined until it has been read. A return from the system settings rereads it. */
export function usePermission(adapter: PermissionAdapter) {
  const [permission, setPermission] = useState<PermissionState>();

  const readPermission = useCallback(() => {
    void adapter.getPermission().then(setPermission);
  }, [adapter]);
  useEffect(() => readPermission(), [readPermission]);
  useForegroundListener(readPermission);

  async function requestPermission(): Promise<PermissionState> {
    const nextPermission = await adapter.requestPermission();
    setPermission(nextPermission);
    return nextPermission;
  }

  return { permission, requestPermission };
}
