import type { Clock } from '@home-energy/core/clock';
import { insertNotice } from '@home-energy/server/features/notices/queries';
import type { AlertSender } from '@home-energy/server/ports/alert-sender';

/** Writes each alert straight to the in-app notices, and sends nothing over the websocket. */
export function createNoticesOnlyAlertSender({ clock }: { clock: Clock }): AlertSender {
  return {
    async send(transaction, userId, alert) {
      await insertNotice(transaction, userId, alert, clock.nowMs());
    },
  };
}
