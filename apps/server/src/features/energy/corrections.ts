import { MIN_ENERGY_DATE, type Correction } from '@home-energy/core/api/energy';
import { HOUR_MS } from '@home-energy/core/durations';
import { getLocalHourStartMs, type TimeRange } from '@home-energy/core/rules/time';
import { runTransaction } from '../../db/transaction.ts';
import { toUtcDay } from '../../db/utc-days.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { lockHome } from '../homes/queries.ts';
import { deriveRange, replaceRange } from './derivation.ts';
import { readMeasurementDays, writeMeasurementDays } from './measurement-queries.ts';
import { mergeMeasurements } from './merge-measurements.ts';

function requireEndedHour(ts: string, timezone: string, nowMs: number): TimeRange {
  const startMs = Date.parse(ts);
  const endMs = startMs + HOUR_MS;
  if (ts < MIN_ENERGY_DATE || endMs > nowMs) throw ApiError.atField('ts', 'out-of-range');
  if (startMs !== getLocalHourStartMs(startMs, timezone)) {
    throw ApiError.atField('ts', 'invalid-input');
  }
  return { startMs, endMs };
}

export function correctHour({ db, clock }: Runtime, homeId: string, correction: Correction) {
  return runTransaction(db, async (transaction) => {
    const home = await lockHome(transaction, homeId);
    const hour = requireEndedHour(correction.ts, home.timezone, clock.nowMs());
    const toMeasurements = (inWh: number) => [{ ...hour, inWh, outWh: null }];
    await mergeMeasurements(transaction, homeId, 'correction', [
      { meterId: homeId, role: 'load', measurements: toMeasurements(correction.consumedWh) },
      { meterId: homeId, role: 'solar', measurements: toMeasurements(correction.producedWh) },
    ]);
    await deriveRange(transaction, home, hour);
  });
}

export function deleteCorrection({ db, clock }: Runtime, homeId: string, ts: string) {
  return runTransaction(db, async (transaction) => {
    const home = await lockHome(transaction, homeId);
    const hour = requireEndedHour(ts, home.timezone, clock.nowMs());
    const key = { meterId: homeId, utcDay: toUtcDay(hour.startMs) };
    const remainingDays = (await readMeasurementDays(transaction, homeId, [key])).map((day) => ({
      ...day,
      measurements: day.measurements.filter(
        ({ startMs, endMs }) => endMs <= hour.startMs || startMs >= hour.endMs,
      ),
    }));
    await writeMeasurementDays(transaction, homeId, remainingDays);
    await replaceRange(transaction, home, hour);
  });
}
