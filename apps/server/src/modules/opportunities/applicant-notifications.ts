import type { Database } from '../../database/client';
import { notifyApplicants, type NotificationEvent } from '../notifications/notification-creation';

/** Notifies every applicant of the opportunity who is neither rejected nor withdrawn. */
export async function notifyActiveApplicants(
  transaction: Database,
  opportunityId: string,
  event: NotificationEvent<'opportunity_changed' | 'opportunity_cancelled'>,
): Promise<void> {
  const applications = await transaction
    .selectFrom('applications')
    .select('id')
    .where('opportunityId', '=', opportunityId)
    .where('status', 'not in', ['rejected', 'withdrawn'])
    .execute();
  const applicationIds = applications.map((application) => application.id);
  await notifyApplicants(transaction, applicationIds, event);
}
