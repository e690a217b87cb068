import type { Language } from '@lucarne/contracts';
import { sql } from 'kysely';

import type { Database } from '../database/client';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker reads payload types from this namespace.
  namespace GraphileWorker {
    interface Tasks {
      create_360p_rendition: { videoId: string };
      create_720p_rendition: { videoId: string };
      create_export: { requestId: string };
      delete_expired_auth_rows: object;
      notify_opportunity_alerts: { opportunityId: string };
      purge_user: { userId: string };
      send_confirmation_email: { confirmationId: string; language: Language };
      send_password_reset_email: { identityId: string; language: Language };
      send_support_email: { subject: string; pagePath: string };
    }
  }
}

interface JobOptions {
  /** A pending job with the same key is replaced, and keeps its position in the queue. */
  jobKey?: string;
  /** Lower values run first. The default is 0. */
  priority?: number;
  maxAttempts?: number;
}

export interface JobQueue {
  /** When `database` is a transaction, the job commits with it. */
  addJob<Name extends keyof GraphileWorker.Tasks>(
    database: Database,
    name: Name,
    payload: GraphileWorker.Tasks[Name],
    options?: JobOptions,
  ): Promise<void>;
}

export const graphileJobQueue: JobQueue = {
  async addJob(database, name, payload, options = {}) {
    await sql`
      select graphile_worker.add_job(
        identifier => ${name},
        payload => ${JSON.stringify(payload)}::json,
        job_key => ${options.jobKey ?? null},
        job_key_mode => 'preserve_run_at',
        priority => ${options.priority ?? null},
        max_attempts => ${options.maxAttempts ?? null}
      )
    `.execute(database);
  },
};
