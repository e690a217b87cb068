import { idSchema } from '@lucarne/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import type { FileCategory } from '../../infrastructure/file-store';

interface MediaRecord {
  id: string;
  /** False for a record that owns its directory but need not have one, such as a new upload. */
  hasFiles: boolean;
}

/** The rows that own the directories of each category. */
const RECORD_QUERIES: Record<FileCategory, RawBuilder<MediaRecord>> = {
  images: sql`select id, true as has_files from images`,
  videos: sql`
    select id, status <> 'failed' and (status <> 'uploading' or upload_offset > 0) as has_files
    from videos
  `,
  exports: sql`select id, status = 'done' as has_files from deletion_requests`,
  evidence: sql`
    select evidence_media_id as id, true as has_files from reports where evidence_media_id is not null
  `,
};

export const FILE_CATEGORIES = Object.keys(RECORD_QUERIES) as FileCategory[];

const BATCH_SIZE = 5000;

/** Omits the entries that Lucarne did not create, such as `lost+found`. */
export async function listDirectoryIds(
  context: AppContext,
  category: FileCategory,
): Promise<string[]> {
  const names = await context.fileStore.listIds(category);
  return names.filter((name) => idSchema.safeParse(name).success);
}

export async function findMediaRecords(
  database: Database,
  category: FileCategory,
  ids: string[],
): Promise<Map<string, MediaRecord>> {
  const recordsById = new Map<string, MediaRecord>();
  for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
    const { rows } = await sql<MediaRecord>`
      select * from (${RECORD_QUERIES[category]}) as records
      where id = any(${ids.slice(offset, offset + BATCH_SIZE)}::uuid[])
    `.execute(database);
    for (const record of rows) recordsById.set(record.id, record);
  }
  return recordsById;
}

export async function hasRecordWithFiles(
  database: Database,
  category: FileCategory,
): Promise<boolean> {
  const { rows } = await sql`
    select id from (${RECORD_QUERIES[category]}) as records where has_files limit 1
  `.execute(database);
  return rows.length > 0;
}
