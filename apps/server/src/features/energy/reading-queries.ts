import type { DerivedDay } from '@home-energy/core/rules/energy/derive';
import type { DateRange } from '@home-energy/core/rules/energy/periods';
import type { EnergyDay } from '@home-energy/core/rules/energy/readings';
import type { LocalDate } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { packReading, roundWh, unpackDay } from './packing.ts';

export async function writeHomeDays(db: Database, homeId: string, days: DerivedDay[]) {
  const rows = days
    .filter(({ readings }) => readings.length > 0)
    .map(({ date, startMs, readings }) => ({
      homeId,
      date,
      startMs,
      readings: JSON.stringify(readings.map((reading) => packReading(reading, startMs))),
    }));
  if (rows.length === 0) return;
  await db
    .insertInto('homeReadingDays')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['homeId', 'date'])
        .doUpdateSet((eb) => ({ readings: eb.ref('excluded.readings') })),
    )
    .execute();
}

export async function writeDeviceDays(db: Database, homeId: string, days: DerivedDay[]) {
  const rows = days.flatMap(({ date, devices }) =>
    devices.map(({ deviceId, consumedWh, hourlyWh }) => ({
      homeId,
      date,
      deviceId,
      consumedWh,
      hourlyWh: JSON.stringify(hourlyWh.map((energyWh) => energyWh && roundWh(energyWh))),
    })),
  );
  if (rows.length === 0) return;
  await db
    .insertInto('deviceReadingDays')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['homeId', 'date', 'deviceId']).doUpdateSet((eb) => ({
        consumedWh: eb.ref('excluded.consumedWh'),
        hourlyWh: eb.ref('excluded.hourlyWh'),
      })),
    )
    .execute();
}

export async function deleteHomeDays(db: Database, homeId: string, dates: DateRange) {
  await db
    .deleteFrom('homeReadingDays')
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

export async function deleteAllReadings(db: Database, homeId: string) {
  await db.deleteFrom('homeReadingDays').where('homeId', '=', homeId).execute();
  await db.deleteFrom('deviceReadingDays').where('homeId', '=', homeId).execute();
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
export async function findHistoryDates(db: Database, homeId: string) {
  const { firstDate, lastDate } = await db
    .selectFrom('homeReadingDays')
    .select((eb) => [
      eb.fn.min<LocalDate | null>('date').as('firstDate'),
      eb.fn.max('date').as('lastDate'),
    ])
    .where('homeId', '=', homeId)
    .executeTakeFirstOrThrow();
  return firstDate === null ? null : { firstDate, lastDate };
}
