import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';
import { closePastOpportunities } from './opportunity-closing';
import { deleteOrphanedOpportunities } from './opportunity-erasure';

export const OPPORTUNITY_CRONTAB = [
  // Every UTC offset is a multiple of 15 minutes, so one run starts at each venue's midnight.
  '*/15 * * * * close_past_opportunities',
  '40 3 * * * delete_orphaned_opportunities',
];

export function createOpportunityTasks(context: AppContext): TaskList {
  return {
    close_past_opportunities: () => closePastOpportunities(context),
    delete_orphaned_opportunities: () => deleteOrphanedOpportunities(context.database),
  };
}
