import { HUB_OFFLINE_GRACE_MS } from '@home-energy/core/api/homes';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { HubLink } from '../../ports/hub-link.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Notices } from '../notices/notices.ts';
import type { MailOwner } from './alert-mails.ts';

const MAIL_DELAY_MS = 30 * MINUTE_MS;
const MAX_HUBS_PER_PASS = 50;
/** Lets the connections of a restart share one pass. */
const PASS_DELAY_MS = SECOND_MS;

/** When the household is next to be told: of the outage, of its lasting, or of its end. */
const alertDueAt = sql<string>`CASE
  WHEN offline_since IS NULL THEN 'epoch'
  WHEN outage_alert IS NULL THEN offline_since + ${HUB_OFFLINE_GRACE_MS + 1} * interval '1 ms'
  ELSE offline_since + ${MAIL_DELAY_MS} * interval '1 ms' END`;

function selectPendingAlerts(db: Database) {
  return (
    db
      .selectFrom('hubs')
      .innerJoin('homes', 'homes.hubSerial', 'hubs.serial')
      .select([
        'serial',
        'homes.id as homeId',
        'offlineSince',
        'outageAlert',
        alertDueAt.as('dueAt'),
      ])
      .where(
        sql<boolean>`CASE WHEN offline_since IS NULL THEN outage_alert IS NOT NULL ELSE outage_alert IS DISTINCT FROM 'mail' END`,
      )
      // A hub that has never been plugged in has no outage.
      .where('connectionNumber', '>', 0)
      .orderBy('dueAt')
  );
}

type PendingAlert = InferResult<ReturnType<typeof selectPendingAlerts>>[number];

/** One notice after 2 minutes offline, one mail after 30, and one notice on recovery. */
export function watchHubOutages(
  runtime: Runtime,
  { hubLink, notices, mailOwner }: { hubLink: HubLink; notices: Notices; mailOwner: MailOwner },
): void {
  const { db, clock } = runtime;
  // An outage of our own is not the hubs': they get time to reconnect after a start.
  const firstPassAtMs = clock.nowMs() + HUB_OFFLINE_GRACE_MS;

  /** Returns the hub's new `outageAlert`. */
  async function sendAlert(transaction: Database, hub: PendingAlert) {
    const { homeId, offlineSince } = hub;
    if (!offlineSince) {
      await notices.alertHome(transaction, homeId, { type: 'hub-online' });
      return null;
    }
    if (!hub.outageAlert) {
      await notices.alertHome(transaction, homeId, { type: 'hub-offline', since: offlineSince });
      return 'notice';
    }
    await mailOwner(transaction, homeId, { type: 'hub-offline' });
    return 'mail';
  }

  async function sendDueAlerts(transaction: Database) {
    const hubs = await selectPendingAlerts(transaction)
      .where(alertDueAt, '<=', toTimestamp(clock.nowMs()))
      .limit(MAX_HUBS_PER_PASS)
      .forNoKeyUpdate('hubs')
      .skipLocked()
      .execute();
    for (const hub of hubs) {
      const outageAlert = await sendAlert(transaction, hub);
      await transaction
        .updateTable('hubs')
        .set({ outageAlert })
        .where('serial', '=', hub.serial)
        .execute();
    }
  }

  const worker = createDueWorker(runtime, {
    name: 'hub outage alerts',
    async runPass() {
      if (clock.nowMs() < firstPassAtMs) return toTimestamp(firstPassAtMs);
      await runTransaction(db, sendDueAlerts);
      return (await selectPendingAlerts(db).limit(1).executeTakeFirst())?.dueAt;
    },
  });

  const requestPass = () => worker.wakeAt(clock.nowMs() + PASS_DELAY_MS);
  hubLink.onConnected(requestPass);
  hubLink.onDisconnected(requestPass);
}
