import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../test/gateways/loopback.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

/** The relay presents smtp-server's built-in certificate, which no authority has signed. */
async function sendThroughRelay(scheme: 'smtp' | 'smtps') {
  const options = { secure: scheme === 'smtps', authOptional: true, disableReverseLookup: true };
  const relay = new SMTPServer(options).on('error', () => {});
  const smtpUrl = `${scheme}://127.0.0.1:${await listenOnLoopback(relay.server)}`;
  const mailer = createSmtpMailer({ smtpUrl, from: 'server@example.com' });
  await mailer.send({ to: 'sam@example.com', subject: 'Subject', text: 'Text' });
}

test('sends through a local relay that offers STARTTLS with its own certificate', async () => {
  await expect(sendThroughRelay('smtp')).resolves.toBeUndefined();
});

test('refuses a certificate that it cannot verify', async () => {
  await expect(sendThroughRelay('smtps')).rejects.toThrow('certificate');
});
