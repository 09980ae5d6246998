import { exportAccountData } from '@home-energy/core/api/data-export';
import { updateDevice } from '@home-energy/core/api/devices';
import { updateMember } from '@home-energy/core/api/people';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { createPopulatedHome } from '../../../../../test/support/populated-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

/** Names carry their units, so this finds `loadW`, `consumedWh`, `pricePerKwh` and "(Wh)" alike. */
const ENERGY_NAME = /"\w*(?:[a-z]Wh?|[kK]wh)(?:[A-Z]\w*)?":|\(Wh\)| (?:W|k?Wh):/g;

const ENERGY_NOTICE = { type: 'always-on-rise', powerW: 210, previousPowerW: 120 };
const QUERY = { unit: 'day', date: '2027-01-12', firstDate: '2026-01-01', lastDate: '2027-01-12' };

const server = await startTestServer();
afterAll(server.stop);

/** The names of all energy figures that reach the installer, by the way in which they arrive. */
async function findEnergyNames({ energyAccess }: { energyAccess: boolean }) {
  const { homeId, owner, installer, hub, deviceIds } = await createPopulatedHome(server);
  const params = { homeId, deviceId: deviceIds.Heater, userId: installer.id };
  const raiseEnergyNotice = () =>
    server.getApp().features.notices.alertHome(server.getDb(), homeId, ENERGY_NOTICE);
  // A notice from when the installer did have energy access.
  await owner.call(updateMember, { params, body: { energyAccess: true } });
  await raiseEnergyNotice();
  await owner.call(updateMember, { params, body: { energyAccess } });

  const socket = await installer.openLiveSocket(homeId);
  await owner.openLiveSocket(homeId);
  const samples = [{ protocol: 'zigbee', address: 'Heater', powerW: 2400 }];
  await hub.sendAndFlush({ type: 'power', samples });
  await raiseEnergyNotice();
  await socket.flush();

  const readEndpoints = server.getApp().endpoints.filter(({ method }) => method === 'GET');
  const responses = await Promise.allSettled([
    ...readEndpoints.map((endpoint) => installer.call(endpoint, { params, query: QUERY })),
    installer.call(updateDevice, { params, body: { name: 'Tank' } }),
  ]);
  const { zipBase64 } = await installer.call(exportAccountData);
  const files = Object.values(unzipSync(Buffer.from(zipBase64, 'base64')));

  return {
    routes: JSON.stringify(responses).match(ENERGY_NAME),
    messages: JSON.stringify(socket.messages).match(ENERGY_NAME),
    download: files
      .map((file) => strFromU8(file))
      .join()
      .match(ENERGY_NAME),
  };
}

test('without energy access, no route, notice, message or download holds an energy figure', async () => {
  expect(await findEnergyNames({ energyAccess: false })).toEqual({
    routes: null,
    messages: null,
    download: null,
  });
});

test('with energy access, all of them do', async () => {
  expect(await findEnergyNames({ energyAccess: true })).toEqual({
    routes: expect.arrayContaining([
      '"consumedWh":',
      '"previousPowerW":',
      '"pricePerKwh":',
      '(Wh)',
    ]),
    messages: expect.arrayContaining(['"loadW":', '"previousPowerW":', '"powerWByDeviceId":']),
    download: expect.arrayContaining(['(Wh)', ' kWh:']),
  });
});
