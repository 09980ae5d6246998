import { DAY_MS, HOUR_MS } from '@home-energy/core/durations';
import type { MeterRole } from '@home-energy/core/model/device';
import { floorToMultiple } from '@home-energy/core/numbers';
import type { MeterSeries } from '@home-energy/core/rules/energy/readings';
import type { TimeRange } from '@home-energy/core/rules/time';
import { findRangeIndex, joinRanges } from '@home-energy/core/rules/time-ranges';
import type { Database } from '../../db/database.ts';
import { findImportedRange, type ImportedSeries } from '../energy/imported-measurements.ts';
import { readMeterSeries } from '../energy/measurement-queries.ts';
import { readMeters } from '../energy/meters.ts';

const STEP_MS = 120 * DAY_MS;

/** Grid and whole-load meters both decide consumption, so they overlap each other. */
function canOverlap(role: MeterRole, otherRole: MeterRole): boolean {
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

function listOverlappingHoursMs(stored: MeterSeries, imported: readonly ImportedSeries[]) {
  const comparableSeries = imported.filter(({ role }) => canOverlap(role, stored.role));
  const ranges = joinRanges(comparableSeries.flatMap(({ measurements }) => measurements));
  return stored.measurements.flatMap((measurement) => listSharedHoursMs(measurement, ranges));
}

/** In steps, because one span of a file can last for years. */
async function* readStoredSeries(db: Database, homeId: string, range: TimeRange) {
  const { roles } = await readMeters(db, homeId);
  const homeRoles = new Map([...roles].filter(([, role]) => role !== 'appliance'));
  for (let startMs = range.startMs; startMs < range.endMs; startMs += STEP_MS) {
    const step = { startMs, endMs: Math.min(range.endMs, startMs + STEP_MS) };
    yield* await readMeterSeries(db, homeId, step, homeRoles);
  }
}

/** Counts the hours of `ParsedReadings.parts` that the hub, and that earlier imports, already cover. */
export async function countOverlap(db: Database, homeId: string, parts: readonly string[]) {
  const hoursMsBySource = { hub: new Set<number>(), import: new Set<number>() };
  for (const part of parts) {
    const imported = JSON.parse(part) as ImportedSeries[];
    const range = findImportedRange(imported);
    if (!range) continue;
    for await (const stored of readStoredSeries(db, homeId, range)) {
      if (stored.source === 'correction') continue;
      const hoursMs = hoursMsBySource[stored.source];
      for (const hourMs of listOverlappingHoursMs(stored, imported)) hoursMs.add(hourMs);
    }
  }
  return { hubHourCount: hoursMsBySource.hub.size, importHourCount: hoursMsBySource.import.size };
}
