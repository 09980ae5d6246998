import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtp-mailer.ts';

/** The relay presents smtp-server's built-in certificate, which no authority has signed. */
async function sendThroughRelay(scheme: 'smtp' | 'smtps') {
  const options = { secure: scheme === 'smtps', authOptional: true, disableReverseLookup: true };
  const relay = new SMTPServer(options).on('error', () => {});
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => relay.close(resolve)));
  const smtpUrl = `${scheme}://127.0.0.1:${relay.server.address().port}`;
  const mailer = createSmtpMailer({ smtpUrl, from: 'server@example.com' });
  await mailer.send({ to: 'sam@example.com', subject: 'Subject', text: 'Text' });
}

test('sends through a local relay that offers STARTTLS with its own certificate', async () => {
  await expect(sendThroughRelay('smtp')).resolves.toBeUndefined();
});

test('refuses a certificate that it cannot verify', async () => {
  await expect(sendThroughRelay('smtps')).rejects.toThrow('certificate');
});
