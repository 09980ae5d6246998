import type { EnergyComparison, EnergyReport } from '@home-energy/core/api/energy';
import { HOUR_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { floorToMultiple } from '@home-energy/core/numbers';
import {
  listComparedPeriods,
  summarizeComparedPeriod,
  type ComparedPeriod,
} from '@home-energy/core/rules/energy/comparison';
import {
  getPeriodDates,
  selectDays,
  toTimeRange,
  type Period,
} from '@home-energy/core/rules/energy/periods';
import type { EnergyDay } from '@home-energy/core/rules/energy/readings';
import {
  computeRemainder,
  summarizePeriod,
  type PeriodSummary,
} from '@home-energy/core/rules/energy/summary';
import { getBilledDates } from '@home-energy/core/rules/tariff/bill';
import { toLocalDateTime } from '@home-energy/core/rules/time';
import type { Runtime } from '../../runtime/runtime.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { loadVersionPricing } from '../tariffs/load-pricing.ts';
import { readReportInputs, sumDevices } from './report-query.ts';

/** The current hour's reading holds only the quarter-hours that have ended. */
function getReadingsEndMs(days: readonly EnergyDay[], nowMs: number): number {
  const lastEndMs = days.at(-1)?.readings.at(-1)?.endMs ?? Infinity;
  return Math.min(lastEndMs, floorToMultiple(nowMs, QUARTER_HOUR_MS));
}

function toComparison(period: ComparedPeriod, summary: PeriodSummary): EnergyComparison {
  return {
    totals: summary.totals,
    bill: summary.bill,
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

async function summarizeHome(runtime: Runtime, home: ZonedHome, period: Period) {
  const { db, clock } = runtime;
  const { timezone } = home;
  const comparedPeriods = listComparedPeriods(period);
  const dateRanges = [period, ...comparedPeriods].map(getPeriodDates);
  const { days, versions, history } = await readReportInputs(runtime, home.id, dateRanges);
  const pricing = await loadVersionPricing(db, home, versions, dateRanges);
  const periodDays = selectDays(days, getPeriodDates(period));

  const nowMs = clock.nowMs();
  const { startMs, endMs } = toTimeRange(getPeriodDates(period), timezone);
  const isRunning = nowMs < endMs;
  const runningUntilMs = isRunning ? getReadingsEndMs(periodDays, nowMs) : null;
  const billedDates = getBilledDates(history?.firstDate, toLocalDateTime(nowMs, timezone).date);
  const context = { pricing, timezone, billedDates, runningUntilMs };
  return {
    period,
    history,
    isRunning,
    elapsedHourCount: Math.max(0, Math.floor((Math.min(nowMs, endMs) - startMs) / HOUR_MS)),
    currency: pricing?.currency ?? null,
    comparisons: comparedPeriods.flatMap((compared) => {
      const comparedDays = selectDays(days, getPeriodDates(compared));
      if (comparedDays.length === 0) return [];
      return toComparison(compared, summarizeComparedPeriod(compared, comparedDays, context));
    }),
    ...summarizePeriod(period, periodDays, context),
  };
}

/** Everything that the Energy tab shows for one period. */
export async function buildEnergyReport(
  runtime: Runtime,
  home: ZonedHome,
  period: Period,
): Promise<EnergyReport> {
  const [summary, devices] = await Promise.all([
    summarizeHome(runtime, home, period),
    sumDevices(runtime, home.id, getPeriodDates(period)),
  ]);
  const breakdown = { devices, ...computeRemainder(summary.totals.consumedWh, devices) };
  return { breakdown, ...summary };
}
