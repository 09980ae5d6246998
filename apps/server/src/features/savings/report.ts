import { SAVINGS_DAYS, type Savings, type SchedulingSavings } from '@home-energy/core/api/savings';
import { computeMean, computeSum } from '@home-energy/core/numbers';
import type { EnergyDay } from '@home-energy/core/rules/energy/readings';
import { isSwitchedByHub } from '@home-energy/core/rules/planner/plan-home';
import { computeAlwaysOnCost, findAlwaysOnLoad } from '@home-energy/core/rules/savings/always-on';
import { computeDaySavings, type PricedHome } from '@home-energy/core/rules/savings/baseline';
import { forecastBill } from '@home-energy/core/rules/savings/bill-forecast';
import type { Runtime } from '../../runtime/runtime.ts';
import { findHistoryDates } from '../energy/reading-queries.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { mapYielding } from './map-yielding.ts';
import {
  findAlertSettings,
  listLoadsWithRecords,
  readRecentDays,
  type LoadWithRecord,
} from './queries.ts';

const DAYS_PER_YEAR = 365;

async function sumSchedulingSavings(
  days: readonly EnergyDay[],
  allLoads: readonly LoadWithRecord[],
  home: PricedHome,
): Promise<SchedulingSavings | null> {
  // Nothing says when the others ran.
  const loads = allLoads.filter((load) => load.isMetered || isSwitchedByHub(load));
  const results = await mapYielding(days, (day) => computeDaySavings(day, loads, home));
  const countedDays = results.filter((result) => result !== null);
  const [firstDay] = countedDays;
  if (!firstDay) return null;

  const amount = computeSum(countedDays.flatMap(({ amounts }) => amounts));
  const baselineCharges = computeSum(countedDays.map((day) => day.baselineCharges));
  return {
    firstDate: firstDay.date,
    dayCount: countedDays.length,
    amount,
    sharePct: baselineCharges > 0 ? (100 * amount) / baselineCharges : null,
    loads: loads.map(({ deviceId, name, isMetered, baseline, definition }, index) => ({
      deviceId,
      name,
      amount: computeSum(countedDays.map(({ amounts }) => amounts[index] ?? 0)),
      isEstimated: !isMetered,
      usualStart: (baseline ?? definition).usualStart,
      baselineDates: baseline,
    })),
  };
}

async function estimateCostPerYear(days: readonly EnergyDay[], powerW: number, home: PricedHome) {
  const results = await mapYielding(days, (day) => computeAlwaysOnCost(day, powerW, home));
  const dailyCosts = results.filter((cost) => cost !== null);
  return dailyCosts.length > 0 ? computeMean(dailyCosts) * DAYS_PER_YEAR : null;
}

export async function buildSavingsReport(
  { db, clock }: Runtime,
  home: ZonedHome,
): Promise<Savings> {
  const { today, dates, days, pricing } = await readRecentDays(
    db,
    home,
    SAVINGS_DAYS,
    clock.nowMs(),
  );
  const loads = await listLoadsWithRecords(db, home, dates);
  const history = await findHistoryDates(db, home.id);
  const pricedHome = pricing && { pricing, timezone: home.timezone };
  const endedDays = days.filter(({ date }) => date < today);
  const alwaysOn = findAlwaysOnLoad(endedDays, today, home.timezone);
  return {
    currency: pricing?.currency ?? null,
    hasLoads: loads.length > 0,
    scheduling: pricedHome && (await sumSchedulingSavings(endedDays, loads, pricedHome)),
    alwaysOn: alwaysOn && {
      ...alwaysOn,
      costPerYear:
        pricedHome && (await estimateCostPerYear(endedDays, alwaysOn.powerW, pricedHome)),
    },
    forecast: pricing && forecastBill(days, today, pricing, history?.firstDate),
    monthlyBudget: (await findAlertSettings(db, home.id))?.monthlyBudget ?? null,
  };
}
