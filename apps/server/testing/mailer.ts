import type { Email, Mailer } from '../src/infrastructure/mailer';

export interface TestMailer extends Mailer {
  sentEmails: Email[];
  /** The link in the latest email to `address`. */
  findLatestLink(address: string): string | undefined;
}

export function createTestMailer(): TestMailer {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    sendEmail(email) {
      sentEmails.push(email);
      return Promise.resolve();
    },
    findLatestLink: (address) =>
      sentEmails.findLast(({ to }) => to === address)?.text.match(/^http\S+$/m)?.[0],
  };
}
