import type { TimeRange } from '../time.ts';
import { findRangeIndex } from '../time-ranges.ts';
import type { PriceSlot, PublishedPrices, Rate } from './rates.ts';
import type { DynamicTariff } from './tariff.ts';

function getSlotPrice(slots: readonly PriceSlot[], instantMs: number) {
  const slot = slots[findRangeIndex(slots, instantMs)];
  if (slot && slot.startMs <= instantMs) return slot;
  return { price: null, endMs: slot?.startMs ?? Infinity };
}

function getMedianPrice(slots: readonly PriceSlot[], day: TimeRange): number {
  const daySlots = slots.slice(
    findRangeIndex(slots, day.startMs),
    findRangeIndex(slots, day.endMs),
  );
  const sortedPrices = new Float64Array(daySlots.map((slot) => slot.price)).sort();
  return sortedPrices[Math.floor(sortedPrices.length / 2)] ?? -Infinity;
}

/** The rates of one local day. A price below the day's median counts as off-peak. */
export function listDynamicRates(
  tariff: DynamicTariff,
  { importSlots = [], exportSlots = [] }: PublishedPrices,
  day: TimeRange,
): Rate[] {
  const medianPrice = getMedianPrice(importSlots, day);
  const fixedExport = { price: tariff.exportPrice ?? 0, endMs: Infinity };
  const rates: Rate[] = [];

  let startMs = day.startMs;
  while (startMs < day.endMs) {
    const { price: importPrice, endMs: importEndMs } = getSlotPrice(importSlots, startMs);
    const exportSlot = tariff.hasDynamicExport ? getSlotPrice(exportSlots, startMs) : fixedExport;
    const endMs = Math.min(importEndMs, exportSlot.endMs, day.endMs);
    const band = importPrice === null ? null : importPrice < medianPrice ? 'off-peak' : 'peak';
    rates.push({ startMs, endMs, importPrice, exportPrice: exportSlot.price, band });
    startMs = endMs;
  }
  return rates;
}
