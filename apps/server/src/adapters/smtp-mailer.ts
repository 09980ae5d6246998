import { urlToHttpOptions } from 'node:url';
import { SECOND_MS } from '@home-energy/core/durations';
import { isLoopbackHostname } from '@home-energy/core/loopback';
import type { Mailer } from '../ports/mailer.ts';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export function createSmtpMailer({ smtpUrl, from }: { smtpUrl: string; from: string }): Mailer {
  const url = new URL(smtpUrl);
  const isLoopback = isLoopbackHostname(url.hostname);
  const options = {
    host: urlToHttpOptions(url).hostname ?? undefined,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback && !url.username,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };

  return {
    async send(mail) {
      // Imported on demand, so that the server starts faster.
      const { createTransport } = await import('nodemailer');
      await createTransport(options).sendMail({ from, ...mail });
    },
  };
}
