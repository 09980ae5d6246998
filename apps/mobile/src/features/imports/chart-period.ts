import type { ImportSummary } from '@home-energy/core/api/imports';
import { countDays, getPeriod, PERIOD_UNITS } from '@home-energy/core/rules/energy/periods';
import { addDays } from '@home-energy/core/rules/time';

const DAYS_PER_YEAR = 365;

/** The shortest period that holds the import, or else the year with most of its last 12 months. */
export function getChartPeriod({ firstDate, lastDate, resolution }: ImportSummary) {
  const units = PERIOD_UNITS.filter((unit) => unit !== 'day' || resolution === 'hour');
  const enclosingUnit = units.find((unit) => getPeriod(unit, lastDate).startDate <= firstDate);
  if (enclosingUnit) return { unit: enclosingUnit, date: lastDate };

  const dayCount = Math.min(DAYS_PER_YEAR, countDays({ startDate: firstDate, endDate: lastDate }));
  return { unit: 'year' as const, date: addDays(lastDate, -Math.floor(dayCount / 2)) };
}
