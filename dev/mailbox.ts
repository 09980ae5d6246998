import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

/** A real SMTP server on loopback that keeps its mail in memory. */
export async function startMailbox(port = 0) {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const receivedAt = new Date().toISOString();
        for (const { address } of envelope.rcptTo) {
          mails.push({ to: address, subject, text, receivedAt });
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-mail sends it again later.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Oldest first. */
    mails,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
