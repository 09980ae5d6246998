import type { CurrentRate } from '@home-energy/core/api/tariffs';
import { toTimeRange, type DateRange } from '@home-energy/core/rules/energy/periods';
import {
  createPricing,
  createSingleTariffPricing,
  findVersion,
  type DatedTariff,
  type Pricing,
} from '@home-energy/core/rules/tariff/pricing';
import type { PublishedPrices } from '@home-energy/core/rules/tariff/rates';
import type { Tariff } from '@home-energy/core/rules/tariff/tariff';
import { addDays, toLocalDateTime } from '@home-energy/core/rules/time';
import { overlayRanges } from '@home-energy/core/rules/time-ranges';
import type { Database } from '../../db/database.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { readColours } from './day-colours.ts';
import type { PriceDirection } from './feed-client.ts';
import { readSlots } from './price-slots.ts';
import { listVersions } from './versions.ts';

/** The colours or prices that `tariff` needs on these dates, a home's files over its feed. */
async function loadPublishedPrices(
  db: Database,
  home: ZonedHome,
  tariff: Tariff,
  dateRanges: readonly DateRange[],
): Promise<PublishedPrices> {
  if (tariff.kind === 'colours') {
    const source = { homeId: home.id, usesFeed: tariff.usesFeed };
    return { coloursByDate: await readColours(db, source, dateRanges) };
  }
  if (tariff.kind !== 'dynamic') return {};

  const { agileRegion, hasDynamicExport } = tariff;
  const ranges = dateRanges.map((dates) => toTimeRange(dates, home.timezone));
  async function loadSlots(direction: PriceDirection) {
    const [fileSlots, feedSlots] = await Promise.all([
      readSlots(db, { homeId: home.id, agileRegion: null, direction }, ranges),
      agileRegion ? readSlots(db, { homeId: null, agileRegion, direction }, ranges) : [],
    ]);
    return overlayRanges(fileSlots, feedSlots);
  }
  const [importSlots, exportSlots] = await Promise.all([
    loadSlots('import'),
    hasDynamicExport ? loadSlots('export') : [],
  ]);
  return { importSlots, exportSlots };
}

/** The pricing of `versions`, valid within `dateRanges` only. Null without a version. */
export async function loadVersionPricing(
  db: Database,
  home: ZonedHome,
  versions: readonly DatedTariff[],
  dateRanges: readonly DateRange[],
): Promise<Pricing | null> {
  const isInForce = (version: DatedTariff, { startDate, endDate }: DateRange) =>
    version === findVersion(versions, startDate) ||
    (version.validFrom > startDate && version.validFrom < endDate);

  const loadedVersions = [];
  for (const version of versions) {
    const ranges = dateRanges.filter((dates) => isInForce(version, dates));
    if (ranges.length === 0) continue;
    const published = await loadPublishedPrices(db, home, version.tariff, ranges);
    loadedVersions.push({ ...version, ...published });
  }
  return loadedVersions.length > 0 ? createPricing(loadedVersions, home.timezone) : null;
}

/** The home's pricing, valid within `dates` only. Null if the home has no tariff. */
export async function loadPricing(db: Database, home: ZonedHome, dates: DateRange) {
  return loadVersionPricing(db, home, await listVersions(db, home.id), [dates]);
}

/** The pricing of `tariff` as if it had always been in force, valid within `dates` only. */
export async function loadTariffPricing(
  db: Database,
  home: ZonedHome,
  tariff: Tariff,
  dates: DateRange,
): Promise<Pricing> {
  const published = await loadPublishedPrices(db, home, tariff, [dates]);
  return createSingleTariffPricing(tariff, home.timezone, published);
}

/** The price, band and day colours at `nowMs`. Null if the home has no tariff. */
export async function loadCurrentRate(
  db: Database,
  home: ZonedHome,
  nowMs: number,
): Promise<CurrentRate | null> {
  const today = toLocalDateTime(nowMs, home.timezone).date;
  const tariff = findVersion(await listVersions(db, home.id), today)?.tariff;
  if (!tariff) return null;

  const dates = { startDate: today, endDate: addDays(today, 2) };
  const published = await loadPublishedPrices(db, home, tariff, [dates]);
  const rate = createSingleTariffPricing(tariff, home.timezone, published).getRate(nowMs);
  const getColour = (dayCount: number) =>
    published.coloursByDate?.get(addDays(today, dayCount)) ?? null;
  return {
    currency: tariff.currency,
    importPrice: rate.importPrice,
    band: rate.band,
    endMs: rate.endMs,
    colours: tariff.kind === 'colours' ? { today: getColour(0), tomorrow: getColour(1) } : null,
  };
}
