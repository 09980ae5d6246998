import { randomUUID } from 'node:crypto';
import { listCommands, sendCommand } from '@home-energy/core/api/commands';
import { listDevices, updateDevice } from '@home-energy/core/api/devices';
import { getHubStatus } from '@home-energy/core/api/homes';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { addTestMember } from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

async function createHome() {
  const home = await createConnectedHome(server, [
    { name: 'Lamp', kind: 'dimmer', state: { on: false, level: 0 } },
    { name: 'Velux', kind: 'cover', traits: { positionable: true }, state: { position: 0 } },
    { name: 'Valve', kind: 'thermostat' },
  ]);
  const { owner, params, deviceIds } = home;
  return {
    ...home,
    send: (deviceName, command, user = owner) =>
      user.call(sendCommand, {
        params,
        body: { requestId: randomUUID(), deviceId: deviceIds[deviceName], ...command },
      }),
    readLog: (user = owner) => user.call(listCommands, { params, query: {} }),
    readState: async (deviceName) =>
      (await owner.call(listDevices, { params })).find(({ name }) => name === deviceName).state,
  };
}

test('relays a command to the hub', async () => {
  const { send, hub, homeId, deviceIds } = await createHome();

  const { requestId, status } = await send('Lamp', { command: 'set-level', value: 40 });

  expect(status).toBe('sent');
  expect(await hub.receive('command')).toEqual({
    type: 'command',
    homeId,
    deviceId: deviceIds.Lamp,
    command: 'set-level',
    value: 40,
    requestId,
    protocol: 'zigbee',
    address: 'Lamp',
    expiresAtMs: server.clock.nowMs() + 10_000,
  });
});

test('stores an ack with its state', async () => {
  const { send, hub, owner, readLog, readState } = await createHome();
  const { requestId } = await send('Lamp', { command: 'set-level', value: 40 });

  await hub.sendAndFlush({ type: 'ack', requestId, status: 'acked', state: { level: 40 } });

  expect(await readLog()).toMatchObject([{ requestId, status: 'acked', userId: owner.id }]);
  expect(await readState('Lamp')).toEqual({ level: 40 });
});

test('connects a hub and a phone that are on different server instances', async () => {
  const { hub, owner, homeId, params, deviceIds } = await createHome();
  const secondInstance = await server.addInstance();
  const live = await owner.openLiveSocket(homeId, secondInstance.url);
  const body = { requestId: randomUUID(), deviceId: deviceIds.Lamp, command: 'on' };

  await createApiClient(secondInstance.url, owner.getAccessToken)(sendCommand, { params, body });
  const { requestId } = await hub.receive('command');
  hub.send({ type: 'ack', requestId, status: 'acked', state: { on: true } });

  expect(await live.receive('command')).toMatchObject({
    outcome: { requestId, status: 'acked' },
    device: { id: deviceIds.Lamp, state: { on: true } },
  });
});

test('times out after exactly 10 s without an ack', async () => {
  const { send, readLog } = await createHome();
  await send('Lamp', { command: 'on' });

  await server.clock.advanceBy(9999);
  expect(await readLog()).toMatchObject([{ status: 'sent' }]);
  await server.clock.advanceBy(1);
  expect(await readLog()).toMatchObject([{ status: 'timeout' }]);
});

test('keeps a newer level when an older command times out', async () => {
  const { send, hub, readLog, readState } = await createHome();
  await send('Lamp', { command: 'set-level', value: 40 });
  await server.clock.advanceBy(2000);
  const { requestId } = await send('Lamp', { command: 'set-level', value: 70 });
  await hub.sendAndFlush({ type: 'ack', requestId, status: 'acked', state: { level: 70 } });

  await server.clock.advanceBy(8000);

  expect(await readLog()).toMatchObject([{ status: 'acked' }, { status: 'timeout' }]);
  expect(await readState('Lamp')).toEqual({ level: 70 });
});

test('takes the state of an ack that arrives after the timeout', async () => {
  const { send, hub, readLog, readState } = await createHome();
  const { requestId } = await send('Lamp', { command: 'on' });
  await server.clock.advanceBy(10_000);

  await hub.sendAndFlush({ type: 'ack', requestId, status: 'acked', state: { on: true } });

  expect(await readLog()).toMatchObject([{ status: 'timeout' }]);
  expect(await readState('Lamp')).toEqual({ on: true });
});

