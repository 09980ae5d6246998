import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import * as z from 'zod';
import type { DriverContext } from '../driver.ts';
import type { Channel } from './channels.ts';

const SAVE_INTERVAL_MS = MINUTE_MS;
/** Across a longer gap between samples, the meter's own counters are the better evidence. */
const MAX_INTEGRATION_GAP_MS = MINUTE_MS;

const countersSchema = z.object({ inCounterWh: z.number(), outCounterWh: z.number() });
type Counters = z.infer<typeof countersSchema>;

const storedCountersSchema = z.object({
  byAddress: z.record(z.string(), z.object({ net: countersSchema, raw: countersSchema })),
});

interface Accumulator {
  net: Counters;
  /** The meter's own counters when `net` was last updated. */
  raw: Counters;
  lastSample?: { timeMs: number; powerW: number };
  savedAtMs?: number;
}

/** Import minus export between two readings, or 0 if the meter was reset between them. */
function getNetRiseWh(previous: Counters, current: Counters): number {
  const inWh = current.inCounterWh - previous.inCounterWh;
  const outWh = current.outCounterWh - previous.outCounterWh;
  return inWh < 0 || outWh < 0 ? 0 : inWh - outWh;
}

/**
 * A three-phase Shelly counts each phase by itself, so solar power that leaves on one phase and
 * returns on another is counted both ways. The utility's meter nets the phases, and these counters
 * do the same by integrating the signed total power.
 */
export function createNetCounters({ clock, storage }: DriverContext) {
  const stored = storedCountersSchema.safeParse(storage.read()).data?.byAddress ?? {};
  const accumulators = new Map<string, Accumulator>(Object.entries(structuredClone(stored)));

  /** Returns counters only as it saves them, so that they never go backwards after a restart. */
  function addSample(address: string, channel: Channel): Counters | undefined {
    const { powerW } = channel;
    const raw = countersSchema.safeParse(channel).data;
    if (powerW === undefined || !raw) return undefined;

    const timeMs = clock.monotonicMs();
    const previous = accumulators.get(address) ?? { net: { inCounterWh: 0, outCounterWh: 0 }, raw };
    const { lastSample, savedAtMs = -Infinity } = previous;
    const energyWh =
      lastSample && timeMs - lastSample.timeMs <= MAX_INTEGRATION_GAP_MS
        ? (((lastSample.powerW + powerW) / 2) * (timeMs - lastSample.timeMs)) / HOUR_MS
        : getNetRiseWh(previous.raw, raw);
    const net = {
      inCounterWh: previous.net.inCounterWh + Math.max(0, energyWh),
      outCounterWh: previous.net.outCounterWh + Math.max(0, -energyWh),
    };
    const accumulator = { net, raw, lastSample: { timeMs, powerW }, savedAtMs };
    accumulators.set(address, accumulator);
    if (timeMs - savedAtMs < SAVE_INTERVAL_MS) return undefined;

    accumulator.savedAtMs = timeMs;
    stored[address] = { net, raw };
    storage.write({ byAddress: stored });
    return net;
  }

  return { addSample };
}
