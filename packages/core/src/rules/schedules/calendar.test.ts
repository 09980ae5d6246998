import { describe, expect, it } from 'vitest';
import { ALL_WEEKDAYS, DEFAULT_MODE_SETPOINTS } from '../../model/schedule.ts';
import { findRoutineClashes } from './clashes.ts';
import { createSetpointAction, findCurrentMode, findSlotEndMs } from './modes.ts';
import { applyDayCopy, previewRoutine } from './routines.ts';

const AT_HOME = { timezone: 'UTC', away: null };
const AWAY = {
  timezone: 'UTC',
  away: {
    startDate: '2027-01-12',
    startTime: '05:00',
    returnDate: '2027-01-15',
    returnTime: '08:00',
    resumeBeforeMin: 120,
  },
};
const TUESDAY_MS = Date.parse('2027-01-12T00:00Z');

function createRoutine(fields) {
  return {
    days: ALL_WEEKDAYS,
    time: '06:30',
    scenarioId: null,
    mode: 'comfort',
    thermostatIds: ['radiator'],
    exceptions: [],
    runsWhenAway: false,
    enabled: true,
    ...fields,
  };
}

describe('previewRoutine', () => {
  const holidays = [{ from: '2027-01-12', to: '2027-01-13' }];

  it.each([
    ['runs today', {}, AT_HOME, '2027-01-12', null],
    ['waits for its weekday', { days: [1] }, AT_HOME, '2027-01-18', null],
    [
      'skips both ends of an exception',
      { exceptions: holidays },
      AT_HOME,
      '2027-01-14',
      'exception',
    ],
    ['pauses until the calendar resumes before the return', {}, AWAY, '2027-01-15', 'away'],
    ['goes on during Away if marked to', { runsWhenAway: true }, AWAY, '2027-01-12', null],
  ])('%s', (_label, fields, context, expectedDate, reason) => {
    const nextRun = previewRoutine(createRoutine(fields), context, TUESDAY_MS);

    expect(nextRun).toEqual({ at: `${expectedDate}T06:30:00.000Z`, reason });
  });

  it('has no run while disabled', () => {
    const nextRun = previewRoutine(createRoutine({ enabled: false }), AT_HOME, TUESDAY_MS);

    expect(nextRun).toEqual({ at: null, reason: 'disabled' });
  });
});

describe('applyDayCopy', () => {
  it.each([
    ['adds the target days to a routine of the source day', [1, 7], [1, 2, 3, 7]],
    ['removes the target days from another routine', [2, 6], [6]],
    ['leaves no day to a routine of the target days alone', [2, 3], []],
  ])('%s', (_label, days, expected) => {
    expect(applyDayCopy(days, { fromDay: 1, toDays: [2, 3] })).toEqual(expected);
  });
});

describe('thermostat modes', () => {
  const comfort = createRoutine({});
  const eco = createRoutine({ time: '08:30', mode: 'eco' });
  const calendar = { ...AT_HOME, routines: [eco, comfort] };

  it.each([
    ['06:29', 'eco'],
    ['06:30', 'comfort'],
    ['09:00', 'eco'],
  ])('at %s follow the latest slot, %s', (time, expected) => {
    expect(findCurrentMode('radiator', calendar, Date.parse(`2027-01-12T${time}Z`))).toBe(expected);
  });

  it('ignore a slot on an exception date', () => {
    const exceptions = [{ from: '2027-01-12', to: '2027-01-12' }];
    const holidayCalendar = { ...AT_HOME, routines: [eco, { ...comfort, exceptions }] };

    expect(findCurrentMode('radiator', holidayCalendar, Date.parse('2027-01-12T07:00Z'))).toBe(
      'eco',
    );
  });

  it.each([
    ['frost', false],
    ['comfort', true],
  ])('are %s during Away when the latest slot has runsWhenAway: %s', (expected, runsWhenAway) => {
    const awayCalendar = { ...AWAY, routines: [eco, { ...comfort, runsWhenAway }] };

    expect(findCurrentMode('radiator', awayCalendar, Date.parse('2027-01-12T07:00Z'))).toBe(
      expected,
    );
  });

  it('do not apply to a thermostat that no routine names', () => {
    expect(findCurrentMode('towel-rail', calendar, TUESDAY_MS)).toBeNull();
  });

  it.each([
    ['the next slot', AT_HOME, '2027-01-12T06:30Z'],
    ['the start of Away', AWAY, '2027-01-12T05:00Z'],
  ])('hold until %s', (_label, context, expected) => {
    const endMs = findSlotEndMs('radiator', { ...calendar, ...context }, TUESDAY_MS);

    expect(endMs).toBe(Date.parse(expected));
  });

  it.each([
    [7, 10],
    [19.5, 20],
  ])(
    'turn %f °C into %f °C for a thermostat with a narrower range and step',
    (setpointC, expected) => {
      const thermostat = {
        id: 'radiator',
        traits: { setpointRange: { minC: 10, maxC: 28, stepC: 1 } },
      };

      expect(createSetpointAction(thermostat, setpointC).value).toBe(expected);
    },
  );
});

describe('findRoutineClashes', () => {
  const boost = {
    id: 'boost',
    actions: [{ deviceId: 'radiator', command: 'set-setpoint', value: 23, delaySec: 600 }],
  };
  const context = {
    otherRoutines: [createRoutine({ id: 'monday-comfort', days: [1], time: '00:05' })],
    scenarios: [boost],
    modeSetpoints: DEFAULT_MODE_SETPOINTS,
  };
  const eco = { days: [1], time: '00:05', mode: 'eco' };

  it.each([
    ['another mode in the same minute', eco],
    [
      'a delayed action that crosses the end of the week',
      { days: [7], time: '23:55', mode: null, thermostatIds: [], scenarioId: 'boost' },
    ],
  ])('reports %s', (_label, fields) => {
    expect(findRoutineClashes(createRoutine(fields), context)).toEqual([
      { routineId: 'monday-comfort', deviceIds: ['radiator'] },
    ]);
  });

  it.each([
    ['the same command', { mode: 'comfort' }],
    ['another day', { days: [2] }],
    ['another minute', { time: '00:06' }],
    ['another device', { thermostatIds: ['towel-rail'] }],
    ['a disabled routine', { enabled: false }],
  ])('accepts %s', (_label, fields) => {
    expect(findRoutineClashes(createRoutine({ ...eco, ...fields }), context)).toEqual([]);
  });
});
