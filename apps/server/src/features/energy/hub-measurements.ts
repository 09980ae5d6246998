import { MIN_ENERGY_DATE } from '@home-energy/core/api/energy';
import { appendToGroup } from '@home-energy/core/append-to-group';
import { DAY_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import type { HubMessageOf, Measurement } from '@home-energy/core/hub-protocol/from-hub';
import { toAddressKey } from '@home-energy/core/model/device';
import { joinRanges } from '@home-energy/core/rules/time-ranges';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { HubConnection } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { lockHome } from '../homes/queries.ts';
import { deriveRange } from './derivation.ts';
import { mergeMeasurements, type MeterBatch } from './merge-measurements.ts';
import { hasUnmeasuredHomeMeter, readMeters, type HomeMeters } from './meters.ts';

const MAX_SPAN_MS = 400 * DAY_MS;

function hasValidTimes({ startMs, endMs }: Measurement, nowMs: number): boolean {
  const isAligned = startMs % QUARTER_HOUR_MS === 0 && endMs % QUARTER_HOUR_MS === 0;
  const isInRange = startMs >= Date.parse(MIN_ENERGY_DATE) && endMs <= nowMs + QUARTER_HOUR_MS;
  return isAligned && isInRange && endMs - startMs <= MAX_SPAN_MS;
}

/** The whole days that the batch's outage spans cover. Each becomes a row of readings. */
export function countSpanDays(measurements: Measurement[], nowMs: number): number {
  return measurements
    .filter((measurement) => hasValidTimes(measurement, nowMs))
    .reduce((dayCount, { startMs, endMs }) => dayCount + Math.floor((endMs - startMs) / DAY_MS), 0);
}

async function readEpoch(db: Database, serial: string): Promise<number> {
  const query = db.selectFrom('hubs').select('epoch').where('serial', '=', serial);
  return (await query.executeTakeFirstOrThrow()).epoch;
}

/** Leaves out unknown devices, and what a device measured after it was deleted. */
function groupByDevice(measurements: Measurement[], { devices }: HomeMeters): MeterBatch[] {
  const measurementsByAddress = new Map<string, Measurement[]>();
  for (const measurement of measurements) {
    appendToGroup(measurementsByAddress, toAddressKey(measurement), measurement);
  }
  return devices.flatMap((device) => {
    const kept = measurementsByAddress
      .get(toAddressKey(device))
      ?.filter(({ startMs }) => startMs < device.deletedAtMs);
    return kept?.length ? [{ meterId: device.id, role: null, measurements: kept }] : [];
  });
}

/** Returns false, and stores nothing, for a batch from before a claim or a reset. */
export function storeHubBatch(
  { db, clock, log }: Runtime,
  { homeId, serial }: HubConnection,
  { epoch, measurements }: HubMessageOf<'measurements'>,
): Promise<boolean> {
  return runTransaction(db, async (transaction) => {
    const home = await lockHome(transaction, homeId);
    if (epoch !== (await readEpoch(transaction, serial))) return false;

    const valid = measurements.filter((measurement) => hasValidTimes(measurement, clock.nowMs()));
    let meters = await readMeters(transaction, homeId);
    const batches = groupByDevice(valid, meters);
    const kept = batches.flatMap((batch) => batch.measurements);
    // Refusing the batch would make the hub send it forever, and hold up the valid ones behind it.
    const ignoredCount = measurements.length - kept.length;
    if (ignoredCount > 0) log.warn({ homeId, ignoredCount }, 'Ignored hub measurements');

    await mergeMeasurements(transaction, homeId, 'hub', batches);
    // This batch may have started that meter's service range.
    if (hasUnmeasuredHomeMeter(meters)) meters = await readMeters(transaction, homeId);
    const deviceIds = new Set(batches.map((batch) => batch.meterId));
    const hasChanged = (deviceId: string) => deviceIds.has(deviceId);
    for (const range of joinRanges(kept, DAY_MS)) {
      await deriveRange(transaction, home, range, { hasChanged, meters });
    }
    return true;
  });
}
