import * as z from 'zod';
import { failureReasonSchema } from '../../model/command.ts';
import { idSchema } from '../../model/fields.ts';
import { switchReasonSchema, type LoadState } from './controller-state.ts';
import { isIdle } from './observe-relay.ts';
import { findOverride, overrideSchema } from './overrides.ts';
import { progressSchema, shortfallSchema } from './task-progress.ts';

export const MAX_UNCONFIRMED_SWITCHINGS = 1000;

/** What the hub reports of a load whenever anything but its `progress.runMs` changes. */
export const loadStatusSchema = z.object({
  loadId: idSchema,
  /** Null while the relay is unreachable. */
  isOn: z.boolean().nullable(),
  /** It is on, but draws nothing, and so `progress.runMs` does not grow. */
  isIdle: z.boolean(),
  reason: switchReasonSchema,
  progress: progressSchema.nullable(),
  /** From a missed deadline until a later need is met. */
  shortfall: shortfallSchema.nullable(),
  override: overrideSchema.nullable(),
});
export type LoadStatus = z.infer<typeof loadStatusSchema>;

/** A command that the hub gave by itself, for the server's command log. */
export const switchingSchema = z.object({
  requestId: idSchema,
  loadId: idSchema,
  command: z.enum(['on', 'off']),
  atMs: z.int().min(0),
  status: z.enum(['acked', 'failed', 'timeout']),
  reason: failureReasonSchema.optional(),
});
export type Switching = z.infer<typeof switchingSchema>;

export function toLoadStatus(state: LoadState): LoadStatus {
  return {
    loadId: state.settings.loadId,
    isOn: state.isObservedOn,
    isIdle: isIdle(state),
    reason: state.decision.reason,
    progress: state.progress,
    shortfall: state.shortfall,
    override: findOverride(state, state.observedAtMs),
  };
}
