import { idSchema } from '@lucarne/contracts';
import { sql } from 'kysely';

import type { AppContext } from '../../context';
import type { DB } from '../../database/schema.generated';
import type { FileCategory } from '../../infrastructure/file-store';

const BATCH_SIZE = 5000;

/**
 * Removes the directories of `category` that have no row in `table`, which a crash can leave.
 * A row must be committed before its directory is created.
 */
export async function removeOrphanDirectories(
  context: AppContext,
  category: FileCategory,
  table: keyof DB,
): Promise<void> {
  const directoryNames = await context.fileStore.listIds(category);
  const ids = directoryNames.filter((name) => idSchema.safeParse(name).success);

  for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
    const orphans = await sql<{ id: string }>`
      select id from unnest(${ids.slice(offset, offset + BATCH_SIZE)}::uuid[]) as directory (id)
      where not exists (select from ${sql.table(table)} as record where record.id = directory.id)
    `.execute(context.database);
    for (const { id } of orphans.rows) await context.fileStore.removeDirectory(category, id);
  }
}
