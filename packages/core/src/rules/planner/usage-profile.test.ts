import { expect, it } from 'vitest';
import { addDays } from '../time.ts';
import { buildUsageProfile } from './usage-profile.ts';

function buildDays(energyWhByHourByDay: Record<number, number>[]) {
  return energyWhByHourByDay.map((energyWhByHour, index) => ({
    date: addDays('2027-01-01', index),
    hourlyWh: Array.from({ length: 24 }, (_value, hour) => energyWhByHour[hour] ?? 0),
  }));
}

const USUAL_DAY = { 23: 2400, 0: 2400, 1: 600 };

it('finds the power and the start of a run across midnight', () => {
  expect(buildUsageProfile(buildDays([USUAL_DAY, USUAL_DAY, USUAL_DAY]))).toMatchObject({
    powerW: 2400,
    usualStart: '23:00',
  });
});

it('sizes the need without idle days or one exceptional day', () => {
  const days = [...new Array(9).fill(USUAL_DAY), {}, {}, { ...USUAL_DAY, 12: 2400 }];
  expect(buildUsageProfile(buildDays(days)).requiredKwh).toBe(5.4);
});

it('gives nothing for a device on standby', () => {
  expect(buildUsageProfile(buildDays(new Array(10).fill({ 3: 5 })))).toBeNull();
});
