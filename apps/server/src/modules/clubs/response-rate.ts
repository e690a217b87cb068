import { sql } from 'kysely';

import type { AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';

const MIN_APPLICATION_COUNT = 10;

/** The share of applications to recently closed opportunities that were accepted or rejected. */
export async function getResponseRate(context: AppContext, clubId: string): Promise<number | null> {
  const periodStart = sql<string>`${getTimestamp(context.clock)}::timestamptz - interval '12 months'`;
  const { applicationCount, answeredCount } = await context.database
    .selectFrom('opportunities')
    .innerJoin('applications', 'applications.opportunityId', 'opportunities.id')
    .select(({ fn }) => [
      fn.countAll<number>().as('applicationCount'),
      fn
        .countAll<number>()
        .filterWhere('applications.status', 'in', ['accepted', 'rejected'])
        .as('answeredCount'),
    ])
    .where('opportunities.clubId', '=', clubId)
    .where('opportunities.closedAt', '>=', periodStart)
    .where('opportunities.isCancelled', '=', false)
    .where('applications.status', '!=', 'withdrawn')
    .executeTakeFirstOrThrow();
  return applicationCount < MIN_APPLICATION_COUNT ? null : answeredCount / applicationCount;
}
