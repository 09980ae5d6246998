import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../durations.ts';
import { toTimestamp } from '../time.ts';
import { advanceSteps, cancelSteps, createCatchUpStep, createStep, getRunStatus } from './steps.ts';

const HEATER_ON = { deviceId: 'heater', command: 'on', delaySec: 0 };
const HEATER_OFF_LATER = { deviceId: 'heater', command: 'off', delaySec: 3600 };
const OPEN_WINDOW = { deviceId: 'window', command: 'open', delaySec: 0 };
const SET_ECO = { deviceId: 'radiator', command: 'set-setpoint', value: 17, delaySec: 0 };

/** Advances a run that started at minute 0, once at each of `minutes`. */
function advanceRunAt(steps, minutes, overrides = {}) {
  const devicesById = new Map([
    ['heater', { kind: 'switch' }],
    ['window', { kind: 'cover' }],
    ['radiator', { kind: 'thermostat' }],
  ]);
  const context = { isHubOnline: true, devicesById, ...overrides };
  return minutes.reduce(
    (current, minute) => advanceSteps(current, 0, { ...context, nowMs: minute * MINUTE_MS }),
    steps,
  );
}

function listOutcomes(steps) {
  return steps.map(({ status, reason }) => reason ?? status);
}

describe('advanceSteps', () => {
  const steps = [HEATER_ON, HEATER_OFF_LATER, OPEN_WINDOW].map(createStep);

  it.each([
    ['waits for a delay before its action', [0, 59], ['sent', 'waiting', 'waiting']],
    ['sends steps without a delay together', [0, 60], ['sent', 'sent', 'sent']],
    ['sends a step that is five minutes late', [0, 65], ['sent', 'sent', 'sent']],
    ['sends only an owed "off" later than that', [0, 66], ['sent', 'sent', 'missed']],
    ['owes no "off" whose "on" was missed', [80], ['missed', 'missed', 'missed']],
  ])('%s', (_label, minutes, expected) => {
    expect(listOutcomes(advanceRunAt(steps, minutes))).toEqual(expected);
  });

  it('keeps the length of a delay after a late start', () => {
    expect(advanceRunAt(steps, [4])[1].dueAt).toBe(toTimestamp(64 * MINUTE_MS));
  });

  it('keeps later steps on time after a very late "off"', () => {
    const actions = [HEATER_ON, HEATER_OFF_LATER, { ...OPEN_WINDOW, delaySec: 3600 }];

    expect(advanceRunAt(actions.map(createStep), [0, 80])[2].dueAt).toBe(
      toTimestamp(120 * MINUTE_MS),
    );
  });

  it('sends nothing while the hub is offline', () => {
    const advancedSteps = advanceRunAt(steps, [0], { isHubOnline: false });

    expect(listOutcomes(advancedSteps)).toEqual(['hub-offline', 'waiting', 'waiting']);
  });

  it('goes on after a deleted device', () => {
    const actions = [{ ...HEATER_ON, deviceId: 'deleted' }, OPEN_WINDOW];

    expect(listOutcomes(advanceRunAt(actions.map(createStep), [0]))).toEqual([
      'device-deleted',
      'sent',
    ]);
  });

  it.each([
    [119, 'sent'],
    [120, 'missed'],
  ])('at minute %i of a two-hour slot leaves its mode %s', (minute, expected) => {
    const modeStep = { ...createStep(SET_ECO), slotEndMs: 120 * MINUTE_MS };

    expect(listOutcomes(advanceRunAt([modeStep], [minute]))).toEqual([expected]);
  });
});

describe('cancelSteps', () => {
  it.each([
    ['sends an "off" whose "on" went out', [HEATER_ON, HEATER_OFF_LATER], ['sent', 'sent-early']],
    ['drops an "off" without an "on"', [OPEN_WINDOW, HEATER_OFF_LATER], ['sent', 'cancelled']],
    [
      'sends one "off" for several cycles',
      [HEATER_ON, HEATER_OFF_LATER, HEATER_ON, HEATER_OFF_LATER],
      ['sent', 'sent-early', 'cancelled', 'cancelled'],
    ],
  ])('%s', (_label, actions, expected) => {
    const steps = advanceRunAt(actions.map(createStep), [0]);

    expect(listOutcomes(cancelSteps(steps, MINUTE_MS))).toEqual(expected);
  });
});

it('never leaves on a device whose last action is "off", whatever the outages and cancellation', () => {
  const heaterActions = fc.record({
    deviceId: fc.constant('heater'),
    command: fc.constantFrom('on', 'off'),
    delaySec: fc.constantFrom(0, 60, 3600),
  });
  const actionLists = fc.array(fc.oneof(heaterActions, fc.constant(OPEN_WINDOW)));
  const checkLists = fc.array(
    fc.record({ gapMinutes: fc.constantFrom(0, 1, 6, 60, 90), isHubOnline: fc.boolean() }),
  );

  fc.assert(
    fc.property(actionLists, checkLists, fc.boolean(), (actions, checks, isCancelled) => {
      let steps = [...actions, HEATER_OFF_LATER].map(createStep);
      let minute = 0;
      for (const { gapMinutes, isHubOnline } of checks) {
        minute += gapMinutes;
        steps = advanceRunAt(steps, [minute], { isHubOnline });
      }
      steps = isCancelled ? cancelSteps(steps, minute * MINUTE_MS) : advanceRunAt(steps, [10_000]);

      const lastSentStep = steps.findLast(
        ({ action, sentAt }) => action.deviceId === 'heater' && sentAt,
      );
      expect(lastSentStep?.action.command).not.toBe('on');
    }),
    { numRuns: 500 },
  );
});

describe('createCatchUpStep', () => {
  it('keeps only switch-offs and setpoints', () => {
    const steps = [HEATER_ON, HEATER_OFF_LATER, OPEN_WINDOW, SET_ECO].map(createCatchUpStep);

    expect(steps.map(({ status }) => status)).toEqual(['skipped', 'waiting', 'skipped', 'waiting']);
  });
});

describe('getRunStatus', () => {
  const ok = { status: 'ok', reason: null };
  const failed = { status: 'failed', reason: 'timeout' };
  const createSkipped = (reason) => ({ status: 'skipped', reason });

  it.each([
    ['running', [failed, { status: 'sent', reason: null }]],
    ['ok', [ok, ok]],
    ['ok', [createSkipped('changed-while-offline'), ok]],
    ['partial', [ok, failed]],
    ['partial', [ok, createSkipped('door-open')]],
    ['failed', [failed, createSkipped('missed')]],
    ['skipped', [createSkipped('missed')]],
  ])('is %s for %j', (expected, steps) => {
    expect(getRunStatus(steps)).toBe(expected);
  });
});
