import {
  ADULT_AGE,
  CONSENT_AGE,
  getLatestBirthDate,
  type ContactRefusalReason,
  type Role,
} from '@lucarne/contracts';
import { expressionBuilder, sql, type AliasableExpression, type Expression } from 'kysely';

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

/** A scalar subquery, because PostgreSQL can plan EXISTS as a scan of every profile. */
function matchesProfile(profileId: string | Expression<string>, condition: Condition): Condition {
  return sql`(select ${condition} from player_profiles where player_profiles.id = ${profileId})`;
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
  const isOldEnough = eb.or([
    userHasMinorAccess,
    hasMinimumAge(MINIMUM_AGES[permission], currentDate),
  ]);
  return matchesProfile(viewer.profileId, eb.and([meetsConsentRule(currentDate), isOldEnough]));
}

/**
 * False when `viewer` must not learn that the player of `profileId` exists. A player who is hidden
 * for any other reason leaves an anonymous row, such as an application.
 */
export function mayKnowOfPlayer(
  viewer: UserViewer,
  profileId: Expression<string>,
  currentDate: string,
): Condition {
  if (viewer.role === 'player' || hasMinorAccess(viewer)) return eb.lit(true);
  return matchesProfile(profileId, meetsAgeRule(viewer, 'see', currentDate));
}

/** Why `viewer` and the `users` row cannot be in contact, or null. Joins as in `meetsPairAgeRule`. */
export function selectContactRefusal(
  viewer: UserViewer,
  currentDate: string,
): AliasableExpression<ContactRefusalReason | null> {
  const isAgentInvolved = viewer.role === 'agent' ? eb.lit(true) : eb('users.role', '=', 'agent');
  const refusal = eb
    .case()
    .when(meetsPairAgeRule(viewer, 'contact', currentDate))
    .then(null);
  if (viewer.role !== 'player') {
    return refusal
      .when(isAgentInvolved)
      .then('connection_not_allowed' as const)
      .else('verification_required' as const)
      .end();
  }
  return refusal
    .when(matchesProfile(viewer.profileId, eb('playerProfiles.birthDate', 'is', null)))
    .then('profile_incomplete' as const)
    .when(eb.not(matchesProfile(viewer.profileId, meetsConsentRule(currentDate))))
    .then('guardian_consent_required' as const)
    .when(isAgentInvolved)
    .then('connection_not_allowed' as const)
    .else('professional_not_verified' as const)
    .end();
}
