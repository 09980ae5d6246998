import { MINUTE_MS } from '../../durations.ts';
import type { BasePower, Plan } from './types.ts';

const MIN_REPLAN_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_FORECAST_ERROR_W = 500;

/** True once the plan's first slot is over, or when the live meter disagrees with its forecast. */
export function isPlanStale(plan: Pick<Plan, 'slots'>, nowMs: number, live?: BasePower): boolean {
  const [slot] = plan.slots;
  if (!slot || nowMs >= slot.endMs) return true;
  if (!live || nowMs - slot.startMs < MIN_REPLAN_INTERVAL_MS) return false;
  const errorW = live.baseW - live.producedW - (slot.expectedBaseW - slot.expectedProducedW);
  return Math.abs(errorW) > MAX_FORECAST_ERROR_W;
}
