import { randomUUID } from 'node:crypto';
import { listCommands, sendGroupFavourite } from '@home-energy/core/api/commands';
import { listDevices } from '@home-energy/core/api/devices';
import { getEnergyReport } from '@home-energy/core/api/energy';
import { claimHome, getHubStatus } from '@home-energy/core/api/homes';
import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import { afterEach, expect, it } from 'vitest';
import { VALVE_WAKE_DELAY_MS } from '../../dev/simulator/actuators/sleeping-valve.ts';
import { startTestSystem, type TestSystem } from '../support/test-system.ts';

const LAMP = { name: 'Lamp', model: 'dimmer' } as const;

let system: TestSystem;

afterEach(() => system.stop());

function readCommandLog() {
  return system.owner.call(listCommands, { params: system.params, query: {} });
}

it('carries a command to the device, and its ack and state back', async () => {
  system = await startTestSystem({ devices: [LAMP] });

  await system.sendCommand('Lamp', { command: 'set-level', value: 40 });

  expect((await system.readDevice('Lamp')).state).toEqual({ on: true, level: 40 });
  expect(await readCommandLog()).toMatchObject([{ status: 'acked' }]);
});

it('times out a dropped command without moving the device', async () => {
  system = await startTestSystem({ devices: [LAMP] });
  system.hub.setDropsAcks(true);

  await system.sendCommand('Lamp', { command: 'on' });
  await system.clock.advanceBy(COMMAND_TIMEOUT_MS);

  expect(await readCommandLog()).toMatchObject([{ status: 'timeout' }]);
  expect(system.equipment.getDevice('Lamp').receivedCommands).toEqual([]);
});

it('fails an acked command when the cover meets an obstacle', async () => {
  system = await startTestSystem({ devices: [{ name: 'Shutter', model: 'io-shutter' }] });
  system.equipment.getDevice('Shutter').setRefusal('obstacle');

  await system.sendCommand('Shutter', { command: 'close' });
  await system.clock.advanceBy(MINUTE_MS);

  expect(await readCommandLog()).toMatchObject([{ status: 'failed', reason: 'obstacle' }]);
  expect((await system.readDevice('Shutter')).state).toEqual({ position: 50 });
});

it('keeps a setpoint acked while the valve sleeps past the timeout', async () => {
  system = await startTestSystem({ devices: [{ name: 'Valve', model: 'sleeping-valve' }] });

  await system.sendCommand('Valve', { command: 'set-setpoint', value: 20.5 });
  await system.clock.advanceBy(VALVE_WAKE_DELAY_MS);

  expect(await readCommandLog()).toMatchObject([{ status: 'acked' }]);
  expect((await system.readDevice('Valve')).state.setpoint).toBe(20.5);
});

it('loses no frame of a Favourite sent to nine RTS covers', async () => {
  const names = Array.from({ length: 9 }, (_, index) => `Shutter ${index + 1}`);
  system = await startTestSystem({
    devices: names.map((name) => ({ name, model: 'rts-shutter', favouritePosition: 30 })),
  });
  const targets = names.map((name) => ({
    deviceId: system.deviceIds[name],
    requestId: randomUUID(),
  }));

  await system.owner.call(sendGroupFavourite, { params: system.params, body: { targets } });
  await system.clock.advanceBy(MINUTE_MS);

  const positions = names.map((name) => system.equipment.getDevice(name).getState().position);
  expect(positions).toEqual(names.map(() => 30));
  expect(await readCommandLog()).toMatchObject(names.map(() => ({ status: 'acked' })));
});

it('shows a change made during an outage once the link returns', async () => {
  system = await startTestSystem({ devices: [{ ...LAMP, state: { on: true } }] });
  system.hub.cutLink();
  system.equipment.getDevice('Lamp').setState({ on: false });
  await system.clock.advanceBy(3 * HOUR_MS);
  expect((await system.readDevice('Lamp')).state.on).toBe(true);

  await system.hub.restoreLink();
  await system.waitUntilIdle();

  expect((await system.readDevice('Lamp')).state.on).toBe(false);
});

it('books the energy of an outage in the hours in which it was used', async () => {
  system = await startTestSystem({
    startAt: '2027-08-10T10:00:00+02:00',
    devices: [{ name: 'Grid meter', model: 'grid-meter' }],
  });
  system.hub.cutLink();
  for (const baseLoadW of [400, 500, 600]) {
    system.equipment.setAmbientPower({ baseLoadW });
    await system.clock.advanceBy(HOUR_MS);
  }

  await system.hub.restoreLink();
  await system.clock.advanceBy(HOUR_MS / 2);

  const query = { unit: 'day', date: '2027-08-10' } as const;
  const { buckets } = await system.owner.call(getEnergyReport, { params: system.params, query });
  expect(buckets.slice(10, 13).map(({ totals }) => totals?.consumedWh)).toEqual([400, 500, 600]);
});

it.each([
  ['a server restart', () => system.restartServer(() => system.clock.advanceBy(5 * MINUTE_MS))],
  ['a hub restart', () => system.hub.restart()],
  ['an hour without commands', () => system.clock.advanceBy(HOUR_MS)],
  ['a jump of the clock', () => system.clock.jumpTo('2027-03-01T00:00:00Z')],
])('takes commands after %s', async (_description, interruptSystem) => {
  system = await startTestSystem({ devices: [LAMP] });

  await interruptSystem();
  await system.sendCommand('Lamp', { command: 'on' });

  expect(await readCommandLog()).toMatchObject([{ status: 'acked' }]);
});

it('lists the devices of a connected hub as soon as it is claimed', async () => {
  system = await startTestSystem();
  const { serial, claimCode } = await system.addSpareHub({ devices: [LAMP] });

  const home = await system.owner.call(claimHome, {
    body: { hubSerial: serial, claimCode, name: 'Cottage', timezone: 'Europe/Paris' },
  });

  const params = { homeId: home.id };
  await expect.poll(() => system.owner.call(listDevices, { params })).toHaveLength(1);
  expect(await system.owner.call(getHubStatus, { params })).toMatchObject({ offlineSince: null });
});
