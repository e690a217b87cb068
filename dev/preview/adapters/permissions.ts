import type { PermissionState } from '@/device/types/permission';

// A browser never prompts again for a denied permission.
const PERMISSION_STATES = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
} as const;

export async function queryPermission(name: PermissionName): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name });
  return PERMISSION_STATES[state];
}
