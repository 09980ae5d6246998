import * as z from 'zod';
import { MAX_ACTIONS } from '../model/action.ts';
import { disabledReasonSchema } from '../model/automation.ts';
import { idSchema, localTimeSchema, weekdaySchema } from '../model/fields.ts';
import {
  awayPeriodSchema,
  dateRangeSchema,
  modeSetpointsSchema,
  nextRunSchema,
  thermostatModeSchema,
  weekdaysSchema,
} from '../model/schedule.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';

export const MAX_ROUTINES_PER_HOME = 300;
export const MAX_EXCEPTIONS = 100;

/** A routine either runs the scenario `scenarioId` or sets `mode` on `thermostatIds`. */
export const routineDraftSchema = z
  .object({
    days: weekdaysSchema,
    time: localTimeSchema,
    scenarioId: idSchema.nullable().default(null),
    mode: thermostatModeSchema.nullable().default(null),
    thermostatIds: z
      .array(idSchema)
      .max(MAX_ACTIONS)
      .overwrite((ids) => [...new Set(ids)])
      .default([]),
    exceptions: z.array(dateRangeSchema).max(MAX_EXCEPTIONS).default([]),
    runsWhenAway: z.boolean().default(false),
    enabled: z.boolean().default(true),
  })
  .refine(({ scenarioId, mode }) => scenarioId !== null || mode !== null, {
    path: ['scenarioId'],
    ...withErrorCode('required'),
  })
  .refine(({ mode, thermostatIds }) => mode === null || thermostatIds.length > 0, {
    path: ['thermostatIds'],
    ...withErrorCode('required'),
  })
  .refine(({ scenarioId, thermostatIds }) => scenarioId === null || thermostatIds.length === 0, {
    path: ['thermostatIds'],
    ...withErrorCode('invalid-input'),
  });
export type RoutineDraft = z.infer<typeof routineDraftSchema>;

const routineSchema = z.object({
  ...routineDraftSchema.shape,
  id: idSchema,
  /** Null while enabled, and when a person disabled it. */
  disabledReason: disabledReasonSchema.nullable(),
  /** `previewRoutine` gives it for a draft. */
  nextRun: nextRunSchema,
});
export type Routine = z.infer<typeof routineSchema>;

const calendarSchema = z.object({
  routines: z.array(routineSchema),
  modeSetpoints: modeSetpointsSchema,
  /** The current or coming period. */
  away: awayPeriodSchema.nullable(),
});
export type Calendar = z.infer<typeof calendarSchema>;

const calendarEdit = { access: 'rules.edit', topics: ['calendar'] } as const;

export const getCalendar = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/calendar',
  summary: 'Read the routines by time of day, the setpoint of each mode, and the Away period',
  access: 'scenarios.launch',
  response: calendarSchema,
  topics: ['calendar'],
});

export const createRoutine = defineEndpoint({
  ...calendarEdit,
  method: 'POST',
  path: '/homes/:homeId/routines',
  summary: 'Add a routine, even one that clashes with another',
  body: routineDraftSchema,
  response: routineSchema,
});

export const updateRoutine = defineEndpoint({
  ...calendarEdit,
  method: 'PUT',
  path: '/homes/:homeId/routines/:routineId',
  summary: 'Replace a routine, cancelling its run in progress',
  body: routineDraftSchema,
  response: routineSchema,
});

export const deleteRoutine = defineEndpoint({
  ...calendarEdit,
  method: 'DELETE',
  path: '/homes/:homeId/routines/:routineId',
  summary: 'Delete a routine, cancelling its run in progress',
});

export const dayCopySchema = z.object({ fromDay: weekdaySchema, toDays: weekdaysSchema });
export type DayCopy = z.infer<typeof dayCopySchema>;

export const copyCalendarDay = defineEndpoint({
  ...calendarEdit,
  method: 'POST',
  path: '/homes/:homeId/calendar/copy-day',
  summary: "Replace the routines of some weekdays with another's. One left with no day is deleted",
  body: dayCopySchema,
});

export const updateModeSetpoints = defineEndpoint({
  ...calendarEdit,
  method: 'PUT',
  path: '/homes/:homeId/calendar/mode-setpoints',
  summary: 'Set the temperature of each thermostat mode, from its next slot on',
  body: modeSetpointsSchema,
});

export const setAway = defineEndpoint({
  ...calendarEdit,
  method: 'PUT',
  path: '/homes/:homeId/calendar/away',
  summary: 'Plan or change the Away period. A start in the past takes effect at once',
  body: awayPeriodSchema,
});

export const endAway = defineEndpoint({
  ...calendarEdit,
  method: 'DELETE',
  path: '/homes/:homeId/calendar/away',
  summary: 'Drop the Away period. If it had begun, the calendar resumes at once',
});
