import type { NoticeContent } from '@home-energy/core/api/notices';
import type { Database } from '../db/database.ts';

export interface Alert {
  homeId: string;
  content: NoticeContent;
}

export interface AlertSender {
  /** Takes the transaction that causes the alert, so that both happen or neither does. */
  send(transaction: Database, userId: string, alert: Alert): Promise<void>;
}
