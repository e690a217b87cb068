import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';

export const OPPORTUNITY_CRONTAB: string[] = [];

export function createOpportunityTasks(_context: AppContext): TaskList {
  return {};
}
