import * as z from 'zod';
import { actionSchema } from './action.ts';
import { conditionSchema, triggerSchema } from './automation.ts';
import { FAILURE_REASONS } from './command.ts';
import { idSchema, localTimeSchema, timestampSchema } from './fields.ts';
import { thermostatModeSchema } from './schedule.ts';

/** Why a step was withheld for safety. */
const INTERLOCK_REASONS = ['keep-on', 'door-open', 'door-unknown', 'rts-idle'] as const;
export type InterlockReason = (typeof INTERLOCK_REASONS)[number];

const STEP_REASONS = [
  // Of a waiting step
  'hub-offline',
  // Of a failed step
  ...FAILURE_REASONS,
  'timeout',
  'device-deleted',
  // Of a skipped step
  ...INTERLOCK_REASONS,
  'missed',
  'cancelled',
  /** An "off" that was sent when its run was cancelled, because its "on" had gone out. */
  'sent-early',
  /** The trigger changed during an outage, so only switch-offs and setpoints run. */
  'changed-while-offline',
  /** An automation sets the thermostat's mode once the window closes. */
  'window-open',
] as const;
export type StepReason = (typeof STEP_REASONS)[number];

const runStepSchema = z.object({
  action: actionSchema,
  status: z.enum(['waiting', 'sent', 'ok', 'failed', 'skipped']),
  reason: z.enum(STEP_REASONS).nullable(),
  /** Null until the previous step has gone out. */
  dueAt: timestampSchema.nullable(),
  sentAt: timestampSchema.nullable(),
});
export type RunStep = z.infer<typeof runStepSchema>;

/** What started a run, as it was at the time. */
export const runSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('scenario'), id: idSchema, name: z.string() }),
  z.object({
    type: z.literal('automation'),
    id: idSchema,
    name: z.string(),
    trigger: triggerSchema,
    /** Its trigger or one of its conditions reads power. */
    revealsPower: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('routine'),
    id: idSchema,
    time: localTimeSchema,
    mode: thermostatModeSchema.nullable(),
    scenarioName: z.string().nullable(),
  }),
  z.object({ type: z.literal('away'), phase: z.enum(['start', 'resume']) }),
]);
export type RunSource = z.infer<typeof runSourceSchema>;

export const RUN_RESULTS = ['ok', 'partial', 'failed'] as const;
export type RunResult = (typeof RUN_RESULTS)[number];

const RUN_STATUSES = ['running', ...RUN_RESULTS, 'cancelled', 'skipped'] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

const SKIP_REASONS = [
  'condition-not-met',
  'already-running',
  /** The automation's own command caused the change. */
  'own-change',
  'loop',
  'too-frequent',
  'changed-while-offline',
  'missed',
  'exception',
  'away',
  'window-open',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const runSchema = z.object({
  id: idSchema,
  source: runSourceSchema,
  /** The scenario whose actions run, whatever started it. */
  scenarioId: idSchema.nullable(),
  status: z.enum(RUN_STATUSES),
  skipReason: z.enum(SKIP_REASONS).nullable(),
  /** With `condition-not-met`: the first condition that was false or unknown. */
  unmetCondition: conditionSchema.nullable(),
  /** One per action, in order. */
  steps: z.array(runStepSchema),
  /** For a scheduled run, when it was due. */
  startedAt: timestampSchema,
  /** Rises with each change, so that a slow reply never replaces a newer live message. */
  version: z.int(),
});
export type Run = z.infer<typeof runSchema>;
