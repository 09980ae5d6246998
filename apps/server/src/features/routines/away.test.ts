import { endAway, getCalendar, setAway } from '@home-energy/core/api/calendar';
import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { expect, test } from 'vitest';
import { getRunOutcome, startRuleSystem } from '../../../../../test/support/rule-system.ts';

const AWAY = {
  startDate: '2027-01-12',
  startTime: '12:10',
  returnDate: '2027-01-12',
  returnTime: '13:00',
  resumeBeforeMin: 20,
};

/** It is 12:00. The radiator has a comfort slot at 12:20, and the towel rail has no routine. */
async function startHomeWithAway() {
  const system = await startRuleSystem({
    devices: [
      { name: 'Radiator', model: 'thermostat' },
      { name: 'Towel rail', model: 'thermostat', state: { setpoint: 22 } },
      { name: 'Lamp', model: 'switch' },
    ],
  });
  await system.addRoutine({
    time: '12:20',
    mode: 'comfort',
    thermostatIds: [system.deviceIds.Radiator],
  });
  await system.call(setAway, { body: AWAY });
  return system;
}

test('holds a thermostat at frost until its schedule resumes before the return', async () => {
  const { clock, listReceived } = await startHomeWithAway();

  await clock.advanceBy(HOUR_MS);

  expect(listReceived('Radiator')).toEqual(['12:10 set-setpoint 7', '12:40 set-setpoint 20']);
});

test('returns a thermostat without a routine to its earlier setpoint', async () => {
  const { clock, listReceived } = await startHomeWithAway();

  await clock.advanceBy(HOUR_MS);

  expect(listReceived('Towel rail')).toEqual(['12:10 set-setpoint 7', '12:40 set-setpoint 22']);
});

test('logs a paused routine with the reason', async () => {
  const { clock, listRuns } = await startHomeWithAway();

  await clock.advanceBy(30 * MINUTE_MS);

  expect((await listRuns()).map(getRunOutcome)).toEqual(['ok', 'away']);
});

test('lets a routine that is marked to go on run', async () => {
  const { clock, addRoutine, addScenario, buildAction, listReceived } = await startHomeWithAway();
  const scenario = await addScenario([buildAction('Lamp', 'on')]);
  await addRoutine({ time: '12:25', scenarioId: scenario.id, runsWhenAway: true });

  await clock.advanceBy(30 * MINUTE_MS);

  expect(listReceived('Lamp')).toEqual(['12:25 on']);
});

test('resumes at once when it is ended early', async () => {
  const { call, clock, listReceived } = await startHomeWithAway();
  await clock.advanceBy(30 * MINUTE_MS);

  await call(endAway);
  await clock.advanceBy(30 * MINUTE_MS);

  expect(listReceived('Radiator')).toEqual(['12:10 set-setpoint 7', '12:30 set-setpoint 20']);
});

test('sends no frost once it has ended during a hub outage', async () => {
  const { clock, interruptHubLink, listReceived } = await startHomeWithAway();

  await interruptHubLink(() => clock.advanceBy(HOUR_MS));

  expect(listReceived('Radiator')).toEqual(['13:00 set-setpoint 20']);
});

test('sends frost after a hub outage during which it was extended', async () => {
  const { call, clock, interruptHubLink, listReceived } = await startHomeWithAway();

  await interruptHubLink(async () => {
    await clock.advanceBy(30 * MINUTE_MS);
    await call(setAway, { body: { ...AWAY, returnDate: '2027-01-19' } });
    await clock.advanceBy(30 * MINUTE_MS);
  });

  expect(listReceived('Radiator')).toEqual(['13:00 set-setpoint 7']);
});

test('leaves the calendar at the return', async () => {
  const { call, clock } = await startHomeWithAway();

  await clock.advanceBy(HOUR_MS - MINUTE_MS);
  expect((await call(getCalendar)).away).toEqual(AWAY);
  await clock.advanceBy(MINUTE_MS);
  expect((await call(getCalendar)).away).toBeNull();
});

test('refuses a return in the past', async () => {
  const { call } = await startHomeWithAway();

  const request = call(setAway, { body: { ...AWAY, startTime: '08:00', returnTime: '11:00' } });

  await expect(request).rejects.toMatchObject({
    fields: [{ path: 'returnDate', code: 'date-in-past' }],
  });
});
