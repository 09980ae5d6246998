import type { HomeNotice } from '@home-energy/core/api/notices';
import type { LoadStatus, Switching } from '@home-energy/core/rules/planner/load-status';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { HubConnection } from '../../ports/hub-link.ts';
import { listLoads } from './queries.ts';

/** Call it before `storeStatuses`. Deadlines that a load misses in a row give one notice. */
export async function listShortfallNotices(
  db: Database,
  homeId: string,
  statuses: readonly LoadStatus[],
): Promise<HomeNotice[]> {
  if (statuses.every(({ shortfall }) => shortfall === null)) return [];
  return (await listLoads(db, homeId)).flatMap(({ deviceId, name: deviceName, status }) => {
    const shortfall = statuses.find(({ loadId }) => loadId === deviceId)?.shortfall;
    if (!shortfall || status?.shortfall) return [];
    return { type: 'deadline-missed', deviceId, deviceName, ...shortfall };
  });
}

/** A load that `statuses` leaves out loses its status. */
export async function storeStatuses(
  db: Database,
  homeId: string,
  statuses: readonly LoadStatus[],
  reportedAtMs: number,
): Promise<void> {
  const statusByDeviceId = Object.fromEntries(
    statuses.map(({ loadId, ...status }) => [loadId, { ...status, reportedAtMs }]),
  );
  await db
    .updateTable('flexibleLoads')
    .set({ status: sql`${JSON.stringify(statusByDeviceId)}::jsonb -> device_id::text` })
    .where('homeId', '=', homeId)
    .execute();
}

/** Adds the hub's own commands to the log. It ignores repeats, unknown devices and older epochs. */
export async function storeSwitchings(
  db: Database,
  { homeId, serial, epoch }: HubConnection,
  switchings: readonly Switching[],
  nowMs: number,
): Promise<void> {
  const rows = switchings.map((row) => ({ ...row, ts: toTimestamp(Math.min(row.atMs, nowMs)) }));
  await sql`
    INSERT INTO commands (request_id, home_id, device_id, command, cause, status, reason, ts, due_at)
    SELECT "requestId", home_id, id, command,
      jsonb_build_object('type', 'planner', 'sourceId', id, 'sourceName', name),
      status, reason, ts, ts
    FROM json_to_recordset(${JSON.stringify(rows)}) AS switchings (
      "requestId" uuid, "loadId" uuid, command text, status text, reason text, ts timestamptz
    )
    JOIN devices ON id = "loadId" AND home_id = ${homeId}
    WHERE EXISTS (SELECT FROM hubs WHERE serial = ${serial} AND epoch = ${epoch})
    ON CONFLICT DO NOTHING`.execute(db);
}
