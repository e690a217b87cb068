import type { ReportInput, ReportReceipt, ReportTargetType } from '@lucarne/contracts';

import type { TestUser } from './users';

export function postReport(
  reporter: TestUser,
  targetType: ReportTargetType,
  targetId: string,
  fields: Partial<ReportInput> = {},
) {
  return reporter.client.post<ReportReceipt>('/reports', {
    targetType,
    targetId,
    reason: 'spam',
    ...fields,
  });
}
