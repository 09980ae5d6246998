import type { MeasurementSource, MeterMeasurement } from '@home-energy/core/rules/energy/readings';
import { overlayRanges, sortByStart } from '@home-energy/core/rules/time-ranges';
import { splitIntoChunks } from '@home-energy/core/split-into-chunks';
import type { Database } from '../../db/database.ts';
import {
  readMeasurementDays,
  toMeasurementDays,
  writeMeasurementDays,
  type MeasurementDay,
  type MeterKey,
} from './measurement-queries.ts';

const ROWS_PER_STEP = 100;

export interface MeterBatch extends Omit<MeterKey, 'source'> {
  measurements: readonly MeterMeasurement[];
}

function toRowKey({ meterId, role, utcDay }: MeasurementDay): string {
  return `${meterId} ${role} ${utcDay}`;
}

function keepLastByStart(measurements: readonly MeterMeasurement[]): MeterMeasurement[] {
  return sortByStart(new Map(measurements.map((item) => [item.startMs, item])).values());
}

/** Stores measurements over those of the same meter and time, so that a repeat changes nothing. */
export async function mergeMeasurements(
  transaction: Database,
  homeId: string,
  source: MeasurementSource,
  batches: readonly MeterBatch[],
): Promise<void> {
  const newDays = batches.flatMap(({ measurements, ...meter }) =>
    toMeasurementDays({ ...meter, source }, measurements),
  );
  for (const days of splitIntoChunks(newDays, ROWS_PER_STEP)) {
    const storedDays = await readMeasurementDays(transaction, homeId, days);
    const storedByKey = new Map(storedDays.map((day) => [toRowKey(day), day.measurements]));
    const mergedDays = days.map((day) => {
      const stored = storedByKey.get(toRowKey(day)) ?? [];
      return { ...day, measurements: overlayRanges(keepLastByStart(day.measurements), stored) };
    });
    await writeMeasurementDays(transaction, homeId, mergedDays);
  }
}
