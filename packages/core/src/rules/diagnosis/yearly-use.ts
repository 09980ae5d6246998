import { HOUR_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import { addMonths, listDates, type DateRange } from '../energy/periods.ts';
import type { EnergyDay } from '../energy/readings.ts';
import { sumReadings } from '../energy/totals.ts';
import { addDays, getLocalDayRange, type LocalDate } from '../time.ts';
import type { HeatingType } from './answers.ts';
import type { Hemisphere } from './hemisphere.ts';

export const MIN_DIAGNOSIS_HOURS = 24;
const MIN_FINAL_COVERAGE = 0.9;

/** Thousandths of a year's electricity, from January. `docs/diagnosis.md` gives the sources. */
const MONTHLY_WEIGHTS: Partial<Record<HeatingType, number[]>> = {
  'electric-heaters': [146, 126, 109, 89, 62, 36, 38, 37, 56, 72, 101, 128],
  'heat-pump': [138, 119, 105, 88, 64, 43, 45, 44, 59, 74, 98, 123],
};
const FUEL_HEATING_MONTHLY_WEIGHTS = [101, 88, 88, 82, 77, 72, 74, 74, 73, 84, 88, 99];

/** What a home measured in twelve months. */
export interface MeasuredYear {
  /** The first and last days with consumption. */
  firstDate: LocalDate;
  lastDate: LocalDate;
  consumedWh: number;
  /** From January: the fraction of the month's hours whose consumption is known. */
  coverageByMonth: number[];
  monthsCovered: number;
  isProvisional: boolean;
  /** Some consumption is missing: solar that no meter counted, or appliances without a meter. */
  isLowerBound: boolean;
}

export function getYearEndingOn(lastDate: LocalDate): DateRange {
  const endDate = addDays(lastDate, 1);
  return { startDate: addMonths(endDate, -12), endDate };
}

function countHoursByMonth(days: readonly EnergyDay[], year: DateRange, timezone: string) {
  const coveredHoursByDate = new Map(days.map((day) => [day.date, sumReadings([day]).hourCount]));
  const months = Array.from({ length: 12 }, () => ({ hourCount: 0, coveredHourCount: 0 }));
  for (const date of listDates(year)) {
    const month = months[new Date(date).getUTCMonth()];
    if (!month) continue;
    const { startMs, endMs } = getLocalDayRange(date, timezone);
    month.hourCount += Math.ceil((endMs - startMs) / HOUR_MS);
    month.coveredHourCount += coveredHoursByDate.get(date) ?? 0;
  }
  return months;
}

/** `days` are those of `year`, oldest first. Null if they hold less than a day of consumption. */
export function measureYear(
  days: readonly EnergyDay[],
  year: DateRange,
  timezone: string,
): MeasuredYear | null {
  const totals = sumReadings(days);
  const dates = days.filter((day) => sumReadings([day]).hourCount > 0).map((day) => day.date);
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate || totals.hourCount < MIN_DIAGNOSIS_HOURS) return null;

  const months = countHoursByMonth(days, year, timezone);
  const coverageByMonth = months.map((month) => month.coveredHourCount / month.hourCount);
  const yearHourCount = computeSum(months.map((month) => month.hourCount));
  return {
    firstDate,
    lastDate,
    consumedWh: totals.consumedWh,
    coverageByMonth,
    monthsCovered: computeSum(coverageByMonth),
    isProvisional:
      firstDate > year.startDate || totals.hourCount < yearHourCount * MIN_FINAL_COVERAGE,
    isLowerBound: totals.bases.includes('grid-only') || totals.bases.includes('devices'),
  };
}

/** Scales by the months' usual weights, since a winter's use says little about a summer's. */
export function estimateYearlyKwh(
  { consumedWh, coverageByMonth }: MeasuredYear,
  heating: HeatingType,
  hemisphere: Hemisphere,
): number {
  const weights = MONTHLY_WEIGHTS[heating] ?? FUEL_HEATING_MONTHLY_WEIGHTS;
  const monthShift = hemisphere === 'south' ? 6 : 0;
  const coveredThousandths = coverageByMonth.reduce(
    (sum, coverage, monthIndex) => sum + coverage * (weights[(monthIndex + monthShift) % 12] ?? 0),
    0,
  );
  // Wh per thousandth of a year is kWh per year.
  return consumedWh / coveredThousandths;
}
