import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './mailer';

const EMAIL = { to: 'awa@lucarne.example', subject: 'Reset', text: 'Open this link.' };

/** Returns the URL of an SMTP server on loopback. */
async function startSmtpServer(options: SMTPServerOptions): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

it('delivers an email over SMTP from the sender address', async () => {
  let message = '';
  const smtpUrl = await startSmtpServer({
    onData(stream, _session, callback) {
      void text(stream).then((content) => {
        message = content;
        callback();
      });
    },
  });

  await createSmtpMailer(smtpUrl, 'support@lucarne.example').sendEmail(EMAIL);

  expect(message.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Lucarne <support@lucarne.example>',
      'To: awa@lucarne.example',
      'Subject: Reset',
      'Open this link.',
    ]),
  );
});

it('rejects when the SMTP server refuses the recipient', async () => {
  const smtpUrl = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unavailable')),
  });

  const delivery = createSmtpMailer(smtpUrl, 'support@lucarne.example').sendEmail(EMAIL);

  await expect(delivery).rejects.toThrow('Mailbox unavailable');
});
