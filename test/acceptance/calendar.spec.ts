import { getCalendar } from '@home-energy/core/api/calendar';
import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import type { Page } from '@playwright/test';
import { getButton, getField, submitForm } from './support/controls.ts';
import { expect } from './support/fixtures.ts';
import { getCheckbox, getRadio, test } from './support/rules.ts';

// The clock starts on Tuesday 12 January at 12:00.
const path = '/automate?section=calendar';
const devices = [
  { name: 'Lamp', model: 'dimmer' },
  { name: 'Radiator', model: 'thermostat' },
];

function addEcoRoutine(system, fields = {}) {
  return system.addRoutine({
    time: '12:30',
    mode: 'eco',
    thermostatIds: [system.deviceIds.Radiator],
    ...fields,
  });
}

async function openToday(system, options = {}): Promise<Page> {
  const page = await system.openApp({ path, ...options });
  await getButton(page, /, Today, /).click();
  return page;
}

async function fillComfortRoutine(page: Page, time: string) {
  await getButton(page, 'Add routine').click();
  await getField(page, 'Time').fill(time);
}

async function listRoutineSummaries(system): Promise<string[]> {
  const { routines } = await system.call(getCalendar);
  return routines.map(({ time, mode, days }) => `${time} ${mode} ${days.join('')}`);
}

test('the heating week turns its answers into routines', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path });

  await getButton(page, /^Plan your heating week/).click();
  await getCheckbox(page, 'Nobody is home on weekdays').click();
  await submitForm(page, { Bedtime: '23:00' }, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await listRoutineSummaries(system)).toEqual([
    '06:30 comfort 12345',
    '08:00 comfort 67',
    '08:30 eco 12345',
    '17:30 comfort 12345',
    '23:00 eco 1234567',
  ]);
});

test('a saved heating week says when it takes effect', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path });

  await getButton(page, /^Plan your heating week/).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/follows this plan from Tue,? 12 Jan, 22:30/)).toBeVisible();
});

test('retrying a partly saved heating week duplicates no routine', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path });
  let requestCount = 0;
  await page.route('**/routines', (route) =>
    ++requestCount === 2 ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await getButton(page, /^Plan your heating week/).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await listRoutineSummaries(system)).toHaveLength(3);
});

test('a routine built in the editor skips its exception and runs the next day', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await system.addScenario([system.buildAction('Lamp', 'on')], 'Lunch');
  const page = await openToday(system);

  await getButton(page, 'Add routine').click();
  await getRadio(page, 'Launch a scenario').click();
  await getButton(page, /^Scenario/).click();
  await getRadio(page, 'Lunch').click();
  await getCheckbox(page, 'Wednesday').click();
  await getButton(page, 'Skip a date').click();
  await submitForm(page, { Time: '12:30', Date: '2027-01-12' }, 'Save');
  await expect(getButton(page, /^Lunch/)).toContainText('Skipped on this date');

  await system.clock.advanceBy(HOUR_MS);
  await system.clock.jumpTo('2027-01-13T11:29:00Z');
  expect(system.listReceived('Lamp')).toEqual([]);
  await system.clock.advanceBy(MINUTE_MS);
  expect(system.listReceived('Lamp')).toEqual(['12:30 on']);
});

test("a heating routine sets its mode's edited temperature", async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await openToday(system);

  await getButton(page, /^Mode temperatures/).click();
  await getButton(page, 'Increase Comfort').click();
  await getButton(page, 'Save').click();
  await fillComfortRoutine(page, '12:10');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Comfort/)).toContainText('20.5 °C · Radiator');
  await system.clock.advanceBy(10 * MINUTE_MS);

  expect(system.listReceived('Radiator')).toEqual(['12:10 set-setpoint 20.5']);
});

test('a skipped period empties its days of the week', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await addEcoRoutine(system);
  const page = await openToday(system);

  await getButton(page, /^Eco/).click();
  await getButton(page, 'Skip a period').click();
  await submitForm(page, { 'First day': '2027-01-16', 'Last day': '2027-01-19' }, 'Save');
  await getButton(page, 'Next week').click();

  await expect(getButton(page, /^(Monday|Tuesday).*, 0 routines/)).toHaveCount(2);
  await expect(getButton(page, /, 1 routine/)).toHaveCount(5);
});

test('saving a routine that clashes asks first, and names the device', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await addEcoRoutine(system);
  const page = await openToday(system);

  await fillComfortRoutine(page, '12:30');
  await getButton(page, 'Save').click();

  await expect(page.getByText('“Eco at 12:30” gives Radiator a different command')).toBeVisible();
  expect((await system.call(getCalendar)).routines).toHaveLength(1);
  await getButton(page, 'Save anyway').click();
  await expect(getButton(page, /^Tuesday.*, 2 routines/)).toBeVisible();
});

test('copying a day replaces the routines of the chosen days', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await addEcoRoutine(system, { days: [2] });
  await addEcoRoutine(system, { days: [5], time: '18:00' });
  const page = await openToday(system);

  await getButton(page, 'Copy to other days').click();
  await getCheckbox(page, 'Friday').click();
  await getButton(page, 'Replace their routines').click();
  await getButton(page, /^Friday/).click();

  await expect(getButton(page, /^Eco/)).toHaveText([/12:30/]);
});

test('the owner deletes a routine', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await addEcoRoutine(system);
  const page = await openToday(system);

  await getButton(page, /^Eco/).click();
  await getButton(page, 'Delete routine').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /, 0 routines/)).toHaveCount(7);
});

test('Away sets frost and pauses routines until the owner ends it on the Dashboard', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await addEcoRoutine(system);
  const page = await openToday(system);

  await getButton(page, /^Plan time away/).click();
  await submitForm(page, { 'Back on': '2027-01-17' }, 'Save');
  await expect(getButton(page, /^Eco/)).toContainText('Paused while you are away');
  await page.goto('/dashboard');
  await expect(page.getByText('Away until Sun 17 Jan, 18:00')).toBeVisible();
  await system.clock.advanceBy(40 * MINUTE_MS);
  await getButton(page, 'I’m back').click();

  await expect(page.getByText('Away until')).toBeHidden();
  await expect
    .poll(() => system.listReceived('Radiator'))
    .toEqual(['12:00 set-setpoint 7', '12:40 set-setpoint 17']);
});

test("the calendar opens on the home's date, wherever the phone is", async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ startAt: '2027-01-17T23:30:00Z' });

  const page = await system.openApp({ path, timezoneId: 'America/Martinique' });

  await expect(getButton(page, /^Monday,? 18 January.*Today/)).toBeVisible();
});

test('a member reads the calendar without controls to edit it', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await addEcoRoutine(system);

  const page = await openToday(system, { user: await system.addMember('member') });

  await expect(page.getByText('17 °C · Radiator')).toBeVisible();
  await expect(getButton(page, /^(Add|Copy|Eco|Plan|Mode)/)).toHaveCount(0);
});
