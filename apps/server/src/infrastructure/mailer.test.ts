import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';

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

it('reports a refused recipient by its reply code, without the address', async () => {
  const smtpUrl = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
  });

  const delivery = createSmtpMailer(smtpUrl, 'support@lucarne.example').sendEmail(EMAIL);
  const errorText = await delivery.catch((error: unknown) => inspect(error));

  expect(errorText).toContain('"responseCode":550');
  expect(errorText).not.toContain(EMAIL.to);
});

it('rejects when the SMTP server greets and then hangs', async () => {
  const smtpUrl = await startSmtpServer({ onMailFrom: () => undefined, closeTimeout: 1 });

  const delivery = createSmtpMailer(smtpUrl, 'support@lucarne.example', 500).sendEmail(EMAIL);

  await expect(delivery).rejects.toThrow('ETIMEDOUT');
});
