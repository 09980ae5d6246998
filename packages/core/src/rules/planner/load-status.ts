import * as z from 'zod';
import { failureReasonSchema } from '../../model/command.ts';
import { idSchema } from '../../model/fields.ts';
import { progressSchema, switchReasonSchema, type LoadState } from './controller-state.ts';
import { findOverride, overrideSchema } from './overrides.ts';

export const MAX_UNCONFIRMED_SWITCHINGS = 1000;

/** What the hub reports of a load whenever anything but its `progress.runMs` changes. */
export const loadStatusSchema = z.object({
  loadId: idSchema,
  /** Null while the relay is unreachable. */
  isOn: z.boolean().nullable(),
  reason: switchReasonSchema,
  progress: progressSchema.nullable(),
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
    reason: state.decision.reason,
    progress: state.progress,
    override: findOverride(state, state.observedAtMs),
  };
}
