import { endAway, setAway } from '@home-energy/core/api/calendar';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { DEFAULT_MODE_SETPOINTS } from '@home-energy/core/model/schedule';
import { createOpenWindowDrafts } from '@home-energy/core/rules/automations/templates';
import { describe, expect, test } from 'vitest';
import { getRunOutcome, startRuleSystem } from '../../../../../test/support/rule-system.ts';

/** It is 12:00, in an eco slot. A comfort slot starts at 12:02. Each window has the template. */
async function startHeatedRoom(windowNames = ['Window']) {
  const windows = windowNames.map((name) => ({ name, model: 'door-contact' }));
  const system = await startRuleSystem({
    devices: [...windows, { name: 'Radiator', model: 'thermostat' }],
  });
  const { Radiator: id } = system.deviceIds;
  await system.addRoutine({ time: '08:30', mode: 'eco', thermostatIds: [id] });
  await system.addRoutine({ time: '12:02', mode: 'comfort', thermostatIds: [id] });
  for (const name of windowNames) {
    const drafts = createOpenWindowDrafts(
      { open: `${name} opens`, closed: `${name} closes` },
      system.deviceIds[name],
      [{ id, traits: {} }],
      DEFAULT_MODE_SETPOINTS,
    );
    for (const draft of drafts) await system.addAutomation(draft);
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
  const dates = { startDate: '2027-01-12', returnDate: '2027-01-19' };
  await call(setAway, { body: { ...dates, startTime: '08:00', returnTime: '08:00' } });
  await openWindow();

  await call(endAway);

  expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'window-open']);
});

test('the heating resumes when the last of two windows closes', async () => {
  const { openWindow, closeWindow, clock, listRuns } = await startHeatedRoom(['Left', 'Right']);
  await openWindow('Left');
  await openWindow('Right');
  await clock.advanceBy(MINUTE_MS);

  await closeWindow('Left');
  await closeWindow('Right');

  expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'ok', 'window-open', 'ok']);
});
