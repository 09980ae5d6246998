import type { EnergyBreakdown, EnergyReport } from '@home-energy/core/api/energy';
import type { DateRange } from '@home-energy/core/rules/energy/periods';
import type { DatedTariff } from '@home-energy/core/rules/tariff/pricing';
import { sql } from 'kysely';
import type { Runtime } from '../../runtime/runtime.ts';
import { unpackDay, type PackedDay } from './packing.ts';

/** One statement, because round trips take more of a day's report than its rows do. */
export async function readReportInputs(
  { db, executePrepared }: Runtime,
  homeId: string,
  dateRanges: DateRange[],
) {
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

  const columns = [days.as('days'), versions.as('versions'), history.as('history')];
  const [row] = await executePrepared(db.selectNoFrom(columns).compile());
  return {
    days: row?.days?.map(unpackDay) ?? [],
    versions: row?.versions ?? [],
    history: row?.history ?? null,
  };
}

/** Each appliance's total, largest first. */
export function sumDevices({ db, executePrepared }: Runtime, homeId: string, dates: DateRange) {
  const query = sql<EnergyBreakdown['devices'][number]>`
    SELECT device_id, name, consumed_wh, deleted_at IS NOT NULL AS is_deleted
    FROM (
      SELECT device_id, sum(consumed_wh) AS consumed_wh FROM device_reading_days
      WHERE home_id = ${homeId} AND date >= ${dates.startDate} AND date < ${dates.endDate}
      GROUP BY device_id
    ) AS totals
    JOIN devices ON id = device_id AND home_id = ${homeId}
    ORDER BY consumed_wh DESC, name`;
  return executePrepared(query.compile(db));
}
