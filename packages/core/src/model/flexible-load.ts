import * as z from 'zod';
import { withErrorCode } from '../api/errors.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.ts';
import { toMinuteOfDay, type TimeWindow } from '../rules/time.ts';
import { localDateSchema, localTimeSchema, weekdaySchema } from './fields.ts';

export const APPLIANCE_TYPES = [
  'water-heater',
  'car',
  'pool-pump',
  'dishwasher',
  'washing-machine',
  'other',
] as const;
export type ApplianceType = (typeof APPLIANCE_TYPES)[number];

/**
 * - `interruptible`: the hub switches it on and off as often as its minimum times allow.
 * - `cycle`: it resumes when power returns, and then runs without a break.
 * - `suggestion`: it does not resume by itself, so the hub leaves it alone and a person starts it.
 */
export const LOAD_MODES = ['interruptible', 'cycle', 'suggestion'] as const;

/** In ascending order. */
export const LOAD_PRIORITIES = ['low', 'normal', 'high'] as const;

export const MAX_POWER_W = 100_000;
const powerWSchema = z.int().min(10).max(MAX_POWER_W);
const dwellMinutesSchema = z.int().min(1).max(120);

export const loadFieldsSchema = z.object({
  applianceType: z.enum(APPLIANCE_TYPES),
  mode: z.enum(LOAD_MODES),
  /** The most that the appliance draws. */
  powerW: powerWSchema,
  /** In each window. */
  requiredKwh: z.number().min(0.01).max(500),
  /** Not used by an interruptible load. */
  cycleMinutes: z.int().min(5).max(720),
  /** `end` is the deadline. `days` are those on which the window starts. */
  window: z.object({
    start: localTimeSchema,
    end: localTimeSchema,
    days: z.array(weekdaySchema).min(1, withErrorCode('required')).max(7),
  }),
  /** When it started before it was scheduled. The baseline of a load without a measured one. */
  usualStart: localTimeSchema,
  /** The device drives a contactor, so neither its own rating nor its meter applies to the load. */
  hasContactor: z.boolean(),
  /** Of the relay or contactor that carries the load. */
  ratingW: powerWSchema,
  isRatingConfirmed: z.boolean().refine(Boolean, withErrorCode('rating-unconfirmed')),
  priority: z.enum(LOAD_PRIORITIES),
  minOnMinutes: dwellMinutesSchema,
  minOffMinutes: dwellMinutesSchema,
  restingState: z.enum(['on', 'off']),
  runsWhileAway: z.boolean(),
});
export type LoadDefinition = z.infer<typeof loadFieldsSchema>;

type LoadDemand = Pick<LoadDefinition, 'mode' | 'powerW' | 'requiredKwh' | 'cycleMinutes'>;

export function getRequiredWh({ requiredKwh }: LoadDemand): number {
  return requiredKwh * 1000;
}

/** The mean power while switched on. A cycle draws its peak for only part of its length. */
export function getRunPowerW(load: LoadDemand): number {
  if (load.mode === 'interruptible') return load.powerW;
  return (getRequiredWh(load) * HOUR_MS) / (load.cycleMinutes * MINUTE_MS);
}

/** The time switched on that one window needs. */
export function getRequiredRunMs(load: LoadDemand): number {
  return Math.round((getRequiredWh(load) * HOUR_MS) / getRunPowerW(load));
}

export function getWindowLengthMs({ start, end }: TimeWindow): number {
  const lengthMs = (toMinuteOfDay(end) - toMinuteOfDay(start)) * MINUTE_MS;
  return lengthMs > 0 ? lengthMs : lengthMs + DAY_MS;
}

export const loadDefinitionSchema = loadFieldsSchema
  .refine(({ powerW, ratingW }) => powerW <= ratingW, {
    ...withErrorCode('above-rating'),
    path: ['powerW'],
  })
  .refine((load) => getRequiredRunMs(load) <= getWindowLengthMs(load.window), {
    ...withErrorCode('window-too-short'),
    path: ['window', 'end'],
  });

/** What a device's own meter says of its use. Kept at set-up, it is the baseline of the savings. */
export const usageProfileSchema = z.object({
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  /** The highest mean of an hour, which is below the peak of a load that runs in short bursts. */
  powerW: z.number(),
  /** Enough for nine in ten of the days on which it ran. */
  requiredKwh: z.number(),
  usualStart: localTimeSchema,
  /** The total of each hour of the clock, from 0 to 23. */
  energyWhByHour: z.array(z.number()),
});
export type UsageProfile = z.infer<typeof usageProfileSchema>;
