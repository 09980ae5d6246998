import { randomInt } from 'node:crypto';
import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { DAY_MS, QUARTER_HOUR_MS, SECOND_MS } from '@home-energy/core/durations';
import type { HubDevice, Measurement } from '@home-energy/core/hub-protocol/from-hub';
import { toAddressKey, type DeviceAddress } from '@home-energy/core/model/device';
import type { Logger } from 'pino';
import type { MeterSample } from '../drivers/driver.ts';
import { getQuarterStartMs, type ClosedPeriod } from './energy-period.ts';
import type { MeasurementStore } from './measurement-store.ts';
import { createMeter, flushMeter, interruptMeter, recordMeterSample, type Meter } from './meter.ts';

/** For a device with no known rating: a three-phase 63 A supply, and a 32 A circuit. */
const DEFAULT_MAX_POWER_W = { meter: 43_500, appliance: 7360 };
/** After each quarter-hour: late enough for meters to report, and spread over all hubs. */
const COMMIT_DELAY_MS = { min: 15 * SECOND_MS, max: 60 * SECOND_MS };
/** A meter that has been gone for this long is forgotten. */
const METER_RETENTION_MS = 365 * DAY_MS;
/** Bounds memory while the disk refuses writes. */
const MAX_UNCOMMITTED_COUNT = 50_000;

interface EnergyRecorderDependencies {
  store: MeasurementStore;
  clock: Clock;
  log: Logger;
  onCommit(): void;
}

function getMaxPowerW({ kind, traits }: HubDevice): number {
  return traits.maxPowerW ?? DEFAULT_MAX_POWER_W[kind === 'meter' ? 'meter' : 'appliance'];
}

/**
 * Turns meter samples into measurements. To spare an SD card it writes once a quarter-hour: after
 * a crash, the counters still hold what was not written.
 */
export function createEnergyRecorder({ store, clock, log, onCommit }: EnergyRecorderDependencies) {
  const commitDelayMs = randomInt(COMMIT_DELAY_MS.min, COMMIT_DELAY_MS.max);
  const metersByKey = new Map<string, Meter>();
  // Each meter's last sample before recording starts, since its next may be an hour away.
  const earlySamplesByKey = new Map<string, { sample: MeterSample; device: HubDevice }>();
  let uncommitted: Measurement[] = [];
  // False until the first welcome, before which the hub knows neither the time nor its owner.
  let isRecording = false;
  let cancelCommit: CancelTimer | undefined;

  function collectPeriods(meter: Meter, periods: ClosedPeriod[]) {
    for (const period of periods) uncommitted.push({ ...meter.device, ...period });
  }

  function commitMeters(advanceMeter: (meter: Meter, nowMs: number) => ClosedPeriod[]) {
    if (!isRecording || metersByKey.size === 0) return;
    const nowMs = clock.nowMs();
    for (const [key, meter] of metersByKey) {
      collectPeriods(meter, advanceMeter(meter, nowMs));
      if (nowMs - meter.period.endMs > METER_RETENTION_MS) metersByKey.delete(key);
    }
    try {
      store.commitMeasurements([...metersByKey.values()], uncommitted);
      uncommitted = [];
    } catch (error) {
      log.error({ err: error }, 'Could not write measurements');
      uncommitted = uncommitted.slice(-MAX_UNCOMMITTED_COUNT);
    }
  }

  function scheduleCommit() {
    const shiftedNowMs = clock.nowMs() - commitDelayMs;
    const delayMs = getQuarterStartMs(shiftedNowMs) + QUARTER_HOUR_MS - shiftedNowMs;
    cancelCommit?.();
    cancelCommit = clock.setTimer(delayMs, () => {
      scheduleCommit();
      commitMeters(flushMeter);
      onCommit();
    });
  }

  function recordSample(sample: MeterSample, device: HubDevice) {
    const key = toAddressKey(sample);
    if (!isRecording) {
      earlySamplesByKey.set(key, { sample, device });
      return;
    }
    const nowMs = clock.nowMs();
    const meter = metersByKey.get(key) ?? createMeter(sample, nowMs);
    metersByKey.set(key, meter);
    collectPeriods(meter, recordMeterSample(meter, sample, nowMs, getMaxPowerW(device)));
  }

  return {
    loadMeters() {
      for (const meter of store.loadMeters()) metersByKey.set(toAddressKey(meter.device), meter);
    },
    /** A new epoch drops every baseline and measurement, which belong to the home as it was. */
    setEpoch(epoch: number, isClaimed: boolean) {
      if (epoch !== store.getEpoch()) {
        metersByKey.clear();
        uncommitted = [];
        store.startEpoch(epoch);
      }
      isRecording = isClaimed;
      if (!isRecording) return;
      for (const { sample, device } of earlySamplesByKey.values()) recordSample(sample, device);
      earlySamplesByKey.clear();
      scheduleCommit();
    },
    recordSample,
    recordMeterLoss(address: DeviceAddress) {
      earlySamplesByKey.delete(toAddressKey(address));
      const meter = metersByKey.get(toAddressKey(address));
      if (meter) collectPeriods(meter, interruptMeter(meter, clock.nowMs()));
    },
    stop() {
      cancelCommit?.();
      commitMeters(interruptMeter);
      isRecording = false;
    },
  };
}
