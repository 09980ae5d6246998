import { expect, test } from 'vitest';
import { heatingWeekSchema } from './heating-week.ts';

const ANSWERS = {
  thermostatIds: ['5b0c3f0e-6c1d-4a5e-9f3b-2d7a8c9e1f40'],
  workdayWakeTime: '06:30',
  weekendWakeTime: '08:00',
  bedTime: '22:30',
  isEmptyOnWorkdays: true,
  leaveTime: '08:30',
  returnTime: '17:30',
};

test.each([
  [{ bedTime: '00:30' }, undefined],
  [{ leaveTime: '08:00' }, undefined],
  [{ isEmptyOnWorkdays: false, leaveTime: '' }, undefined],
  [{ bedTime: '17:30' }, 'bedTime'],
  [{ leaveTime: '06:30' }, 'leaveTime'],
  [{ thermostatIds: [] }, 'thermostatIds'],
])('with %j, the invalid field is %s', (changes, expected) => {
  const { error } = heatingWeekSchema.safeParse({ ...ANSWERS, ...changes });

  expect(error?.issues[0].path.join()).toBe(expected);
});
