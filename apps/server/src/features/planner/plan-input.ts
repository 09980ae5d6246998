import { DAY_MS } from '@home-energy/core/durations';
import { toDateRange } from '@home-energy/core/rules/energy/periods';
import { buildBaseHistory, getHistoryRange } from '@home-energy/core/rules/planner/base-load';
import { isSwitchedByHub, type HomePlanInput } from '@home-energy/core/rules/planner/plan-home';
import type { Database } from '../../db/database.ts';
import { readEnergyDays } from '../energy/reading-queries.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { loadPricing } from '../tariffs/load-pricing.ts';
import { readLoadRecord } from './load-history.ts';
import { listHomeMeters, type StoredLoad } from './queries.ts';

/** A window that opens within a day closes within two. */
const PRICE_HORIZON_MS = 2 * DAY_MS;

function findHomeSettings(db: Database, homeId: string) {
  return db
    .selectFrom('homes')
    .leftJoin('calendars', 'calendars.homeId', 'homes.id')
    .leftJoin('supplyLimits', 'supplyLimits.homeId', 'homes.id')
    .select(['homes.id', 'timezone', 'away', 'supplyLimitW'])
    .where('homes.id', '=', homeId)
    .executeTakeFirst();
}

async function readBaseHistory(db: Database, home: ZonedHome, loads: StoredLoad[], nowMs: number) {
  const range = getHistoryRange(nowMs, home.timezone);
  const dates = toDateRange(range, home.timezone);
  const days = await readEnergyDays(db, home.id, dates);
  const records = [];
  for (const load of loads.filter(isSwitchedByHub)) {
    records.push(await readLoadRecord(db, home, load, dates));
  }
  return buildBaseHistory(days, records, range, home.timezone);
}

/**
 * What `planHome` needs from the database, or undefined if the home was deleted. The queries run
 * one at a time, so that planning holds a single connection.
 */
export async function readPlanInput(
  db: Database,
  homeId: string,
  loads: StoredLoad[],
  nowMs: number,
): Promise<Omit<HomePlanInput, 'live'> | undefined> {
  const home = await findHomeSettings(db, homeId);
  if (!home) return undefined;
  const priceDates = toDateRange(
    { startMs: nowMs, endMs: nowMs + PRICE_HORIZON_MS },
    home.timezone,
  );
  return {
    nowMs,
    loads,
    calendar: home,
    supplyLimitW: home.supplyLimitW,
    meters: await listHomeMeters(db, homeId),
    pricing: await loadPricing(db, home, priceDates),
    history: await readBaseHistory(db, home, loads, nowMs),
  };
}
