import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../durations.ts';
import { clampToRange } from '../numbers.ts';
import { percentSchema, type DeviceKind } from './device.ts';

export const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;
/** After an outage, a run's command that is later than this is missed. */
export const MAX_LATENESS_MS = 5 * MINUTE_MS;
/** RTS motors lose frames that follow each other more closely. */
export const RTS_COMMAND_SPACING_MS = 1500;
export const SETPOINT_RANGE = { minC: 7, maxC: 30, stepC: 0.5 } as const;

export const setpointSchema = z
  .number()
  .min(SETPOINT_RANGE.minC)
  .max(SETPOINT_RANGE.maxC)
  .multipleOf(SETPOINT_RANGE.stepC);

const clampedPositionSchema = z
  .number()
  .overwrite((position) => Math.round(clampToRange(position, 0, 100)));

/** Commands are absolute, so repeating one is harmless. There is no toggle. */
export const deviceCommandSchema = z.discriminatedUnion('command', [
  z.object({
    command: z.enum(['on', 'off', 'open', 'close', 'stop', 'favourite']),
    value: z.null().optional(),
  }),
  z.object({ command: z.literal('set-level'), value: percentSchema }),
  z.object({ command: z.literal('set-position'), value: clampedPositionSchema }),
  z.object({ command: z.literal('set-setpoint'), value: setpointSchema }),
]);
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;
export type CommandName = DeviceCommand['command'];

/** A command beside other fields, such as a device id or a delay. */
export function extendCommandSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape).and(deviceCommandSchema);
}

export const KINDS_BY_COMMAND: Record<CommandName, readonly DeviceKind[]> = {
  on: ['switch', 'dimmer'],
  off: ['switch', 'dimmer'],
  'set-level': ['dimmer'],
  open: ['cover'],
  close: ['cover'],
  stop: ['cover'],
  favourite: ['cover'],
  'set-position': ['cover'],
  'set-setpoint': ['thermostat'],
};

/** `acked` means that the gateway took the order, and `timeout` that nothing confirmed it. */
export const commandStatusSchema = z.enum(['sent', 'acked', 'failed', 'timeout']);
export type CommandStatus = z.infer<typeof commandStatusSchema>;

export const FAILURE_REASONS = [
  'device-unreachable',
  'unsupported',
  'expired',
  'superseded',
  'rain',
  'wind',
  'obstacle',
  'locked',
  'no-favourite',
  'position-unknown',
  'gateway-busy',
  'gateway-error',
] as const;
export const failureReasonSchema = z.enum(FAILURE_REASONS);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const commandCauseSchema = z.object({
  /** `external` marks a change that the product did not command, as by a remote or wall switch. */
  type: z.enum([
    'user',
    'group',
    'scenario',
    'automation',
    'routine',
    'away',
    'planner',
    'external',
  ]),
  /** The scenario, automation, routine or flexible load. */
  sourceId: z.uuid().optional(),
  /** Its name at the time, so that the log outlives it. */
  sourceName: z.string().optional(),
  runId: z.uuid().optional(),
  /** The automations that led here, oldest first. None of them may run again in this chain. */
  automationChain: z.array(z.uuid()).optional(),
  /** Its automation reads power. */
  revealsPower: z.boolean().optional(),
});
export type CommandCause = z.infer<typeof commandCauseSchema>;
