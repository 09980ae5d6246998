import { routineDraftSchema, type RoutineDraft } from '@home-energy/core/api/calendar';
import { localTimeSchema } from '@home-energy/core/model/fields';
import { ALL_WEEKDAYS, WEEKEND_DAYS, WORKDAYS } from '@home-energy/core/model/schedule';
import * as z from 'zod';

const commonAnswersSchema = z.object({
  thermostatIds: routineDraftSchema.shape.thermostatIds.unwrap().min(1),
  workdayWakeTime: localTimeSchema,
  weekendWakeTime: localTimeSchema,
  bedTime: localTimeSchema,
});

export const heatingWeekSchema = z.discriminatedUnion('isEmptyOnWorkdays', [
  commonAnswersSchema.extend({ isEmptyOnWorkdays: z.literal(false) }),
  commonAnswersSchema.extend({
    isEmptyOnWorkdays: z.literal(true),
    leaveTime: localTimeSchema,
    returnTime: localTimeSchema,
  }),
]);
export type HeatingWeek = z.infer<typeof heatingWeekSchema>;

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
