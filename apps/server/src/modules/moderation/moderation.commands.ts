import { calendarDateSchema, createLineSchema, idSchema } from '@lucarne/contracts';
import { Argument, Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';

import type { AppContext } from '../../context';
import {
  correctBirthDate,
  createResetLink,
  restoreAccount,
  suspendAccount,
} from './account-moderation';
import { CONTENT_TYPES, removeContent, type ContentType } from './content-removal';
import { createOperatorLink, revokeOperator } from './operator-sessions';
import { resolveReport, selectReportQueue } from './report-review';
import { formatRecord } from './terminal-text';
import { revokeVerification, verifyAccount } from './verification-review';

/** Provides a context to `action` and prints the text that it returns. */
export type RunAction = (action: (context: AppContext) => Promise<string>) => Promise<void>;

function createArgumentParser(schema: z.ZodType<string>, expectedFormat: string) {
  return (value: string): string => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expectedFormat}.`);
    return result.data;
  };
}

const parseId = createArgumentParser(idSchema, 'a UUID');
const parseDate = createArgumentParser(calendarDateSchema, 'a date as YYYY-MM-DD');
const parseName = createArgumentParser(createLineSchema(80), 'a name of 1 to 80 characters');

function addContentCommands(program: Command, runAction: RunAction): void {
  program
    .command('list-reports')
    .description('list unresolved reports: child safety first, then the oldest')
    .option('--all', 'include resolved reports', false)
    .action((options: { all: boolean }) =>
      runAction(async (context) => {
        const reports = await selectReportQueue(context)
          .$if(!options.all, (query) => query.where('resolvedAt', 'is', null))
          .execute();
        return reports.length === 0 ? 'No reports.' : reports.map(formatRecord).join('\n\n');
      }),
    );

  program
    .command('resolve-report')
    .description('uphold a report, which keeps its evidence')
    .argument('<id>', 'report ID', parseId)
    .argument('[resolution]', 'a note on the action taken')
    .option('--dismiss', 'dismiss it instead, which deletes its thread, video and photo', false)
    .action((reportId: string, resolution: string | undefined, options: { dismiss: boolean }) =>
      runAction(async (context) => {
        const outcome = options.dismiss ? 'dismissed' : 'upheld';
        await resolveReport(context, reportId, outcome, resolution ?? null);
        return `Resolved report ${reportId}.`;
      }),
    );

  program
    .command('remove-content')
    .description('remove content, or only the text and images of a profile or an application')
    .addArgument(new Argument('<type>', 'content type').choices(CONTENT_TYPES))
    .argument('<id>', 'the targetId of the report; for a profile, the user ID', parseId)
    .argument('[reason]', 'shown to the author')
    .action((type: ContentType, id: string, reason: string | undefined) =>
      runAction(async (context) => {
        await removeContent(context, type, id, reason);
        return `Removed ${type} ${id}.`;
      }),
    );
}

function addAccountCommands(program: Command, runAction: RunAction): void {
  program
    .command('suspend-account')
    .description('refuse a user’s sign-in and tokens, and hide them from everyone')
    .argument('<user>', 'email or user ID')
    .action((emailOrId: string) =>
      runAction(async (context) => {
        await suspendAccount(context, emailOrId);
        return `Suspended ${emailOrId}.`;
      }),
    );

  program
    .command('restore-account')
    .description('end a suspension')
    .argument('<user>', 'email or user ID')
    .action((emailOrId: string) =>
      runAction(async (context) => {
        await restoreAccount(context, emailOrId);
        return `Restored ${emailOrId}.`;
      }),
    );

  program
    .command('create-reset-link')
    .description('print a single-use password reset link, valid for 24 hours')
    .argument('<email>', 'the account’s email')
    .action((email: string) => runAction((context) => createResetLink(context, email)));

  program
    .command('correct-birth-date')
    .description('set a player’s birth date, even one that lifts the rules for minors')
    .argument('<user>', 'email or user ID')
    .argument('<date>', 'YYYY-MM-DD', parseDate)
    .action((emailOrId: string, birthDate: string) =>
      runAction(async (context) => {
        await correctBirthDate(context, emailOrId, birthDate);
        return `Set the birth date of ${emailOrId} to ${birthDate}.`;
      }),
    );
}

function addVerificationCommands(program: Command, runAction: RunAction): void {
  program
    .command('verify-account')
    .description('mark a club, scout or agent as verified, with or without a request')
    .argument('<user>', 'email or user ID')
    .action((emailOrId: string) =>
      runAction(async (context) => {
        await verifyAccount(context, emailOrId);
        return `Verified ${emailOrId}.`;
      }),
    );

  program
    .command('revoke-verification')
    .description('end a verification, and the access to minors that it gave')
    .argument('<user>', 'email or user ID')
    .argument('[reason]', 'shown to the user')
    .action((emailOrId: string, reason: string | undefined) =>
      runAction(async (context) => {
        await revokeVerification(context, emailOrId, reason);
        return `${emailOrId} is no longer verified.`;
      }),
    );
}

function addOperatorCommands(program: Command, runAction: RunAction): void {
  program
    .command('create-operator-link')
    .description('print a single-use link to the operator’s pages, valid for 24 hours')
    .argument('<name>', 'the name under which actions are logged', parseName)
    .action((name: string) => runAction((context) => createOperatorLink(context, name)));

  program
    .command('revoke-operator')
    .description('end the sessions and unused links of an operator')
    .argument('<name>', 'the name given to create-operator-link', parseName)
    .action((name: string) =>
      runAction(async (context) => {
        await revokeOperator(context, name);
        return `Revoked ${name}.`;
      }),
    );
}

export function createAdminProgram(runAction: RunAction): Command {
  const program = new Command('admin').description('Lucarne operator commands');
  addContentCommands(program, runAction);
  addAccountCommands(program, runAction);
  addVerificationCommands(program, runAction);
  addOperatorCommands(program, runAction);
  return program;
}
