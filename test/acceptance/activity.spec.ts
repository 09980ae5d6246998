import { SETTLE_DELAY_MS } from '@home-energy/server/features/activity/change-tracker';
import { chooseOption, getButton, getHeading } from './support/controls.ts';
import { expect } from './support/fixtures.ts';
import { test } from './support/rules.ts';

const devices = [
  { name: 'Lamp', model: 'dimmer' },
  { name: 'Door', model: 'door-contact' },
  { name: 'Shutter', model: 'io-shutter', doorContact: 'Door' },
];

function addDoorAutomation(system, fields = {}) {
  return system.addAutomation({
    name: 'Welcome',
    trigger: system.buildStateRule('Door', 'open', true),
    actions: [system.buildAction('Lamp', 'on'), system.buildAction('Shutter', 'close')],
    ...fields,
  });
}

test('a run appears live with its trigger and the reason for a held step', async ({
  startRuleSystem,
}) => {
  const system = await startRuleSystem({ devices });
  await addDoorAutomation(system);
  const page = await system.openApp({ path: '/automate' });
  await getButton(page, 'Activity').click();
  await expect(page.getByText('Nothing has happened yet')).toBeVisible();

  await system.setDeviceState('Door', { open: true });
  await getButton(page, /^Welcome/).click();

  await expect(getButton(page, /^Welcome/)).toContainText(/12:00 · When Door opens.*Partial/);
  await expect(page.getByRole('listitem')).toHaveText([
    /Lamp.*Done/,
    /Shutter.*Skipped.*Its door is open/,
  ]);
});

test('a skipped run names the condition that did not hold', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await addDoorAutomation(system, {
    conditions: [{ type: 'time-window', start: '22:00', end: '06:00' }],
  });
  await system.setDeviceState('Door', { open: true });

  const page = await system.openApp({ path: '/activity' });

  await expect(getButton(page, /^Welcome/)).toContainText(
    'Skipped · It runs only if it is between 22:00 and 06:00.',
  );
});

test('an external change shows its cause and no outcome', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.setDeviceState('Lamp', { on: true });
  await system.clock.advanceBy(SETTLE_DELAY_MS);

  const page = await system.openApp({ path: '/activity' });

  await expect(page.getByText('Outside the app')).toBeVisible();
  await expect(page.getByText('Done', { exact: true })).toBeHidden();
});

test("Device Detail shows only that device's step of a run", async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await addDoorAutomation(system);
  await system.setDeviceState('Door', { open: true });

  const page = await system.openApp({ path: `/devices/${system.deviceIds.Lamp}` });

  await expect(page.getByRole('listitem')).toHaveText([/Lamp · Turn on.*Done/]);
});

test("a device's activity leads to the automation that moved it", async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await addDoorAutomation(system);
  await system.setDeviceState('Door', { open: true });
  const page = await system.openApp({ path: `/devices/${system.deviceIds.Lamp}` });

  await getButton(page, /^Welcome/).click();
  await getButton(page, 'Open the automation').click();

  await expect(getHeading(page, 'Welcome')).toBeVisible();
});

test('the device filter hides the commands of other devices', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  await system.sendCommand('Lamp', { command: 'on' });
  await system.sendCommand('Shutter', { command: 'set-position', value: 30 });
  const page = await system.openApp({ path: '/activity' });
  await expect(page.getByText('Lamp · Turn on')).toBeVisible();

  await chooseOption(page, 'Device, All devices', 'Shutter');

  await expect(page.getByText('Open to 30%', { exact: true })).toBeVisible();
  await expect(page.getByText('Turn on')).toBeHidden();
});

test('earlier activity loads on request', async ({ startRuleSystem }) => {
  const system = await startRuleSystem({ devices });
  for (let level = 1; level <= 51; level++) {
    await system.sendCommand('Lamp', { command: 'set-level', value: level });
  }
  const page = await system.openApp({ path: '/activity', viewport: { width: 390, height: 6000 } });
  await expect(page.getByText('Brightness 2%')).toBeVisible();
  await expect(page.getByText('Brightness 1%')).toBeHidden();

  await getButton(page, 'Show earlier activity').click();

  await expect(page.getByText('Brightness 1%')).toBeVisible();
});
