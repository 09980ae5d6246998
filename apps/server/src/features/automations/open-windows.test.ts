import { endAway, setAway } from '@home-energy/core/api/calendar';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { DEFAULT_MODE_SETPOINTS } from '@home-energy/core/model/schedule';
import { createOpenWindowDrafts } from '@home-energy/core/rules/automations/templates';
import { describe, expect, test } from 'vitest';
import { getRunOutcome, startRuleSystem } from '../../../../../test/support/rule-system.ts';

const AWAY_PERIOD = {
  startDate: '2027-01-12',
  startTime: '08:00',
  returnDate: '2027-01-19',
  returnTime: '08:00',
};
/** The tests start at 12:00. */
const ROUTINES = [
  { time: '08:30', mode: 'eco' },
  { time: '12:02', mode: 'comfort' },
];

/** Each window has the template, with `closingConditions` added to its second automation. */
async function startHeatedRoom({
  windowNames = ['Window'],
  routines = ROUTINES,
  closingConditions = [],
} = {}) {
  const windows = windowNames.map((name) => ({ name, model: 'door-contact' }));
  const system = await startRuleSystem({
    devices: [...windows, { name: 'Radiator', model: 'thermostat' }],
  });
  const { Radiator: id } = system.deviceIds;
  for (const routine of routines) await system.addRoutine({ ...routine, thermostatIds: [id] });
  for (const name of windowNames) {
    const [openingDraft, closingDraft] = createOpenWindowDrafts(
      { open: `${name} opens`, closed: `${name} closes` },
      system.deviceIds[name],
      [{ id, traits: {} }],
      DEFAULT_MODE_SETPOINTS,
    );
    closingDraft.conditions.push(...closingConditions);
    await system.addAutomation(openingDraft);
    await system.addAutomation(closingDraft);
  }
  return {
    ...system,
    openWindow: (name = 'Window') => system.setDeviceState(name, { open: true }),
    closeWindow: (name = 'Window') => system.setDeviceState(name, { open: false }),
  };
}

test("an open window lowers the heating, and closing it restores the calendar's mode", async () => {
  const { openWindow, closeWindow, clock, listReceived } = await startHeatedRoom();

  await openWindow();
  await clock.advanceBy(90 * SECOND_MS);
  await closeWindow();

  expect(listReceived('Radiator')).toEqual(['12:01 set-setpoint 7', '12:01 set-setpoint 17']);
});

describe('a slot that starts while the window is open', () => {
  test('is set once the window closes', async () => {
    const { openWindow, closeWindow, clock, listReceived } = await startHeatedRoom();

    await openWindow();
    await clock.advanceBy(3 * MINUTE_MS);
    await closeWindow();

    expect(listReceived('Radiator')).toEqual(['12:01 set-setpoint 7', '12:03 set-setpoint 20']);
  });

  test('is logged as skipped, not as failed', async () => {
    const { openWindow, clock, listRuns } = await startHeatedRoom();

    await openWindow();
    await clock.advanceBy(2 * MINUTE_MS);

    expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'window-open']);
  });

  test('is set on time if the heating has not been lowered yet', async () => {
    const { openWindow, clock, listReceived } = await startHeatedRoom();
    await clock.advanceBy(90 * SECOND_MS);

    await openWindow();
    await clock.advanceBy(30 * SECOND_MS);

    expect(listReceived('Radiator')).toEqual(['12:02 set-setpoint 20']);
  });

  test('is set on time if a condition could keep the closing automation from running', async () => {
    const { openWindow, clock, listReceived } = await startHeatedRoom({
      closingConditions: [{ type: 'time-window', start: '07:00', end: '12:03' }],
    });

    await openWindow();
    await clock.advanceBy(2 * MINUTE_MS);

    expect(listReceived('Radiator')).toEqual(['12:01 set-setpoint 7', '12:02 set-setpoint 20']);
  });

  test("is set on time if the window's sensor is unreachable", async () => {
    const { openWindow, setUnplugged, clock, listReceived } = await startHeatedRoom();
    await openWindow();
    await clock.advanceBy(MINUTE_MS);

    await setUnplugged('Window', true);
    await clock.advanceBy(MINUTE_MS);

    expect(listReceived('Radiator')).toEqual(['12:01 set-setpoint 7', '12:02 set-setpoint 20']);
  });
});

test('the end of Away leaves the heating low while the window is open', async () => {
  const { call, openWindow, listRuns } = await startHeatedRoom();
  await call(setAway, { body: AWAY_PERIOD });
  await openWindow();

  await call(endAway);

  expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'window-open']);
});

test('a thermostat without a routine is not left low if Away started with its window open', async () => {
  const { call, openWindow, closeWindow, clock, listReceived } = await startHeatedRoom({
    routines: [],
  });
  await openWindow();
  await clock.advanceBy(MINUTE_MS);
  await call(setAway, { body: AWAY_PERIOD });
  await closeWindow();

  await call(endAway);
  await clock.advanceBy(SECOND_MS);

  expect(listReceived('Radiator').at(-1)).toBe('12:01 set-setpoint 20');
});

test('the heating resumes when the last of two windows closes', async () => {
  const { openWindow, closeWindow, clock, listRuns } = await startHeatedRoom({
    windowNames: ['Left', 'Right'],
  });
  await openWindow('Left');
  await openWindow('Right');
  await clock.advanceBy(MINUTE_MS);

  await closeWindow('Left');
  await closeWindow('Right');

  expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'ok', 'window-open', 'ok']);
});
