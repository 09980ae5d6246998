import { toTimeRange, type DateRange } from '@home-energy/core/rules/energy/periods';
import { listRuns, type LoadRecord } from '@home-energy/core/rules/planner/load-energy';
import { isSwitchedByHub } from '@home-energy/core/rules/planner/plan-home';
import {
  buildUsageProfile,
  USAGE_PROFILE_DAYS,
} from '@home-energy/core/rules/planner/usage-profile';
import { addDays, toLocalDateTime, toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { readDeviceDays } from '../energy/reading-queries.ts';
import type { ZonedHome } from '../homes/tables.ts';
import type { StoredLoad } from './queries.ts';

/** The device's use over the weeks before today. Null if too little of it was measured. */
export async function readUsageProfile(
  db: Database,
  home: ZonedHome,
  deviceId: string,
  nowMs: number,
) {
  const endDate = toLocalDateTime(nowMs, home.timezone).date;
  const dates = { startDate: addDays(endDate, -USAGE_PROFILE_DAYS), endDate };
  return buildUsageProfile(await readDeviceDays(db, home.id, deviceId, dates));
}

async function readRuns(db: Database, home: ZonedHome, deviceId: string, dates: DateRange) {
  const { startMs, endMs } = toTimeRange(dates, home.timezone);
  const rows = await db
    .selectFrom('commands')
    .select(['command', 'ts'])
    .where((eb) => eb.and({ homeId: home.id, deviceId, status: 'acked' }))
    .where('ts', '>=', toTimestamp(startMs))
    .where('ts', '<', toTimestamp(endMs))
    .orderBy('ts')
    .orderBy('sequence')
    .execute();
  const commands = rows.map((row) => ({ isOn: row.command === 'on', atMs: Date.parse(row.ts) }));
  return listRuns(commands, endMs);
}

/** A load's past, from its own meter or else from the command log. */
export async function readLoadRecord(
  db: Database,
  home: ZonedHome,
  load: StoredLoad,
  dates: DateRange,
): Promise<LoadRecord> {
  const { deviceId, definition, isMetered } = load;
  const days = isMetered ? await readDeviceDays(db, home.id, deviceId, dates) : [];
  return {
    definition,
    hourlyWhByDate: new Map(days.map(({ date, hourlyWh }) => [date, hourlyWh])),
    runs: !isMetered && isSwitchedByHub(load) ? await readRuns(db, home, deviceId, dates) : [],
  };
}
