import type { Club, ClubInput } from '@lucarne/contracts';
import { normalizeSearchText } from '@lucarne/geo';

import type { Actor, ClubActor } from '../../access/actor';
import { createImageUrl } from '../../access/image-urls';
import { isUserVisible } from '../../access/user-visibility';
import { runInTransaction, type AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getCity, getCityNameColumn } from '../cities/cities.service';
import { lockOwnImage } from '../media/image-ownership';
import { getResponseRate } from './response-rate';

export async function getClub(context: AppContext, actor: Actor, clubId: string): Promise<Club> {
  const { lat, lng, ...club } = await context.database
    .selectFrom('clubs')
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .innerJoin('cities', 'cities.id', 'clubs.cityId')
    .selectAll('clubs')
    .select([
      `${getCityNameColumn(actor.language)} as city`,
      'cities.country',
      'cities.lat',
      'cities.lng',
    ])
    .where('clubs.id', '=', clubId)
    .where(isUserVisible(actor.userId))
    .executeTakeFirstOrThrow(createNotFoundError);

  return {
    ...club,
    geo: { lat, lng },
    logoUrl: createImageUrl(context, actor, club.logoId, 'large'),
    responseRate: await getResponseRate(context, clubId),
  };
}

export async function saveClub(
  context: AppContext,
  club: ClubActor,
  input: ClubInput,
): Promise<Club> {
  const city = await getCity(context.database, input.cityId);
  await runInTransaction(context, async ({ database }) => {
    await database
      .updateTable('users')
      .set({ clubSearchName: normalizeSearchText(input.name), clubCountry: city.country })
      .where('id', '=', club.userId)
      .execute();
    await lockOwnImage(database, club.userId, input.logoId, 'logoId');
    await database.updateTable('clubs').set(input).where('id', '=', club.clubId).execute();
  });
  return getClub(context, club, club.clubId);
}
