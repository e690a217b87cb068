import { createTransport } from 'nodemailer';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl, { from: { name: 'Lucarne', address: senderAddress } });
  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}
