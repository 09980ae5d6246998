import type { TariffComparison, TariffResult } from '@home-energy/core/api/savings';
import { addMonths } from '@home-energy/core/rules/energy/periods';
import type { EnergyDay } from '@home-energy/core/rules/energy/readings';
import { sumReadings } from '@home-energy/core/rules/energy/totals';
import type { PricedHome, ScheduledLoad } from '@home-energy/core/rules/savings/baseline';
import { rescheduleDay } from '@home-energy/core/rules/savings/reschedule-day';
import { computeBill, sumBills } from '@home-energy/core/rules/tariff/bill';
import { findVersion } from '@home-energy/core/rules/tariff/pricing';
import { toLocalDateTime } from '@home-energy/core/rules/time';
import type { Runtime } from '../../runtime/runtime.ts';
import { readEnergyDays } from '../energy/reading-queries.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { loadTariffPricing } from '../tariffs/load-pricing.ts';
import { listVersions } from '../tariffs/versions.ts';
import { listComparedTariffs } from './compared-tariffs.ts';
import { mapYielding } from './map-yielding.ts';
import { listLoadsWithRecords } from './queries.ts';

/** Unpriced energy costs nothing, so more of it would make a tariff look cheaper than it is. */
const MAX_UNPRICED_SHARE = 0.005;
const MAX_EXACT_SPAN_SHARE = 0.1;

async function priceDays(days: EnergyDay[], loads: ScheduledLoad[], home: PricedHome) {
  const bills = await mapYielding(days, (day) => ({
    lived: computeBill([day], home.pricing),
    scheduled: computeBill([rescheduleDay(day, loads, home)], home.pricing),
  }));
  const { total: livedTotal, unpricedWh } = sumBills(bills.map(({ lived }) => lived));
  const scheduledTotal = sumBills(bills.map(({ scheduled }) => scheduled)).total;
  return { livedTotal, scheduledTotal, unpricedWh };
}

function compareResults(first: TariffResult, second: TariffResult): number {
  const exclusionOrder = Number(first.exclusion !== null) - Number(second.exclusion !== null);
  return exclusionOrder || first.livedTotal - second.livedTotal;
}

/** Prices the twelve months before today at the current tariff and at each compared one. */
export async function compareTariffs(
  { db, clock }: Runtime,
  home: ZonedHome,
): Promise<TariffComparison> {
  const { timezone } = home;
  const today = toLocalDateTime(clock.nowMs(), timezone).date;
  const dates = { startDate: addMonths(today, -12), endDate: today };
  const [days, loads, versions, comparedTariffs] = await Promise.all([
    readEnergyDays(db, home.id, dates),
    listLoadsWithRecords(db, home, dates),
    listVersions(db, home.id),
    listComparedTariffs(db, home.id),
  ]);
  const currentTariff = findVersion(versions, today)?.tariff;
  const entries = [
    ...(currentTariff ? [{ id: null, name: null, tariff: currentTariff }] : []),
    ...comparedTariffs,
  ];
  const { consumedWh, spanConsumedWh } = sumReadings(days);

  function findExclusion(currency: string, unpricedWh: number): TariffResult['exclusion'] {
    if (currency !== entries[0]?.tariff.currency) return 'other-currency';
    return unpricedWh > consumedWh * MAX_UNPRICED_SHARE ? 'missing-prices' : null;
  }

  const results: TariffResult[] = [];
  for (const { id, name, tariff } of entries) {
    const { currency } = tariff;
    const pricing = await loadTariffPricing(db, home, tariff, dates);
    const { unpricedWh, ...totals } = await priceDays(days, loads, { pricing, timezone });
    results.push({ id, name, currency, ...totals, exclusion: findExclusion(currency, unpricedWh) });
  }
  return {
    dayCount: days.length,
    isApproximate: spanConsumedWh > consumedWh * MAX_EXACT_SPAN_SHARE,
    results: results.sort(compareResults),
  };
}
