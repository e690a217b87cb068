import { ADULT_AGE, CONSENT_AGE, getLatestBirthDate, type Role } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import type { UserViewer } from './viewer';

/** The age from which anyone may see a player (and receive an application), or contact them. */
const MINIMUM_AGES = { see: CONSENT_AGE, contact: ADULT_AGE };
export type Permission = keyof typeof MINIMUM_AGES;

/**
 * Once verified, these roles see and contact younger players too. Agents are excluded by article 13
 * of the FIFA Football Agent Regulations.
 */
const MINOR_ACCESS_ROLES: Role[] = ['club', 'scout'];

const eb = expressionBuilder<DB, 'playerProfiles' | 'users'>();

export function hasMinorAccess(viewer: UserViewer): boolean {
  return viewer.isVerified && MINOR_ACCESS_ROLES.includes(viewer.role);
}

function hasMinimumAge(age: number, currentDate: string): Condition {
  return eb('playerProfiles.birthDate', '<=', getLatestBirthDate(age, currentDate));
}

/** False for an unsaved profile, which has neither a birth date nor a consent. */
export function meetsConsentRule(currentDate: string): Condition {
  return eb.or([
    hasMinimumAge(CONSENT_AGE, currentDate),
    eb('playerProfiles.guardianConsentedAt', 'is not', null),
  ]);
}

/** The age and consent of the `playerProfiles` row give `viewer` this `permission`. */
export function meetsAgeRule(
  viewer: UserViewer,
  permission: Permission,
  currentDate: string,
): Condition {
  return hasMinorAccess(viewer)
    ? meetsConsentRule(currentDate)
    : hasMinimumAge(MINIMUM_AGES[permission], currentDate);
}

/**
 * `meetsAgeRule` between `viewer` and the `users` row, whichever of them is the player. It is true
 * for two professionals. A professional's query must left join that user's `playerProfiles` row.
 */
export function meetsPairAgeRule(
  viewer: UserViewer,
  permission: Permission,
  currentDate: string,
): Condition {
  if (viewer.role !== 'player') {
    return eb('users.role', '!=', 'player').or(meetsAgeRule(viewer, permission, currentDate));
  }
  const userHasMinorAccess = eb('users.role', 'in', MINOR_ACCESS_ROLES).and(
    eb.ref('users.isVerified'),
  );
  // Inside the subquery, `playerProfiles` is the viewer's own profile.
  return eb.exists(
    eb
      .selectFrom('playerProfiles')
      .select('playerProfiles.id')
      .where('playerProfiles.id', '=', viewer.profileId)
      .where(meetsConsentRule(currentDate))
      .where(eb.or([userHasMinorAccess, hasMinimumAge(MINIMUM_AGES[permission], currentDate)])),
  );
}
