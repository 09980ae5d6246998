import type { PriceFiles } from '@home-energy/core/api/tariffs';
import { getMaxPlausiblePrice } from '@home-energy/core/rules/tariff/plausibility';
import type { PriceSlot, PublishedPrices } from '@home-energy/core/rules/tariff/rates';
import { toLocalDateTime } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { findDateSpan } from '../../db/date-span.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockHome } from '../homes/queries.ts';
import type { ZonedHome } from '../homes/tables.ts';
import { writeColours } from './day-colours.ts';
import { findUploadedRange, writeSlots } from './price-slots.ts';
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

export async function describePriceFiles(db: Database, home: ZonedHome): Promise<PriceFiles> {
  const range = await findUploadedRange(db, home.id);
  const toDate = (instantMs: number) => toLocalDateTime(instantMs, home.timezone).date;
  return {
    colours: await findDateSpan(db, 'dayColours', home.id),
    prices: range && { firstDate: toDate(range.startMs), lastDate: toDate(range.endMs - 1) },
  };
}
