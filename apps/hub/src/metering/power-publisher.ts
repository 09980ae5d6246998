import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import type { PowerSample } from '@home-energy/core/hub-protocol/from-hub';
import { toAddressKey, type DeviceAddress } from '@home-energy/core/model/device';
import type { MeterSample } from '../drivers/driver.ts';
import { createRateLimiter } from '../link/rate-limiter.ts';
import type { SendMessage } from '../link/server-link.ts';
import { getPowerValidityMs } from './meter.ts';

const STEADY_INTERVAL_MS = 5 * SECOND_MS;
const MAX_MESSAGES_PER_SECOND = 5;
const LARGE_CHANGE = { minW: 50, minRatio: 0.1 };

function isLargeChange(sentW: number | undefined, powerW: number): boolean {
  if (sentW === undefined) return true;
  const thresholdW = Math.max(LARGE_CHANGE.minW, Math.abs(sentW) * LARGE_CHANGE.minRatio);
  return Math.abs(powerW - sentW) >= thresholdW;
}

/** Sends live power: at once when an appliance starts or stops, otherwise every 5 s at most. */
export function createPowerPublisher({ send, clock }: { send: SendMessage; clock: Clock }) {
  const rateLimiter = createRateLimiter(clock, MAX_MESSAGES_PER_SECOND);
  const samplesByKey = new Map<string, PowerSample & { expiresAtMs: number }>();
  let sentSamplesByKey = new Map<string, PowerSample>();
  let sentAtMs = -Infinity;
  let timer: { dueAtMs: number; cancel: CancelTimer } | undefined;

  // Even an urgent message takes a timer, so that the channels of one reading travel together.
  function scheduleMessage(delayMs: number) {
    const dueAtMs = clock.monotonicMs() + delayMs;
    if (timer && timer.dueAtMs <= dueAtMs) return;
    timer?.cancel();
    timer = { dueAtMs, cancel: clock.setTimer(delayMs, sendSamples) };
  }

  function sendSamples() {
    timer = undefined;
    if (!rateLimiter.tryAcquire()) return scheduleMessage(SECOND_MS);
    sentSamplesByKey = new Map(samplesByKey);
    sentAtMs = clock.monotonicMs();
    const samples = [...samplesByKey.values()].flatMap(({ expiresAtMs, ...sample }) =>
      expiresAtMs > sentAtMs ? [sample] : [],
    );
    send({ type: 'power', samples });
  }

  return {
    recordSample({ protocol, address, powerW }: MeterSample) {
      if (powerW === undefined) return;
      const key = toAddressKey({ protocol, address });
      const expiresAtMs = clock.monotonicMs() + getPowerValidityMs(powerW);
      samplesByKey.set(key, { protocol, address, powerW, expiresAtMs });
      if (isLargeChange(sentSamplesByKey.get(key)?.powerW, powerW)) scheduleMessage(0);
      else scheduleMessage(Math.max(0, sentAtMs + STEADY_INTERVAL_MS - clock.monotonicMs()));
    },
    removeMeter(address: DeviceAddress) {
      if (samplesByKey.delete(toAddressKey(address))) scheduleMessage(0);
    },
    publishSamples() {
      if (samplesByKey.size > 0) scheduleMessage(0);
    },
    stop: () => timer?.cancel(),
  };
}
