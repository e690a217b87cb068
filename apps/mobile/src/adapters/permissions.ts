import { type PermissionResponse, PermissionStatus } from 'expo';

import type { PermissionState } from '@/device/types/permission';

export function convertPermission({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
