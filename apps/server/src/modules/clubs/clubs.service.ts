import { type Club, type ClubInput, clubInputSchema } from '@lucarne/contracts';
import { normalizeSearchText } from '@lucarne/geo';

import type { Actor, ClubActor } from '../../access/actor';
import { createImageUrl } from '../../access/image-urls';
import { isUserVisible } from '../../access/user-visibility';
import { runInTransaction, type AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import { lockUsers } from '../../database/user-lock';
import { createNotFoundError, parseInput } from '../../errors';
import { getCity } from '../cities/cities.service';
import { lockOwnImage } from '../media/image-ownership';
import { hasSafetyWarning } from '../safety-warnings/scam-signals';
import { endVerificationAfterRename } from '../verification/verification.service';
import { getResponseRate } from './response-rate';

export async function getClub(context: AppContext, actor: Actor, clubId: string): Promise<Club> {
  const { lat, lng, ...club } = await context.database
    .selectFrom('clubs')
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .innerJoin('cities', 'cities.id', 'clubs.cityId')
    .selectAll('clubs')
    .select([
      `${getCityNameColumn(actor.language)} as city`,
      'users.isVerified',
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
    hasSafetyWarning: hasSafetyWarning(club.name, club.description),
    logoUrl: createImageUrl(context, actor, club.logoId, 'large'),
    responseRate: await getResponseRate(context, clubId),
  };
}

export async function saveClub(
  context: AppContext,
  club: ClubActor,
  changes: Partial<ClubInput>,
): Promise<Club> {
  await runInTransaction(context, async ({ database }) => {
    await lockUsers(database, [club.userId]);
    const stored = await database
      .selectFrom('clubs')
      .selectAll()
      .where('id', '=', club.clubId)
      .executeTakeFirstOrThrow(createNotFoundError);
    const input = parseInput(clubInputSchema, { ...stored, ...changes });
    const city = await getCity(database, input.cityId);
    await database
      .updateTable('users')
      .set({ clubSearchName: normalizeSearchText(input.name), clubCountry: city.country })
      .where('id', '=', club.userId)
      .execute();
    if (input.name !== stored.name)
      await endVerificationAfterRename({ ...context, database }, club.userId);
    await lockOwnImage(database, club.userId, input.logoId, 'logoId');
    await database.updateTable('clubs').set(input).where('id', '=', club.clubId).execute();
  });
  return getClub(context, club, club.clubId);
}
