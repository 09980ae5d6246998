import { routineDraftSchema } from '@home-energy/core/api/calendar';
import { ALL_WEEKDAYS } from '@home-energy/core/model/schedule';
import { expect, test } from 'vitest';
import { buildWeek } from './build-week.ts';

const THERMOSTAT_ID = '5b0c3f0e-6c1d-4a5e-9f3b-2d7a8c9e1f40';

function buildRoutine(time: string, mode: string, fields = {}) {
  const draft = { days: ALL_WEEKDAYS, time, mode, thermostatIds: [THERMOSTAT_ID], ...fields };
  return routineDraftSchema.parse(draft);
}

const ECO_AT_NIGHT = buildRoutine('22:00', 'eco');
const DAILY_ROUTINES = [buildRoutine('07:00', 'comfort'), ECO_AT_NIGHT];

/** Each span of the day as `mode startHour-endHour`. */
function listSpans(date: string, { routines = DAILY_ROUTINES, away = null } = {}) {
  const week = buildWeek({ routines, away, timezone: 'Europe/Paris' }, date, THERMOSTAT_ID);
  const { modeSpans } = week.find((day) => day.date === date);
  return modeSpans.map((span) => `${span.mode} ${span.startMinute / 60}-${span.endMinute / 60}`);
}

test('Monday starts in the last mode of the week before', () => {
  expect(listSpans('2027-01-11')).toEqual(['eco 0-7', 'comfort 7-22', 'eco 22-24']);
});

test.each(['2027-03-28', '2027-10-31'])('spans keep their wall-clock times on %s', (date) => {
  expect(listSpans(date)).toEqual(['eco 0-7', 'comfort 7-22', 'eco 22-24']);
});

test('the previous mode holds through an exception', () => {
  const exceptions = [{ from: '2027-01-13', to: '2027-01-13' }];
  const routines = [buildRoutine('07:00', 'comfort', { exceptions }), ECO_AT_NIGHT];

  expect(listSpans('2027-01-13', { routines })).toEqual(['eco 0-24']);
});

test('a long Away holds frost until the calendar resumes', () => {
  const away = {
    startDate: '2026-12-01',
    startTime: '09:00',
    returnDate: '2027-01-15',
    returnTime: '18:00',
    resumeBeforeMin: 180,
  };

  expect(listSpans('2027-01-15', { away })).toEqual(['frost 0-15', 'comfort 15-22', 'eco 22-24']);
});
