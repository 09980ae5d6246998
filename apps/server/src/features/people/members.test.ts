import { listDevices } from '@home-energy/core/api/devices';
import {
  acceptInvitation,
  createInvitation,
  leaveHome,
  removeMember,
  updateMember,
} from '@home-energy/core/api/people';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createHousehold,
  findHomeOf,
  listMailsTo,
  listRoles,
  RACE_ROUND_COUNT,
  raceRequests,
} from '../../../../../test/support/household.ts';
import { connectScriptedHub } from '../../../../../test/support/scripted-hub.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { addTestMember } from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

async function createHome() {
  const household = await createHousehold(server);
  const { owner, homeId } = household;
  return {
    ...household,
    updateAccess: (user, body) =>
      owner.call(updateMember, { params: { homeId, userId: user.id }, body }),
    removeUser: (user) => owner.call(removeMember, { params: { homeId, userId: user.id } }),
  };
}

/** Returns a function that has the hub report, and lists the types of message that reach `user`. */
async function watchHubReports({ homeId, hubLogin }, user) {
  const hub = await connectScriptedHub(server, hubLogin);
  await hub.sendDevices([{ name: 'Plug', traits: { metering: true } }]);
  const socket = await user.openLiveSocket(homeId);
  const address = { protocol: 'zigbee', address: 'Plug' } as const;
  let isOn = false;

  return async function listTypesAfterReports() {
    await hub.flush();
    await socket.flush();
    const earlierCount = socket.messages.length;
    isOn = !isOn;
    hub.send({ type: 'state', ...address, state: { on: isOn }, reachable: true });
    await hub.sendAndFlush({ type: 'power', samples: [{ ...address, powerW: 1500 }] });
    await socket.flush();
    const types = socket.messages.slice(earlierCount).map(({ type }) => type);
    return types.filter((type) => type !== 'pong').sort();
  };
}

describe('a removed member', () => {
  test('loses access on the next request', async () => {
    const { params, member, removeUser } = await createHome();
    await removeUser(member);

    await expect(member.call(listDevices, { params })).rejects.toMatchObject({ status: 404 });
  });

  test('receives nothing more on an open websocket', async () => {
    const home = await createHome();
    const listTypesAfterReports = await watchHubReports(home, home.member);
    expect(await listTypesAfterReports()).toEqual(['device', 'power']);

    await home.removeUser(home.member);
    expect(await listTypesAfterReports()).toEqual([]);
  });

  test('is told by mail', async () => {
    const { member, removeUser } = await createHome();
    await removeUser(member);

    expect(await listMailsTo(server, member)).toMatchObject([
      { subject: 'You no longer have access to “Rose Cottage”' },
    ]);
  });

  test('can be invited again', async () => {
    const { homeId, params, owner, member, removeUser } = await createHome();
    await removeUser(member);

    const { id } = await owner.call(createInvitation, {
      params,
      body: { email: member.email, role: 'member' },
    });
    await member.call(acceptInvitation, { params: { invitationId: id } });
    expect(await listRoles(homeId, [member])).toEqual(['member']);
  });
});

describe('energy access', () => {
  test('once withdrawn, stops live power on an open websocket', async () => {
    const home = await createHome();
    const listTypesAfterReports = await watchHubReports(home, home.member);
    await home.updateAccess(home.member, { energyAccess: false });

    expect(await listTypesAfterReports()).toEqual(['device']);
  });

  test('once granted, starts live power on an open websocket', async () => {
    const home = await createHome();
    const listTypesAfterReports = await watchHubReports(home, home.installer);
    await home.updateAccess(home.installer, { energyAccess: true });

    expect(await listTypesAfterReports()).toEqual(['device', 'power']);
  });

  test('takes the default of a new role', async () => {
    const { homeId, member, updateAccess } = await createHome();
    await updateAccess(member, { role: 'installer' });

    expect(await findHomeOf(member, homeId)).toMatchObject({ energyAccess: false });
  });
});

test('making a member the installer revokes the previous one', async () => {
  const { homeId, member, installer, updateAccess } = await createHome();
  await updateAccess(member, { role: 'installer' });

  expect(await listRoles(homeId, [member, installer])).toEqual(['installer', null]);
});

test('making two members the installer concurrently leaves one installer', async () => {
  const { homeId, updateAccess } = await createHome();
  for (let round = 0; round < RACE_ROUND_COUNT; round++) {
    const users = [
      await addTestMember(server, homeId, 'member'),
      await addTestMember(server, homeId, 'member'),
    ];

    const outcomes = await raceRequests(
      round,
      users.map((user) => () => updateAccess(user, { role: 'installer' })),
    );

    expect(outcomes).toEqual(['ok', 'ok']);
    expect((await listRoles(homeId, users)).filter(Boolean)).toEqual(['installer']);
  }
});

test('a member can leave', async () => {
  const { homeId, params, member } = await createHome();
  await member.call(leaveHome, { params });

  expect(await listRoles(homeId, [member])).toEqual([null]);
});

test('the owner can be neither removed nor given another role', async () => {
  const { owner, removeUser, updateAccess } = await createHome();

  await expect(removeUser(owner)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(updateAccess(owner, { role: 'member' })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a role change cannot make an owner', async () => {
  const { member, updateAccess } = await createHome();

  await expect(updateAccess(member, { role: 'owner' })).rejects.toMatchObject({ status: 400 });
});

test("another home's member is not found", async () => {
  const [home, otherHome] = await Promise.all([createHome(), createHome()]);

  await expect(home.removeUser(otherHome.member)).rejects.toMatchObject({ status: 404 });
});
