import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';
import { deleteExpiredProfileViews } from './profile-views.service';

export const PROFILE_VIEW_CRONTAB = ['10 4 * * * delete_expired_profile_views'];

export function createProfileViewTasks(context: AppContext): TaskList {
  return { delete_expired_profile_views: () => deleteExpiredProfileViews(context) };
}
