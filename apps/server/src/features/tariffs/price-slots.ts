import { DAY_MS, MINUTE_MS } from '@home-energy/core/durations';
import type { PriceSlot } from '@home-energy/core/rules/tariff/rates';
import type { TimeRange } from '@home-energy/core/rules/time';
import { overlayRanges } from '@home-energy/core/rules/time-ranges';
import { splitIntoChunks } from '@home-energy/core/split-into-chunks';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { groupByUtcDay, toUtcDay } from '../../db/utc-days.ts';
import type { PriceDirection } from './feed-client.ts';
import type { PackedSlot } from './tables.ts';

const SLOTS_PER_STEP = 5000;
/** Drops the floating-point noise of a conversion from pence or MWh. */
const PRICE_DIGITS = 12;

/** The prices that a home uploaded, or those of one region's feed. */
export type PriceSeries = { direction: PriceDirection } & (
  { homeId: string; agileRegion: null } | { homeId: null; agileRegion: string }
);

function packSlot({ startMs, endMs, price }: PriceSlot, utcDay: number): PackedSlot {
  const toMinute = (instantMs: number) => (instantMs - utcDay * DAY_MS) / MINUTE_MS;
  return [toMinute(startMs), toMinute(endMs), Number(price.toPrecision(PRICE_DIGITS))];
}

function unpackSlot([startMinute, endMinute, price]: PackedSlot, utcDay: number): PriceSlot {
  const toInstantMs = (minute: number) => utcDay * DAY_MS + Math.round(minute * MINUTE_MS);
  return { startMs: toInstantMs(startMinute), endMs: toInstantMs(endMinute), price };
}

function unpackRows(rows: { utcDay: number; slots: PackedSlot[] }[]): PriceSlot[] {
  return rows.flatMap(({ utcDay, slots }) => slots.map((packed) => unpackSlot(packed, utcDay)));
}

/** The slots of the whole UTC days around `ranges`, oldest first. */
export async function readSlots(
  db: Database,
  series: PriceSeries,
  ranges: readonly TimeRange[],
): Promise<PriceSlot[]> {
  const rows = await db
    .selectFrom('priceDays')
    .select(['utcDay', 'slots'])
    .where((eb) => eb.and(series))
    // A slot can start on the UTC day before the range that it overlaps.
    .where((eb) =>
      eb.or(
        ranges.map(({ startMs, endMs }) =>
          eb.between('utcDay', toUtcDay(startMs) - 1, toUtcDay(endMs)),
        ),
      ),
    )
    .orderBy('utcDay')
    .execute();
  return unpackRows(rows);
}

/** From the first to the last price that the home uploaded. */
export async function findUploadedRange(db: Database, homeId: string): Promise<TimeRange | null> {
  const query = db.selectFrom('priceDays').select(['utcDay', 'slots']).where('homeId', '=', homeId);
  const firstSlot = unpackRows(await query.orderBy('utcDay').limit(1).execute()).at(0);
  const lastSlot = unpackRows(await query.orderBy('utcDay', 'desc').limit(1).execute()).at(-1);
  return firstSlot && lastSlot ? { startMs: firstSlot.startMs, endMs: lastSlot.endMs } : null;
}

/** Stores sorted `slots` over those of the same time. Returns whether any price changed. */
export async function writeSlots(db: Database, series: PriceSeries, slots: readonly PriceSlot[]) {
  let hasChanges = false;
  for (const newSlots of splitIntoChunks(slots, SLOTS_PER_STEP)) {
    const range = { startMs: newSlots[0]?.startMs ?? 0, endMs: newSlots.at(-1)?.endMs ?? 0 };
    const mergedSlots = overlayRanges(newSlots, await readSlots(db, series, [range]));
    const rows = groupByUtcDay(mergedSlots).map(([utcDay, daySlots]) => ({
      ...series,
      utcDay,
      slots: JSON.stringify(daySlots.map((slot) => packSlot(slot, utcDay))),
    }));
    const changedRows = await db
      .insertInto('priceDays')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['homeId', 'agileRegion', 'direction', 'utcDay'])
          .doUpdateSet((eb) => ({ slots: eb.ref('excluded.slots') }))
          .where(sql<boolean>`price_days.slots::text <> excluded.slots::text`),
      )
      .returning('utcDay')
      .execute();
    hasChanges ||= changedRows.length > 0;
  }
  return hasChanges;
}
