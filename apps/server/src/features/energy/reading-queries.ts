import type { DerivedDay } from '@home-energy/core/rules/energy/derive';
import type { DateRange } from '@home-energy/core/rules/energy/periods';
import type { EnergyDay } from '@home-energy/core/rules/energy/readings';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { findDateSpan } from '../../db/date-span.ts';
import { packReading, roundWh, unpackDay } from './packing.ts';

/** Replaces the home's and the appliances' rows in one statement, since every upload ends here. */
export async function writeDerivedDays(db: Database, homeId: string, days: DerivedDay[]) {
  const homeRows = days
    .filter(({ readings }) => readings.length > 0)
    .map(({ date, startMs, readings }) => ({
      date,
      startMs,
      readings: readings.map((reading) => packReading(reading, startMs)),
    }));
  const deviceRows = days.flatMap(({ date, devices }) =>
    devices.map(({ deviceId, consumedWh, hourlyWh }) => ({
      date,
      deviceId,
      consumedWh,
      hourlyWh: hourlyWh.map((energyWh) => energyWh && roundWh(energyWh)),
    })),
  );
  await sql`
    WITH home_days AS (
      INSERT INTO home_reading_days (home_id, date, start_ms, readings)
      SELECT ${homeId}, * FROM json_to_recordset(${JSON.stringify(homeRows)})
        AS day (date date, "startMs" bigint, readings json)
      ON CONFLICT (home_id, date)
        DO UPDATE SET start_ms = excluded.start_ms, readings = excluded.readings
    )
    INSERT INTO device_reading_days (home_id, date, device_id, consumed_wh, hourly_wh)
    SELECT ${homeId}, * FROM json_to_recordset(${JSON.stringify(deviceRows)})
      AS day (date date, "deviceId" uuid, "consumedWh" double precision, "hourlyWh" json)
    ON CONFLICT (home_id, date, device_id)
      DO UPDATE SET consumed_wh = excluded.consumed_wh, hourly_wh = excluded.hourly_wh
  `.execute(db);
}

export async function deleteDays(
  db: Database,
  table: 'homeReadingDays' | 'deviceReadingDays',
  homeId: string,
  dates: DateRange,
) {
  await db
    .deleteFrom(table)
    .where('homeId', '=', homeId)
    .where('date', '>=', dates.startDate)
    .where('date', '<', dates.endDate)
    .execute();
}

export async function deleteDeviceDays(db: Database, homeId: string, deviceId: string) {
  await db
    .deleteFrom('deviceReadingDays')
    .where((eb) => eb.and({ homeId, deviceId }))
    .execute();
}

/** The days within `dates` that have readings, oldest first. */
export async function readEnergyDays(
  db: Database,
  homeId: string,
  dates: DateRange,
): Promise<EnergyDay[]> {
  const rows = await db
    .selectFrom('homeReadingDays')
    .select(['date', 'startMs', 'readings'])
    .where('homeId', '=', homeId)
    .where('date', '>=', dates.startDate)
    .where('date', '<', dates.endDate)
    .orderBy('date')
    .execute();
  return rows.map(unpackDay);
}

/** One appliance's days, oldest first. `hourlyWh` counts hours from local midnight. */
export function readDeviceDays(db: Database, homeId: string, deviceId: string, dates: DateRange) {
  return db
    .selectFrom('deviceReadingDays')
    .select(['date', 'consumedWh', 'hourlyWh'])
    .where((eb) => eb.and({ homeId, deviceId }))
    .where('date', '>=', dates.startDate)
    .where('date', '<', dates.endDate)
    .orderBy('date')
    .execute();
}

/** The first and last days with readings, or null before the first reading. */
export function findHistoryDates(db: Database, homeId: string) {
  return findDateSpan(db, 'homeReadingDays', homeId);
}
