import type { UserSummary } from '@lucarne/contracts';
import { expressionBuilder, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { AppContext } from '../context';
import { getCityNameColumn } from '../database/city-names';
import type { Database } from '../database/client';
import type { DB } from '../database/schema.generated';
import { getCurrentDate } from '../infrastructure/clock';
import type { Actor } from './actor';
import { createImageUrl } from './image-urls';
import { isPlayerVisible } from './player-visibility';

type UserSummaryRow = Omit<UserSummary, 'photoUrl'> & { photoId: string | null };

const eb = expressionBuilder<DB, 'users' | 'playerProfiles' | 'proProfiles' | 'clubs' | 'cities'>();

/** `users`, joined to the profile of whichever role each has. `cities` is a club's own city. */
export function selectUsersWithProfiles(database: Database) {
  return database
    .selectFrom('users')
    .leftJoin('playerProfiles', 'playerProfiles.userId', 'users.id')
    .leftJoin('proProfiles', 'proProfiles.userId', 'users.id')
    .leftJoin('clubs', 'clubs.ownerUserId', 'users.id')
    .leftJoin('cities', (join) =>
      join.on('cities.id', '=', eb.fn.coalesce('clubs.cityId', 'users.cityId')),
    );
}

/** A club appears under the club's name, not its account holder's. */
export function selectPublicName() {
  return eb.fn.coalesce('clubs.name', 'users.displayName');
}

/** One JSON column of `selectUsersWithProfiles`, for `createUserSummary`. */
export function selectUserSummary(context: AppContext, actor: Actor): RawBuilder<UserSummaryRow> {
  const visiblePlayerCase = eb.case().when(isPlayerVisible(actor, getCurrentDate(context.clock)));
  return jsonBuildObject({
    id: eb.ref('users.id'),
    role: eb.ref('users.role'),
    displayName: selectPublicName(),
    isVerified: eb.ref('users.isVerified'),
    country: eb.ref('cities.country'),
    city: eb
      .case()
      .when('users.role', '!=', 'player')
      .then(eb.ref(getCityNameColumn(actor.language)))
      .end(),
    level: eb.ref('clubs.level'),
    photoId: visiblePlayerCase
      .then(eb.ref('playerProfiles.photoId'))
      .else(eb.ref('clubs.logoId'))
      .end(),
    organisation: eb.ref('proProfiles.organisation'),
    clubId: eb.ref('clubs.id'),
    playerProfileId: visiblePlayerCase.then(eb.ref('playerProfiles.id')).end(),
  });
}

export function createUserSummary(
  context: AppContext,
  actor: Actor,
  { photoId, ...user }: UserSummaryRow,
): UserSummary {
  return { ...user, photoUrl: createImageUrl(context, actor, photoId, 'small') };
}
