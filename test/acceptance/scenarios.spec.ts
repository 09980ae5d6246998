import { deleteDevice } from '@home-energy/core/api/devices';
import { listScenarios } from '@home-energy/core/api/scenarios';
import { MINUTE_MS } from '@home-energy/core/durations';
import { createConnectedHome } from '../support/test-home.ts';
import { getButton, getField, getHeading, submitForm } from './support/controls.ts';
import { expect } from './support/fixtures.ts';
import { addAction, getCheckbox, getRadio, test } from './support/rules.ts';

const devices = [
  { name: 'Lamp', model: 'dimmer' },
  { name: 'Heater', model: 'plug' },
];

test('check 6: a scenario with an unreachable device is partial, and the other device changes', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await system.addScenario(
    [system.buildAction('Heater', 'on'), system.buildAction('Lamp', 'on')],
    'Evening',
  );
  await system.setUnplugged('Heater', true);
  const page = await system.openApp();

  await page.getByRole('tab', { name: 'Automate' }).click();
  await getButton(page, 'Launch Evening').click();

  await expect(getButton(page, /^Evening/)).toContainText('Partial');
  await expect(page.getByRole('listitem')).toHaveText([
    /Heater.*Failed.*cannot be reached/,
    /Lamp.*Done/,
  ]);
  await page.getByRole('tab', { name: 'Devices' }).click();
  await expect(page.getByRole('switch', { name: 'Lamp' })).toBeChecked();
});

test('a scenario built in the editor runs its reordered actions with their delay', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path: '/automate' });

  await getButton(page, 'Create your first scenario').click();
  await getRadio(page, 'Moon').click();
  await addAction(page, 'Heater', 'Turn off');
  await getRadio(page, '5 min').click();
  await addAction(page, 'Heater', 'Turn on');
  await getButton(page, 'Move up').click();
  await submitForm(page, { Name: 'Boost' }, 'Save');
  await getButton(page, 'Launch Boost').click();
  await expect(page.getByRole('listitem')).toHaveText([/Turn on.*Done/, /Turn off.*In [45]\smin/]);
  await system.clock.advanceBy(5 * MINUTE_MS);

  await expect(page.getByRole('listitem')).toHaveText([/Done$/, /Done\s·\s12:05$/]);
  expect(system.listReceived('Heater')).toEqual(['12:00 on', '12:05 off']);
});

test('cancelling a run sends its owed off at once', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.addScenario(
    [system.buildAction('Heater', 'on'), system.buildAction('Heater', 'off', { delaySec: 3600 })],
    'Boost',
  );
  const page = await system.openApp({ path: '/automate' });

  await getButton(page, 'Launch Boost').click();
  await getButton(page, 'Cancel Boost').click();

  await expect(getButton(page, /^Boost/)).toContainText('Cancelled');
  await expect.poll(() => system.listReceived('Heater')).toEqual(['12:00 on', '12:00 off']);
});

test('"Use current states" adds an action for each chosen device', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.setDeviceState('Lamp', { on: true, level: 35 });
  const page = await system.openApp({ path: '/scenario-editor' });

  await getButton(page, 'Use current states').click();
  await getCheckbox(page, 'Select all').click();
  await getButton(page, 'Use these states').click();

  await expect(getButton(page, /^Lamp/)).toContainText('Brightness 35%');
  await expect(getButton(page, /^Heater/)).toContainText('Turn off');
});

test('selecting all covers to open leaves the windows out', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({
    devices: [
      { name: 'Shutter', model: 'io-shutter' },
      { name: 'Skylight', model: 'io-window' },
    ],
  });
  const page = await system.openApp({ path: '/scenario-editor' });

  await getButton(page, 'Open or close several').click();
  await getCheckbox(page, 'Select all but the windows').click();
  await getButton(page, 'Add').click();

  await expect(getButton(page, /^(Shutter|Skylight)/)).toHaveText(['ShutterOpen']);
});

test('a 31st action is refused and the draft is kept', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const { id } = await system.addScenario(Array(30).fill(system.buildAction('Lamp', 'on')));
  const page = await system.openApp({ path: `/scenario-editor?scenarioId=${id}` });

  await addAction(page, 'Heater', 'Turn on');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Check the fields marked above.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('There can be no more than 30 actions.');
  await expect(getButton(page, /^(Lamp|Heater)/)).toHaveCount(31);
});

