import { HOUR_MS, MINUTE_MS } from '../../durations.ts';
import {
  addDays,
  getLocalDayRange,
  getLocalHourStartMs,
  getUtcOffsetMs,
  isInTimeWindow,
  toLocalDateTime,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
  type TimeRange,
  type TimeWindow,
} from '../time.ts';
import type {
  ColoursTariff,
  DayColour,
  DynamicTariff,
  SimpleTariff,
  Tariff,
  TariffBand,
  WindowsTariff,
} from './tariff.ts';

const MINUTES_PER_DAY = 24 * 60;
/** A Tempo colour lasts from 06:00 until 06:00 on the next day. */
const COLOUR_DAY: TimeWindow = { start: '06:00', end: '06:00' };

export interface PriceSlot extends TimeRange {
  price: number;
}

/** What a file or a feed supplies. Slots are sorted by start and do not overlap. */
export interface PublishedPrices {
  coloursByDate?: ReadonlyMap<LocalDate, DayColour>;
  importSlots?: readonly PriceSlot[];
  exportSlots?: readonly PriceSlot[];
}

/** Prices per kWh that hold throughout a range. A null price is unknown. */
export interface Rate extends TimeRange {
  importPrice: number | null;
  /** Zero when export is not paid. */
  exportPrice: number | null;
  band: TariffBand | null;
}

interface ZonedInstant {
  instantMs: number;
  local: LocalDateTime;
  timezone: string;
}

interface ClockPrice {
  importPrice: number | null;
  isOffPeak: boolean;
  /** The windows at whose edges the price can change. */
  windows: readonly TimeWindow[];
}

function getSimplePrice(tariff: SimpleTariff, local: LocalDateTime): ClockPrice {
  const { pricePerKwh, offPeakPrice, offPeakStart: start, offPeakEnd: end } = tariff;
  const windows = offPeakPrice !== null && start !== null && end !== null ? [{ start, end }] : [];
  const isOffPeak = windows.some((window) => isInTimeWindow(window, local));
  return { importPrice: isOffPeak ? offPeakPrice : pricePerKwh, isOffPeak, windows };
}

function getWindowsPrice(tariff: WindowsTariff, local: LocalDateTime): ClockPrice {
  const { pricePerKwh: basePrice, windows } = tariff;
  const month = Number(local.date.slice(5, 7));
  const match = windows.find(
    (window) => (window.months?.includes(month) ?? true) && isInTimeWindow(window, local),
  );
  const isOffPeak = match
    ? match.pricePerKwh < basePrice
    : windows.every((window) => window.pricePerKwh > basePrice);
  return { importPrice: match?.pricePerKwh ?? basePrice, isOffPeak, windows };
}

function getColoursPrice(
  tariff: ColoursTariff,
  local: LocalDateTime,
  { coloursByDate }: PublishedPrices,
): ClockPrice {
  const offPeakWindow = { start: tariff.offPeakStart, end: tariff.offPeakEnd };
  const isOffPeak = isInTimeWindow(offPeakWindow, local);
  const hasColourChanged = local.minuteOfDay >= toMinuteOfDay(COLOUR_DAY.start);
  const colour = coloursByDate?.get(hasColourChanged ? local.date : addDays(local.date, -1));
  const prices = colour && tariff.prices[colour];
  const importPrice = (isOffPeak ? prices?.offPeakPrice : prices?.pricePerKwh) ?? null;
  return { importPrice, isOffPeak, windows: [offPeakWindow, COLOUR_DAY] };
}

/** The next window edge or midnight. Near a clock change, it advances an hour at a time. */
function getNextEdgeMs(
  windows: readonly TimeWindow[],
  { instantMs, local, timezone }: ZonedInstant,
): number {
  const laterEdges = windows
    .flatMap((window) => [toMinuteOfDay(window.start), toMinuteOfDay(window.end)])
    .filter((minuteOfDay) => minuteOfDay > local.minuteOfDay);
  const minutesToEdge = Math.min(MINUTES_PER_DAY, ...laterEdges) - local.minuteOfDay;
  const edgeMs = (Math.floor(instantMs / MINUTE_MS) + minutesToEdge) * MINUTE_MS;
  if (getUtcOffsetMs(edgeMs, timezone) === getUtcOffsetMs(instantMs, timezone)) return edgeMs;
  return Math.min(edgeMs, getLocalHourStartMs(instantMs, timezone) + HOUR_MS);
}

/** The index of the first slot that ends after `instantMs`, by binary search. */
function findSlotIndex(slots: readonly PriceSlot[], instantMs: number): number {
  let low = 0;
  let high = slots.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((slots[middle]?.endMs ?? Infinity) > instantMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

function getSlotPrice(slots: readonly PriceSlot[], instantMs: number) {
  const slot = slots[findSlotIndex(slots, instantMs)];
  if (slot && slot.startMs <= instantMs) return slot;
  return { price: null, endMs: slot?.startMs ?? Infinity };
}

/** A dynamic price counts as off-peak when it is below the median of its day. */
function getDynamicRate(
  tariff: DynamicTariff,
  { importSlots = [], exportSlots = [] }: PublishedPrices,
  { instantMs, local, timezone }: ZonedInstant,
): Rate {
  const day = getLocalDayRange(local.date, timezone);
  const importSlot = getSlotPrice(importSlots, instantMs);
  const exportSlot = tariff.hasDynamicExport
    ? getSlotPrice(exportSlots, instantMs)
    : { price: tariff.exportPrice ?? 0, endMs: Infinity };

  const getBand = (price: number): TariffBand => {
    const daySlots = importSlots.slice(
      findSlotIndex(importSlots, day.startMs),
      findSlotIndex(importSlots, day.endMs),
    );
    const dearerSlotCount = daySlots.filter((slot) => slot.price > price).length;
    return dearerSlotCount >= daySlots.length / 2 ? 'off-peak' : 'peak';
  };
  return {
    startMs: instantMs,
    endMs: Math.min(importSlot.endMs, exportSlot.endMs, day.endMs),
    importPrice: importSlot.price,
    exportPrice: exportSlot.price,
    band: importSlot.price === null ? null : getBand(importSlot.price),
  };
}

/** The rate from `instantMs` on. It ends by local midnight, when another version may begin. */
export function computeRate(
  getVersion: (date: LocalDate) => { tariff: Tariff } & PublishedPrices,
  instantMs: number,
  timezone: string,
): Rate {
  const local = toLocalDateTime(instantMs, timezone);
  const instant = { instantMs, local, timezone };
  const version = getVersion(local.date);
  const { tariff } = version;
  const toRate = ({ importPrice, isOffPeak, windows }: ClockPrice): Rate => ({
    startMs: instantMs,
    endMs: getNextEdgeMs(windows, instant),
    importPrice,
    exportPrice: tariff.exportPrice ?? 0,
    band: isOffPeak ? 'off-peak' : 'peak',
  });

  switch (tariff.kind) {
    case 'simple':
      return toRate(getSimplePrice(tariff, local));
    case 'windows':
      return toRate(getWindowsPrice(tariff, local));
    case 'colours':
      return toRate(getColoursPrice(tariff, local, version));
    case 'dynamic':
      return getDynamicRate(tariff, version, instant);
  }
}
