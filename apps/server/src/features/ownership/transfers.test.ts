import { getEnergyReport } from '@home-energy/core/api/energy';
import { deleteAccount, resetHome } from '@home-energy/core/api/lifecycle';
import {
  acceptTransfer,
  cancelTransfer,
  declineTransfer,
  getPendingTransfer,
  listReceivedTransfers,
  startMoveOut,
  startTransfer,
} from '@home-energy/core/api/ownership';
import { leaveHome, removeMember, updateMember } from '@home-energy/core/api/people';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  createHousehold,
  findHomeOf,
  listMailsTo,
  listNoticeContents,
  listRoles,
  RACE_ROUND_COUNT,
  raceRequests,
} from '../../../../../test/support/household.ts';
import { createPopulatedHome, HEATER_WH } from '../../../../../test/support/populated-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import {
  addTestMember,
  createTestUser,
  TEST_PASSWORD,
} from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

/** A household whose owner has offered the home to its member. */
async function createPendingTransfer(homeServer = server) {
  const household = await createHousehold(homeServer);
  const { owner, member, params } = household;
  const { id } = await owner.call(startTransfer, { params, body: { userId: member.id } });
  return { ...household, transfer: { params: { transferId: id } } };
}

describe('a transfer', () => {
  test('leaves the roles alone until it is accepted', async () => {
    const { homeId, owner, member } = await createPendingTransfer();

    expect(await listRoles(homeId, [owner, member])).toEqual(['owner', 'member']);
  });

  test('reaches its recipient as a notice and a mail', async () => {
    const { member } = await createPendingTransfer();

    expect(await listNoticeContents(member)).toMatchObject([{ type: 'transfer-request' }]);
    expect(await listMailsTo(server, member)).toMatchObject([
      { subject: 'Alex asks you to become the owner of “Rose Cottage”' },
    ]);
  });

  test('swaps two roles when it is accepted', async () => {
    const { homeId, owner, member, installer, transfer } = await createPendingTransfer();
    await member.call(acceptTransfer, transfer);

    expect(await listRoles(homeId, [owner, member, installer])).toEqual([
      'member',
      'owner',
      'installer',
    ]);
  });

  test('keeps the history', async () => {
    const { owner, member, params } = await createPopulatedHome(server);
    await owner.call(cancelTransfer, { params });
    const { id } = await owner.call(startTransfer, { params, body: { userId: member.id } });
    await member.call(acceptTransfer, { params: { transferId: id } });

    const report = await member.call(getEnergyReport, {
      params,
      query: { unit: 'day', date: '2027-01-12' },
    });
    expect(report.totals.consumedWh).toBe(HEATER_WH);
  });

  test('can be declined, which tells the owner', async () => {
    const { owner, member, params, transfer } = await createPendingTransfer();
    await member.call(declineTransfer, transfer);

    expect(await owner.call(getPendingTransfer, { params })).toEqual({ transfer: null });
    expect(await listNoticeContents(owner)).toMatchObject([
      { type: 'transfer-answered', isAccepted: false },
    ]);
  });

  test('cannot be accepted by anyone else', async () => {
    const { installer, transfer } = await createPendingTransfer();

    await expect(installer.call(acceptTransfer, transfer)).rejects.toMatchObject({ status: 404 });
  });

  test.each(['owner', 'installer'])('cannot be offered to the %s', async (role) => {
    const household = await createHousehold(server);
    const { owner, params } = household;

    const request = owner.call(startTransfer, { params, body: { userId: household[role].id } });
    await expect(request).rejects.toMatchObject({ code: 'not-a-member' });
  });

  test.each([
    ['it is cancelled', 'owner', cancelTransfer, undefined],
    ['its recipient leaves', 'member', leaveHome, undefined],
    ['its recipient is removed', 'owner', removeMember, undefined],
    ['its recipient becomes the installer', 'owner', updateMember, { role: 'installer' }],
  ])('is void once %s', async (_event, callerRole, endpoint, body) => {
    const household = await createPendingTransfer();
    const { homeId, member, transfer } = household;
    await household[callerRole].call(endpoint, { params: { homeId, userId: member.id }, body });

    await expect(member.call(acceptTransfer, transfer)).rejects.toMatchObject({ status: 404 });
    expect(await listNoticeContents(member)).toEqual([]);
  });

  test('expires after 7 days', async () => {
    const ownServer = await startTestServer();
    onTestFinished(ownServer.stop);
    const { member, transfer } = await createPendingTransfer(ownServer);

    await ownServer.clock.jumpTo('2027-01-19T10:59:59Z');
    expect(await member.call(listReceivedTransfers)).toHaveLength(1);
    await ownServer.clock.jumpTo('2027-01-19T11:00:00Z');
    await expect(member.call(acceptTransfer, transfer)).rejects.toMatchObject({ status: 404 });
  });
});

