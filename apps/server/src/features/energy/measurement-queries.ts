import type { MeterRole } from '@home-energy/core/model/device';
import type {
  MeasurementSource,
  MeterMeasurement,
  MeterSeries,
} from '@home-energy/core/rules/energy/readings';
import type { TimeRange } from '@home-energy/core/rules/time';
import { DAY_MS } from '@home-energy/core/durations';
import { splitIntoChunks } from '@home-energy/core/split-into-chunks';
import type { Database } from '../../db/database.ts';
import { groupByUtcDay, toUtcDay } from '../../db/utc-days.ts';
import { packMeasurement, unpackMeasurement } from './packing.ts';

/** Keeps the packing of each statement to a few milliseconds. */
const ROWS_PER_STATEMENT = 200;

export interface MeterKey {
  source: MeasurementSource;
  meterId: string;
  role: MeterRole | null;
}

export interface MeasurementDay extends MeterKey {
  utcDay: number;
  measurements: readonly MeterMeasurement[];
}

export function toMeasurementDays(
  meter: MeterKey,
  all: readonly MeterMeasurement[],
): MeasurementDay[] {
  return groupByUtcDay(all).map(([utcDay, measurements]) => ({ ...meter, utcDay, measurements }));
}

/** Replaces each of these rows whole. */
export async function writeMeasurementDays(db: Database, homeId: string, days: MeasurementDay[]) {
  for (const chunk of splitIntoChunks(days, ROWS_PER_STATEMENT)) {
    const rows = chunk.map(({ measurements, ...key }) => ({
      ...key,
      homeId,
      lastUtcDay: measurements.reduce(
        (lastDay, { endMs }) => Math.max(lastDay, toUtcDay(endMs - 1)),
        key.utcDay,
      ),
      measurements: JSON.stringify(measurements.map((item) => packMeasurement(item, key.utcDay))),
    }));
    await db
      .insertInto('measurementDays')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['homeId', 'utcDay', 'meterId', 'role']).doUpdateSet((eb) => ({
          lastUtcDay: eb.ref('excluded.lastUtcDay'),
          measurements: eb.ref('excluded.measurements'),
        })),
      )
      .execute();
  }
}

/** The rows of any of these meters on any of these days. */
export async function readMeasurementDays(
  db: Database,
  homeId: string,
  keys: readonly { meterId: string; utcDay: number }[],
): Promise<MeasurementDay[]> {
  const rows = await db
    .selectFrom('measurementDays')
    .select(['source', 'meterId', 'role', 'utcDay', 'measurements'])
    .where('homeId', '=', homeId)
    .where('utcDay', 'in', [...new Set(keys.map((key) => key.utcDay))])
    .where('meterId', 'in', [...new Set(keys.map((key) => key.meterId))])
    .execute();
  return rows.map((row) => ({
    ...row,
    measurements: row.measurements.map((packed) => unpackMeasurement(packed, row.utcDay)),
  }));
}

/** What overlaps `range` of these devices, the corrections and the imports, newest import first. */
export async function readMeterSeries(
  db: Database,
  homeId: string,
  range: TimeRange,
  rolesByDeviceId: ReadonlyMap<string, MeterRole>,
): Promise<MeterSeries[]> {
  const firstDay = toUtcDay(range.startMs);
  const deviceIds = [...rolesByDeviceId.keys()];
  const rows = await db
    .selectFrom('measurementDays')
    .select(['source', 'meterId', 'role', 'utcDay', 'measurements'])
    .where('homeId', '=', homeId)
    .where('utcDay', '<=', toUtcDay(range.endMs - 1))
    // Each alternative matches an index: rows that start in the range, and spans that reach it.
    .where((eb) =>
      eb('utcDay', '>=', firstDay).or(
        eb('lastUtcDay', '>=', firstDay).and('lastUtcDay', '>', eb.ref('utcDay')),
      ),
    )
    .where((eb) => eb('source', '<>', 'hub').or('meterId', '=', eb.fn.any(eb.val(deviceIds))))
    .orderBy('sequence', 'desc')
    .execute();

  const seriesByKey = new Map<string, MeterSeries & { measurements: MeterMeasurement[] }>();
  for (const { source, meterId, utcDay, ...row } of rows) {
    const role = row.role ?? rolesByDeviceId.get(meterId);
    if (!role) continue;
    const key = `${meterId} ${role}`;
    const series = seriesByKey.get(key) ?? { source, meterId, role, measurements: [] };
    seriesByKey.set(key, series);
    for (const packed of row.measurements) {
      const measurement = unpackMeasurement(packed, utcDay);
      const overlapsRange = measurement.endMs > range.startMs && measurement.startMs < range.endMs;
      if (overlapsRange) series.measurements.push(measurement);
    }
  }
  return [...seriesByKey.values()];
}

/** The whole UTC days in which the home, or one of its meters, has measurements. */
export async function findMeasuredRange(
  db: Database,
  filter: { homeId: string; meterId?: string },
): Promise<TimeRange | undefined> {
  const { firstDay, lastDay } = await db
    .selectFrom('measurementDays')
    .select((eb) => [
      eb.fn.min<number | null>('utcDay').as('firstDay'),
      eb.fn.max<number>('lastUtcDay').as('lastDay'),
    ])
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
  if (firstDay === null) return undefined;
  return { startMs: firstDay * DAY_MS, endMs: (lastDay + 1) * DAY_MS };
}

export async function deleteMeasurements(db: Database, homeId: string, meterId: string) {
  await db
    .deleteFrom('measurementDays')
    .where((eb) => eb.and({ homeId, meterId }))
    .execute();
}
