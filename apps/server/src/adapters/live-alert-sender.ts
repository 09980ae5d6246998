import type { Clock } from '@home-energy/core/clock';
import { runAfterCommit } from '../db/transaction.ts';
import type { Live } from '../features/live/live.ts';
import { insertNotice } from '../features/notices/queries.ts';
import type { AlertSender } from '../ports/alert-sender.ts';

/** Stores a notice, and also sends it to the user's open apps. */
export function createLiveAlertSender({ clock, live }: { clock: Clock; live: Live }): AlertSender {
  return {
    async send(transaction, userId, alert) {
      const notice = await insertNotice(transaction, userId, alert, clock.nowMs());
      runAfterCommit(transaction, () => live.publishToUser(userId, { type: 'alert', notice }));
    },
  };
}
