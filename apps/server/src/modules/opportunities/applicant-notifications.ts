import type { PlayerNotificationType } from '@lucarne/contracts';

import type { Database } from '../../database/client';
import { notifyApplicants, type NotificationEvent } from '../notifications/notification-creation';

/** The applications to the opportunity that are neither rejected nor withdrawn. */
export function selectActiveApplications(database: Database, opportunityId: string) {
  return database
    .selectFrom('applications')
    .where('opportunityId', '=', opportunityId)
    .where('status', 'not in', ['rejected', 'withdrawn']);
}

export async function notifyActiveApplicants(
  transaction: Database,
  opportunityId: string,
  event: NotificationEvent<PlayerNotificationType>,
): Promise<void> {
  const applications = await selectActiveApplications(transaction, opportunityId)
    .select('id')
    .execute();
  const applicationIds = applications.map((application) => application.id);
  await notifyApplicants(transaction, applicationIds, event);
}
