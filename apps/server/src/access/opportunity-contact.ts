import { expressionBuilder } from 'kysely';

import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { meetsPairAgeRule } from './age-rules';
import type { UserViewer } from './viewer';

const eb = expressionBuilder<DB, 'opportunities' | 'users'>();

function isContactVisible(viewer: UserViewer, currentDate: string): Condition {
  if (viewer.role !== 'player') return eb('users.id', '=', viewer.userId);
  const isAccepted = eb.exists(
    eb
      .selectFrom('applications')
      .select('applications.id')
      .whereRef('applications.opportunityId', '=', 'opportunities.id')
      .where('applications.playerProfileId', '=', viewer.profileId)
      .where('applications.status', '=', 'accepted'),
  );
  return isAccepted.and(meetsPairAgeRule(viewer, 'contact', currentDate));
}

/**
 * `contactName` and `contactPhone`, for the club and the accepted players whom it may contact.
 * The query must join `opportunities` to the `users` row of the club.
 */
export function selectVisibleContact(viewer: UserViewer, currentDate: string) {
  const whenVisible = eb.case().when(isContactVisible(viewer, currentDate));
  return [
    whenVisible.then(eb.ref('opportunities.contactName')).end().as('contactName'),
    whenVisible.then(eb.ref('opportunities.contactPhone')).end().as('contactPhone'),
  ] as const;
}
