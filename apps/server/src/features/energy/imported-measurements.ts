import { DAY_MS, HOUR_MS } from '@home-energy/core/durations';
import type { MeterRole } from '@home-energy/core/model/device';
import { floorToMultiple } from '@home-energy/core/numbers';
import type { MeterMeasurement } from '@home-energy/core/rules/energy/readings';
import type { TimeRange } from '@home-energy/core/rules/time';
import { findRangeIndex, joinRanges } from '@home-energy/core/rules/time-ranges';
import type { Database } from '../../db/database.ts';
import { lockHome } from '../homes/queries.ts';
import { deriveRange, replaceRange } from './derivation.ts';
import {
  deleteMeasurements,
  findMeasuredRange,
  readMeters,
  readMeterSeries,
  toMeasurementDays,
  writeMeasurementDays,
} from './measurement-queries.ts';

const OVERLAP_STEP_MS = 90 * DAY_MS;

export interface ImportedSeries {
  role: Exclude<MeterRole, 'appliance'>;
  /** Measurements that overlap add up, such as those of two registers. */
  measurements: readonly MeterMeasurement[];
}

function findImportedRange(series: readonly ImportedSeries[]): TimeRange | undefined {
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

/** Grid and whole-load meters both decide consumption, so they overlap each other. */
function measureSameEnergy(role: MeterRole, otherRole: MeterRole): boolean {
  return (role === 'solar') === (otherRole === 'solar');
}

function listSharedHoursMs(stored: TimeRange, imported: readonly TimeRange[]): number[] {
  const hoursMs: number[] = [];
  const firstHourMs = floorToMultiple(stored.startMs, HOUR_MS);
  for (let hourMs = firstHourMs; hourMs < stored.endMs; hourMs += HOUR_MS) {
    const next = imported[findRangeIndex(imported, Math.max(hourMs, stored.startMs))];
    if (next && next.startMs < Math.min(hourMs + HOUR_MS, stored.endMs)) hoursMs.push(hourMs);
  }
  return hoursMs;
}

/** Counts the hours of `series` that the hub, and that earlier imports, already cover. */
export async function countOverlap(
  db: Database,
  homeId: string,
  series: readonly ImportedSeries[],
): Promise<{ hubHourCount: number; importHourCount: number }> {
  const { roles: allRoles } = await readMeters(db, homeId);
  const homeRoles = new Map([...allRoles].filter(([, role]) => role !== 'appliance'));
  const range = findImportedRange(series) ?? { startMs: 0, endMs: 0 };
  const coverage = series.map(({ role, measurements }) => ({
    role,
    ranges: joinRanges(measurements),
  }));
  const hubHoursMs = new Set<number>();
  const importHoursMs = new Set<number>();

  for (let startMs = range.startMs; startMs < range.endMs; startMs += OVERLAP_STEP_MS) {
    const step = { startMs, endMs: Math.min(range.endMs, startMs + OVERLAP_STEP_MS) };
    for (const stored of await readMeterSeries(db, homeId, step, homeRoles)) {
      if (stored.source === 'correction') continue;
      const hoursMs = stored.source === 'hub' ? hubHoursMs : importHoursMs;
      const sharedHoursMs = coverage
        .filter(({ role }) => measureSameEnergy(role, stored.role))
        .flatMap(({ ranges }) =>
          stored.measurements.flatMap((measurement) => listSharedHoursMs(measurement, ranges)),
        );
      for (const hourMs of sharedHoursMs) hoursMs.add(hourMs);
    }
  }
  return { hubHourCount: hubHoursMs.size, importHourCount: importHoursMs.size };
}
