import { randomUUID } from 'node:crypto';

import {
  type CreateOpportunityInput,
  type Geo,
  type Opportunity,
  type OpportunityInput,
  opportunityInputSchema,
} from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { AppError, parseInput } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { getCity } from '../cities/cities.service';
import { recordOpportunityChanges } from './opportunity-changes';
import { getOpportunity } from './opportunity-detail';
import { lockOwnOpportunity, type StoredOpportunity } from './opportunity-lock';
import { assertPublishable } from './opportunity-publication';
import { reportScamOpportunity } from './opportunity-texts';
import { assertEventNotPast } from './venue-date';

/** To about 1 cm. PostgreSQL raises an underflow error on a distance from a subnormal value. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(7));
}

async function resolveColumns(database: Database, { geo, ...fields }: OpportunityInput) {
  const city = fields.cityId === null ? null : await getCity(database, fields.cityId);
  const coordinates = geo ?? city;
  return {
    ...fields,
    country: city?.country ?? fields.country,
    timeZone: city?.timeZone ?? null,
    lat: coordinates && roundCoordinate(coordinates.lat),
    lng: coordinates && roundCoordinate(coordinates.lng),
  };
}

/** A request with an existing `id` is a retry, possibly with edited fields. */
export async function createDraft(
  context: AppContext,
  club: ClubActor,
  { id: requestedId, ...input }: CreateOpportunityInput,
): Promise<Opportunity> {
  await consumeRateLimit(context, 'opportunityCreation', club.userId);
  const id = requestedId ?? randomUUID();
  const columns = await resolveColumns(context.database, input);
  const insertedRow = await context.database
    .insertInto('opportunities')
    .values({ ...columns, id, clubId: club.clubId, createdAt: getTimestamp(context.clock) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow === undefined) return updateOpportunity(context, club, id, input);
  return getOpportunity(context, club, id);
}

/** Closing only stops applications: until the event, its date or venue can still change. */
async function assertEditable(context: AppContext, stored: StoredOpportunity): Promise<void> {
  if (stored.status !== 'closed') return;
  if (stored.isCancelled) throw new AppError('opportunity_cancelled');
  await assertEventNotPast(context, stored);
}

/** Null when the venue has the coordinates of its city, or none. */
async function findMapPin(database: Database, stored: StoredOpportunity): Promise<Geo | null> {
  const { cityId, lat, lng } = stored;
  if (lat === null || lng === null) return null;
  const city = cityId === null ? null : await getCity(database, cityId);
  return lat === city?.lat && lng === city.lng ? null : { lat, lng };
}

/** A map pin belongs to its city, so another `cityId` without a `geo` removes it. */
async function mergeChanges(
  database: Database,
  stored: StoredOpportunity,
  changes: Partial<OpportunityInput>,
): Promise<OpportunityInput> {
  const fields = { ...stored, ...changes };
  const geo = fields.cityId === stored.cityId ? await findMapPin(database, stored) : null;
  return parseInput(opportunityInputSchema, { geo, ...fields });
}

export async function updateOpportunity(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  changes: Partial<OpportunityInput>,
): Promise<Opportunity> {
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const stored = await lockOwnOpportunity(database, club, opportunityId);
    await assertEditable(transactionContext, stored);

    const columns = await resolveColumns(database, await mergeChanges(database, stored, changes));
    if (stored.status !== 'draft') {
      await assertPublishable(transactionContext, columns, stored.deadline);
      await consumeRateLimit(transactionContext, 'editPerPublishedOpportunity', stored.id);
    }
    const updated = await database
      .updateTable('opportunities')
      .set(columns)
      .where('id', '=', opportunityId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordOpportunityChanges(transactionContext, club, stored, updated);
    if (stored.status !== 'draft') await reportScamOpportunity(transactionContext, club, updated);
  });
  return getOpportunity(context, club, opportunityId);
}

export async function deleteDraft(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
): Promise<void> {
  await runInTransaction(context, async ({ database }) => {
    const stored = await lockOwnOpportunity(database, club, opportunityId);
    if (stored.status !== 'draft') throw new AppError('opportunity_already_published');
    await database.deleteFrom('opportunities').where('id', '=', opportunityId).execute();
  });
}
