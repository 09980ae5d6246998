import { HOUR_MS } from '@home-energy/core/durations';
import type { MeterRole } from '@home-energy/core/model/device';
import { computeFlows } from '@home-energy/core/rules/energy/flows';
import type { MeterMeasurement, MeterSeries } from '@home-energy/core/rules/energy/readings';
import { simpleTariffSchema, tariffSchema } from '@home-energy/core/rules/tariff/tariff';
import { toInstantMs, toMinuteOfDay, type TimeRange } from '@home-energy/core/rules/time';

export const PARIS = 'Europe/Paris';

/** 0.20, and 0.15 from 22:00 to 06:00. */
export const OFF_PEAK_TARIFF = simpleTariffSchema.parse({
  currency: 'EUR',
  pricePerKwh: 0.2,
  offPeakPrice: 0.15,
  offPeakStart: '22:00',
  offPeakEnd: '06:00',
});

export const TEMPO_TARIFF = tariffSchema.parse({
  kind: 'colours',
  currency: 'EUR',
  prices: {
    blue: { pricePerKwh: 0.16, offPeakPrice: 0.13 },
    white: { pricePerKwh: 0.19, offPeakPrice: 0.15 },
    red: { pricePerKwh: 0.7, offPeakPrice: 0.16 },
  },
});

/** Parses `YYYY-MM-DD`, or `YYYY-MM-DD HH:MM`, on the clocks of Paris. */
export function toParisMs(localDateTime: string): number {
  const [date = '', time = '00:00'] = localDateTime.split(' ');
  return toInstantMs(date, toMinuteOfDay(time), PARIS);
}

export function toParisRange(start: string, end: string): TimeRange {
  return { startMs: toParisMs(start), endMs: toParisMs(end) };
}

export function createHour(start: string, inWh: number, outWh: number | null = null) {
  const startMs = toParisMs(start);
  return { startMs, endMs: startMs + HOUR_MS, inWh, outWh };
}

export function createSpan(start: string, end: string, inWh: number, outWh: number | null = null) {
  return { ...toParisRange(start, end), inWh, outWh };
}

/** One measurement for each hour from `start` until `end`. */
export function createHours(start: string, end: string, inWh: number, outWh: number | null = null) {
  const range = toParisRange(start, end);
  return Array.from({ length: (range.endMs - range.startMs) / HOUR_MS }, (_, index) => {
    const startMs = range.startMs + index * HOUR_MS;
    return { startMs, endMs: startMs + HOUR_MS, inWh, outWh };
  });
}

export function createSeries(
  role: MeterRole,
  measurements: MeterMeasurement[],
  overrides: Partial<MeterSeries> = {},
): MeterSeries {
  return { source: 'hub', meterId: role, role, measurements, ...overrides };
}

/** The flows of an hour of which only consumption and production are known. */
export function estimateFlows(consumedWh: number, producedWh: number) {
  const metered = { loadWh: consumedWh, producedWh, importedWh: null, exportedWh: null };
  return computeFlows(metered, 'meter');
}
