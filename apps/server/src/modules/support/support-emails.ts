import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';

/** It holds no user's text or name: email is less protected than the page that it links to. */
type SupportEmail = GraphileWorker.Tasks['send_support_email'];

/** Does nothing without `SMTP_URL`. */
export async function enqueueSupportEmail(context: AppContext, email: SupportEmail): Promise<void> {
  if (context.mailer === null) return;
  await context.jobQueue.addJob(context.database, 'send_support_email', email);
}

async function sendSupportEmail(
  { config, mailer }: AppContext,
  email: SupportEmail,
): Promise<void> {
  if (mailer === null) throw new Error('SMTP_URL is set for the API but not the worker');
  await mailer.sendEmail({
    to: config.supportEmail,
    subject: `[Lucarne] ${email.subject}`,
    text: `${email.subject}\n\n${config.publicUrl}${email.pagePath}\n`,
  });
}

export function createSupportTasks(context: AppContext): TaskList {
  return { send_support_email: (email) => sendSupportEmail(context, email) };
}
