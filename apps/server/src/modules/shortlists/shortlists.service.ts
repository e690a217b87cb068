import { randomUUID } from 'node:crypto';

import type { CreateShortlistInput, Page, Shortlist, ShortlistQuery } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { createPage, paginateByRecency } from '../../database/pagination';
import { createNotFoundError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { insertShortlistItem } from './shortlist-items.service';

function selectOwnShortlists(database: Database, actor: Actor, playerProfileId?: string) {
  return database
    .selectFrom('shortlists')
    .selectAll()
    .select((eb) => {
      const items = eb.selectFrom('shortlistItems').whereRef('shortlistId', '=', 'shortlists.id');
      return [
        items.select(eb.fn.countAll<number>().as('count')).$asScalar().$notNull().as('itemCount'),
        items
          .select('shortlistItems.playerProfileId')
          .where('playerProfileId', '=', playerProfileId ?? null)
          .as('playerItemId'),
      ];
    })
    .where('ownerUserId', '=', actor.userId);
}

export async function listShortlists(
  context: AppContext,
  actor: Actor,
  query: ShortlistQuery,
): Promise<Page<Shortlist>> {
  const rows = await selectOwnShortlists(context.database, actor, query.playerProfileId)
    .$call(paginateByRecency('createdAt', 'id', query))
    .execute();
  return createPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}

export function getShortlist(
  context: AppContext,
  actor: Actor,
  shortlistId: string,
): Promise<Shortlist> {
  return selectOwnShortlists(context.database, actor)
    .where('id', '=', shortlistId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** A request with an existing `id` is a retry, and changes nothing. */
export async function createShortlist(
  context: AppContext,
  actor: Actor,
  { id, name, playerProfileId }: CreateShortlistInput,
): Promise<Shortlist> {
  const shortlistId = id ?? randomUUID();
  await runInTransaction(context, async (transactionContext) => {
    await consumeRateLimit(transactionContext, 'shortlistCreation', actor.userId);
    const createdAt = getTimestamp(context.clock);
    const insertedRow = await transactionContext.database
      .insertInto('shortlists')
      .values({ id: shortlistId, ownerUserId: actor.userId, name, createdAt })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow !== undefined && playerProfileId !== null) {
      const item = { playerProfileId, note: null };
      await insertShortlistItem(transactionContext, actor, shortlistId, item);
    }
  });
  return getShortlist(context, actor, shortlistId);
}

export async function renameShortlist(
  context: AppContext,
  actor: Actor,
  shortlistId: string,
  name: string,
): Promise<Shortlist> {
  await context.database
    .updateTable('shortlists')
    .set({ name })
    .where('id', '=', shortlistId)
    .where('ownerUserId', '=', actor.userId)
    .execute();
  return getShortlist(context, actor, shortlistId);
}

export async function deleteShortlist(
  context: AppContext,
  actor: Actor,
  shortlistId: string,
): Promise<void> {
  await context.database
    .deleteFrom('shortlists')
    .where('id', '=', shortlistId)
    .where('ownerUserId', '=', actor.userId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
