import { canReadNotice, type HomeNotice } from '@home-energy/core/api/notices';
import { DAY_MS } from '@home-energy/core/durations';
import type { Database } from '../../db/database.ts';
import type { AlertSender } from '../../ports/alert-sender.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { listMembers } from '../people/queries.ts';

const NOTICE_RETENTION_MS = 90 * DAY_MS;

export function createNotices(runtime: Runtime, { alertSender }: { alertSender: AlertSender }) {
  schedulePruning(runtime, 'notices', 'createdAt', NOTICE_RETENTION_MS);

  return {
    alertUser: alertSender.send,

    /** Alerts everyone in the home who may know of this type of notice. */
    async alertHome(transaction: Database, homeId: string, content: HomeNotice): Promise<void> {
      const members = await listMembers(transaction, homeId);
      for (const { userId } of members.filter((member) => canReadNotice(content, member))) {
        await alertSender.send(transaction, userId, { homeId, content });
      }
    },
  };
}

export type Notices = ReturnType<typeof createNotices>;
