import { startZigbee2mqttStandIn } from '../gateways/zigbee2mqtt-stand-in.ts';
import { createUnit } from '../gateways/zigbee2mqtt-units.ts';
import { getDeviceRow, readCommandLog, tapButton } from './support/devices.ts';
import { test as baseTest, expect } from './support/fixtures.ts';

/** The hub runs its real Zigbee2MQTT driver, on a real MQTT broker. */
const test = baseTest.extend({
  async startBridgeSystem({ startSystem }, use) {
    let bridge;
    await use(async (units) => {
      bridge = await startZigbee2mqttStandIn(units);
      const system = await startSystem({ protocols: [], extraGateways: [bridge.gateway] });
      return { bridge, system };
    });
    await bridge.stop();
  },
});

test('a tap reaches the broker, and the answer changes the screen', async ({
  startBridgeSystem,
}) => {
  const bulb = createUnit('bulb', { name: 'Bulb' });
  const { bridge, system } = await startBridgeSystem([bulb]);
  const page = await system.openApp({ path: '/devices' });
  await expect(getDeviceRow(page, 'Bulb')).toContainText('Off');
  bulb.radio = 'silent';

  await page.getByRole('switch', { name: 'Bulb' }).click();
  await expect
    .poll(bridge.listWrites)
    .toEqual([{ topic: `${bulb.ieeeAddress}/set`, body: { state: 'ON' } }]);
  // A brightness that the optimistic state cannot have guessed.
  bridge.reportValues(bulb, { state: 'ON', brightness: 127 });

  await expect(getDeviceRow(page, 'Bulb')).toContainText('On · 50%');
  expect(await readCommandLog(system)).toMatchObject([{ command: 'on', status: 'acked' }]);
});

test('a unit with two channels', async ({ startBridgeSystem }) => {
  const { bridge, system } = await startBridgeSystem([]);
  const page = await system.openApp({ path: '/add-device' });

  await test.step('pairs as two devices, and the network then closes', async () => {
    await tapButton(page, /^ZigBee/);
    await tapButton(page, 'Start pairing');
    await expect.poll(bridge.isJoiningPermitted).toBe(true);
    const endInterview = bridge.joinUnit(createUnit('double-relay', { name: 'Relay' }));
    await expect(page.getByText('Identifying 1 device')).toBeVisible();
    endInterview();
    await tapButton(page, 'Continue');

    await expect(page.getByText('Device 1 of 2')).toBeVisible();
    await expect.poll(bridge.isJoiningPermitted).toBe(false);
    await tapButton(page, 'Save and go to the next');
    await tapButton(page, 'Save');
  });

  await test.step('is unpaired whole, after a warning about its other channel', async () => {
    await tapButton(page, /^Relay.*1/);
    await tapButton(page, 'Delete device');
    await expect(page.getByRole('dialog')).toContainText(/rest of the same unit: Relay.*2/);
    await tapButton(page, 'Unpair and delete');

    await expect(page.getByRole('heading', { name: 'No devices yet' })).toBeVisible();
  });
});
