import type { PriceFiles } from '@home-energy/core/api/tariffs';
import { DAY_MS } from '@home-energy/core/durations';
import { getMaxPlausiblePrice } from '@home-energy/core/rules/tariff/plausibility';
import type { PriceSlot, PublishedPrices } from '@home-energy/core/rules/tariff/rates';
import { toLocalDateTime, type LocalDate } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockHome } from '../homes/queries.ts';
import type { HomeRow } from '../homes/tables.ts';
import { writeColours } from './day-colours.ts';
import { writeSlots } from './price-slots.ts';
import { listVersions } from './versions.ts';

/** Spikes are real, but a file whose prices are mostly too high is in cents or per MWh. */
function requirePlausibleUnit(slots: readonly PriceSlot[], currency: string): void {
  const maxPrice = getMaxPlausiblePrice(currency);
  if (slots.filter(({ price }) => price > maxPrice).length > slots.length / 2) {
    throw new ApiError('price-file-unit', `Most prices exceed ${maxPrice} ${currency} per kWh`);
  }
}

/** Adds a file's colours or prices to the home's, replacing those of the same dates or times. */
export function storePriceFile(db: Database, homeId: string, file: PublishedPrices) {
  const { coloursByDate = new Map(), importSlots = [], exportSlots = [] } = file;
  return runTransaction(db, async (transaction) => {
    await lockHome(transaction, homeId);
    const [version] = await listVersions(transaction, homeId);
    if (version) {
      requirePlausibleUnit(importSlots, version.tariff.currency);
      requirePlausibleUnit(exportSlots, version.tariff.currency);
    }
    await writeColours(transaction, homeId, coloursByDate);
    await writeSlots(transaction, { homeId, agileRegion: null, direction: 'import' }, importSlots);
    await writeSlots(transaction, { homeId, agileRegion: null, direction: 'export' }, exportSlots);
  });
}

export function deletePriceFiles(db: Database, homeId: string): Promise<void> {
  return runTransaction(db, async (transaction) => {
    await transaction.deleteFrom('dayColours').where('homeId', '=', homeId).execute();
    await transaction.deleteFrom('priceDays').where('homeId', '=', homeId).execute();
  });
}

export async function describePriceFiles(
  db: Database,
  home: Pick<HomeRow, 'id' | 'timezone'>,
): Promise<PriceFiles> {
  const { firstDate, lastDate } = await db
    .selectFrom('dayColours')
    .select((eb) => [
      eb.fn.min<LocalDate | null>('date').as('firstDate'),
      eb.fn.max('date').as('lastDate'),
    ])
    .where('homeId', '=', home.id)
    .executeTakeFirstOrThrow();
  const { firstDay, lastDay } = await db
    .selectFrom('priceDays')
    // The start of the first and of the last slot, in fractional days.
    .select(sql<number | null>`min(utc_day + (slots -> 0 ->> 0)::float / 1440)`.as('firstDay'))
    .select(sql<number>`max(utc_day + (slots -> -1 ->> 0)::float / 1440)`.as('lastDay'))
    .where('homeId', '=', home.id)
    .executeTakeFirstOrThrow();

  const toDate = (day: number) => toLocalDateTime(Math.round(day * DAY_MS), home.timezone).date;
  return {
    colours: firstDate === null ? null : { firstDate, lastDate },
    prices: firstDay === null ? null : { firstDate: toDate(firstDay), lastDate: toDate(lastDay) },
  };
}
