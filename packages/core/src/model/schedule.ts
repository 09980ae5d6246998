import * as z from 'zod';
import { withErrorCode } from '../api/errors.ts';
import { setpointSchema } from './command.ts';
import { localDateSchema, localTimeSchema, timestampSchema, weekdaySchema } from './fields.ts';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [6, 7];
export const MAX_SUN_OFFSET_MIN = 180;
const MAX_RESUME_BEFORE_MIN = 48 * 60;

export const weekdaysSchema = z
  .array(weekdaySchema)
  .min(1, withErrorCode('required'))
  .max(7)
  .overwrite((days) => [...new Set(days)].sort((first, second) => first - second));

export const timeScheduleSchema = z.object({
  type: z.literal('time'),
  time: localTimeSchema,
  days: weekdaysSchema.default(ALL_WEEKDAYS),
});

export type TimeSchedule = z.infer<typeof timeScheduleSchema>;

export const SUN_EVENTS = ['sunrise', 'sunset'] as const;
export type SunEvent = (typeof SUN_EVENTS)[number];

export const sunScheduleSchema = z
  .object({
    type: z.literal('sun'),
    event: z.enum(SUN_EVENTS),
    offsetMin: z.int().min(-MAX_SUN_OFFSET_MIN).max(MAX_SUN_OFFSET_MIN).default(0),
    /** An earlier run is moved to this time. */
    notBefore: localTimeSchema.nullable().default(null),
    /** A later run is moved to this time. */
    notAfter: localTimeSchema.nullable().default(null),
    /** The weekdays of the sun event, even if the offset moves the run past midnight. */
    days: weekdaysSchema.default(ALL_WEEKDAYS),
  })
  .refine(({ notBefore, notAfter }) => !notBefore || !notAfter || notBefore <= notAfter, {
    path: ['notAfter'],
    ...withErrorCode('end-before-start'),
  });

export type SunSchedule = z.infer<typeof sunScheduleSchema>;

/** Both dates are included. A single date has `from` equal to `to`. */
export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...withErrorCode('end-before-start') });
export type DateRange = z.infer<typeof dateRangeSchema>;

const NO_RUN_REASONS = [
  'disabled',
  'no-coordinates',
  'polar-day',
  'polar-night',
  'exception',
  'away',
] as const;
export type NoRunReason = (typeof NO_RUN_REASONS)[number];

export const nextRunSchema = z.object({
  /** Null if nothing runs within a year. */
  at: timestampSchema.nullable(),
  /** Why the nearest chosen day has no run. `at` is then a later day, or null. */
  reason: z.enum(NO_RUN_REASONS).nullable(),
});
export type NextRun = z.infer<typeof nextRunSchema>;

export const THERMOSTAT_MODES = ['comfort', 'eco', 'frost'] as const;
export const thermostatModeSchema = z.enum(THERMOSTAT_MODES);
export type ThermostatMode = z.infer<typeof thermostatModeSchema>;

export const modeSetpointsSchema = z.record(thermostatModeSchema, setpointSchema);
export type ModeSetpoints = z.infer<typeof modeSetpointsSchema>;
export const DEFAULT_MODE_SETPOINTS: ModeSetpoints = { comfort: 20, eco: 17, frost: 7 };

const awayDateSchema = localDateSchema.startsWith('20', withErrorCode('out-of-range'));

/** Dates and times are the home's. */
export const awayPeriodSchema = z
  .object({
    startDate: awayDateSchema,
    startTime: localTimeSchema,
    returnDate: awayDateSchema,
    returnTime: localTimeSchema,
    /** The calendar resumes this long before the return, so that the home is warm by then. */
    resumeBeforeMin: z.int().min(0).max(MAX_RESUME_BEFORE_MIN).default(0),
  })
  .refine((away) => away.startDate + away.startTime < away.returnDate + away.returnTime, {
    path: ['returnDate'],
    ...withErrorCode('end-before-start'),
  });
export type AwayPeriod = z.infer<typeof awayPeriodSchema>;
