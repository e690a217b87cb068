import { randomUUID } from 'node:crypto';

import { expressionBuilder, type Selectable, type Updateable } from 'kysely';
import pg from 'pg';

import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import type { Condition } from '../../database/filters';
import type { DB, Videos } from '../../database/schema.generated';
import { getTimestamp, type Clock } from '../../infrastructure/clock';

/** How long a video stays locked after the process that holds its lease is killed. */
export const LEASE_DURATION_MS = 10_000;
const RENEWAL_INTERVAL_MS = 2000;

/** The video has another lease holder, waits for its player's other encode, or no longer exists. */
export class LeaseUnavailableError extends Error {
  constructor(videoId: string) {
    super(`The lease on video ${videoId} is unavailable`);
  }
}

/** Both methods throw `LeaseUnavailableError`, and change nothing, once the lease is lost. */
export interface VideoLease {
  id: string;
  /** The row when the lease was acquired. */
  video: Selectable<Videos>;
  /** Aborts when the lease is lost. */
  signal: AbortSignal;
  updateVideo(changes: Updateable<Videos>): Promise<void>;
  updateVideoAndRelease(database: Database, changes: Updateable<Videos>): Promise<void>;
}

const NO_LEASE = { leaseId: null, leaseExpiresAt: null };

export function isLeaseAvailable(clock: Clock): Condition {
  const eb = expressionBuilder<DB, 'videos'>();
  return eb('leaseId', 'is', null).or('leaseExpiresAt', '<=', getTimestamp(clock));
}

function updateLeasedVideo(database: Database, videoId: string, leaseId: string) {
  return database.updateTable('videos').where('id', '=', videoId).where('leaseId', '=', leaseId);
}

async function acquireLease(context: AppContext, videoId: string): Promise<VideoLease> {
  const id = randomUUID();
  const getExpiry = () => getTimestamp(context.clock, LEASE_DURATION_MS);
  const video = await context.database
    .updateTable('videos')
    .set({ leaseId: id, leaseExpiresAt: getExpiry() })
    .where('id', '=', videoId)
    .where(isLeaseAvailable(context.clock))
    .returningAll()
    .executeTakeFirstOrThrow(() => new LeaseUnavailableError(videoId))
    .catch((error: unknown) => {
      const isPlayerEncoding =
        error instanceof pg.DatabaseError && error.constraint === 'videos_one_encode_per_player';
      throw isPlayerEncoding ? new LeaseUnavailableError(videoId) : error;
    });

  const controller = new AbortController();
  async function applyChanges(database: Database, changes: Updateable<Videos>): Promise<void> {
    const result = await updateLeasedVideo(database, videoId, id).set(changes).executeTakeFirst();
    if (result.numUpdatedRows === 0n) controller.abort(new LeaseUnavailableError(videoId));
    controller.signal.throwIfAborted();
  }

  return {
    id,
    video,
    signal: controller.signal,
    updateVideo: (changes) =>
      applyChanges(context.database, { ...changes, leaseExpiresAt: getExpiry() }),
    updateVideoAndRelease: (database, changes) =>
      applyChanges(database, { ...changes, ...NO_LEASE }),
  };
}

async function isVideoDeleted(database: Database, videoId: string): Promise<boolean> {
  const rows = await database.selectFrom('videos').select('id').where('id', '=', videoId).execute();
  return rows.length === 0;
}

/**
 * Gives `operation` exclusive access to a video's files across all processes. Unlike a row lock, a
 * lease holds no database connection. A successful `operation` releases it with its last update.
 */
export async function runWithVideoLease<Result>(
  context: AppContext,
  videoId: string,
  operation: (lease: VideoLease) => Promise<Result>,
): Promise<Result> {
  const lease = await acquireLease(context, videoId);
  const renewalTimer = setInterval(() => {
    lease.updateVideo({}).catch((error: unknown) => {
      if (!lease.signal.aborted) context.logger.warn({ err: error, videoId }, 'lease not renewed');
    });
  }, RENEWAL_INTERVAL_MS);

  try {
    return await operation(lease);
  } catch (error) {
    await updateLeasedVideo(context.database, videoId, lease.id).set(NO_LEASE).execute();
    if (!(await isVideoDeleted(context.database, videoId))) throw error;
    // `operation` may have created files after the deletion removed the directory.
    await context.fileStore.removeDirectory('videos', videoId);
    throw new LeaseUnavailableError(videoId);
  } finally {
    clearInterval(renewalTimer);
  }
}