test('fails an acked command when the device refuses it later', async () => {
  const { send, hub, readLog } = await createHome();
  const { requestId } = await send('Velux', { command: 'open' });
  await hub.sendAndFlush({ type: 'ack', requestId, status: 'acked' });

  await hub.sendAndFlush({ type: 'ack', requestId, status: 'failed', reason: 'rain' });

  expect(await readLog()).toMatchObject([{ status: 'failed', reason: 'rain' }]);
});

test('relays a repeated unfinished request again, with its first deadline', async () => {
  const { send, hub, readLog } = await createHome();
  const command = { command: 'on', requestId: randomUUID() };
  await send('Lamp', command);
  await server.clock.advanceBy(3000);

  await send('Lamp', command);

  expect(await hub.receive('command')).toEqual(await hub.receive('command'));
  expect(await readLog()).toHaveLength(1);
});

test('answers a repeated finished request without relaying it', async () => {
  const { send, hub } = await createHome();
  const { requestId } = await send('Lamp', { command: 'on' });
  await hub.sendAndFlush({ type: 'ack', requestId, status: 'acked' });

  expect(await send('Lamp', { command: 'on', requestId })).toMatchObject({ status: 'acked' });
  await hub.flush();
  expect(hub.listCommands()).toHaveLength(1);
});

test('refuses a request id that was used for another command', async () => {
  const { send } = await createHome();
  const { requestId } = await send('Lamp', { command: 'on' });

  await expect(send('Lamp', { command: 'off', requestId })).rejects.toMatchObject({
    code: 'request-id-reused',
  });
});

test.each([
  ['Lamp', { command: 'set-level', value: 101 }, 'invalid-input'],
  ['Valve', { command: 'set-setpoint', value: 20.3 }, 'invalid-input'],
  ['Valve', { command: 'set-setpoint', value: 6.5 }, 'invalid-input'],
  ['Lamp', { command: 'toggle' }, 'invalid-input'],
  ['Lamp', { command: 'open' }, 'unsupported-command'],
  ['Velux', { command: 'favourite' }, 'unsupported-command'],
])('refuses for %s the command %j', async (deviceName, command, code) => {
  const { send, readLog } = await createHome();

  await expect(send(deviceName, command)).rejects.toMatchObject({ code });
  expect(await readLog()).toEqual([]);
});

test('clamps a cover position', async () => {
  const { send, hub } = await createHome();

  await send('Velux', { command: 'set-position', value: 150 });

  expect(await hub.receive('command')).toMatchObject({ value: 100 });
});

test('mirrors the commands and the state of a reversed cover', async () => {
  const { send, hub, owner, homeId, deviceIds, readState } = await createHome();
  const params = { homeId, deviceId: deviceIds.Velux };
  await owner.call(updateDevice, { params, body: { reversed: true } });

  await send('Velux', { command: 'set-position', value: 25 });

  expect(await hub.receive('command')).toMatchObject({ value: 75 });
  expect(await readState('Velux')).toEqual({ position: 100 });
});

test('queues nothing for an offline hub', async () => {
  const { send, hub, owner, params, readLog } = await createHome();
  await hub.close();
  await expect
    .poll(() => owner.call(getHubStatus, { params }))
    .toMatchObject({ offlineSince: expect.any(String) });

  await expect(send('Lamp', { command: 'on' })).rejects.toMatchObject({ code: 'hub-unreachable' });
  expect(await readLog()).toEqual([]);
});

test("refuses another home's device", async () => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);

  const request = home.send('Lamp', { command: 'on', deviceId: otherHome.deviceIds.Lamp });

  await expect(request).rejects.toMatchObject({ code: 'not-found' });
});

test("ignores an ack for another home's command", async () => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);
  const { requestId } = await home.send('Lamp', { command: 'on' });

  await otherHome.hub.sendAndFlush({ type: 'ack', requestId, status: 'acked' });

  expect(await home.readLog()).toMatchObject([{ status: 'sent' }]);
});

test("shows a member their own commands, and the owner everyone's", async () => {
  const { send, homeId, readLog } = await createHome();
  const member = await addTestMember(server, homeId, 'member');
  await send('Lamp', { command: 'on' });
  await send('Lamp', { command: 'off' }, member);

  expect(await readLog(member)).toMatchObject([{ command: 'off' }]);
  expect(await readLog()).toMatchObject([{ command: 'off' }, { command: 'on' }]);
});
