import type { Language } from '@lucarne/contracts';

interface BaseActor {
  userId: string;
  cityId: number;
  /** The language of the request, which selects city names. */
  language: Language;
}

export interface PlayerActor extends BaseActor {
  role: 'player';
  profileId: string;
}

export interface ClubActor extends BaseActor {
  role: 'club';
  clubId: string;
}

interface ProActor extends BaseActor {
  role: 'scout' | 'agent';
}

/** The user on whose behalf a service runs. */
export type Actor = PlayerActor | ClubActor | ProActor;

/** The holder of a valid access token. `actor` is null until a role has been selected. */
export interface Caller {
  identityId: string;
  language: Language;
  actor: Actor | null;
}
