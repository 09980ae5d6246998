import { getLocalDayRange, toLocalDateTime, type LocalDate, type TimeRange } from '../time.ts';
import { findRangeIndex } from '../time-ranges.ts';
import { listClockRates } from './clock-rates.ts';
import { listDynamicRates } from './dynamic-rates.ts';
import type { PublishedPrices, Rate } from './rates.ts';
import type { Tariff } from './tariff.ts';

export interface DatedTariff {
  /** The earliest version also covers everything before this date. */
  validFrom: LocalDate;
  tariff: Tariff;
}

/** Prices per kWh, weighted by time. A price is null if it is unknown for any part of the range. */
export interface MeanPrices {
  importPrice: number | null;
  exportPrice: number | null;
  /** From 0 to 1. */
  offPeakShare: number;
}

/** The one source of prices, for bills, charts, conditions and plans. */
export interface Pricing {
  currency: string;
  getTariff(date: LocalDate): Tariff;
  /** The prices and the band at an instant. A rate ends by local midnight. */
  getRate(instantMs: number): Rate;
  getMeanPrices(range: TimeRange): MeanPrices;
}

/** The version in force on `date`, or undefined if `versions` is empty. */
export function findVersion<Version extends DatedTariff>(
  versions: readonly Version[],
  date: LocalDate,
): Version | undefined {
  const newestFirst = [...versions].sort((a, b) => (a.validFrom < b.validFrom ? 1 : -1));
  return newestFirst.find((version) => version.validFrom <= date) ?? newestFirst.at(-1);
}

function addWeighted(sum: number | null, price: number | null, weight: number): number | null {
  return sum === null || price === null ? null : sum + price * weight;
}

export function createPricing(
  versions: readonly (DatedTariff & PublishedPrices)[],
  timezone: string,
): Pricing {
  const [firstVersion] = versions;
  if (!firstVersion) throw new RangeError('versions must not be empty');
  const getVersion = (date: LocalDate) => findVersion(versions, date) ?? firstVersion;

  // Callers walk through time in order, so one cached day serves most calls.
  let dayRates: Rate[] = [];

  function listDayRates(date: LocalDate): Rate[] {
    const version = getVersion(date);
    const { startMs, endMs } = getLocalDayRange(date, timezone);
    return version.tariff.kind === 'dynamic'
      ? listDynamicRates(version.tariff, version, { startMs, endMs })
      : listClockRates(version.tariff, version, { startMs, endMs, date, timezone });
  }

  function getRate(instantMs: number): Rate {
    const rate = dayRates[findRangeIndex(dayRates, instantMs)];
    if (rate && rate.startMs <= instantMs) return rate;
    dayRates = listDayRates(toLocalDateTime(instantMs, timezone).date);
    return getRate(instantMs);
  }

  function getMeanPrices({ startMs, endMs }: TimeRange): MeanPrices {
    const mean: MeanPrices = { importPrice: 0, exportPrice: 0, offPeakShare: 0 };
    let instantMs = startMs;
    while (instantMs < endMs) {
      const rate = getRate(instantMs);
      const weight = (Math.min(rate.endMs, endMs) - instantMs) / (endMs - startMs);
      mean.importPrice = addWeighted(mean.importPrice, rate.importPrice, weight);
      mean.exportPrice = addWeighted(mean.exportPrice, rate.exportPrice, weight);
      if (rate.band === 'off-peak') mean.offPeakShare += weight;
      instantMs = rate.endMs;
    }
    return mean;
  }

  return {
    currency: firstVersion.tariff.currency,
    getTariff: (date) => getVersion(date).tariff,
    getRate,
    getMeanPrices,
  };
}

/** Prices all of time at one tariff. */
export function createSingleTariffPricing(
  tariff: Tariff,
  timezone: string,
  published: PublishedPrices = {},
): Pricing {
  return createPricing([{ validFrom: '1970-01-01', tariff, ...published }], timezone);
}
