import type { Pricing } from '../tariff/pricing.ts';
import type { TimeRange } from '../time.ts';
import type { PriceSeries } from './types.ts';

/** `range` should start on a local hour, so that the slots line up with price changes. */
export function buildPriceSeries(
  pricing: Pricing | null,
  range: TimeRange,
  slotMs: number,
): PriceSeries {
  const slots = [];
  for (let startMs = range.startMs; startMs < range.endMs; startMs += slotMs) {
    slots.push(pricing?.getMeanPrices({ startMs, endMs: startMs + slotMs }));
  }
  return {
    startMs: range.startMs,
    slotMs,
    importPrices: slots.map((slot) => slot?.importPrice ?? null),
    exportPrices: slots.map((slot) => slot?.exportPrice ?? null),
  };
}
