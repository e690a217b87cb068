import { createTransport } from 'nodemailer';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** For each step of a delivery. nodemailer's default is up to 10 minutes. */
const SMTP_TIMEOUT_MS = 20_000;

/** Omits the server's reply, which can quote the recipient and would reach the log and the job. */
function throwDeliveryError({ code, command, responseCode }: SmtpError): never {
  throw new Error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
}

export function createSmtpMailer(
  smtpUrl: string,
  senderAddress: string,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from: { name: 'Lucarne', address: senderAddress } },
  );
  return {
    async sendEmail(email) {
      await transport.sendMail(email).catch(throwDeliveryError);
    },
  };
}
