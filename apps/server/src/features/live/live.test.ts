import { LIVE_CLOSE_CODES, LIVE_SOCKET_PATH } from '@home-energy/core/api/live';
import { createZone } from '@home-energy/core/api/rooms';
import { afterAll, expect, test } from 'vitest';
import { connectScriptedHub } from '../../../../../test/support/scripted-hub.ts';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { openTestSocket } from '../../../../../test/support/test-socket.ts';
import { addTestMember, createTestUser } from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

const POWER_MESSAGE = {
  type: 'power',
  samples: [{ protocol: 'zigbee', address: 'Meter', powerW: 900 }],
};

function buildStateMessage(level: number) {
  return {
    type: 'state',
    protocol: 'zigbee',
    address: 'Lamp',
    reachable: true,
    state: { level },
  } as const;
}

function createHome() {
  return createConnectedHome(server, [
    { name: 'Lamp', kind: 'dimmer' },
    { name: 'Meter', kind: 'meter', traits: { defaultMeterRole: 'grid' } },
  ]);
}

/** The types of the messages that a state report and a power report bring to `live`. */
async function listReportedTypes(hub, live) {
  await live.flush();
  const earlierCount = live.messages.length;
  await hub.sendAndFlush(buildStateMessage(10));
  await hub.sendAndFlush(POWER_MESSAGE);
  await live.flush();
  return live.messages.slice(earlierCount, -1).map(({ type }) => type);
}

test('refuses an invalid token', async () => {
  const live = await openTestSocket(server.url + LIVE_SOCKET_PATH);
  live.send({ type: 'subscribe', accessToken: 'invalid', homeId: null });
  expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.unauthenticated);
});

test.each([
  ['member', true, ['device', 'power']],
  ['member', false, ['device']],
  ['installer', true, ['device', 'power']],
  ['installer', false, ['device']],
] as const)(
  'role %s with energyAccess %s receives %j',
  async (role, energyAccess, expectedTypes) => {
    const { hub, homeId, owner } = await createHome();
    await owner.openLiveSocket(homeId);
    const user = await addTestMember(server, homeId, role, { energyAccess });

    expect(await listReportedTypes(hub, await user.openLiveSocket(homeId))).toEqual(expectedTypes);
  },
);

test('a non-member receives nothing', async () => {
  const { hub, homeId } = await createHome();
  const live = await (await createTestUser(server)).openLiveSocket(homeId);

  expect(live.subscription.homeId).toBeNull();
  expect(await listReportedTypes(hub, live)).toEqual([]);
});

test('a burst of reports arrives in order, with rising versions', async () => {
  const { hub, homeId, owner } = await createHome();
  const live = await owner.openLiveSocket(homeId);
  const levels = Array.from({ length: 20 }, (_value, index) => index + 1);

  for (const level of levels) hub.send(buildStateMessage(level));

  for (const level of levels) {
    expect((await live.receive('device')).device).toMatchObject({
      state: { level },
      statusVersion: level,
    });
  }
});

test('a new subscriber receives the latest power at once', async () => {
  const { hub, homeId, owner } = await createHome();
  await hub.sendAndFlush(POWER_MESSAGE);

  const live = await owner.openLiveSocket(homeId);

  expect((await live.receive('power')).power).toMatchObject({ loadW: 900, gridW: 900 });
});

test('power resumes after the hub has reconnected', async () => {
  const { hubLogin, homeId, owner } = await createHome();
  const live = await owner.openLiveSocket(homeId);

  await (await connectScriptedHub(server, hubLogin)).sendAndFlush(POWER_MESSAGE);

  expect((await live.receive('power')).power).toMatchObject({ loadW: 900 });
});

test('a write announces its topics', async () => {
  const { homeId, params, owner } = await createHome();
  const live = await owner.openLiveSocket(homeId);

  await owner.call(createZone, { params, body: { name: 'Upstairs' } });

  expect(await live.receive('changed')).toEqual({ type: 'changed', topics: ['rooms'] });
});
