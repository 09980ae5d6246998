import type { AlwaysOnLoad, BillForecast } from '@home-energy/core/api/savings';
import { DAY_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import {
  ALWAYS_ON_HISTORY_DAYS,
  findAlwaysOnLoad,
} from '@home-energy/core/rules/savings/always-on';
import { forecastBill } from '@home-energy/core/rules/savings/bill-forecast';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Energy } from '../energy/energy.ts';
import { lockHome } from '../homes/queries.ts';
import type { Notices } from '../notices/notices.ts';
import { findAlertSettings, readRecentDays, updateAlertSettings } from './queries.ts';

/** The start of the quarter-hour in which the home is checked, counted from midnight UTC. */
export function getCheckOffsetMs(homeId: string): number {
  return (parseInt(homeId.slice(0, 4), 16) * QUARTER_HOUR_MS) % DAY_MS;
}

/**
 * Checks each home once a day, when its hub's measurements arrive in the quarter-hour that its id
 * selects. That spreads the work over the day, with no timer or row for each home.
 */
export function watchSavings(
  { db, clock }: Runtime,
  { energy, notices }: { energy: Energy; notices: Notices },
): void {
  /** One notice for each rise. */
  async function checkAlwaysOn(transaction: Database, homeId: string, load: AlwaysOnLoad) {
    const { powerW, risenFromW: previousPowerW } = load;
    const hasRisen = previousPowerW !== null;
    const { alwaysOnAlertSent = false } = (await findAlertSettings(transaction, homeId)) ?? {};
    if (hasRisen === alwaysOnAlertSent) return;
    await updateAlertSettings(transaction, homeId, { alwaysOnAlertSent: hasRisen });
    if (!hasRisen) return;
    const content = { type: 'always-on-rise', powerW, previousPowerW } as const;
    await notices.alertHome(transaction, homeId, content);
  }

  /** One notice for each month and budget. */
  async function checkBudget(
    transaction: Database,
    homeId: string,
    { monthStartDate, total: forecast }: BillForecast,
    currency: string,
  ) {
    const settings = await findAlertSettings(transaction, homeId);
    const budget = settings?.monthlyBudget ?? Infinity;
    if (forecast <= budget || settings?.budgetAlertMonth === monthStartDate) return;
    await updateAlertSettings(transaction, homeId, { budgetAlertMonth: monthStartDate });
    const content = { type: 'over-budget', monthStartDate, forecast, budget, currency } as const;
    await notices.alertHome(transaction, homeId, content);
  }

  async function checkHome(transaction: Database, homeId: string) {
    const home = await lockHome(transaction, homeId);
    const recent = await readRecentDays(transaction, home, ALWAYS_ON_HISTORY_DAYS, clock.nowMs());
    const { days, today, pricing } = recent;
    const alwaysOn = findAlwaysOnLoad(days, today, home.timezone);
    if (alwaysOn) await checkAlwaysOn(transaction, homeId, alwaysOn);
    const forecast = pricing && forecastBill(days, today, pricing);
    if (forecast) await checkBudget(transaction, homeId, forecast, pricing.currency);
  }

  energy.onMeasured(async ({ homeId }) => {
    const elapsedMs = (clock.nowMs() - getCheckOffsetMs(homeId)) % DAY_MS;
    if (elapsedMs >= QUARTER_HOUR_MS) return;
    await runTransaction(db, (transaction) => checkHome(transaction, homeId));
  });
}
