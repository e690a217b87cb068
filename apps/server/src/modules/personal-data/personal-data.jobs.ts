import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';
import { deleteExpiredReports } from '../safety/reports.service';
import { purgeUser } from './account-deletion';
import { createExport } from './export-archive';
import { deleteExpiredExports } from './exports.service';
import { recoverPendingRequests } from './request-queue';

export const PERSONAL_DATA_CRONTAB = [
  '*/2 * * * * recover_deletion_requests ?max=1',
  '10 * * * * delete_expired_exports ?max=1',
  '50 3 * * * delete_expired_reports ?fill=1d',
];

export function createPersonalDataTasks(context: AppContext): TaskList {
  return {
    purge_user: ({ userId }) => purgeUser(context, userId),
    create_export: ({ requestId }) => createExport(context, requestId),
    recover_deletion_requests: () => recoverPendingRequests(context),
    delete_expired_exports: () => deleteExpiredExports(context),
    delete_expired_reports: () => deleteExpiredReports(context),
  };
}
