import * as z from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../durations.ts';
import { deviceAddressSchema, meterRoleSchema } from '../../model/device.ts';

export const MAX_FLEXIBLE_LOADS = 32;
const MAX_TASKS_PER_LOAD = 8;
const MAX_SLOTS_PER_TASK = 300;

/** Epoch milliseconds that a `Date` can format. */
export const instantMsSchema = z.int().min(0).max(Date.UTC(9999, 0));
const timeRangeSchema = z.object({ startMs: z.int(), endMs: z.int() });
const dwellTimeSchema = z
  .int()
  .min(MINUTE_MS)
  .max(2 * HOUR_MS);

export const loadSettingsSchema = deviceAddressSchema.extend({
  loadId: z.string().min(1).max(64),
  powerW: z.number().positive().max(1e6),
  /** False if the device's own power reading, if it has one, is not that of the load. */
  isMetered: z.boolean(),
  /** Run time counts in proportion to the measured power, instead of whenever the relay is on. */
  countsDrawnEnergy: z.boolean(),
  interruptible: z.boolean(),
  /** A higher priority gets a surplus first and is shed last. */
  priority: z.int(),
  minOnMs: dwellTimeSchema,
  minOffMs: dwellTimeSchema,
  /** The state in which the load is left when its plan ends or is removed. */
  restingState: z.enum(['on', 'off']),
  /** The load is on in this range. Even an empty one ends an earlier manual override. */
  runNow: timeRangeSchema.nullable(),
});
export type LoadSettings = z.infer<typeof loadSettingsSchema>;

const taskSlotSchema = timeRangeSchema.extend({
  importPrice: z.number(),
  /** Counted from the start of the slot. */
  plannedRunMs: z.int().min(0),
  /** True if the planned run takes place whatever the sun does. */
  isUnconditional: z.boolean(),
  /** The surplus from which running pays. Null if exporting always pays more. */
  startSurplusW: z.number().positive().nullable(),
});
export type TaskSlot = z.infer<typeof taskSlotSchema>;

/** One need, as run time. `endMs` is its deadline, and identifies it from plan to plan. */
const taskSchema = timeRangeSchema.extend({
  /** For the whole window. The hub subtracts the time that it has counted itself. */
  requiredRunMs: z.int().min(0),
  slots: z.array(taskSlotSchema).max(MAX_SLOTS_PER_TASK),
});
export type Task = z.infer<typeof taskSchema>;

const homeMeterSchema = deviceAddressSchema.extend({ role: meterRoleSchema });
export type HomeMeter = z.infer<typeof homeMeterSchema>;

/** What the server sends, and the hub stores and carries out with `stepController`. */
export const hubPlanSchema = z.object({
  version: z.literal(1),
  createdAtMs: z.int(),
  /** The grid, solar and whole-load meters, from which the hub works out the grid power. */
  meters: z.array(homeMeterSchema),
  /** With hourly netting, the start of any netted hour. Null with instant netting. */
  nettingOriginMs: z.int().nullable(),
  supplyLimitW: z.number().positive().nullable(),
  loads: z
    .array(
      z.object({
        settings: loadSettingsSchema,
        /** From then on, the load goes to its resting state. */
        expiresAtMs: z.int(),
        tasks: z.array(taskSchema).max(MAX_TASKS_PER_LOAD),
      }),
    )
    .max(MAX_FLEXIBLE_LOADS),
});
export type HubPlan = z.infer<typeof hubPlanSchema>;
