import type { EnergyComparison, EnergyReport } from '@home-energy/core/api/energy';
import { HOUR_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import {
  listComparedPeriods,
  summarizeComparedPeriod,
  type ComparedPeriod,
} from '@home-energy/core/rules/energy/comparison';
import { getPeriodDates, toTimeRange, type Period } from '@home-energy/core/rules/energy/periods';
import type { EnergyDay } from '@home-energy/core/rules/energy/readings';
import {
  computeRemainder,
  summarizePeriod,
  type PeriodSummary,
} from '@home-energy/core/rules/energy/summary';
import type { Runtime } from '../../runtime/runtime.ts';
import { loadPricing } from '../tariffs/load-pricing.ts';
import type { EnergyHome } from './derivation.ts';
import { findHistoryDates, readEnergyDays, sumDevices } from './reading-queries.ts';

function selectDays(days: readonly EnergyDay[], period: Period): EnergyDay[] {
  const { startDate, endDate } = getPeriodDates(period);
  return days.filter(({ date }) => date >= startDate && date < endDate);
}

function toComparison(period: ComparedPeriod, summary: PeriodSummary): EnergyComparison {
  return {
    ...summary,
    kind: period.kind,
    startDate: period.startDate,
    buckets: summary.buckets.map(
      ({ totals, bill }) =>
        totals && {
          consumedWh: totals.consumedWh,
          charges: bill && bill.total + bill.exportIncome,
        },
    ),
  };
}

/** Everything that the Energy tab shows for one period. */
export async function buildEnergyReport(
  { db, clock }: Runtime,
  home: EnergyHome,
  period: Period,
): Promise<EnergyReport> {
  const { timezone } = home;
  const comparedPeriods = listComparedPeriods(period);
  const dateRanges = [period, ...comparedPeriods].map(getPeriodDates);
  const [days, pricing, devices, history] = await Promise.all([
    readEnergyDays(db, home.id, ...dateRanges),
    loadPricing(db, home, ...dateRanges),
    sumDevices(db, home.id, getPeriodDates(period)),
    findHistoryDates(db, home.id),
  ]);

  const nowMs = clock.nowMs();
  const { startMs, endMs } = toTimeRange(getPeriodDates(period), timezone);
  const summary = summarizePeriod(period, selectDays(days, period), pricing, timezone);
  const isRunning = nowMs < endMs;
  // Hubs report each quarter-hour once it has ended.
  const reportedUntilMs = nowMs - (nowMs % QUARTER_HOUR_MS);
  const context = { pricing, timezone, runningUntilMs: isRunning ? reportedUntilMs : null };
  const hourPricing = period.unit === 'day' ? pricing : null;
  return {
    ...summary,
    period,
    history,
    isRunning,
    elapsedHourCount: Math.max(0, Math.floor((Math.min(nowMs, endMs) - startMs) / HOUR_MS)),
    currency: pricing?.currency ?? null,
    buckets: summary.buckets.map((bucket) => ({
      ...bucket,
      prices: hourPricing?.getMeanPrices(bucket) ?? null,
    })),
    comparisons: comparedPeriods.flatMap((compared) => {
      const comparedDays = selectDays(days, compared);
      if (comparedDays.length === 0) return [];
      return toComparison(compared, summarizeComparedPeriod(compared, comparedDays, context));
    }),
    breakdown: { devices, ...computeRemainder(summary.totals.consumedWh, devices) },
  };
}
