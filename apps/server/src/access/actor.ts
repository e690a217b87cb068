import type { Language } from '@lucarne/contracts';

import type { UserViewer } from './viewer';

/** The user on whose behalf a service runs. `language` is the request's, and selects city names. */
export type Actor = UserViewer & { language: Language };
export type PlayerActor = Extract<Actor, { role: 'player' }>;
export type ClubActor = Extract<Actor, { role: 'club' }>;

/** The holder of a valid access token. `actor` is null until a role has been selected. */
export interface Caller {
  identityId: string;
  language: Language;
  actor: Actor | null;
}
