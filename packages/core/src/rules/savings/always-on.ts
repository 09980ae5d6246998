import type { AlwaysOnLoad } from '../../api/savings.ts';
import { computeQuantile } from '../../numbers.ts';
import type { EnergyDay } from '../energy/readings.ts';
import { addDays, type LocalDate } from '../time.ts';
import type { PricedHome } from './baseline.ts';
import { isFullyMetered } from './move-load.ts';

const RECENT_DAYS = 7;
export const ALWAYS_ON_HISTORY_DAYS = RECENT_DAYS + 28;
const MIN_DAY_COUNT = 3;
const MIN_RISE = { powerW: 30, ratio: 1.2 };

/** The median of each day's quietest hour, which one unusual night does not move. */
function estimatePowerW(days: readonly EnergyDay[]): number | null {
  const quietestWh = days
    // Where production is not measured, an hour with export hides what the sun covered.
    .map(({ readings }) => readings.filter(({ basis }) => basis !== 'grid-only'))
    .filter((readings) => readings.length > 0)
    .map((readings) => Math.min(...readings.map(({ consumedWh }) => consumedWh)));
  return quietestWh.length < MIN_DAY_COUNT ? null : Math.round(computeQuantile(quietestWh, 0.5));
}

/** Null without enough fully measured days in the week before `today`. */
export function findAlwaysOnLoad(
  days: readonly EnergyDay[],
  today: LocalDate,
  timezone: string,
): AlwaysOnLoad | null {
  const startDate = addDays(today, -ALWAYS_ON_HISTORY_DAYS);
  const recentDate = addDays(today, -RECENT_DAYS);
  const meteredDays = days.filter(
    (day) => day.date >= startDate && day.date < today && isFullyMetered(day, timezone),
  );
  const powerW = estimatePowerW(meteredDays.filter(({ date }) => date >= recentDate));
  if (powerW === null) return null;

  const earlierW = estimatePowerW(meteredDays.filter(({ date }) => date < recentDate));
  const hasRisen =
    earlierW !== null && powerW >= Math.max(earlierW + MIN_RISE.powerW, earlierW * MIN_RISE.ratio);
  return { powerW, risenFromW: hasRisen ? earlierW : null };
}

/**
 * What a constant `powerW` costs over the day, at each hour's own mix of purchases and of sun that
 * could have been exported. Null if an hour is not measured or not priced.
 */
export function computeAlwaysOnCost(
  day: EnergyDay,
  powerW: number,
  { pricing, timezone }: PricedHome,
): number | null {
  if (!isFullyMetered(day, timezone)) return null;
  let costPerKw = 0;
  for (const reading of day.readings) {
    const { importPrice, exportPrice } = pricing.getMeanPrices(reading);
    if (importPrice === null || exportPrice === null) return null;
    const gridShare = reading.consumedWh > 0 ? reading.importedWh / reading.consumedWh : 0;
    costPerKw += gridShare * importPrice + (1 - gridShare) * exportPrice;
  }
  return (costPerKw * powerW) / 1000;
}
