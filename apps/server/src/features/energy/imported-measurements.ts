import type { MeterRole } from '@home-energy/core/model/device';
import type { MeterMeasurement } from '@home-energy/core/rules/energy/readings';
import type { TimeRange } from '@home-energy/core/rules/time';
import { joinRanges } from '@home-energy/core/rules/time-ranges';
import type { Database } from '../../db/database.ts';
import { lockHome } from '../homes/queries.ts';
import { deriveRange, replaceRange } from './derivation.ts';
import {
  deleteMeasurements,
  findMeasuredRange,
  toMeasurementDays,
  writeMeasurementDays,
} from './measurement-queries.ts';

export interface ImportedSeries {
  role: Exclude<MeterRole, 'appliance'>;
  /** Measurements that overlap add up, such as those of two registers. */
  measurements: readonly MeterMeasurement[];
}

export function findImportedRange(series: readonly ImportedSeries[]): TimeRange | undefined {
  const extents = series.flatMap(({ measurements }) => joinRanges(measurements, Infinity));
  return joinRanges(extents, Infinity)[0];
}

/** Stores an import and derives its days. It can come in parts that share no UTC start day. */
export async function storeImport(
  transaction: Database,
  homeId: string,
  importId: string,
  series: readonly ImportedSeries[],
): Promise<void> {
  const home = await lockHome(transaction, homeId);
  const days = series.flatMap(({ role, measurements }) =>
    toMeasurementDays({ source: 'import', meterId: importId, role }, measurements),
  );
  await writeMeasurementDays(transaction, homeId, days);
  const range = findImportedRange(series);
  if (range) await deriveRange(transaction, home, range);
}

/** Deletes an import's measurements, which uncovers whatever other sources said. */
export async function removeImport(transaction: Database, homeId: string, importId: string) {
  const home = await lockHome(transaction, homeId);
  const range = await findMeasuredRange(transaction, { homeId, meterId: importId });
  await deleteMeasurements(transaction, homeId, importId);
  if (range) await replaceRange(transaction, home, range);
}
