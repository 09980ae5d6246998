import { listDevices, updateDevice } from '@home-energy/core/api/devices';
import * as api from '@home-energy/core/api/rooms';
import { afterAll, expect, test } from 'vitest';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function createHome() {
  const { owner, homeId, deviceIds } = await createConnectedHome(server, [{ name: 'Plug' }]);
  const call = (endpoint, body?, ids = {}) =>
    owner.call(endpoint, { params: { homeId, ...ids }, body });
  return { call, deviceId: deviceIds.Plug };
}

test('a duplicate name is refused whatever its case and composition', async () => {
  const { call } = await createHome();
  await call(api.createRoom, { name: 'Séjour' });
  await expect(call(api.createRoom, { name: 'SE\u0301JOUR' })).rejects.toMatchObject({
    fields: [{ path: 'name', code: 'name-taken' }],
  });
});

test('rooms are listed in the chosen order', async () => {
  const { call } = await createHome();
  const attic = await call(api.createRoom, { name: 'Attic' });
  const hall = await call(api.createRoom, { name: 'Hall' });

  await call(api.reorderRooms, { roomIds: [hall.id, attic.id] });

  expect((await call(api.listRoomsAndZones)).rooms).toMatchObject([
    { name: 'Hall' },
    { name: 'Attic' },
  ]);
});

test('deleting a zone leaves its rooms unassigned', async () => {
  const { call } = await createHome();
  const { id: zoneId } = await call(api.createZone, { name: 'Upstairs' });
  await call(api.createRoom, { name: 'Attic', zoneId });

  await call(api.deleteZone, undefined, { zoneId });

  expect(await call(api.listRoomsAndZones)).toMatchObject({
    rooms: [{ name: 'Attic', zoneId: null }],
    zones: [],
  });
});

test('deleting a room leaves its devices unassigned', async () => {
  const { call, deviceId } = await createHome();
  const { id: roomId } = await call(api.createRoom, { name: 'Attic' });
  await call(updateDevice, { roomId }, { deviceId });

  await call(api.deleteRoom, undefined, { roomId });

  expect(await call(listDevices)).toMatchObject([{ name: 'Plug', roomId: null }]);
});

test('a new room takes the listed devices', async () => {
  const { call, deviceId } = await createHome();

  const { id: roomId } = await call(api.createRoom, { name: 'Attic', deviceIds: [deviceId] });

  expect(await call(listDevices)).toMatchObject([{ roomId }]);
});

test.each([
  ['keeps its devices without deviceIds', undefined, expect.any(String)],
  ['unassigns the devices that deviceIds omits', [], null],
])('updating a room %s', async (_label, deviceIds, expectedRoomId) => {
  const { call, deviceId } = await createHome();
  const { id: roomId } = await call(api.createRoom, { name: 'Attic', deviceIds: [deviceId] });

  await call(api.updateRoom, { name: 'Loft', deviceIds }, { roomId });

  expect(await call(listDevices)).toMatchObject([{ roomId: expectedRoomId }]);
});

test("a room cannot take another home's device", async () => {
  const [home, { deviceId }] = await Promise.all([createHome(), createHome()]);
  const creation = home.call(api.createRoom, { name: 'Attic', deviceIds: [deviceId] });
  await expect(creation).rejects.toMatchObject({
    fields: [{ path: 'deviceIds', code: 'not-found' }],
  });
});

test("a room cannot join another home's zone", async () => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);
  const { id: zoneId } = await otherHome.call(api.createZone, { name: 'Upstairs' });
  await expect(home.call(api.createRoom, { name: 'Attic', zoneId })).rejects.toMatchObject({
    fields: [{ path: 'zoneId', code: 'not-found' }],
  });
});

test("another home's room cannot be renamed", async () => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);
  const { id: roomId } = await otherHome.call(api.createRoom, { name: 'Attic' });
  await expect(home.call(api.updateRoom, { name: 'Mine' }, { roomId })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('concurrent requests cannot pass the limit on zones', async () => {
  const { call } = await createHome();
  await Promise.allSettled(
    Array.from({ length: api.MAX_ZONES_PER_HOME + 5 }, (_value, index) =>
      call(api.createZone, { name: `Zone ${index}` }),
    ),
  );
  expect((await call(api.listRoomsAndZones)).zones).toHaveLength(api.MAX_ZONES_PER_HOME);
});
