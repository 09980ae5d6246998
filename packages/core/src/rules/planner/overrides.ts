import * as z from 'zod';
import { HOUR_MS } from '../../durations.ts';
import type { LoadState } from './controller-state.ts';
import { instantMsSchema } from './hub-plan.ts';

const MANUAL_OVERRIDE_MS = 2 * HOUR_MS;

export const overrideSchema = z.object({
  reason: z.enum(['manual', 'run-now']),
  isOn: z.boolean(),
  endMs: instantMsSchema,
});
export type Override = z.infer<typeof overrideSchema>;

function findLatestOverride({ manualSwitch, settings: { runNow } }: LoadState): Override | null {
  if (manualSwitch && manualSwitch.atMs > (runNow?.startMs ?? 0)) {
    const endMs = manualSwitch.atMs + MANUAL_OVERRIDE_MS;
    return { reason: 'manual', isOn: manualSwitch.isOn, endMs };
  }
  if (!runNow || runNow.endMs === runNow.startMs) return null;
  return { reason: 'run-now', isOn: true, endMs: runNow.endMs };
}

/** Of a manual switch and "Run now", the more recent one holds. */
export function findOverride(state: LoadState, nowMs: number): Override | null {
  const override = findLatestOverride(state);
  return override && nowMs < override.endMs ? override : null;
}
