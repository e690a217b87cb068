import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type video_status as enum ('uploading', 'processing', 'ready', 'failed');
    create type video_resolution as enum ('720p', '360p');
    create type video_failure_code as enum (
      'duration_exceeded',
      'format_unsupported',
      'file_corrupted',
      'upload_expired',
      'processing_failed'
    );

    create table videos (
      id uuid primary key,
      profile_id uuid not null references player_profiles on delete cascade,
      sort_index integer not null default 0,
      title text not null,
      shirt_number smallint,
      description text,
      match_date date,
      status video_status not null default 'uploading',
      failure_code video_failure_code,
      duration_sec smallint,
      size_bytes integer not null,
      -- The length of the file prefix that has been flushed to disk.
      upload_offset integer not null default 0,
      upload_expires_at timestamptz(3),
      -- The rendition that the worker produces next, and its attempts at that rendition.
      pending_resolution video_resolution,
      attempt_count smallint not null default 0,
      -- The request or job that may write the video's files.
      lease_id uuid,
      lease_expires_at timestamptz(3),
      created_at timestamptz(3) not null,
      check (upload_offset between 0 and size_bytes)
    );
    create index on videos (profile_id, status);
    create index on videos (upload_expires_at) where status = 'uploading';
    create index on videos (created_at) where pending_resolution is not null;

    create table video_renditions (
      video_id uuid not null references videos on delete cascade,
      resolution video_resolution not null,
      size_bytes integer not null,
      primary key (video_id, resolution)
    );
  `.execute(database);
}
