import * as api from '@home-energy/core/api/devices';
import { createRoom } from '@home-energy/core/api/rooms';
import { afterAll, describe, expect, test } from 'vitest';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

const PLUG = {
  name: 'Plug',
  state: { on: true },
  traits: { metering: true, defaultMeterRole: 'appliance' },
};
const SHUTTER = { name: 'Shutter', kind: 'cover', state: { position: 30, motion: 'opening' } };
const DOOR = { name: 'Door', kind: 'sensor', traits: { contact: true } };

async function createHome(devices = [PLUG, SHUTTER, DOOR]) {
  const home = await createConnectedHome(server, devices);
  const { owner, params, deviceIds } = home;
  const readDevices = () => owner.call(api.listDevices, { params });
  const callForDevice = (endpoint, name, body) =>
    owner.call(endpoint, { params: { ...params, deviceId: deviceIds[name] }, body });
  return {
    ...home,
    readDevices,
    readNames: async () => (await readDevices()).map(({ name }) => name),
    readDevice: async (name) => (await readDevices()).find(({ id }) => id === deviceIds[name]),
    updateDevice: (name, body) => callForDevice(api.updateDevice, name, body),
    starDevice: (name) => callForDevice(api.starDevice, name, { favourite: true }),
    deleteDevice: (name) => callForDevice(api.deleteDevice, name),
  };
}

describe('the list from the hub', () => {
  test('gives new devices their default meter role and cover type', async () => {
    const home = await createHome([PLUG, SHUTTER, { name: 'Clamp', kind: 'meter' }]);

    expect(await home.readDevices()).toMatchObject([
      { name: 'Clamp', meterRole: null, coverType: null },
      { name: 'Plug', meterRole: 'appliance', coverType: null },
      { name: 'Shutter', meterRole: null, coverType: 'shutter' },
    ]);
  });

  test('is sorted with numbers by value and accents ignored', async () => {
    const home = await createHome(['Shutter 10', 'Shutter 2', 'Étage'].map((name) => ({ name })));

    expect(await home.readNames()).toEqual(['Étage', 'Shutter 2', 'Shutter 10']);
  });

  test('numbers duplicate names without regard to case', async () => {
    const names = ['Shutter', 'shutter', 'Shutter'];

    const home = await createHome(names.map((name, index) => ({ name, address: `0x${index}` })));

    expect(await home.readNames()).toEqual(['Shutter', 'shutter 2', 'Shutter 3']);
  });

  test('updates the state of a known device and keeps its settings', async () => {
    const home = await createHome([PLUG]);
    await home.updateDevice('Plug', { name: 'Freezer', meterRole: null });

    await home.hub.sendDevices([{ ...PLUG, state: { on: false } }]);

    expect(await home.readDevices()).toMatchObject([
      { name: 'Freezer', meterRole: null, state: { on: false } },
    ]);
  });

  test('marks an absent device unreachable and keeps its last state', async () => {
    const home = await createHome();

    await home.hub.sendDevices([]);

    expect(await home.readDevice('Plug')).toMatchObject({ reachable: false, state: { on: true } });
  });

  test('makes a returning device reachable, with its last state until it reports', async () => {
    const home = await createHome();
    await home.hub.sendDevices([]);

    await home.hub.sendDevices([{ ...PLUG, state: {} }]);

    expect(await home.readDevice('Plug')).toMatchObject({ reachable: true, state: { on: true } });
  });

  test('changes nothing when it is repeated', async () => {
    const home = await createHome([PLUG]);
    const expectedDevices = await home.readDevices();

    await home.hub.sendDevices([PLUG]);

    expect(await home.readDevices()).toEqual(expectedDevices);
  });
});

describe('settings', () => {
  test('refuses a name that differs from another only in case', async () => {
    const home = await createHome();

    await expect(home.updateDevice('Plug', { name: ' SHUTTER ' })).rejects.toMatchObject({
      fields: [{ path: 'name', code: 'name-taken' }],
    });
  });

  test.each([
    ['Plug', { reversed: true }],
    ['Plug', { favouritePosition: 30 }],
    ['Shutter', { keepOn: true }],
    ['Door', { meterRole: 'grid' }],
  ])('refuses a setting that does not apply to the %s: %o', async (name, body) => {
    const home = await createHome();

    await expect(home.updateDevice(name, body)).rejects.toMatchObject({
      code: 'unsupported-setting',
    });
  });

  test('refuses a room of another home', async () => {
    const [home, { owner, params }] = [await createHome(), await createHome()];
    const room = await owner.call(createRoom, { params, body: { name: 'Kitchen' } });

    await expect(home.updateDevice('Plug', { roomId: room.id })).rejects.toMatchObject({
      fields: [{ path: 'roomId', code: 'not-found' }],
    });
  });

  test('links a cover to a door contact', async () => {
    const home = await createHome();

    await home.updateDevice('Shutter', { doorContactId: home.deviceIds.Door });

    expect(await home.readDevice('Shutter')).toMatchObject({ doorContactId: home.deviceIds.Door });
  });

  test('refuses a door contact that is not a contact', async () => {
    const home = await createHome();

    await expect(
      home.updateDevice('Shutter', { doorContactId: home.deviceIds.Plug }),
    ).rejects.toMatchObject({
      fields: [{ path: 'doorContactId', code: 'not-found' }],
    });
  });

  test('mirrors the position and motion of a reversed cover', async () => {
    const home = await createHome();

    const { state } = await home.updateDevice('Shutter', { reversed: true });

    expect(state).toEqual({ position: 70, motion: 'closing' });
  });

  test('stars a device', async () => {
    const home = await createHome();

    await home.starDevice('Plug');

    expect(await home.readDevice('Plug')).toMatchObject({ favourite: true });
  });
});

describe('deletion', () => {
  test('holds although the hub goes on listing the device', async () => {
    const home = await createHome([PLUG]);
    await home.deleteDevice('Plug');

    await home.hub.sendDevices([{ ...PLUG, state: { on: false } }]);

    expect(await home.readDevices()).toEqual([]);
  });

  test('frees the name', async () => {
    const home = await createHome();
    await home.deleteDevice('Plug');

    await home.updateDevice('Door', { name: 'Plug' });

    expect(await home.readNames()).toEqual(['Plug', 'Shutter']);
  });

  test('makes later edits fail as not found', async () => {
    const home = await createHome();
    await home.deleteDevice('Plug');

    await expect(home.updateDevice('Plug', { name: 'Lamp' })).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});
