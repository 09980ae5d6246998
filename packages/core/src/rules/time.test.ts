import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../durations.ts';
import {
  getLocalDayRange,
  getLocalHourStartMs,
  getUtcOffsetMs,
  isInTimeWindow,
  listInstantsMs,
  toInstantMs,
  toLocalDateTime,
  toMinuteOfDay,
  toTimestamp,
} from './time.ts';

describe('toLocalDateTime', () => {
  it('agrees with luxon in any zone', () => {
    const timezones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const instantsMs = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2040-01-01') });

    fc.assert(
      fc.property(timezones, instantsMs, (zone, instantMs) => {
        const expected = DateTime.fromMillis(instantMs, { zone });
        expect(toLocalDateTime(instantMs, zone)).toEqual({
          date: expected.toISODate(),
          minuteOfDay: expected.hour * 60 + expected.minute,
          weekday: expected.weekday,
        });
      }),
    );
  });

  it('rejects an unknown zone', () => {
    expect(() => toLocalDateTime(0, 'Europe/Lyon')).toThrow(RangeError);
  });
});

describe('getUtcOffsetMs', () => {
  it('changes at the exact instant of a transition', () => {
    const transitionMs = Date.parse('2027-03-28T01:00:00Z');

    expect(getUtcOffsetMs(transitionMs - 1, 'Europe/Paris')).toBe(HOUR_MS);
    expect(getUtcOffsetMs(transitionMs, 'Europe/Paris')).toBe(2 * HOUR_MS);
  });
});

describe('toInstantMs', () => {
  it.each([
    ['an ordinary time', 'Europe/Paris', '2027-01-12', '07:00', '2027-01-12T06:00'],
    ['a 45-minute offset', 'Asia/Kathmandu', '2027-01-12', '07:00', '2027-01-12T01:15'],
    ['a skipped time', 'Europe/Paris', '2027-03-28', '02:30', '2027-03-28T01:00'],
    ['a skipped midnight', 'America/Havana', '2027-03-14', '00:00', '2027-03-14T05:00'],
    ['a skipped half hour', 'Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:30'],
    ['a repeated time', 'Europe/Paris', '2027-10-31', '02:30', '2027-10-31T00:30'],
  ])('resolves %s', (_label, timezone, date, time, expected) => {
    expect(toInstantMs(date, toMinuteOfDay(time), timezone)).toBe(Date.parse(`${expected}Z`));
  });
});

describe('listInstantsMs', () => {
  it.each([
    ['2027-03-28', 0],
    ['2027-06-15', 1],
    ['2027-10-31', 2],
  ])('finds 02:30 on %s in Paris %i times', (date, expectedCount) => {
    expect(listInstantsMs(date, 150, 'Europe/Paris')).toHaveLength(expectedCount);
  });
});

describe('getLocalDayRange', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-01-12', 24],
    ['2027-10-31', 25],
  ])('gives %s in Paris %i hours', (date, expectedHourCount) => {
    const { startMs, endMs } = getLocalDayRange(date, 'Europe/Paris');

    expect((endMs - startMs) / HOUR_MS).toBe(expectedHourCount);
  });
});

describe('getLocalHourStartMs', () => {
  it('starts at half past the UTC hour in India', () => {
    const startMs = getLocalHourStartMs(Date.parse('2027-01-12T10:10:00Z'), 'Asia/Kolkata');

    expect(toTimestamp(startMs)).toBe('2027-01-12T09:30:00.000Z');
  });
});

describe('isInTimeWindow', () => {
  const daytime = { start: '08:00', end: '18:00' };
  const sundayNight = { start: '22:00', end: '06:00', days: [7] };

  it.each([
    ['includes its start', daytime, 1, '08:00', true],
    ['excludes its end', daytime, 1, '18:00', false],
    ['starts on its weekday', sundayNight, 7, '23:00', true],
    ['continues past midnight into the next weekday', sundayNight, 1, '05:59', true],
    ['excludes the morning of its own weekday', sundayNight, 7, '05:00', false],
    ['does not start on another weekday', sundayNight, 1, '23:00', false],
    [
      'lasts a whole day when its ends are equal',
      { start: '06:00', end: '06:00' },
      3,
      '05:59',
      true,
    ],
  ])('%s', (_label, window, weekday, time, expected) => {
    expect(isInTimeWindow(window, { weekday, minuteOfDay: toMinuteOfDay(time) })).toBe(expected);
  });
});
