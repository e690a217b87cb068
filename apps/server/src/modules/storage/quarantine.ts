import type { AppContext } from '../../context';
import { DAY_MS, getTimeMs } from '../../infrastructure/clock';
import type { FileCategory } from '../../infrastructure/file-store';
import {
  listQuarantineEntries,
  moveToQuarantine,
  removeFromQuarantine,
  restoreFromQuarantine,
} from '../../infrastructure/media-directory';
import { assertMediaDirectory } from './installation';
import { findMediaRecords, listDirectoryIds } from './media-records';

export const QUARANTINE_DURATION_MS = 30 * DAY_MS;

/** Moves back the directories whose rows exist again, as after the restore of a newer dump. */
export async function restoreQuarantinedDirectories(
  { config, database }: AppContext,
  category: FileCategory,
): Promise<void> {
  const entries = await listQuarantineEntries(config.mediaDirectory, category);
  const ids = entries.map((entry) => entry.id);
  const recordsById = await findMediaRecords(database, category, ids);
  for (const entry of entries) {
    // Clients choose video IDs, so a new upload must not receive the files of another video.
    if (recordsById.get(entry.id)?.hasFiles) {
      await restoreFromQuarantine(config.mediaDirectory, entry);
    }
  }
}

async function removeExpiredEntries(context: AppContext, category: FileCategory): Promise<void> {
  const { mediaDirectory } = context.config;
  const cutoffTimeMs = getTimeMs(context.clock) - QUARANTINE_DURATION_MS;
  for (const entry of await listQuarantineEntries(mediaDirectory, category)) {
    if (entry.quarantinedAtMs <= cutoffTimeMs) await removeFromQuarantine(mediaDirectory, entry);
  }
}

/**
 * A crash leaves directories that have no row, but so does the restore of an older dump, so they
 * are deleted only after `QUARANTINE_DURATION_MS`. A row must commit before its directory exists.
 */
export async function quarantineOrphanDirectories(
  context: AppContext,
  category: FileCategory,
): Promise<void> {
  await assertMediaDirectory(context);
  await restoreQuarantinedDirectories(context, category);
  await removeExpiredEntries(context, category);

  const ids = await listDirectoryIds(context, category);
  const recordsById = await findMediaRecords(context.database, category, ids);
  const orphanIds = ids.filter((id) => !recordsById.has(id));
  const quarantinedAtMs = getTimeMs(context.clock);
  for (const id of orphanIds) {
    await moveToQuarantine(context.config.mediaDirectory, { category, id, quarantinedAtMs });
  }
  if (orphanIds.length > 0) {
    context.logger.warn({ category, directoryCount: orphanIds.length }, 'directories quarantined');
  }
}