describe('moving out', () => {
  async function createPendingMoveOut(buyerProfile = {}) {
    const household = await createHousehold(server);
    const { owner, params, confirmation } = household;
    const buyer = await createTestUser(server, buyerProfile);
    const { id } = await owner.call(startMoveOut, {
      params,
      body: { ...confirmation, email: buyer.email },
    });
    return { ...household, buyer, transfer: { params: { transferId: id } } };
  }

  test('shows the buyer two names and nothing else until accepted', async () => {
    const { homeId, buyer, transfer } = await createPendingMoveOut();

    expect(await findHomeOf(buyer, homeId)).toBeUndefined();
    expect(await buyer.call(listReceivedTransfers)).toEqual([
      {
        id: transfer.params.transferId,
        kind: 'move-out',
        homeName: 'Rose Cottage',
        ownerName: 'Alex',
        expiresAt: '2027-01-19T11:00:00.000Z',
      },
    ]);
  });

  test('leaves the buyer alone in the home', async () => {
    const { homeId, owner, member, installer, buyer, transfer } = await createPendingMoveOut();
    await buyer.call(acceptTransfer, transfer);

    expect(await listRoles(homeId, [buyer, owner, member, installer])).toEqual([
      'owner',
      null,
      null,
      null,
    ]);
  });

  test('is mailed to the previous household', async () => {
    const { owner, member, buyer, transfer } = await createPendingMoveOut();
    await buyer.call(acceptTransfer, transfer);

    for (const user of [owner, member]) {
      expect(await listMailsTo(server, user)).toMatchObject([
        { subject: '“Rose Cottage” has a new owner' },
      ]);
    }
  });

  test('cannot be accepted from an unconfirmed address', async () => {
    const { buyer, transfer } = await createPendingMoveOut({ emailConfirmed: false });

    await expect(buyer.call(acceptTransfer, transfer)).rejects.toMatchObject({ status: 404 });
  });

  test("needs the home's name", async () => {
    const { owner, params } = await createHousehold(server);

    const request = owner.call(startMoveOut, {
      params,
      body: { homeName: 'Rose', email: 'buyer@example.com' },
    });
    await expect(request).rejects.toMatchObject({ code: 'wrong-home-name' });
  });
});

describe.each(Array.from({ length: RACE_ROUND_COUNT }, (_value, round) => round))(
  'concurrent requests, round %i',
  (round) => {
    test('two transfers leave one pending', async () => {
      const { homeId, params, owner, member } = await createHousehold(server);
      const recipients = [member, await addTestMember(server, homeId, 'member')];

      const outcomes = await raceRequests(
        round,
        recipients.map(
          ({ id }) =>
            () =>
              owner.call(startTransfer, { params, body: { userId: id } }),
        ),
      );

      expect(outcomes.sort()).toEqual(['ok', 'transfer-pending']);
    });

    test('an acceptance and a cancellation leave one owner', async () => {
      const { homeId, params, owner, member, transfer } = await createPendingTransfer();

      const outcomes = await raceRequests(round, [
        () => member.call(acceptTransfer, transfer),
        () => owner.call(cancelTransfer, { params }),
      ]);

      expect([...outcomes, ...(await listRoles(homeId, [member, owner]))]).toBeOneOf([
        ['ok', 'forbidden', 'owner', 'member'],
        ['not-found', 'ok', 'member', 'owner'],
      ]);
    });

    test('a previous owner cannot reset after the acceptance', async () => {
      const { homeId, params, owner, member, transfer, confirmation } =
        await createPendingTransfer();

      const outcomes = await raceRequests(round, [
        () => member.call(acceptTransfer, transfer),
        () => owner.call(resetHome, { params, body: confirmation }),
      ]);

      expect([...outcomes, ...(await listRoles(homeId, [member, owner]))]).toBeOneOf([
        ['ok', 'forbidden', 'owner', 'member'],
        ['not-found', 'ok', null, 'owner'],
      ]);
    });

    test("an acceptance and the deletion of the recipient's account leave one owner", async () => {
      const { homeId, owner, member, transfer } = await createPendingTransfer();

      const [, deletionOutcome] = await raceRequests(round, [
        () => member.call(acceptTransfer, transfer),
        () => member.call(deleteAccount, { body: { currentPassword: TEST_PASSWORD } }),
      ]);

      expect([deletionOutcome, ...(await listRoles(homeId, [owner]))]).toBeOneOf([
        ['owns-shared-home', 'member'],
        ['ok', 'owner'],
      ]);
    });
  },
);
