import { listCommands } from '@home-energy/core/api/commands';
import { getEnergyReport } from '@home-energy/core/api/energy';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { afterEach, describe, expect, it } from 'vitest';
import { startBridge } from '../gateways/zigbee2mqtt-harness.ts';
import { createUnit } from '../gateways/zigbee2mqtt-units.ts';
import { startTestSystem, type TestSystem } from '../support/test-system.ts';

let system: TestSystem;

afterEach(() => system.stop());

async function readCommandStatuses() {
  const commands = await system.owner.call(listCommands, { params: system.params, query: {} });
  return commands.map(({ status }) => status);
}

describe('energy measured while the link is down', () => {
  async function meterThreeHoursOffline() {
    system = await startTestSystem({
      startAt: '2027-08-10T10:00:00+02:00',
      devices: [{ name: 'Linky', model: 'grid-meter' }],
    });
    system.hub.cutLink();
    for (const baseLoadW of [400, 500, 600]) {
      system.equipment.setAmbientPower({ baseLoadW });
      await system.clock.advanceBy(60 * MINUTE_MS);
    }
  }

  async function reconnectAndReadHoursWh() {
    await system.hub.restoreLink();
    await system.clock.advanceBy(MINUTE_MS);
    const query = { unit: 'day', date: '2027-08-10' };
    const { buckets } = await system.owner.call(getEnergyReport, { params: system.params, query });
    return buckets.flatMap(({ totals }) => totals?.consumedWh ?? []);
  }

  it('arrives as separate hours', async () => {
    await meterThreeHoursOffline();

    expect(await reconnectAndReadHoursWh()).toEqual([400, 500, 600]);
  });

  it('does not arrive once the epoch has changed', async () => {
    await meterThreeHoursOffline();
    const { server, hubLogin } = system;

    await server.getApp().features.hubs.advanceEpoch(server.getDb(), hubLogin.serial);

    expect(await reconnectAndReadHoursWh()).toEqual([]);
  });
});

it('keeps the level of an acked command when an earlier one times out', async () => {
  system = await startTestSystem({ devices: [{ name: 'Lamp', model: 'dimmer' }] });
  system.hub.setDropsAcks(true);
  await system.sendCommand('Lamp', { command: 'set-level', value: 40 });
  await system.clock.advanceBy(2 * SECOND_MS);
  system.hub.setDropsAcks(false);

  await system.sendCommand('Lamp', { command: 'set-level', value: 70 });
  await system.clock.advanceBy(8 * SECOND_MS);

  expect(await readCommandStatuses()).toEqual(['acked', 'timeout']);
  expect((await system.readDevice('Lamp')).state.level).toBe(70);
});

it("shows a sleeping ZigBee valve's setpoint as pending until it wakes", async () => {
  const valve = createUnit('valve', { name: 'Valve' });
  const bridge = await startBridge(valve);
  system = await startTestSystem({ protocols: [], extraGateways: [bridge.gateway] });
  const readState = async () => (await system.readDevice('Valve')).state;
  await expect.poll(readState).toMatchObject({ setpoint: 17 });
  valve.radio = 'silent';

  await system.sendCommand('Valve', { command: 'set-setpoint', value: 20.5 });
  await system.clock.advanceBy(4 * MINUTE_MS);
  expect(await readState()).toMatchObject({ setpoint: 17, pendingSetpoint: 20.5 });
  bridge.reportValues(valve, { occupied_heating_setpoint: 20.5 });

  await expect.poll(readState).toEqual({ setpoint: 20.5, tempC: 16.5, batteryPct: 80 });
  expect(await readCommandStatuses()).toEqual(['acked']);
});
