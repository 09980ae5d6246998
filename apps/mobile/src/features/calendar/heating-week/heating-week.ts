import { routineDraftSchema, type RoutineDraft } from '@home-energy/core/api/calendar';
import { withErrorCode } from '@home-energy/core/api/errors';
import { localTimeSchema } from '@home-energy/core/model/fields';
import { ALL_WEEKDAYS, WEEKEND_DAYS, WORKDAYS } from '@home-energy/core/model/schedule';
import * as z from 'zod';

const commonAnswersSchema = z.object({
  thermostatIds: routineDraftSchema.shape.thermostatIds.unwrap().min(1),
  workdayWakeTime: localTimeSchema,
  weekendWakeTime: localTimeSchema,
  bedTime: localTimeSchema,
});

const answersSchema = z.discriminatedUnion('isEmptyOnWorkdays', [
  commonAnswersSchema.extend({ isEmptyOnWorkdays: z.literal(false) }),
  commonAnswersSchema.extend({
    isEmptyOnWorkdays: z.literal(true),
    leaveTime: localTimeSchema,
    returnTime: localTimeSchema,
  }),
]);
export type HeatingWeek = z.infer<typeof answersSchema>;

function listComfortTimes(week: HeatingWeek): string[] {
  const returnTimes = week.isEmptyOnWorkdays ? [week.returnTime] : [];
  return [week.workdayWakeTime, week.weekendWakeTime, ...returnTimes];
}

/** Refuses an eco routine in the same minute as a comfort one. */
export const heatingWeekSchema = answersSchema
  .refine((week) => !listComfortTimes(week).includes(week.bedTime), {
    path: ['bedTime'],
    ...withErrorCode('end-before-start'),
  })
  .refine(
    (week) =>
      !week.isEmptyOnWorkdays || ![week.workdayWakeTime, week.returnTime].includes(week.leaveTime),
    { path: ['leaveTime'], ...withErrorCode('end-before-start') },
  );

/** The night's routine is first, so that a partly saved week never stays in comfort for good. */
export function createHeatingDrafts(week: HeatingWeek): RoutineDraft[] {
  const slots = [
    { mode: 'eco', time: week.bedTime, days: ALL_WEEKDAYS },
    { mode: 'comfort', time: week.workdayWakeTime, days: WORKDAYS },
    { mode: 'comfort', time: week.weekendWakeTime, days: WEEKEND_DAYS },
  ];
  if (week.isEmptyOnWorkdays) {
    slots.push(
      { mode: 'comfort', time: week.returnTime, days: WORKDAYS },
      { mode: 'eco', time: week.leaveTime, days: WORKDAYS },
    );
  }
  return slots.map((slot) =>
    routineDraftSchema.parse({ ...slot, thermostatIds: week.thermostatIds }),
  );
}
