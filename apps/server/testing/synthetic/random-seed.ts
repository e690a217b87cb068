import { sql } from 'kysely';

import type { AppContext } from '../../src/context';
import type { Database } from '../../src/database/client';

/** Runs `insertRows` in a transaction whose `random()` sequence depends only on `seed`. */
export function runWithRandomSeed(
  context: AppContext,
  seed: number,
  insertRows: (transaction: Database) => Promise<void>,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await sql`set local work_mem = '256MB'`.execute(transaction);
    // setseed accepts only values from -1 to 1.
    await sql`select setseed(${Math.sin(seed)})`.execute(transaction);
    await insertRows(transaction);
  });
}
