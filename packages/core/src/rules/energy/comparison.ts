import { addDays, toInstantMs, toLocalDateTime, type LocalDate } from '../time.ts';
import { addUnits, type Period, type PeriodUnit } from './periods.ts';
import type { EnergyDay, EnergyReading } from './readings.ts';
import {
  computePeriodBill,
  summarizePeriod,
  type PeriodSummary,
  type SummaryContext,
} from './summary.ts';
import { sumReadings, type EnergyTotals } from './totals.ts';

/** Lets February be compared with January, but no period with one that has long gaps. */
const MIN_COMPARABLE_HOUR_SHARE = 0.85;

export const COMPARISON_KINDS = ['previous', 'last-year'] as const;
export type ComparisonKind = (typeof COMPARISON_KINDS)[number];

export interface ComparedPeriod extends Period {
  kind: ComparisonKind;
}

function shiftDate(date: LocalDate, unit: PeriodUnit, kind: ComparisonKind): LocalDate {
  return addUnits(date, kind === 'previous' ? unit : 'year', -1);
}

export function listComparedPeriods({ unit, startDate }: Period): ComparedPeriod[] {
  const kinds = unit === 'year' ? (['previous'] as const) : COMPARISON_KINDS;
  return kinds.map((kind) => ({ kind, unit, startDate: shiftDate(startDate, unit, kind) }));
}

/** Keeps the share of a reading's energy that its time before `endMs` represents. */
function truncateReading(reading: EnergyReading, endMs: number): EnergyReading {
  if (reading.endMs <= endMs) return reading;
  const share = (endMs - reading.startMs) / (reading.endMs - reading.startMs);
  return {
    ...reading,
    endMs,
    consumedWh: reading.consumedWh * share,
    producedWh: reading.producedWh * share,
    importedWh: reading.importedWh * share,
    exportedWh: reading.exportedWh * share,
  };
}

function truncateDays(days: readonly EnergyDay[], endMs: number): EnergyDay[] {
  return days
    .map(({ date, readings }) => ({
      date,
      readings: readings
        .filter(({ startMs }) => startMs < endMs)
        .map((reading) => truncateReading(reading, endMs)),
    }))
    .filter(({ readings }) => readings.length > 0);
}

interface ComparisonContext extends SummaryContext {
  /** Where the readings of a period that is still running end. Null once the period has ended. */
  runningUntilMs: number | null;
}

/** Totals stop at the point that a running period has reached. */
export function summarizeComparedPeriod(
  period: ComparedPeriod,
  days: readonly EnergyDay[],
  context: ComparisonContext,
): PeriodSummary {
  const { timezone, billedDates, runningUntilMs } = context;
  const summary = summarizePeriod(period, days, context);
  if (runningUntilMs === null) return summary;

  const { date, minuteOfDay } = toLocalDateTime(runningUntilMs, timezone);
  const endMs = toInstantMs(shiftDate(date, period.unit, period.kind), minuteOfDay, timezone);
  const elapsedDays = truncateDays(days, endMs);
  const lastBilledDate = shiftDate(addDays(billedDates.endDate, -1), period.unit, period.kind);
  const elapsedDates = { startDate: period.startDate, endDate: addDays(lastBilledDate, 1) };
  return {
    buckets: summary.buckets,
    totals: sumReadings(elapsedDays),
    bill: computePeriodBill(elapsedDates, elapsedDays, context),
  };
}

/** The change in consumption. Null if missing readings would make it misleading. */
export function computeChangePct(current: EnergyTotals, earlier: EnergyTotals): number | null {
  const hourCounts = [current.hourCount, earlier.hourCount];
  const isComparable =
    Math.min(...hourCounts) >= MIN_COMPARABLE_HOUR_SHARE * Math.max(...hourCounts);
  if (!isComparable || earlier.consumedWh === 0) return null;
  return 100 * (current.consumedWh / earlier.consumedWh - 1);
}
