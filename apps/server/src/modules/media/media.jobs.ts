import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';

export const MEDIA_CRONTAB: string[] = [];

export function createMediaTasks(_context: AppContext): TaskList {
  return {};
}
