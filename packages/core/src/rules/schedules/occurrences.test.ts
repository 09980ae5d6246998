import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../durations.ts';
import { ALL_WEEKDAYS, sunScheduleSchema } from '../../model/schedule.ts';
import { toLocalTime } from '../time.ts';
import { previewSchedule } from './occurrences.ts';

const LYON = { timezone: 'Europe/Paris', coordinates: { latitude: 45.76, longitude: 4.84 } };
const TROMSO = { timezone: 'Europe/Oslo', coordinates: { latitude: 69.65, longitude: 18.96 } };

function createDailySchedule(time) {
  return { type: 'time', time, days: ALL_WEEKDAYS };
}

function createSunSchedule(fields) {
  return sunScheduleSchema.parse({ type: 'sun', ...fields });
}

/** Follows the schedule as the server does: each run schedules the next. */
function listRunsMs(schedule, location, startMs, endMs) {
  const findNextRunMs = (afterMs) => Date.parse(previewSchedule(schedule, location, afterMs).at);
  const runsMs = [];
  for (let runMs = findNextRunMs(startMs - 1); runMs < endMs; runMs = findNextRunMs(runMs)) {
    runsMs.push(runMs);
  }
  return runsMs;
}

describe('a time schedule', () => {
  it.each([
    ['02:30', ['2027-03-27T01:30Z', '2027-03-28T01:00Z', '2027-03-29T00:30Z']],
    ['07:00', ['2027-03-27T06:00Z', '2027-03-28T05:00Z', '2027-03-29T05:00Z']],
  ])('at %s runs on each day around the spring change', (time, expected) => {
    const [startMs, endMs] = ['2027-03-27', '2027-03-30'].map(Date.parse);

    const runsMs = listRunsMs(createDailySchedule(time), LYON, startMs, endMs);

    expect(runsMs).toEqual(expected.map(Date.parse));
  });

  it('does not run again in the repeated autumn hour', () => {
    const afterMs = Date.parse('2027-10-31T01:10Z');

    const nextRun = previewSchedule(createDailySchedule('02:30'), LYON, afterMs);

    expect(nextRun).toEqual({ at: '2027-11-01T01:30:00.000Z', reason: null });
  });
});

describe('a sun schedule', () => {
  it.each([
    ['waits for notBefore', { event: 'sunrise', notBefore: '07:00' }, '2027-06-21T07:00+02:00'],
    ['follows a later sunrise', { event: 'sunrise', notBefore: '07:00' }, '2027-12-21T08:18+01:00'],
    [
      'runs no later than notAfter',
      { event: 'sunset', notAfter: '21:00' },
      '2027-07-10T21:00+02:00',
    ],
    ['adds its offset', { event: 'sunset', offsetMin: -30 }, '2027-07-10T21:01+02:00'],
  ])('%s', (_label, fields, expected) => {
    const afterMs = Date.parse(expected.slice(0, 10));

    const { at } = previewSchedule(createSunSchedule(fields), LYON, afterMs);

    expect(at).toBe(new Date(expected).toISOString());
  });

  it('keeps the weekday of the event when the offset passes midnight', () => {
    const saturdaySunset = createSunSchedule({ event: 'sunset', offsetMin: 180, days: [6] });

    const { at } = previewSchedule(saturdaySunset, LYON, Date.parse('2027-07-11T00:10+02:00'));

    expect(at).toBe(new Date('2027-07-11T00:31+02:00').toISOString());
  });

  it.each([
    ['sunset', '2027-06-21', 'polar-day', '2027-07-2'],
    ['sunrise', '2027-06-21', 'polar-day', '2027-07-2'],
    ['sunset', '2027-12-21', 'polar-night', '2028-01-1'],
    ['sunrise', '2027-12-21', 'polar-night', '2028-01-1'],
  ])('has no %s in Tromsø on %s, and says why', (event, date, reason, expectedPrefix) => {
    const schedule = createSunSchedule({ event, notBefore: '07:00' });

    const nextRun = previewSchedule(schedule, TROMSO, Date.parse(date));

    expect(nextRun).toEqual({ at: expect.stringContaining(expectedPrefix), reason });
  });

  it('never runs in a home without coordinates', () => {
    const schedule = createSunSchedule({ event: 'sunset' });

    const nextRun = previewSchedule(schedule, { ...LYON, coordinates: null }, Date.parse('2027'));

    expect(nextRun).toEqual({ at: null, reason: 'no-coordinates' });
  });
});

