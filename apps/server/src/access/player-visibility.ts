import { expressionBuilder } from 'kysely';

import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { meetsAgeRule, meetsConsentRule } from './age-rules';
import { isUserActive, isUserVisible } from './user-visibility';
import type { UserViewer, Viewer } from './viewer';

const eb = expressionBuilder<DB, 'playerProfiles' | 'users'>();

const isPublic = eb('playerProfiles.visibility', '=', 'public');

function hasApplicationToClub(clubId: string): Condition {
  return eb.exists(
    eb
      .selectFrom('applications')
      .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
      .select('applications.id')
      .whereRef('applications.playerProfileId', '=', 'playerProfiles.id')
      .where('applications.status', '!=', 'withdrawn')
      .where('opportunities.clubId', '=', clubId),
  );
}

/**
 * Decides whether `viewer` may see a player, for every query and media URL that exposes one.
 * The query must join `playerProfiles` to that player's `users` row.
 */
export function isPlayerVisible(viewer: Viewer, currentDate: string): Condition {
  if ('shareToken' in viewer) {
    const hasShareToken = eb('playerProfiles.shareToken', '=', viewer.shareToken);
    const { signedInUser } = viewer;
    const isAccountVisible = signedInUser ? isUserVisible(signedInUser.userId) : isUserActive();
    return eb.and([hasShareToken, isAccountVisible, meetsConsentRule(currentDate), isPublic]);
  }

  return eb.and([
    isUserVisible(viewer.userId),
    meetsAgeRule(viewer, 'see', currentDate),
    viewer.role === 'club' ? isPublic.or(hasApplicationToClub(viewer.clubId)) : isPublic,
  ]);
}

/** As `isPlayerVisible`, except that a hidden applicant is not listed for the club either. */
export function isPlayerSearchable(viewer: UserViewer, currentDate: string): Condition {
  return eb.and([isUserVisible(viewer.userId), meetsAgeRule(viewer, 'see', currentDate), isPublic]);
}
