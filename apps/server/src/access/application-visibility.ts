import { expressionBuilder, sql } from 'kysely';

import type { Database } from '../database/client';
import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { meetsConsentRule, meetsPairAgeRule } from './age-rules';
import { isPlayerVisible } from './player-visibility';
import { isUserVisible } from './user-visibility';
import type { UserViewer } from './viewer';

const eb = expressionBuilder<DB, 'announcements' | 'applications' | 'opportunities' | 'users'>();

/**
 * Why `player` cannot apply to a club, or null. The query must join the player's saved
 * `playerProfiles` row and the club's `users` row.
 */
export function selectApplicationRefusal(player: UserViewer, currentDate: string) {
  return eb
    .case()
    .when(meetsPairAgeRule(player, 'see', currentDate))
    .then(null)
    .when(meetsConsentRule(currentDate))
    .then('club_not_verified' as const)
    .else('guardian_consent_required' as const)
    .end();
}

/** The profile of the `applications` row's player. It is empty when `viewer` cannot see them. */
export function selectVisibleApplicant(viewer: UserViewer, currentDate: string) {
  return eb
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .whereRef('playerProfiles.id', '=', 'applications.playerProfileId')
    .where(isPlayerVisible(viewer, currentDate));
}

/**
 * Whether `viewer` reads the notes and announcements of their `applications` row. The query must
 * join its opportunity.
 */
export function isApplicationTextVisible(viewer: UserViewer, currentDate: string): Condition {
  const otherParty =
    viewer.role === 'player'
      ? eb
          .selectFrom('clubs')
          .innerJoin('users', 'users.id', 'clubs.ownerUserId')
          .select('users.id')
          .whereRef('clubs.id', '=', 'opportunities.clubId')
          .where(isUserVisible(viewer.userId))
          .where(meetsPairAgeRule(viewer, 'see', currentDate))
      : selectVisibleApplicant(viewer, currentDate).select('users.id');
  return sql`${otherParty} is not null`;
}

/**
 * An announcement to selected players is a private message. The query must join the `users` row of
 * its author.
 */
export function isAnnouncementVisible(viewer: UserViewer, currentDate: string): Condition {
  if (viewer.role !== 'player') return eb('users.id', '=', viewer.userId);
  return eb.and([
    isUserVisible(viewer.userId),
    meetsPairAgeRule(viewer, 'see', currentDate),
    eb.or([
      eb.ref('announcements.isForEveryone'),
      meetsPairAgeRule(viewer, 'contact', currentDate),
    ]),
  ]);
}

/**
 * The announcements addressed to each `applications` row. One to everyone also concerns a player who
 * was accepted after it.
 */
export function selectAddressedAnnouncements(database: Database) {
  return database
    .selectFrom('announcements')
    .innerJoin('applications', 'applications.opportunityId', 'announcements.opportunityId')
    .leftJoin('announcementRecipients', (join) =>
      join
        .onRef('announcementRecipients.announcementId', '=', 'announcements.id')
        .onRef('announcementRecipients.applicationId', '=', 'applications.id'),
    )
    .where((row) =>
      row.or([
        row('announcementRecipients.applicationId', 'is not', null),
        row.and({ 'announcements.isForEveryone': true, 'applications.status': 'accepted' }),
      ]),
    );
}