test('a delay over an hour reopens its action with the error', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const page = await system.openApp({ path: '/scenario-editor' });

  await addAction(page, 'Heater', 'Turn on');
  await getField(page, 'Wait first').fill('3601');
  await addAction(page, 'Lamp', 'Turn on');
  await submitForm(page, { Name: 'Late' }, 'Save');

  await expect(page.getByRole('alert')).toContainText('no longer than 3,600 seconds');
  await expect(getField(page, 'Wait first')).toHaveValue('3601');
});

test('a duplicate scenario name is refused and the draft is kept', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.addScenario([system.buildAction('Lamp', 'on')], 'Evening');
  const page = await system.openApp({ path: '/scenario-editor' });

  await addAction(page, 'Heater', 'Turn off');
  await submitForm(page, { Name: 'EVENING' }, 'Save');

  await expect(page.getByRole('alert')).toHaveText('This name is already in use.');
  await expect(getField(page, 'Name')).toHaveValue('EVENING');
  await expect(getButton(page, /^Heater/)).toContainText('Turn off');
});

test("another home's device is refused at its action and the draft is kept", async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const otherHome = await createConnectedHome(system.server, [{ name: 'Fan' }]);
  const page = await system.openApp({ path: '/scenario-editor' });
  // The picker offers only this home's devices, so the id is replaced in the request.
  await page.route('**/scenarios', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(system.deviceIds.Heater, otherHome.deviceIds.Fan),
    }),
  );

  await addAction(page, 'Heater', 'Turn on');
  await addAction(page, 'Lamp', 'Turn on');
  await submitForm(page, { Name: 'Evening' }, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Choose a device of this home.');
  await expect(page.getByRole('button', { expanded: true })).toContainText('Heater');
  await expect(getField(page, 'Name')).toHaveValue('Evening');
});

test('deleting a scenario lists its users, then disables them with the reason', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const { id: scenarioId } = await system.addScenario(
    [system.buildAction('Lamp', 'on')],
    'Evening',
  );
  await system.addAutomation({
    name: 'At eight',
    trigger: { type: 'time', time: '20:00' },
    scenarioId,
  });
  await system.addRoutine({ time: '21:15', scenarioId });
  const page = await system.openApp({ path: '/automate' });

  await getButton(page, /^Evening/).click();
  await getButton(page, 'Delete scenario').click();
  await expect(page.getByRole('dialog')).toContainText(/At eight.*turned off.*21:15.*turned off/);
  await getButton(page, 'Delete').click();
  await getRadio(page, 'Automations').click();

  await expect(getButton(page, /^At eight/)).toContainText('its scenario was deleted');
  expect(await system.call(listScenarios)).toEqual([]);
});

test('the action of a deleted device stays visible in the editor', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const { id } = await system.addScenario([system.buildAction('Heater', 'on')]);
  await system.call(deleteDevice, { params: { deviceId: system.deviceIds.Heater } });

  const page = await system.openApp({ path: `/scenario-editor?scenarioId=${id}` });

  await expect(getButton(page, /^Heater/)).toContainText('This device was deleted');
});

test('a member stars a scenario and launches it from the Dashboard', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  const { id } = await system.addScenario([system.buildAction('Lamp', 'on')], 'Evening');
  const page = await system.openApp({
    user: await system.addMember('member'),
    path: `/scenarios/${id}`,
  });

  await getCheckbox(page, 'Star on the dashboard').click();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Starred scenarios')).toBeVisible();
  await getButton(page, 'Launch Evening').click();

  await expect(getButton(page, /^Evening/)).toContainText('Done');
  expect(system.listReceived('Lamp')).toEqual(['12:00 on']);
});

test('a member reads a scenario without controls to edit it', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  const { id } = await system.addScenario([system.buildAction('Lamp', 'on')]);

  const page = await system.openApp({
    user: await system.addMember('member'),
    path: `/scenarios/${id}`,
  });

  await expect(page.getByText('Turn on')).toBeVisible();
  await expect(getButton(page, /^(Edit|Delete) scenario/)).toHaveCount(0);
});

test('Launch is disabled while the hub is unreachable', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.addScenario([system.buildAction('Lamp', 'on')], 'Evening');
  const page = await system.openApp({ path: '/automate' });
  await expect(getButton(page, 'Launch Evening')).toBeEnabled();

  system.hub.cutLink();

  await expect(page.getByRole('alert')).toContainText('Hub unreachable');
  await expect(getButton(page, 'Launch Evening')).toBeDisabled();
});
