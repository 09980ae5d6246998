import { HOUR_MS } from '@home-energy/core/durations';
import { QUANTITIES, type Quantity } from '@home-energy/core/model/meter-file';
import { computeSum } from '@home-energy/core/numbers';
import { deriveDays } from '@home-energy/core/rules/energy/derive';
import { computeBill } from '@home-energy/core/rules/tariff/bill';
import { createSingleTariffPricing } from '@home-energy/core/rules/tariff/pricing';
import type { Tariff } from '@home-energy/core/rules/tariff/tariff';
import { getLocalHourStartMs, toTimestamp } from '@home-energy/core/rules/time';
import type { MeterFile } from './read-meter-file.ts';
import { getDurationMs, MAX_DURATION_MS_BY_RESOLUTION, sumWh } from './series.ts';
import { toMeasurements } from './to-measurements.ts';

type EnergyFields = Partial<Record<`${Quantity}Wh`, number>>;

/** The file's hours, days or months. A counter's rise across a gap is none of these. */
function listPeriods({ series, resolution }: MeterFile, timezone: string) {
  const periodsByStartMs = new Map<number, { hourCount: number; energy: EnergyFields }>();
  for (const quantity of QUANTITIES) {
    for (const interval of series[quantity] ?? []) {
      const durationMs = getDurationMs(interval);
      if (durationMs > MAX_DURATION_MS_BY_RESOLUTION[resolution]) continue;
      const startMs = getLocalHourStartMs(interval.startMs, timezone);
      const hourCount = Math.ceil(durationMs / HOUR_MS);
      const period = periodsByStartMs.get(startMs) ?? { hourCount, energy: {} };
      period.energy[`${quantity}Wh`] = (period.energy[`${quantity}Wh`] ?? 0) + interval.energyWh;
      periodsByStartMs.set(startMs, period);
    }
  }
  return [...periodsByStartMs]
    .sort(([leftMs], [rightMs]) => leftMs - rightMs)
    .map(([startMs, period]) => ({ start: toTimestamp(startMs).replace('.000', ''), ...period }));
}

function sumTotals({ series }: MeterFile): EnergyFields {
  return Object.fromEntries(
    Object.entries(series).map(([quantity, intervals]) => [`${quantity}Wh`, sumWh(intervals)]),
  );
}

function computeCost({ series }: MeterFile, timezone: string, tariff: Tariff): number {
  const days = deriveDays(
    toMeasurements(series).map((meter) => ({ ...meter, source: 'import', meterId: 'file' })),
    timezone,
  );
  return computeBill(days, createSingleTariffPricing(tariff, timezone)).cost;
}

/** What the `read-meter-file` command prints. `docs/import.md` describes the fields. */
export function buildReport(file: MeterFile, timezone: string, tariff?: Tariff) {
  const periods = listPeriods(file, timezone);
  const firstPeriodWh = Object.values(periods[0]?.energy ?? {})[0];
  return {
    timezone,
    ...sumTotals(file),
    hours: computeSum(periods.map((period) => period.hourCount)),
    firstHour: periods[0]?.start,
    firstHourWh: file.resolution === 'hour' ? firstPeriodWh : null,
    ...(file.resolution === 'day' && { days: periods.length, firstDayWh: firstPeriodWh }),
    ...(tariff && { cost: computeCost(file, timezone, tariff) }),
    series: Object.fromEntries(periods.map(({ start, energy }) => [start, energy])),
  };
}
