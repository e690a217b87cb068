import type { Coordinates } from '@lucarne/geo';

import type { PermissionAdapter } from './permission';

export interface LocationAdapter extends PermissionAdapter {
  /**
   * Returns a fix rounded to about 1 km, or null without the permission, with location services
   * off, or after a timeout. Never prompts and never rejects.
   */
  getPosition: () => Promise<Coordinates | null>;
}
