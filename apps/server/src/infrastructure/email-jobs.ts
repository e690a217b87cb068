import { sql } from 'kysely';

import type { Database } from '../database/client';

const EMAIL_TASK_PATTERN = /^send_.+_email$/;

export const EMAIL_CRONTAB = ['* * * * * recover_email_jobs ?max=1'];

/** A task that sends an email must be named `send_<subject>_email`. */
export function isEmailTask(taskName: string): boolean {
  return EMAIL_TASK_PATTERN.test(taskName);
}

/**
 * graphile-worker keeps the job of a killed worker locked for 4 hours. A delivery normally ends
 * within a minute; if its worker is alive after all, the email is sent twice.
 */
export async function recoverEmailJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
    where task_identifier ~ ${EMAIL_TASK_PATTERN.source} and locked_at < now() - interval '1 minute'
  `.execute(database);
}
