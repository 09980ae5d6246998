import { getProfile } from '@home-energy/core/api/accounts';
import { listActivity } from '@home-energy/core/api/activity';
import { deleteDevice } from '@home-energy/core/api/devices';
import { deleteAccount, deleteHome } from '@home-energy/core/api/lifecycle';
import { LIVE_CLOSE_CODES } from '@home-energy/core/api/live';
import { createInvitation, leaveHome } from '@home-energy/core/api/people';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import { afterAll, describe, expect, test } from 'vitest';
import { createHousehold, listMailsTo, listRoles } from '../../../../../test/support/household.ts';
import { createPopulatedHome } from '../../../../../test/support/populated-home.ts';
import { startRuleSystem } from '../../../../../test/support/rule-system.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser, TEST_PASSWORD } from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

function deleteAccountOf(user, currentPassword = TEST_PASSWORD) {
  return user.call(deleteAccount, { body: { currentPassword } });
}

describe('deleting a home', () => {
  test("needs the home's name", async () => {
    const { params, owner } = await createHousehold(server);

    const request = owner.call(deleteHome, { params, body: { homeName: 'Rose' } });
    await expect(request).rejects.toMatchObject({ code: 'wrong-home-name' });
  });

  test('tells its members, in an open app and by mail', async () => {
    const { homeId, params, owner, member, confirmation } = await createHousehold(server);
    const socket = await member.openLiveSocket(homeId);
    await owner.call(deleteHome, { params, body: confirmation });

    expect(await socket.receive('subscribed')).toMatchObject({ homeId: null });
    expect(await listMailsTo(server, member)).toMatchObject([
      { subject: '“Rose Cottage” was deleted' },
    ]);
  });
});

describe('deleting a home in which a scenario has switched something on', () => {
  async function startHeating() {
    const system = await startRuleSystem({ devices: [{ name: 'Heater', model: 'switch' }] });
    const actions = [
      system.buildAction('Heater', 'on'),
      system.buildAction('Heater', 'off', { delaySec: 3600 }),
    ];
    await system.launchScenario(await system.addScenario(actions));
    const requestDeletion = () => system.call(deleteHome, { body: { homeName: 'Home' } });
    return { ...system, requestDeletion };
  }

  const REFUSAL = {
    code: 'switch-off-pending',
    details: { deviceName: 'Heater', homeName: 'Home' },
  };

  test('first switches it off', async () => {
    const { requestDeletion, listReceived } = await startHeating();

    await requestDeletion();

    expect(listReceived('Heater')).toEqual(['12:00 on', '12:00 off']);
  });

  test('is refused while the hub is offline, and the "off" is sent on its return', async () => {
    const { requestDeletion, interruptHubLink, listReceived } = await startHeating();

    await interruptHubLink(() => expect(requestDeletion()).rejects.toMatchObject(REFUSAL));

    expect(listReceived('Heater')).toEqual(['12:00 on', '12:00 off']);
  });

  test('is refused when the "off" times out', async () => {
    const { requestDeletion, server, hub, clock } = await startHeating();
    hub.setDropsAcks(true);
    const offCommands = server.getDb().selectFrom('commands').where('command', '=', 'off');

    const result = requestDeletion().catch((error) => error);
    await expect.poll(() => offCommands.select('status').execute()).toEqual([{ status: 'sent' }]);
    await clock.advanceBy(COMMAND_TIMEOUT_MS);

    expect(await result).toMatchObject(REFUSAL);
  });

  test("with its owner's account is refused while the device is unreachable", async () => {
    const { owner, setUnplugged } = await startHeating();
    await setUnplugged('Heater', true);

    await expect(deleteAccountOf(owner)).rejects.toMatchObject(REFUSAL);
  });

  test("with its owner's account succeeds without the hub once the device is deleted", async () => {
    const { call, hub, owner, deviceIds } = await startHeating();
    hub.cutLink();
    await call(deleteDevice, { params: { deviceId: deviceIds.Heater } });

    await deleteAccountOf(owner);

    await expect(owner.call(getProfile)).rejects.toMatchObject({ status: 401 });
  });

  test('succeeds without the hub once the device is deleted', async () => {
    const { call, hub, owner, homeId, deviceIds, requestDeletion } = await startHeating();
    hub.cutLink();
    await call(deleteDevice, { params: { deviceId: deviceIds.Heater } });

    await requestDeletion();

    expect(await listRoles(homeId, [owner])).toEqual([null]);
  });
});

describe('deleting an account', () => {
  test('needs its password', async () => {
    const user = await createTestUser(server);

    await expect(deleteAccountOf(user, 'wrong')).rejects.toMatchObject({ code: 'wrong-password' });
  });

  test('needs no password if it has none', async () => {
    const user = await createTestUser(server, { passwordHash: null });
    await user.call(deleteAccount, { body: {} });

    await expect(user.call(getProfile)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('closes its websockets', async () => {
    const { homeId, member } = await createHousehold(server);
    const socket = await member.openLiveSocket(homeId);
    await deleteAccountOf(member);

    expect(await socket.closeCode).toBe(LIVE_CLOSE_CODES.unauthenticated);
  });

  test('is refused while it owns a home that has another member', async () => {
    const { homeId, owner } = await createHousehold(server);

    await expect(deleteAccountOf(owner)).rejects.toMatchObject({
      code: 'owns-shared-home',
      details: { homeName: 'Rose Cottage' },
    });
    expect(await listRoles(homeId, [owner])).toEqual(['owner']);
  });

  test('is blocked by neither an installer nor an open invitation', async () => {
    const { homeId, params, owner, member, installer } = await createHousehold(server);
    await member.call(leaveHome, { params });
    await owner.call(createInvitation, { params, body: { email: member.email, role: 'member' } });
    await deleteAccountOf(owner);

    expect(await listRoles(homeId, [installer])).toEqual([null]);
  });

  test('leaves its actions in the log, without a name', async () => {
    const { params, owner, member } = await createPopulatedHome(server);
    const listUserNames = async () =>
      (await owner.call(listActivity, { params })).entries.map(({ userName }) => userName);
    expect(await listUserNames()).toEqual(['Sam', 'Sam']);

    await deleteAccountOf(member);
    expect(await listUserNames()).toEqual([null, null]);
  });
});
