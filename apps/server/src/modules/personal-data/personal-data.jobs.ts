import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';

export const PERSONAL_DATA_CRONTAB: string[] = [];

export function createPersonalDataTasks(_context: AppContext): TaskList {
  return {};
}
