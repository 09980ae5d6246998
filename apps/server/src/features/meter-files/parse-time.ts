import { DAY_MS, MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import type { DateOrder } from '@home-energy/core/model/meter-file';
import { toTimestamp, type LocalDate } from '@home-energy/core/rules/time';
import { Info } from 'luxon';
import type { Cell } from './table.ts';

export interface TimeOfDay {
  /** Up to 1,440, with seconds as a fraction. */
  minuteOfDay: number;
  /** Present if the file states it. */
  utcOffsetMs?: number;
}

/** The date stays text until the whole column has shown whether days or months come first. */
export interface SplitTimestamp {
  dateText: string;
  /** Absent for a date alone. */
  time?: TimeOfDay;
}

const MIN_YEAR = 1980;
const MAX_YEAR = 2099;
const MINUTES_PER_DAY = 1440;
export const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const TIME_OF_DAY =
  /^(\d{1,2})[:h](\d\d)(?::(\d\d(?:\.\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/i;
const DATE_TIME_SEPARATOR = /(?:T|,?\s+)(?=\d{1,2}[:h]\d\d)/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})(?:[-/.](\d{1,2}))?$/;
const MONTH_THEN_YEAR = /^(\d{1,2})[-/](\d{4})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})\.?[-/\s]([\p{L}]{3,})\.?[-/\s](\d{4}|\d\d)$/u;
const MONTH_NAME_THEN_DAY = /^([\p{L}]{3,})\.?\s(\d{1,2}),?\s(\d{4})$/u;

const MONTH_NAMES_BY_LANGUAGE = ['en', 'fr', 'nl', 'es', 'de'].map((locale) =>
  Info.months('long', { locale }).map((name) => name.toLowerCase()),
);

function toPlainNumber(cell: Cell): number | undefined {
  if (typeof cell === 'number') return cell;
  return /^\d+([.,]\d+)?$/.test(cell) ? Number(cell.replace(',', '.')) : undefined;
}

function parseClockTime(text: string): TimeOfDay | undefined {
  const match = TIME_OF_DAY.exec(text);
  if (!match) return undefined;
  const [
    ,
    hours,
    minutes,
    seconds = 0,
    meridiem,
    utcName,
    sign,
    offsetHours = 0,
    offsetMinutes = 0,
  ] = match;

  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hours) % 12) + afternoonHours : Number(hours);
  const minuteOfDay = hour * 60 + Number(minutes) + Math.round(Number(seconds)) / 60;
  if (Number(minutes) > 59 || minuteOfDay > MINUTES_PER_DAY) return undefined;
  if (!utcName && !sign) return { minuteOfDay };

  const offsetMs = (Number(offsetHours) * 60 + Number(offsetMinutes)) * MINUTE_MS;
  return { minuteOfDay, utcOffsetMs: sign === '-' ? -offsetMs : offsetMs };
}

/** Reads a clock time, or the fraction of a day that a spreadsheet stores for one. */
export function parseTimeOfDay(cell: Cell): TimeOfDay | undefined {
  const dayFraction = toPlainNumber(cell);
  if (dayFraction === undefined) return parseClockTime(String(cell));
  return dayFraction <= 1 ? { minuteOfDay: Math.round(dayFraction * MINUTES_PER_DAY) } : undefined;
}

/** Reads a spreadsheet's serial number of days, or Unix time in seconds or milliseconds. */
function splitNumericTimestamp(value: number): SplitTimestamp | undefined {
  const isInRange = (ms: number) => ms >= Date.UTC(MIN_YEAR) && ms < Date.UTC(MAX_YEAR + 1);
  const serialMs = SPREADSHEET_EPOCH_MS + Math.round((value * DAY_MS) / SECOND_MS) * SECOND_MS;
  if (isInRange(serialMs)) return splitTimestamp(toTimestamp(serialMs).slice(0, 19));

  const unixMs = [value * SECOND_MS, value].find(isInRange);
  return unixMs === undefined ? undefined : splitTimestamp(toTimestamp(unixMs));
}

export function splitTimestamp(cell: Cell): SplitTimestamp | undefined {
  const value = toPlainNumber(cell);
  if (value !== undefined) return splitNumericTimestamp(value);

  const text = String(cell);
  const separator = DATE_TIME_SEPARATOR.exec(text);
  if (!separator) return { dateText: text };
  const time = parseClockTime(text.slice(separator.index + separator[0].length));
  return time && { dateText: text.slice(0, separator.index), time };
}

/** Takes a number or a name, whole or abbreviated. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const months = MONTH_NAMES_BY_LANGUAGE.map(
    (names) => names.findIndex((name) => name.startsWith(text.toLowerCase())) + 1,
  );
  return months.find((month) => month > 0) ?? NaN;
}

function buildDate(yearText = '', monthText = '', dayText = ''): LocalDate | undefined {
  const century = Number(yearText) >= MIN_YEAR % 100 ? 1900 : 2000;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const monthIndex = parseMonth(monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  const isValid = year >= MIN_YEAR && year <= MAX_YEAR && date.getUTCMonth() === monthIndex;
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

/** `order` applies only to all-numeric dates that end with the year. A month is its first day. */
export function parseDate(text: string, order: DateOrder): LocalDate | undefined {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3] ?? '1');

  const month = MONTH_THEN_YEAR.exec(text);
  if (month) return buildDate(month[2], month[1], '1');

  const yearLast = YEAR_LAST_DATE.exec(text);
  const dayFirst = (order === 'day-first' && yearLast) || DAY_THEN_MONTH_NAME.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = yearLast ?? MONTH_NAME_THEN_DAY.exec(text);
  return monthFirst ? buildDate(monthFirst[3], monthFirst[1], monthFirst[2]) : undefined;
}

export function isDateCell(cell: Cell): boolean {
  const dateText = splitTimestamp(cell)?.dateText ?? '';
  return (parseDate(dateText, 'day-first') ?? parseDate(dateText, 'month-first')) !== undefined;
}
