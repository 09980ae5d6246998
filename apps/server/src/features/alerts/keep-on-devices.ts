import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { HubLink } from '../../ports/hub-link.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Devices } from '../devices/devices.ts';
import type { Notices } from '../notices/notices.ts';
import type { MailOwner } from './alert-mails.ts';

/** Lets the switches that change together share one pass, off the command path. */
const PASS_DELAY_MS = 500;

const isWronglyOff = sql<boolean>`keep_on AND state @> '{"on": false}'`;
const isOnAgain = sql<boolean>`state @> '{"on": true}'`;

interface Dependencies {
  hubLink: HubLink;
  devices: Devices;
  notices: Notices;
  mailOwner: MailOwner;
}

/** One notice and one mail when a "keep on" switch goes off, and one notice when it is on again. */
export function watchKeepOnDevices(runtime: Runtime, dependencies: Dependencies): void {
  const { db, clock } = runtime;
  const { hubLink, devices, notices, mailOwner } = dependencies;
  const uncheckedHomeIds = new Set<string>();

  async function alertIncidents(transaction: Database, homeIds: string[]) {
    const changedDevices = await transaction
      .updateTable('devices')
      .set('offAlertSent', sql`NOT off_alert_sent`)
      .where('homeId', '=', sql<string>`ANY (${homeIds})`)
      .where('deletedAt', 'is', null)
      .where(sql<boolean>`CASE WHEN off_alert_sent THEN ${isOnAgain} ELSE ${isWronglyOff} END`)
      .returning(['homeId', 'offAlertSent', 'id as deviceId', 'name as deviceName'])
      .execute();

    for (const { homeId, offAlertSent, deviceId, deviceName } of changedDevices) {
      const type = offAlertSent ? 'keep-on-off' : 'keep-on-restored';
      await notices.alertHome(transaction, homeId, { type, deviceId, deviceName });
      if (type === 'keep-on-off') await mailOwner(transaction, homeId, { type, deviceName });
    }
  }

  const worker = createDueWorker(runtime, {
    name: 'keep-on alerts',
    async runPass() {
      const homeIds = [...uncheckedHomeIds];
      if (homeIds.length === 0) return;
      uncheckedHomeIds.clear();
      try {
        await runTransaction(db, (transaction) => alertIncidents(transaction, homeIds));
      } catch (error) {
        for (const homeId of homeIds) uncheckedHomeIds.add(homeId);
        throw error;
      }
    },
  });

  function requestCheck({ homeId }: { homeId: string }) {
    uncheckedHomeIds.add(homeId);
    worker.wakeAt(clock.nowMs() + PASS_DELAY_MS);
  }

  devices.onStatusReported((report) => {
    if (report.previous.state.on !== report.current.state.on) requestCheck(report);
  });
  // If a process dies before its check, the hub reconnects and the check is made then.
  hubLink.onConnected(requestCheck);
}
