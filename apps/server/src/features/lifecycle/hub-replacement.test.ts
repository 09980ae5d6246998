import { listDevices } from '@home-energy/core/api/devices';
import { claimHome } from '@home-energy/core/api/homes';
import { deleteAccount, deleteHome, replaceHub } from '@home-energy/core/api/lifecycle';
import { HOUR_MS } from '@home-energy/core/durations';
import { HUB_CLOSE_CODES } from '@home-energy/core/hub-protocol/connection';
import { afterAll, expect, test } from 'vitest';
import {
  findHomeOf,
  RACE_ROUND_COUNT,
  raceRequests,
} from '../../../../../test/support/household.ts';
import { connectScriptedHub } from '../../../../../test/support/scripted-hub.ts';
import {
  createConnectedHome,
  createTestHome,
  registerTestHub,
} from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser, TEST_PASSWORD } from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

function toClaim({ serial, claimCode }) {
  return { hubSerial: serial, claimCode };
}

function claimNewHome(user, hubLogin) {
  return user.call(claimHome, {
    body: { ...toClaim(hubLogin), name: 'Flat', timezone: 'Europe/Paris' },
  });
}

/** Returns the login of the new hub. */
async function replaceHubOf({ owner, params }) {
  const hubLogin = await registerTestHub(server);
  await owner.call(replaceHub, { params, body: toClaim(hubLogin) });
  return hubLogin;
}

test('a new hub takes over the devices that it lists under the same addresses', async () => {
  const home = await createConnectedHome(server, [{ name: 'Lamp' }, { name: 'Plug' }]);
  const newHub = await connectScriptedHub(server, await replaceHubOf(home));
  await newHub.sendDevices([{ name: 'Lamp' }]);

  expect(await home.owner.call(listDevices, { params: home.params })).toMatchObject([
    { id: home.deviceIds.Lamp, reachable: true },
    { id: home.deviceIds.Plug, reachable: false },
  ]);
});

test('a replaced hub is disconnected, and returns unclaimed', async () => {
  const home = await createConnectedHome(server, []);
  await replaceHubOf(home);

  expect(await home.hub.closeCode).toBe(HUB_CLOSE_CODES.epochChanged);
  expect((await connectScriptedHub(server, home.hubLogin)).welcome.claimed).toBe(false);
});

test("another home's hub is refused, and the home keeps its own", async () => {
  const { homeId, params, owner, hubLogin } = await createTestHome(server);
  const otherHome = await createTestHome(server);

  const request = owner.call(replaceHub, { params, body: toClaim(otherHome.hubLogin) });
  await expect(request).rejects.toMatchObject({ code: 'invalid-claim' });
  expect(await findHomeOf(owner, homeId)).toMatchObject({ hubSerial: hubLogin.serial });
});

test.each([
  ['replacing it', replaceHubOf],
  [
    'deleting its home',
    ({ owner, params }) => owner.call(deleteHome, { params, body: { homeName: 'Home' } }),
  ],
  [
    "deleting its owner's account",
    ({ owner }) => owner.call(deleteAccount, { body: { currentPassword: TEST_PASSWORD } }),
  ],
])('a hub released by %s can be claimed only after a restart', async (_cause, releaseHub) => {
  const home = await createTestHome(server);
  const nextOwner = await createTestUser(server);
  await releaseHub(home);

  await connectScriptedHub(server, home.hubLogin, { uptimeMs: HOUR_MS });
  await expect(claimNewHome(nextOwner, home.hubLogin)).rejects.toMatchObject({
    code: 'hub-restart-required',
  });

  await connectScriptedHub(server, home.hubLogin, { uptimeMs: 0 });
  expect(await claimNewHome(nextOwner, home.hubLogin)).toMatchObject({ role: 'owner' });
});

test('of concurrent claims of one hub, exactly one succeeds', async () => {
  for (let round = 0; round < RACE_ROUND_COUNT; round++) {
    const { owner, params } = await createTestHome(server);
    const [firstUser, secondUser] = [await createTestUser(server), await createTestUser(server)];
    const hubLogin = await registerTestHub(server);

    const outcomes = await raceRequests(round, [
      () => claimNewHome(firstUser, hubLogin),
      () => claimNewHome(secondUser, hubLogin),
      () => owner.call(replaceHub, { params, body: toClaim(hubLogin) }),
    ]);

    expect(outcomes.sort()).toEqual(['invalid-claim', 'invalid-claim', 'ok']);
  }
});
