import { appendToGroup } from '@home-energy/core/append-to-group';
import { HOUR_MS, SECOND_MS } from '@home-energy/core/durations';
import type { DeviceCommand } from '@home-energy/core/model/command';
import { MAX_VALVE_SLEEP_MS } from '@home-energy/core/rules/automations/causes';
import { canExplainChange, type SentCommand } from '@home-energy/core/rules/state-changes';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { HubLink } from '../../ports/hub-link.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createSlidingWindow } from '../../runtime/sliding-window.ts';
import { isCommanded } from '../commands/queries.ts';
import type { Devices } from '../devices/devices.ts';
import type { Live } from '../live/live.ts';
import { createChangeTracker, type StateChange } from './change-tracker.ts';

/** For each device, so that a faulty relay cannot fill the log. */
export const MAX_LOGGED_CHANGES_PER_HOUR = 30;

interface Dependencies {
  hubLink: HubLink;
  devices: Devices;
  live: Live;
}

async function listUnexplainedChanges(db: Database, changes: StateChange[]) {
  const [oldestChange] = changes;
  if (!oldestChange) return [];
  const rows = await db
    .selectFrom('commands')
    .select(['deviceId', 'command', 'value', 'ts', 'dueAt'])
    .where('homeId', '=', sql<string>`ANY (${changes.map(({ connection }) => connection.homeId)})`)
    .where('ts', '>=', toTimestamp(oldestChange.startMs - MAX_VALVE_SLEEP_MS))
    .where('deviceId', '=', sql<string>`ANY (${changes.map(({ deviceId }) => deviceId)})`)
    .where(isCommanded)
    .execute();
  const commandsByDeviceId = new Map<string, SentCommand[]>();
  for (const { deviceId, ts, dueAt, ...command } of rows) {
    appendToGroup(commandsByDeviceId, deviceId, {
      command: command as DeviceCommand,
      sentAtMs: Date.parse(ts),
      expiresAtMs: Date.parse(dueAt),
    });
  }
  return changes.filter(
    ({ deviceId, command, startMs }) =>
      !commandsByDeviceId.get(deviceId)?.some((sent) => canExplainChange(sent, command, startMs)),
  );
}

/** Drops the changes of an earlier epoch, which a reset has erased. */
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
    WHERE epoch = (SELECT epoch FROM hubs WHERE serial = change.serial)`.execute(db);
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
