import type { PermissionAdapter } from './permission';
import type { Subscribe } from './subscription';

export type AlertData = Record<string, string>;

export interface LocalAlert {
  /** A second alert with the same `id` replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Passed to the `subscribeToTaps` listener. */
  data: AlertData;
}

/** Local notifications only: the app never requests a push token. */
export interface NotificationsAdapter extends PermissionAdapter {
  /**
   * Creates or renames the Android channel; the system settings show `channelName`. Call it before
   * `requestPermission` and `showAlert`.
   */
  configureChannel: (channelName: string) => Promise<void>;
  /** Shows the alert at once, in the foreground too. */
  showAlert: (alert: LocalAlert) => Promise<void>;
  /** Delivers each tap once, including the one that launched the app. */
  subscribeToTaps: Subscribe<AlertData>;
  dismissAllAlerts: () => Promise<void>;
}
