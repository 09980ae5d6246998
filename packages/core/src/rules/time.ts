import { IANAZone } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.ts';

/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A clock time, `HH:MM`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  minuteOfDay: number;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
}

export interface TimeRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

/** The UTC offsets of one UTC day. No zone changes its offset twice in a day. */
interface DayOffsets {
  beforeMs: number;
  afterMs: number;
  transitionAtMs: number;
}

const MAX_CACHED_DAYS_PER_ZONE = 20_000;

// An Intl look-up costs about 10 µs, too much for each of a year's 8,760 hours.
const offsetsByZone = new Map<string, Map<number, DayOffsets>>();

function computeDayOffsets(dayIndex: number, timezone: string): DayOffsets {
  const zone = IANAZone.create(timezone);
  if (!zone.isValid) throw new RangeError(`timezone "${timezone}" is not an IANA time zone`);
  const readOffsetMs = (instantMs: number) => Math.round(zone.offset(instantMs) * MINUTE_MS);

  let lowMs = dayIndex * DAY_MS;
  let highMs = lowMs + DAY_MS;
  const beforeMs = readOffsetMs(lowMs);
  const afterMs = readOffsetMs(highMs);
  while (beforeMs !== afterMs && highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (readOffsetMs(middleMs) === beforeMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { beforeMs, afterMs, transitionAtMs: highMs };
}

function getDayOffsets(instantMs: number, timezone: string): DayOffsets {
  const dayIndex = Math.floor(instantMs / DAY_MS);
  const offsetsByDay = offsetsByZone.get(timezone) ?? new Map<number, DayOffsets>();
  let offsets = offsetsByDay.get(dayIndex);
  if (!offsets) {
    offsets = computeDayOffsets(dayIndex, timezone);
    if (offsetsByDay.size >= MAX_CACHED_DAYS_PER_ZONE) offsetsByDay.clear();
    offsetsByZone.set(timezone, offsetsByDay.set(dayIndex, offsets));
  }
  return offsets;
}

export function isValidTimezone(timezone: string): boolean {
  return IANAZone.isValidZone(timezone);
}

export function getUtcOffsetMs(instantMs: number, timezone: string): number {
  const offsets = getDayOffsets(instantMs, timezone);
  return instantMs < offsets.transitionAtMs ? offsets.beforeMs : offsets.afterMs;
}

/** Formats an instant as the API and the database take it: ISO 8601 in UTC. */
export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function toLocalDateTime(instantMs: number, timezone: string): LocalDateTime {
  const wallClock = new Date(instantMs + getUtcOffsetMs(instantMs, timezone));
  return {
    date: wallClock.toISOString().slice(0, 10),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
    weekday: wallClock.getUTCDay() || 7,
  };
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  const toTwoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');
  return `${toTwoDigits((minuteOfDay / 60) % 24)}:${toTwoDigits(minuteOfDay % 60)}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** The instants at which the zone's clocks show this time: none if skipped, two if repeated. */
export function listInstantsMs(date: LocalDate, minuteOfDay: number, timezone: string): number[] {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetsMs = new Set([
    getUtcOffsetMs(wallClockMs - DAY_MS, timezone),
    getUtcOffsetMs(wallClockMs + DAY_MS, timezone),
  ]);
  return [...offsetsMs]
    .filter((offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs)
    .map((offsetMs) => wallClockMs - offsetMs);
}

/** A repeated time resolves to its first occurrence, a skipped one to the end of the jump. */
export function toInstantMs(date: LocalDate, minuteOfDay: number, timezone: string): number {
  const [firstInstantMs] = listInstantsMs(date, minuteOfDay, timezone);
  return firstInstantMs ?? toInstantMs(date, minuteOfDay + 1, timezone);
}

export function getLocalDayRange(date: LocalDate, timezone: string): TimeRange {
  return {
    startMs: toInstantMs(date, 0, timezone),
    endMs: toInstantMs(addDays(date, 1), 0, timezone),
  };
}

/** The start of the local hour, which is not a UTC hour in zones offset by 30 or 45 minutes. */
export function getLocalHourStartMs(instantMs: number, timezone: string): number {
  const offsetMs = getUtcOffsetMs(instantMs, timezone);
  return Math.floor((instantMs + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs;
}

export interface TimeWindow {
  start: LocalTime;
  /** Exclusive. At or before `start`, the window ends on the next day. */
  end: LocalTime;
  /** The weekdays on which the window starts. Every day if absent. */
  days?: readonly number[];
}

export function isInTimeWindow(
  window: TimeWindow,
  { minuteOfDay, weekday }: Omit<LocalDateTime, 'date'>,
): boolean {
  const startMinute = toMinuteOfDay(window.start);
  const endMinute = toMinuteOfDay(window.end);
  const crossesMidnight = endMinute <= startMinute;
  const startsOnDay = (day: number) => window.days?.includes(day) ?? true;

  if (minuteOfDay >= startMinute) {
    return (crossesMidnight || minuteOfDay < endMinute) && startsOnDay(weekday);
  }
  const previousWeekday = weekday === 1 ? 7 : weekday - 1;
  return crossesMidnight && minuteOfDay < endMinute && startsOnDay(previousWeekday);
}
