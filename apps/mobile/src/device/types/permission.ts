/** After `denied` the app can ask again; after `blocked` only the system settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  /** Never prompts. */
  getPermission: () => Promise<PermissionState>;
  /** Prompts when the OS still allows it; otherwise returns the current state. */
  requestPermission: () => Promise<PermissionState>;
}
