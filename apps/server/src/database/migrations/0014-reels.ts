import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter type video_failure_code add value 'segments_invalid';

    -- The parts of the uploaded file that make the video. Null means the whole file.
    alter table videos add column segments jsonb;

    -- processing_failed now means that the original is kept for a retry, and these have none.
    update videos set failure_code = 'file_corrupted' where failure_code = 'processing_failed';

    -- A player occupies at most one encoder for each resolution.
    update videos set lease_id = null, lease_expires_at = null where pending_resolution is not null;
    create unique index videos_one_encode_per_player on videos (profile_id, pending_resolution)
      where lease_id is not null and pending_resolution is not null;
  `.execute(database);
}
