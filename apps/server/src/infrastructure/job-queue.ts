import { sql } from 'kysely';

import type { Database } from '../database/client';

export interface JobOptions {
  /** A pending job with the same key is replaced. */
  jobKey?: string;
  /** Lower values run first. The default is 0. */
  priority?: number;
  maxAttempts?: number;
}

export interface JobQueue {
  /**
   * When `database` is a transaction, the job commits with it. Each `*.jobs.ts` file declares its
   * payloads in `GraphileWorker.Tasks`.
   */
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
        priority => ${options.priority ?? null},
        max_attempts => ${options.maxAttempts ?? null}
      )
    `.execute(database);
  },
};
