import { randomUUID } from 'node:crypto';

import {
  ADULT_AGE,
  getLatestBirthDate,
  type ReportReason,
  type ReportTargetType,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { matchesAnyId } from '../../database/filters';
import { getCurrentDate } from '../../infrastructure/clock';
import { fileReport } from '../reports/report-filing';
import { findScamSignals } from './scam-signals';

/** Per author. More would tell the operator nothing new, and would bury the other reports. */
const MAX_UNRESOLVED_REPORT_COUNT = 50;

/** Text that a professional wrote. */
interface SentText {
  authorUserId: string;
  text: string | null;
}

interface Target {
  targetType: ReportTargetType;
  targetId: string;
  recipientUserId?: string;
}

function findReportReason(text: string): ReportReason | null {
  const signals = findScamSignals(text);
  if (signals.includes('secrecy')) return 'child_safety';
  return signals.includes('money') ? 'asked_for_money' : null;
}

/**
 * Files a report if `text` asks for money or secrecy and `findTarget` finds that it reaches a minor.
 * `context.database` must be the transaction that stores the text.
 */
export async function reportScamToMinor(
  context: AppContext,
  { authorUserId, text }: SentText,
  findTarget: () => Promise<Target | undefined> | Target | undefined,
): Promise<void> {
  const reason = text && findReportReason(text);
  const target = reason && (await findTarget());
  if (!text || !reason || !target) return;

  const unresolvedReports = await context.database
    .selectFrom('reports')
    .select(['targetId', 'reportedText'])
    .where('reportedUserId', '=', authorUserId)
    .where('isAutomatic', '=', true)
    .where('resolvedAt', 'is', null)
    .execute();
  const isDuplicate = unresolvedReports.some(
    (report) => report.targetId === target.targetId && report.reportedText === text,
  );
  if (isDuplicate || unresolvedReports.length >= MAX_UNRESOLVED_REPORT_COUNT) return;

  await fileReport(context, {
    ...target,
    id: randomUUID(),
    isAutomatic: true,
    reason,
    details: null,
    reportedUserId: authorUserId,
    reportedText: text,
  });
}

function selectMinors({ database, clock }: AppContext) {
  return database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select('users.id as recipientUserId')
    .where('users.deletedAt', 'is', null)
    .where('birthDate', '>', getLatestBirthDate(ADULT_AGE, getCurrentDate(clock)));
}

export function reportScamMessage(
  context: AppContext,
  message: SentText & { messageId: string; recipientUserId: string },
): Promise<void> {
  return reportScamToMinor(context, message, async () => {
    const minor = await selectMinors(context)
      .where('users.id', '=', message.recipientUserId)
      .executeTakeFirst();
    return minor && { ...minor, targetType: 'message', targetId: message.messageId };
  });
}

/** For a note or an announcement. It files one report, however many of the applicants are minors. */
export function reportScamToApplicants(
  context: AppContext,
  applicationIds: string[],
  sentText: SentText,
): Promise<void> {
  return reportScamToMinor(context, sentText, async () => {
    const minor = await selectMinors(context)
      .innerJoin('applications', 'applications.playerProfileId', 'playerProfiles.id')
      .select('applications.id as targetId')
      .where(matchesAnyId('applications.id', applicationIds))
      .limit(1)
      .executeTakeFirst();
    return minor && { ...minor, targetType: 'application' };
  });
}
