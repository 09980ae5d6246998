import { MINUTE_MS } from '@home-energy/core/durations';
import { addNoBreakSpaces } from '@home-energy/core/typography';
import type { Mail } from '../ports/mailer.ts';
import type { Runtime } from './runtime.ts';
import { createTaskQueue } from './task-queue.ts';

/** About two days of retries. */
const MAX_SEND_ATTEMPTS = 750;

/**
 * Sends mail in the background, so that no request waits for SMTP. `composeMail` runs at sending
 * time, which keeps secrets out of the queue, and returns null if there is nothing left to say.
 */
export function createMailQueue<Payload extends object>(
  runtime: Runtime,
  name: string,
  composeMail: (payload: Payload) => Promise<Mail | null>,
) {
  return createTaskQueue<Payload>(runtime, {
    kind: `${name}-mail`,
    leaseMs: MINUTE_MS,
    concurrency: 5,
    maxAttempts: MAX_SEND_ATTEMPTS,
    async runTask(payload) {
      const mail = await composeMail(payload);
      if (mail) await runtime.mailer.send({ ...mail, text: addNoBreakSpaces(mail.text) });
    },
  });
}
