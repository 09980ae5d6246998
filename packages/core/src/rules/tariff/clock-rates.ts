import { HOUR_MS, MINUTE_MS } from '../../durations.ts';
import {
  addDays,
  getLocalHourStartMs,
  getUtcOffsetMs,
  isInTimeWindow,
  getWeekday,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
  type TimeRange,
  type TimeWindow,
} from '../time.ts';
import type { PublishedPrices, Rate } from './rates.ts';
import type { ColoursTariff, SimpleTariff, WindowsTariff } from './tariff.ts';

const MINUTES_PER_DAY = 24 * 60;
/** A Tempo colour lasts from 06:00 until 06:00 on the next day. */
const COLOUR_DAY: TimeWindow = { start: '06:00', end: '06:00' };

type ClockTariff = SimpleTariff | WindowsTariff | ColoursTariff;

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

function getClockPrice(tariff: ClockTariff, local: LocalDateTime, published: PublishedPrices) {
  switch (tariff.kind) {
    case 'simple':
      return getSimplePrice(tariff, local);
    case 'windows':
      return getWindowsPrice(tariff, local);
    case 'colours':
      return getColoursPrice(tariff, local, published);
  }
}

/** The time from `minuteOfDay` to the next window edge, or to midnight. */
function getTimeToEdgeMs(windows: readonly TimeWindow[], minuteOfDay: number): number {
  let edgeMinute = MINUTES_PER_DAY;
  for (const { start, end } of windows) {
    for (const minute of [toMinuteOfDay(start), toMinuteOfDay(end)]) {
      if (minute > minuteOfDay && minute < edgeMinute) edgeMinute = minute;
    }
  }
  return (edgeMinute - minuteOfDay) * MINUTE_MS;
}

/** The rates of one local day, under a tariff whose prices follow the clock. */
export function listClockRates(
  tariff: ClockTariff,
  published: PublishedPrices,
  day: TimeRange & { date: LocalDate; timezone: string },
): Rate[] {
  const { date, timezone } = day;
  const weekday = getWeekday(date);
  const midnightMs = Date.parse(date);
  const exportPrice = tariff.exportPrice ?? 0;
  const rates: Rate[] = [];

  let startMs = day.startMs;
  while (startMs < day.endMs) {
    const offsetMs = getUtcOffsetMs(startMs, timezone);
    const minuteOfDay = (startMs + offsetMs - midnightMs) / MINUTE_MS;
    const price = getClockPrice(tariff, { date, weekday, minuteOfDay }, published);
    const edgeMs = startMs + getTimeToEdgeMs(price.windows, minuteOfDay);
    // A clock change moves the edge, so advance an hour at a time until the change has passed.
    const isOffsetSteady = getUtcOffsetMs(edgeMs, timezone) === offsetMs;
    const endMs = isOffsetSteady
      ? edgeMs
      : Math.min(edgeMs, getLocalHourStartMs(startMs, timezone) + HOUR_MS);
    const band = price.isOffPeak ? 'off-peak' : 'peak';
    rates.push({ startMs, endMs, importPrice: price.importPrice, exportPrice, band });
    startMs = endMs;
  }
  return rates;
}
