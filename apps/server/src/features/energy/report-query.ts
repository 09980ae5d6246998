import type { EnergyReport } from '@home-energy/core/api/energy';
import type { DateRange } from '@home-energy/core/rules/energy/periods';
import type { DatedTariff } from '@home-energy/core/rules/tariff/pricing';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { unpackDay, type PackedDay } from './packing.ts';

/** One statement, because round trips take more of a day's report than its rows do. */
export async function readReportInputs(db: Database, homeId: string, dateRanges: DateRange[]) {
  const isInRange = sql.join(
    dateRanges.map(({ startDate, endDate }) => sql`date >= ${startDate} AND date < ${endDate}`),
    sql` OR `,
  );
  const days = sql<PackedDay[] | null>`(
    SELECT json_agg(day ORDER BY date) FROM (
      SELECT date, start_ms AS "startMs", readings FROM home_reading_days
      WHERE home_id = ${homeId} AND (${isInRange})
    ) AS day)`;
  const versions = sql<DatedTariff[] | null>`(
    SELECT json_agg(json_build_object('validFrom', valid_from, 'tariff', tariff))
    FROM tariff_versions WHERE home_id = ${homeId})`;
  const history = sql<EnergyReport['history']>`(
    SELECT json_build_object('firstDate', min(date), 'lastDate', max(date))
    FROM home_reading_days WHERE home_id = ${homeId} HAVING min(date) IS NOT NULL)`;

  const row = await db
    .selectNoFrom([days.as('days'), versions.as('versions'), history.as('history')])
    .executeTakeFirstOrThrow();
  return {
    days: row.days?.map(unpackDay) ?? [],
    versions: row.versions ?? [],
    history: row.history,
  };
}
