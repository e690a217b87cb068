import type { ApplicantCounts, ApplicationStatus, AttendanceStatus } from '@lucarne/contracts';
import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';

interface ApplicantGroup {
  status: ApplicationStatus;
  attendanceStatus: AttendanceStatus | null;
  applicationCount: number;
}

/** One JSON column for `createApplicantCounts`, in a query on `opportunities`. */
export function selectApplicantGroups(
  condition: Condition = sql.lit(true),
): RawBuilder<ApplicantGroup[]> {
  const eb = expressionBuilder<DB, 'opportunities'>();
  return jsonArrayFrom(
    eb
      .selectFrom('applications')
      .select([
        'applications.status',
        'applications.attendanceStatus',
        eb.fn.countAll<number>().as('applicationCount'),
      ])
      .whereRef('applications.opportunityId', '=', 'opportunities.id')
      .where(condition)
      .groupBy(['applications.status', 'applications.attendanceStatus']),
  );
}

export function createApplicantCounts(groups: ApplicantGroup[]): ApplicantCounts {
  const counts: ApplicantCounts = {
    totalCount: 0,
    filledPlaceCount: 0,
    statusCounts: {
      submitted: 0,
      in_review: 0,
      shortlisted: 0,
      accepted: 0,
      rejected: 0,
      withdrawn: 0,
    },
  };
  for (const { status, attendanceStatus, applicationCount } of groups) {
    counts.totalCount += applicationCount;
    counts.statusCounts[status] += applicationCount;
    if (status === 'accepted' && attendanceStatus !== 'declined') {
      counts.filledPlaceCount += applicationCount;
    }
  }
  return counts;
}
