import { DAY_MS, HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { deviceAddressSchema, type DeviceAddress } from '@home-energy/core/model/device';
import {
  advanceCounter,
  counterStateSchema,
  isPlausiblePower,
} from '@home-energy/core/rules/counter';
import * as z from 'zod';
import type { MeterSample } from '../drivers/driver.ts';
import {
  closeEndedPeriod,
  createPeriod,
  energyPeriodSchema,
  extendPeriod,
  skipToTime,
  spreadEnergy,
  type ClosedPeriod,
  type Energy,
} from './energy-period.ts';

/** A working meter under load reports at least once an hour. */
const MAX_SILENCE_MS = 65 * MINUTE_MS;
/** One that only reports changes is silent for as long as nothing flows. */
const MAX_IDLE_SILENCE_MS = 7 * DAY_MS;
/** A meter that returns can be served from its gateway's cache for this long. */
const OUTAGE_SETTLING_MS = 5 * MINUTE_MS;

/** What survives a restart. */
export const storedMeterSchema = z.object({
  device: deviceAddressSchema,
  period: energyPeriodSchema,
  inCounter: counterStateSchema.optional(),
  outCounter: counterStateSchema.optional(),
});

export interface Meter extends z.infer<typeof storedMeterSchema> {
  /** The hub has run, and the meter has been reachable, ever since its last trusted sample. */
  isContinuous?: boolean;
  /** The last sample of a meter that has no counter. */
  power?: { powerW: number; atMs: number };
}

export function createMeter({ protocol, address }: DeviceAddress, nowMs: number): Meter {
  return { device: { protocol, address }, period: createPeriod(nowMs) };
}

function hasCounter(meter: Meter): boolean {
  return meter.inCounter !== undefined || meter.outCounter !== undefined;
}

/** A power sample holds until the next one, because meters report when the value changes. */
export function getPowerValidityMs(powerW: number): number {
  return powerW === 0 ? MAX_IDLE_SILENCE_MS : MAX_SILENCE_MS;
}

function integratePower({ power, period }: Meter, nowMs: number): ClosedPeriod[] {
  if (!power) return [];
  const untilMs = Math.min(nowMs, power.atMs + getPowerValidityMs(power.powerW));
  const energyWh = (power.powerW * Math.max(0, untilMs - period.bookedUntilMs)) / HOUR_MS;
  const energy = energyWh < 0 ? { inWh: 0, outWh: -energyWh } : { inWh: energyWh, outWh: null };
  return spreadEnergy(period, energy, untilMs);
}

/** The longest time between two samples over which `rise` can still be called measured. */
function getMaxSampleIntervalMs(meter: Meter, rise: Energy): number {
  if (!meter.isContinuous) return QUARTER_HOUR_MS;
  return rise.inWh + (rise.outWh ?? 0) === 0 ? MAX_IDLE_SILENCE_MS : MAX_SILENCE_MS;
}

function recordCounters(meter: Meter, sample: MeterSample, nowMs: number, maxPowerW: number) {
  const { period } = meter;
  const trustedAtMs = Math.max(meter.inCounter?.seenAtMs ?? 0, meter.outCounter?.seenAtMs ?? 0);
  const intervalMs = hasCounter(meter) ? nowMs - trustedAtMs : 0;
  const isOutageSpan = period.endMs - period.startMs > QUARTER_HOUR_MS;
  const outageStartMs = isOutageSpan ? period.startMs : undefined;

  function readCounter(name: 'inCounter' | 'outCounter', valueWh: number | undefined) {
    if (valueWh === undefined) return null;
    const step = advanceCounter(meter[name], { valueWh, atMs: nowMs, maxPowerW, outageStartMs });
    meter[name] = step.state;
    return step.riseWh;
  }

  const inWh = readCounter('inCounter', sample.inCounterWh);
  const outWh = readCounter('outCounter', sample.outCounterWh);
  if (inWh === null && outWh === null) return [];

  const rise = { inWh: inWh ?? 0, outWh };
  if (intervalMs > getMaxSampleIntervalMs(meter, rise)) {
    extendPeriod(period, nowMs + OUTAGE_SETTLING_MS);
  }
  meter.isContinuous = true;
  return spreadEnergy(period, rise, nowMs);
}

/** Books a sample in `meter`, and returns the periods that it completes. Counters beat power. */
export function recordMeterSample(
  meter: Meter,
  sample: MeterSample,
  nowMs: number,
  maxPowerW: number,
): ClosedPeriod[] {
  if (hasCounter(meter)) return recordCounters(meter, sample, nowMs, maxPowerW);

  const closedPeriods = [...integratePower(meter, nowMs), ...skipToTime(meter.period, nowMs)];
  const { powerW, inCounterWh, outCounterWh } = sample;
  if (inCounterWh !== undefined || outCounterWh !== undefined) {
    meter.power = undefined;
    closedPeriods.push(...recordCounters(meter, sample, nowMs, maxPowerW));
  } else if (powerW !== undefined && isPlausiblePower(powerW, maxPowerW)) {
    meter.power = { powerW, atMs: nowMs };
  }
  return closedPeriods;
}

/** Notes that the meter became unreachable, or that the hub is stopping. */
export function interruptMeter(meter: Meter, nowMs: number): ClosedPeriod[] {
  const closedPeriods = integratePower(meter, nowMs);
  meter.power = undefined;
  meter.isContinuous = false;
  return closedPeriods;
}

/** Completes the periods of a silent meter, once its next sample is a quarter-hour overdue. */
export function flushMeter(meter: Meter, nowMs: number): ClosedPeriod[] {
  return [
    ...integratePower(meter, nowMs),
    ...closeEndedPeriod(meter.period, nowMs - QUARTER_HOUR_MS),
  ];
}
