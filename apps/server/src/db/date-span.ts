import type { DateSpan } from '@home-energy/core/model/fields';
import type { LocalDate } from '@home-energy/core/rules/time';
import type { Database } from './database.ts';

/** The first and last dates of a home's rows, or null if it has none. */
export async function findDateSpan(
  db: Database,
  table: 'dayColours' | 'homeReadingDays',
  homeId: string,
): Promise<DateSpan | null> {
  const { firstDate, lastDate } = await db
    .selectFrom(table)
    .select((eb) => [
      eb.fn.min<LocalDate | null>('date').as('firstDate'),
      eb.fn.max('date').as('lastDate'),
    ])
    .where('homeId', '=', homeId)
    .executeTakeFirstOrThrow();
  return firstDate === null ? null : { firstDate, lastDate };
}
