import * as z from 'zod';
import { withErrorCode } from '../api/errors.ts';
import { TARIFF_BANDS } from '../rules/tariff/tariff.ts';
import { idSchema, localTimeSchema } from './fields.ts';
import { ALL_WEEKDAYS, sunScheduleSchema, timeScheduleSchema, weekdaysSchema } from './schedule.ts';

const MAX_HOLD_SEC = 3600;
export const DEFAULT_MARGIN_PCT = 10;

export const COMPARISONS = ['above', 'below'] as const;
export type Comparison = (typeof COMPARISONS)[number];

export const BOOLEAN_STATE_FIELDS = ['on', 'open', 'occupied', 'alarm'] as const;
export const NUMERIC_STATE_FIELDS = [
  'level',
  'position',
  'tempC',
  'setpoint',
  'humidityPct',
  'batteryPct',
] as const;

const statePredicateSchema = z.discriminatedUnion('field', [
  z.object({ field: z.enum(BOOLEAN_STATE_FIELDS), equals: z.boolean() }),
  z.object({
    field: z.enum(NUMERIC_STATE_FIELDS),
    comparison: z.enum(COMPARISONS),
    threshold: z.number().min(-100).max(100),
  }),
]);
export type StatePredicate = z.infer<typeof statePredicateSchema>;
export type StateField = StatePredicate['field'];

const deviceConditionSchema = z.object({
  type: z.literal('device'),
  deviceId: idSchema,
  state: statePredicateSchema,
});
export type DeviceCondition = z.infer<typeof deviceConditionSchema>;

export const POWER_QUANTITIES = ['load', 'grid-import', 'device', 'production', 'surplus'] as const;
export type PowerQuantity = (typeof POWER_QUANTITIES)[number];

const wattsSchema = z.int().min(0).max(1_000_000);

const powerConditionSchema = z
  .object({
    type: z.literal('power'),
    quantity: z.enum(POWER_QUANTITIES).default('load'),
    /** Read only when `quantity` is `device`. */
    deviceId: idSchema.nullable().default(null),
    comparison: z.enum(COMPARISONS),
    thresholdW: wattsSchema,
    /** For `surplus`: the draw to add back while a controlled load that has no meter is on. */
    unmeteredLoadW: wattsSchema.default(0),
  })
  .refine(({ quantity, deviceId }) => quantity !== 'device' || deviceId !== null, {
    path: ['deviceId'],
    ...withErrorCode('required'),
  });
export type PowerCondition = z.infer<typeof powerConditionSchema>;

/** How long the new state must last before the trigger fires. */
const holdSecSchema = z.int().min(0).max(MAX_HOLD_SEC).default(0);

/** Each type also has an entry in `rules/automations/trigger-types.ts`. */
export const triggerSchema = z.discriminatedUnion('type', [
  timeScheduleSchema,
  sunScheduleSchema,
  deviceConditionSchema.extend({ holdSec: holdSecSchema }),
  powerConditionSchema.safeExtend({
    holdSec: holdSecSchema,
    /** After firing, the power must move back past the threshold by this share to re-arm. */
    marginPct: z.int().min(0).max(90).default(DEFAULT_MARGIN_PCT),
  }),
]);
export type Trigger = z.infer<typeof triggerSchema>;

export const conditionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('time-window'),
    start: localTimeSchema,
    /** Exclusive. At or before `start`, the window ends on the next day. */
    end: localTimeSchema,
    /** The weekdays on which the window starts. */
    days: weekdaysSchema.default(ALL_WEEKDAYS),
  }),
  z.object({ type: z.literal('weekday'), days: weekdaysSchema }),
  z.object({ type: z.literal('sun'), isUp: z.boolean() }),
  deviceConditionSchema,
  powerConditionSchema,
  z.object({ type: z.literal('tariff-band'), band: z.enum(TARIFF_BANDS) }),
  z.object({ type: z.literal('away'), isAway: z.boolean() }),
]);
export type Condition = z.infer<typeof conditionSchema>;

/** Why the server disabled an automation or a routine. */
const DISABLED_REASONS = ['device-deleted', 'scenario-deleted', 'too-frequent'] as const;
export const disabledReasonSchema = z.enum(DISABLED_REASONS);
export type DisabledReason = z.infer<typeof disabledReasonSchema>;
