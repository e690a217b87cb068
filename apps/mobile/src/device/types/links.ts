import type { Subscribe } from './subscription';

export interface LinksAdapter {
  /** URL prefixes of the app's deep links, for `parseDeepLink`. */
  prefixes: string[];
  /** The URL that launched the app, or null. */
  getInitialUrl: () => Promise<string | null>;
  /** URLs received while the app runs, sign-in callbacks included. */
  subscribe: Subscribe<string>;
  /** Opens the app's page in the system settings, where a blocked permission can be granted. */
  openSystemSettings: () => Promise<void>;
}
