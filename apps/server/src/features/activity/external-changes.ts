import { HOUR_MS, SECOND_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { HubLink } from '../../ports/hub-link.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createSlidingWindow } from '../../runtime/sliding-window.ts';
import type { Devices } from '../devices/devices.ts';
import type { Live } from '../live/live.ts';
import { createChangeTracker, type StateChange } from './change-tracker.ts';
import { listUnexplainedChanges } from './unexplained-changes.ts';

/** For each device, so that a faulty relay cannot fill the log. */
export const MAX_LOGGED_CHANGES_PER_HOUR = 30;

interface Dependencies {
  hubLink: HubLink;
  devices: Devices;
  live: Live;
}

/** Drops the changes of an earlier epoch, which a reset has erased, and those of a deleted home. */
async function insertChanges(db: Database, changes: StateChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ connection, deviceId, command, startMs }) => {
    const { homeId, serial, epoch } = connection;
    return { ...command, homeId, serial, epoch, deviceId, ts: toTimestamp(startMs) };
  });
  await sql`
    INSERT INTO commands (request_id, home_id, device_id, command, value, cause, status, ts, due_at)
    SELECT gen_random_uuid(), "homeId", "deviceId", command, value, '{"type": "external"}',
      'acked', ts, ts
    FROM json_to_recordset(${JSON.stringify(rows)}) AS change (
      "homeId" uuid, serial text, epoch integer, "deviceId" uuid, command text,
      value double precision, ts timestamptz
    )
    WHERE epoch = (SELECT epoch FROM hubs WHERE serial = change.serial)
      AND EXISTS (SELECT FROM homes WHERE id = "homeId" FOR KEY SHARE)`.execute(db);
}

/**
 * Adds to the command log the changes that no command explains, as made by a remote or a wall
 * switch. A report only updates memory: the changes of all homes share one pass a second.
 */
export function logExternalChanges(runtime: Runtime, { hubLink, devices, live }: Dependencies) {
  const { db, clock, supervisor } = runtime;
  const tracker = createChangeTracker();
  const recentEntries = createSlidingWindow(clock, HOUR_MS);

  function tryCountEntry({ deviceId }: StateChange): boolean {
    const isWithinLimit = recentEntries.addEvent(deviceId) <= MAX_LOGGED_CHANGES_PER_HOUR;
    if (!isWithinLimit) recentEntries.removeLatestEvent(deviceId);
    return isWithinLimit;
  }

  async function logEndedChanges(nowMs: number) {
    const { endedChanges, nextEndMs } = tracker.takeEndedChanges(nowMs);
    schedulePass(nextEndMs);
    const changes = (await listUnexplainedChanges(db, endedChanges)).filter(tryCountEntry);
    await insertChanges(db, changes);
    for (const homeId of new Set(changes.map(({ connection }) => connection.homeId))) {
      live.publishChange(homeId, ['activity']);
    }
  }

  function schedulePass(dueAtMs: number) {
    worker.wakeAt(Math.ceil(dueAtMs / SECOND_MS) * SECOND_MS);
  }

  supervisor.onStop(() => logEndedChanges(Infinity));
  const worker = createDueWorker(runtime, {
    name: 'external changes',
    runPass: () => logEndedChanges(clock.nowMs()),
  });

  devices.onStatusReported((report) => {
    const connection = hubLink.findConnection(report.homeId);
    const endMs = connection && tracker.addReport(report, connection, clock.nowMs());
    if (endMs) schedulePass(endMs);
  });
}
