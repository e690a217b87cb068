import type { Page, PageQuery, ShortlistItem, ShortlistItemInput } from '@lucarne/contracts';
import type { InferResult } from 'kysely';

import type { Actor } from '../../access/actor';
import { isPlayerVisible } from '../../access/player-visibility';
import { runInTransaction, type AppContext } from '../../context';
import { createPage, mapPage, paginateByRecency } from '../../database/pagination';
import { AppError, createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { createPlayerSummary, selectPlayerSummary } from '../players/player-summary';

interface ItemKey {
  shortlistId: string;
  /** The player's profile ID. One more random ID per row would add a tenth to a compressed page. */
  itemId: string;
}

function selectOwnShortlistId(context: AppContext, actor: Actor, shortlistId: string) {
  return context.database
    .selectFrom('shortlists')
    .select('shortlists.id')
    .where('shortlists.id', '=', shortlistId)
    .where('shortlists.ownerUserId', '=', actor.userId);
}

function selectItems(context: AppContext, actor: Actor, shortlistId: string) {
  return context.database
    .selectFrom('shortlistItems')
    .selectAll()
    .select('playerProfileId as id')
    .select((eb) =>
      eb
        .selectFrom('playerProfiles')
        .innerJoin('users', 'users.id', 'playerProfiles.userId')
        .select(selectPlayerSummary(actor.language).as('summary'))
        .whereRef('playerProfiles.id', '=', 'shortlistItems.playerProfileId')
        .where(isPlayerVisible(actor, getCurrentDate(context.clock)))
        .as('player'),
    )
    .where('shortlistId', '=', selectOwnShortlistId(context, actor, shortlistId));
}

type ItemRow = InferResult<ReturnType<typeof selectItems>>[number];

function mapShortlistItem(context: AppContext, actor: Actor, row: ItemRow): ShortlistItem {
  return { ...row, player: row.player && createPlayerSummary(context, actor, row.player) };
}

async function getPlayerItem(
  context: AppContext,
  actor: Actor,
  shortlistId: string,
  playerProfileId: string,
): Promise<ShortlistItem> {
  const row = await selectItems(context, actor, shortlistId)
    .where('playerProfileId', '=', playerProfileId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return mapShortlistItem(context, actor, row);
}

export async function listShortlistItems(
  context: AppContext,
  actor: Actor,
  shortlistId: string,
  query: PageQuery,
): Promise<Page<ShortlistItem>> {
  await selectOwnShortlistId(context, actor, shortlistId).executeTakeFirstOrThrow(
    createNotFoundError,
  );
  const rows = await selectItems(context, actor, shortlistId)
    .$call(paginateByRecency('addedAt', 'playerProfileId', query))
    .execute();
  const page = createPage(rows, query.limit, (row) => [row.addedAt, row.id]);
  return mapPage(page, (row) => mapShortlistItem(context, actor, row));
}

/** `context.database` must be a transaction. Returns false when the list holds the player already. */
export async function insertShortlistItem(
  context: AppContext,
  actor: Actor,
  shortlistId: string,
  input: ShortlistItemInput,
): Promise<boolean> {
  await selectOwnShortlistId(context, actor, shortlistId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createNotFoundError);
  await context.database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select('playerProfiles.id')
    .where('playerProfiles.id', '=', input.playerProfileId)
    .where(isPlayerVisible(actor, getCurrentDate(context.clock)))
    .forKeyShare('users')
    .executeTakeFirstOrThrow(() => new AppError('profile_unavailable'));

  const insertedRow = await context.database
    .insertInto('shortlistItems')
    .values({ ...input, shortlistId, addedAt: getTimestamp(context.clock) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('playerProfileId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function addShortlistItem(
  context: AppContext,
  actor: Actor,
  shortlistId: string,
  input: ShortlistItemInput,
): Promise<{ item: ShortlistItem; isNew: boolean }> {
  await consumeRateLimit(context, 'shortlistItem', actor.userId);
  const isNew = await runInTransaction(context, (transactionContext) =>
    insertShortlistItem(transactionContext, actor, shortlistId, input),
  );
  return { item: await getPlayerItem(context, actor, shortlistId, input.playerProfileId), isNew };
}

export async function updateShortlistNote(
  context: AppContext,
  actor: Actor,
  { shortlistId, itemId }: ItemKey,
  note: string | null,
): Promise<ShortlistItem> {
  const { playerProfileId } = await context.database
    .updateTable('shortlistItems')
    .set({ note })
    .where('playerProfileId', '=', itemId)
    .where('shortlistId', '=', selectOwnShortlistId(context, actor, shortlistId))
    .returning('playerProfileId')
    .executeTakeFirstOrThrow(createNotFoundError);
  return getPlayerItem(context, actor, shortlistId, playerProfileId);
}

export async function removeShortlistItem(
  context: AppContext,
  actor: Actor,
  { shortlistId, itemId }: ItemKey,
): Promise<void> {
  await context.database
    .deleteFrom('shortlistItems')
    .where('playerProfileId', '=', itemId)
    .where('shortlistId', '=', selectOwnShortlistId(context, actor, shortlistId))
    .returning('playerProfileId')
    .executeTakeFirstOrThrow(createNotFoundError);
}
