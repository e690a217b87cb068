import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';

export const AUTH_CRONTAB: string[] = [];

export function createAuthTasks(_context: AppContext): TaskList {
  return {};
}
