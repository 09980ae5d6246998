import { roundDecimal } from '@home-energy/core/numbers';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import {
  addDays,
  toLocalDateTime,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '@home-energy/core/rules/time';
import type { TFunction } from 'i18next';

const DATE_STYLES = {
  /** 12 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tuesday 12 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Tue 12 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 12 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const REFERENCE_MONDAY = '2024-01-01';
const NO_BREAK_SPACE = '\u00a0';

/** Epoch milliseconds, or a timestamp from the API. */
type Instant = number | string;

/** For a date that starts a line: French writes weekdays and months in lower case. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Constructing an Intl formatter costs far more than using one. */
function memoizeByOptions<Options, Result>(create: (options: Options) => Result) {
  const resultByKey = new Map<string, Result>();
  return (options: Options): Result => {
    const key = JSON.stringify(options);
    const result = resultByKey.get(key) ?? create(options);
    resultByKey.set(key, result);
    return result;
  };
}

function createNumberFormatters(locale: string) {
  const getFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return getFormat({ maximumFractionDigits }).format(roundDecimal(value, maximumFractionDigits));
  }

  /** The number alone, with fewer decimals as it grows. */
  function formatKwh(energyWh: number): string {
    const energyKwh = energyWh / 1000;
    if (Math.abs(energyKwh) >= 1000) return formatNumber(energyKwh);
    return formatNumber(energyKwh, Math.abs(energyKwh) >= 10 ? 1 : 2);
  }

  /** Pass the unrounded amount. `fractionDigits` defaults to the currency's. */
  function formatMoney(amount: number, currency: string, fractionDigits?: number): string {
    const format = getFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return format.format(roundDecimal(amount, format.resolvedOptions().maximumFractionDigits ?? 2));
  }

  /** `percent` is from 0 to 100. */
  function formatPercent(percent: number, maximumFractionDigits = 0): string {
    const ratio = roundDecimal(percent, maximumFractionDigits) / 100;
    return getFormat({ style: 'percent', maximumFractionDigits }).format(ratio);
  }

  return {
    formatNumber,
    formatKwh,
    formatMoney,
    formatPercent,
    formatCurrencySymbol: (currency: string) => formatMoney(0, currency, 0).replace('0', '').trim(),
    formatEnergy: (energyWh: number) => `${formatKwh(energyWh)}${NO_BREAK_SPACE}kWh`,
    formatPower: (powerW: number) => `${formatNumber(powerW)}${NO_BREAK_SPACE}W`,
    formatTemperature: (tempC: number) => `${formatNumber(tempC, 1)}${NO_BREAK_SPACE}°C`,
  };
}

function createDateFormatters(locale: string, timezone: string) {
  // Core resolves the home's wall-clock time, so Intl only has to spell it.
  const getFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );
  const toLocal = (instant: Instant) => toLocalDateTime(new Date(instant).getTime(), timezone);

  const formatDate = (date: LocalDate, style: keyof typeof DATE_STYLES = 'medium') =>
    getFormat(DATE_STYLES[style]).format(new Date(date));
  const formatLocalTime = (time: LocalTime) =>
    getFormat({ timeStyle: 'short' }).format(new Date(`${REFERENCE_MONDAY}T${time}:00Z`));
  const formatInstantDate = (instant: Instant, style?: keyof typeof DATE_STYLES) =>
    formatDate(toLocal(instant).date, style);
  const formatTime = (instant: Instant) =>
    formatLocalTime(toLocalTime(toLocal(instant).minuteOfDay));

  return {
    formatDate,
    formatLocalTime,
    formatInstantDate,
    formatTime,
    formatDateTime: (instant: Instant, style: keyof typeof DATE_STYLES = 'weekdayDayMonth') =>
      `${formatInstantDate(instant, style)}, ${formatTime(instant)}`,
    /** 1 is Monday and 7 is Sunday. */
    formatWeekday: (weekday: number, width: 'long' | 'short' | 'narrow' = 'long') =>
      getFormat({ weekday: width }).format(new Date(addDays(REFERENCE_MONDAY, weekday - 1))),
  };
}

/** Translated, because Hermes has neither Intl.RelativeTimeFormat nor Intl.ListFormat. */
function createPhraseFormatters(t: TFunction) {
  /** "1 h 30 min" */
  function formatDuration(durationMs: number): string {
    const hours = Math.floor(durationMs / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
    const parts = [
      hours > 0 && t('common.hours', { value: hours }),
      minutes > 0 && t('common.minutes', { value: minutes }),
      (seconds > 0 || durationMs < SECOND_MS) && t('common.seconds', { value: seconds }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  /** "5 min ago" */
  function formatAge(ageMs: number): string {
    if (ageMs < MINUTE_MS) return t('common.justNow');
    if (ageMs >= DAY_MS) return t('common.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    const unitMs = ageMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
    return t('common.ago', { duration: formatDuration(ageMs - (ageMs % unitMs)) });
  }

  /** "Kitchen, Hall and Office" */
  function formatList(items: readonly string[]): string {
    if (items.length < 2) return items.join('');
    return t('common.list', { others: items.slice(0, -1).join(', '), last: items.at(-1) });
  }

  return { formatDuration, formatAge, formatList };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Instants are shown in `timezone`. */
export function createFormatters(locale: string, timezone: string, t: TFunction) {
  return {
    locale,
    ...createNumberFormatters(locale),
    ...createDateFormatters(locale, timezone),
    ...createPhraseFormatters(t),
  };
}
