import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';

export const VIDEO_CRONTAB: string[] = [];

export function createVideoTasks(_context: AppContext): TaskList {
  return {};
}
