import type { DateRange } from '@home-energy/core/rules/energy/periods';
import type { DayColour } from '@home-energy/core/rules/tariff/tariff';
import { addDays, type LocalDate } from '@home-energy/core/rules/time';
import { splitIntoChunks } from '@home-energy/core/split-into-chunks';
import type { Database } from '../../db/database.ts';

const ROWS_PER_STATEMENT = 2000;

/** `homeId` is null for the feed. Returns whether any colour is new or different. */
export async function writeColours(
  db: Database,
  homeId: string | null,
  coloursByDate: ReadonlyMap<LocalDate, DayColour>,
): Promise<boolean> {
  let hasChanges = false;
  for (const entries of splitIntoChunks([...coloursByDate], ROWS_PER_STATEMENT)) {
    const changedRows = await db
      .insertInto('dayColours')
      .values(entries.map(([date, colour]) => ({ homeId, date, colour })))
      .onConflict((conflict) =>
        conflict
          .columns(['homeId', 'date'])
          .doUpdateSet((eb) => ({ colour: eb.ref('excluded.colour') }))
          .whereRef('dayColours.colour', '<>', 'excluded.colour'),
      )
      .returning('date')
      .execute();
    hasChanges ||= changedRows.length > 0;
  }
  return hasChanges;
}

/** The home's colours over those of the feed. Each range's morning needs the day before it. */
export async function readColours(
  db: Database,
  { homeId, usesFeed }: { homeId: string; usesFeed: boolean },
  dateRanges: readonly DateRange[],
): Promise<Map<LocalDate, DayColour>> {
  const rows = await db
    .selectFrom('dayColours')
    .select(['date', 'colour'])
    .where((eb) => {
      const isFromFile = eb('homeId', '=', homeId);
      return usesFeed ? isFromFile.or('homeId', 'is', null) : isFromFile;
    })
    .where((eb) =>
      eb.or(
        dateRanges.map(({ startDate, endDate }) =>
          eb('date', '>=', addDays(startDate, -1)).and('date', '<', endDate),
        ),
      ),
    )
    .orderBy('homeId', (order) => order.nullsFirst())
    .execute();
  return new Map(rows.map(({ date, colour }) => [date, colour]));
}