describe('over a year', () => {
  const weekdays = fc.oneof(fc.constant(ALL_WEEKDAYS), fc.subarray(ALL_WEEKDAYS, { minLength: 1 }));

  function listDueDates(days) {
    return Array.from({ length: 365 }, (_, index) => DateTime.utc(2027).plus({ days: index }))
      .filter((date) => days.includes(date.weekday))
      .map((date) => date.toISODate());
  }

  function listRunTimes(schedule, location) {
    const zone = location.timezone;
    const start = DateTime.fromObject({ year: 2027 }, { zone });
    const runsMs = listRunsMs(schedule, location, +start, +start.plus({ years: 1 }));
    return runsMs.map((runMs) => DateTime.fromMillis(runMs, { zone }));
  }

  it('a time schedule fires once per due day, when the clock first reaches its time', () => {
    // These change at midnight, late in the evening, or by half an hour or two hours.
    const unusualZones = [
      'America/Santiago',
      'America/Nuuk',
      'Australia/Lord_Howe',
      'Antarctica/Troll',
    ];
    const timezones = fc.oneof(
      fc.constantFrom('Europe/Paris', ...unusualZones),
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    );
    const times = fc.oneof(
      fc.constantFrom('00:00', '00:30', '01:45', '02:15', '23:30'),
      fc.integer({ min: 0, max: 1439 }).map(toLocalTime),
    );
    const formatWallClock = (time) => time.toISO().slice(0, 16);

    fc.assert(
      fc.property(timezones, times, weekdays, (timezone, time, days) => {
        const dueTimes = listDueDates(days).map((date) => `${date}T${time}`);

        const runTimes = listRunTimes({ type: 'time', time, days }, { timezone });

        expect(runTimes).toHaveLength(dueTimes.length);
        const wrongTimes = runTimes.filter(
          (runTime, index) =>
            formatWallClock(runTime) < dueTimes[index] ||
            formatWallClock(runTime.minus(MINUTE_MS)) >= dueTimes[index],
        );
        expect(wrongTimes).toEqual([]);
      }),
      { numRuns: 60 },
    );
  });

  it('a sun schedule fires once per due day', () => {
    const locations = fc.constantFrom(
      LYON,
      { timezone: 'America/Santiago', coordinates: { latitude: -33.45, longitude: -70.67 } },
      { timezone: 'Asia/Kathmandu', coordinates: { latitude: 27.72, longitude: 85.32 } },
      { timezone: 'Pacific/Chatham', coordinates: { latitude: -43.95, longitude: -176.56 } },
      { timezone: 'Pacific/Kiritimati', coordinates: { latitude: 1.87, longitude: -157.43 } },
    );
    const schedules = fc.record({
      event: fc.constantFrom('sunrise', 'sunset'),
      offsetMin: fc.integer({ min: -120, max: 120 }),
      notBefore: fc.constantFrom(null, '07:00'),
      notAfter: fc.constantFrom(null, '20:00'),
      days: weekdays,
    });

    fc.assert(
      fc.property(locations, schedules.map(createSunSchedule), (location, schedule) => {
        const runDates = listRunTimes(schedule, location).map((time) => time.toISODate());

        expect(runDates).toEqual(listDueDates(schedule.days));
      }),
      { numRuns: 25 },
    );
  });
});
