import type { DateRange } from '@home-energy/core/rules/energy/periods';
import type { ScheduledLoad } from '@home-energy/core/rules/savings/baseline';
import { addDays, toLocalDateTime } from '@home-energy/core/rules/time';
import type { Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import { readEnergyDays } from '../energy/reading-queries.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { readLoadRecord } from '../planner/load-history.ts';
import { listLoads, type StoredLoad } from '../planner/queries.ts';
import { loadPricing } from '../tariffs/load-pricing.ts';
import type { SavingsTables } from './tables.ts';

/** The readings and prices of today and of the `dayCount` days before it. */
export async function readRecentDays(
  db: Database,
  home: ZonedHome,
  dayCount: number,
  nowMs: number,
) {
  const today = toLocalDateTime(nowMs, home.timezone).date;
  const dates = { startDate: addDays(today, -dayCount), endDate: addDays(today, 1) };
  const [days, pricing] = await Promise.all([
    readEnergyDays(db, home.id, dates),
    loadPricing(db, home, dates),
  ]);
  return { today, dates, days, pricing };
}

export type LoadWithRecord = StoredLoad & ScheduledLoad;

export async function listLoadsWithRecords(db: Database, home: ZonedHome, dates: DateRange) {
  const loads: LoadWithRecord[] = [];
  for (const load of await listLoads(db, home.id)) {
    const firstDate = addDays(toLocalDateTime(Date.parse(load.createdAt), home.timezone).date, 1);
    loads.push({ ...load, ...(await readLoadRecord(db, home, load, dates)), firstDate });
  }
  return loads;
}

export function findAlertSettings(db: Database, homeId: string) {
  return db.selectFrom('savingsAlerts').selectAll().where('homeId', '=', homeId).executeTakeFirst();
}

export async function updateAlertSettings(
  db: Database,
  homeId: string,
  changes: Updateable<SavingsTables['savingsAlerts']>,
): Promise<void> {
  await db
    .insertInto('savingsAlerts')
    .values({ ...changes, homeId })
    .onConflict((conflict) => conflict.column('homeId').doUpdateSet(changes))
    .execute();
}
