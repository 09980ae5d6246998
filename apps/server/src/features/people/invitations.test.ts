import {
  acceptInvitation,
  cancelInvitation,
  createInvitation,
  declineInvitation,
  listPeople,
  listReceivedInvitations,
  MAX_PEOPLE_PER_HOME,
} from '@home-energy/core/api/people';
import { DAY_MS, SECOND_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { afterAll, describe, expect, test } from 'vitest';
import {
  findHomeOf,
  listMailsTo,
  listNoticeContents,
  listRoles,
  RACE_ROUND_COUNT,
  raceRequests,
} from '../../../../../test/support/household.ts';
import { createTestHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { addTestMember, createTestUser } from '../../../../../test/support/test-user.ts';
import appConfig from '../../../../mobile/app.json' with { type: 'json' };
import { updateUser } from '../accounts/users.ts';
import { OFFER_RATE_LIMIT } from './offers.ts';

const server = await startTestServer();
afterAll(server.stop);

async function createHomeWithGuest() {
  const home = await createTestHome(server, { name: 'Rose Cottage' });
  const { owner, params } = home;

  /** Returns the input that accepts, declines or cancels the invitation. */
  async function inviteUser({ email }, terms = {}) {
    const body = { email, role: 'member', ...terms };
    const { id } = await owner.call(createInvitation, { params, body });
    return { params: { ...params, invitationId: id } };
  }
  const guest = await createTestUser(server, { displayName: 'Sam' });
  return { ...home, guest, inviteUser };
}

describe('an open invitation', () => {
  test('grants nothing', async () => {
    const { homeId, guest, inviteUser } = await createHomeWithGuest();
    await inviteUser(guest);

    expect(await listRoles(homeId, [guest])).toEqual([null]);
    expect((await guest.openLiveSocket(homeId)).subscription.homeId).toBeNull();
  });

  test('alerts a recipient who is not a member of the home', async () => {
    const { guest, inviteUser } = await createHomeWithGuest();
    const socket = await guest.openLiveSocket(null);
    await inviteUser(guest);

    const content = { type: 'invitation', role: 'member', ownerName: 'Alex' };
    expect((await socket.receive('alert')).notice).toMatchObject({
      homeName: 'Rose Cottage',
      content,
    });
    expect(await listNoticeContents(guest)).toMatchObject([content]);
  });

  test("is mailed in the recipient's language, with links for a browser and a phone", async () => {
    const { inviteUser } = await createHomeWithGuest();
    const recipient = await createTestUser(server, { language: 'fr' });
    await inviteUser(recipient);

    const [mail] = await listMailsTo(server, recipient);
    expect(mail.subject).toBe('Alex vous invite à rejoindre « Rose Cottage »');
    expect(mail.text.match(/\S+:\/\/\S+/g)).toEqual([
      'http://127.0.0.1/invitations',
      `${appConfig.expo.scheme}://invitations`,
    ]);
  });

  test('waits for an address that has no account yet, in any letter case', async () => {
    const { inviteUser } = await createHomeWithGuest();
    await inviteUser({ email: ' New@Example.com ' });

    const newUser = await createTestUser(server, { email: 'new@example.com' });
    expect(await listMailsTo(server, newUser)).toHaveLength(1);
    expect(await newUser.call(listReceivedInvitations)).toMatchObject([
      { homeName: 'Rose Cottage', ownerName: 'Alex', role: 'member' },
    ]);
  });

  test('is hidden from an account whose address is unconfirmed', async () => {
    const { inviteUser } = await createHomeWithGuest();
    const user = await createTestUser(server, { emailConfirmed: false });
    const invitation = await inviteUser(user);

    expect(await user.call(listReceivedInvitations)).toEqual([]);
    expect(await listNoticeContents(user)).toEqual([]);
    await expect(user.call(acceptInvitation, invitation)).rejects.toMatchObject({ status: 404 });
  });

  test('cannot be accepted by another user', async () => {
    const { guest, inviteUser } = await createHomeWithGuest();
    const invitation = await inviteUser(guest);

    const uninvitedUser = await createTestUser(server);
    await expect(uninvitedUser.call(acceptInvitation, invitation)).rejects.toMatchObject({
      status: 404,
    });
  });

  test("cannot be cancelled by another home's owner", async () => {
    const { guest, inviteUser } = await createHomeWithGuest();
    const { invitationId } = (await inviteUser(guest)).params;

    const { owner, homeId } = await createTestHome(server);
    const request = owner.call(cancelInvitation, { params: { homeId, invitationId } });
    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('is replaced by a second one to the same address', async () => {
    const { guest, inviteUser } = await createHomeWithGuest();
    await inviteUser(guest);
    await inviteUser(guest, { role: 'installer' });

    expect(await guest.call(listReceivedInvitations)).toMatchObject([{ role: 'installer' }]);
    expect(await listNoticeContents(guest)).toHaveLength(1);
  });

  test('expires after 7 days', async () => {
    const { guest, inviteUser } = await createHomeWithGuest();
    const invitation = await inviteUser(guest);

    await server.clock.jumpTo(toTimestamp(server.clock.nowMs() + 7 * DAY_MS - SECOND_MS));
    expect(await guest.call(listReceivedInvitations)).toHaveLength(1);
    await server.clock.advanceBy(SECOND_MS);
    await expect(guest.call(acceptInvitation, invitation)).rejects.toMatchObject({ status: 404 });
  });
});

describe('answering', () => {
  test.each([
    [{ role: 'member' }, true],
    [{ role: 'member', energyAccess: false }, false],
    [{ role: 'installer' }, false],
    [{ role: 'installer', energyAccess: true }, true],
  ])('accepting %j gives the role, with energy access %s', async (terms, energyAccess) => {
    const { homeId, guest, inviteUser } = await createHomeWithGuest();
    await guest.call(acceptInvitation, await inviteUser(guest, terms));

    expect(await findHomeOf(guest, homeId)).toMatchObject({ role: terms.role, energyAccess });
  });

  test("accepting an invitation to one's own home changes no role", async () => {
    const { homeId, owner, inviteUser } = await createHomeWithGuest();
    const correctedAddress = { email: 'corrected@example.com' };
    const invitation = await inviteUser(correctedAddress);
    await updateUser(server.getDb(), owner.id, correctedAddress);
    await owner.call(acceptInvitation, invitation);

    expect(await listRoles(homeId, [owner])).toEqual(['owner']);
  });

  test('declining ends the invitation and tells the owner', async () => {
    const { owner, params, guest, inviteUser } = await createHomeWithGuest();
    await guest.call(declineInvitation, await inviteUser(guest));

    expect(await owner.call(listPeople, { params })).toMatchObject({
      members: [{ role: 'owner' }],
      invitations: [],
    });
    expect(await listNoticeContents(owner)).toMatchObject([
      { type: 'invitation-answered', personName: 'Sam', isAccepted: false },
    ]);
  });

  test('cancelling withdraws the invitation and its notice', async () => {
    const { owner, guest, inviteUser } = await createHomeWithGuest();
    await owner.call(cancelInvitation, await inviteUser(guest));

    expect(await guest.call(listReceivedInvitations)).toEqual([]);
    expect(await listNoticeContents(guest)).toEqual([]);
  });

  test('of a concurrent acceptance and cancellation, exactly one takes effect', async () => {
    const { homeId, owner, inviteUser } = await createHomeWithGuest();
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const guest = await createTestUser(server);
      const invitation = await inviteUser(guest);

      const outcomes = await raceRequests(round, [
        () => guest.call(acceptInvitation, invitation),
        () => owner.call(cancelInvitation, invitation),
      ]);

      expect([...outcomes, ...(await listRoles(homeId, [guest]))]).toBeOneOf([
        ['ok', 'not-found', 'member'],
        ['not-found', 'ok', null],
      ]);
    }
  });
});

describe('inviting', () => {
  test('an installer revokes the previous one at once', async () => {
    const { homeId, guest, inviteUser } = await createHomeWithGuest();
    const previousInstaller = await addTestMember(server, homeId, 'installer');
    await inviteUser(guest, { role: 'installer' });

    expect(await listRoles(homeId, [previousInstaller, guest])).toEqual([null, null]);
  });

  test('two installers concurrently lets only one of them join', async () => {
    const { homeId, inviteUser } = await createHomeWithGuest();
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const users = [await createTestUser(server), await createTestUser(server)];

      await raceRequests(
        round,
        users.map(
          (user) => async () =>
            user.call(acceptInvitation, await inviteUser(user, { role: 'installer' })),
        ),
      );

      expect((await listRoles(homeId, users)).filter(Boolean)).toEqual(['installer']);
    }
  });

  test('someone who is already in the home is refused', async () => {
    const { owner, inviteUser } = await createHomeWithGuest();
    await expect(inviteUser(owner)).rejects.toMatchObject({
      fields: [{ path: 'email', code: 'already-member' }],
    });
  });

  test('is refused once the home is full', async () => {
    const { guest, inviteUser } = await createHomeWithGuest();
    for (let count = 1; count < MAX_PEOPLE_PER_HOME; count++) {
      await inviteUser({ email: `guest-${count}@example.com` });
    }
    await expect(inviteUser(guest)).rejects.toMatchObject({ code: 'limit-reached' });
  });

  test('is rate-limited', async () => {
    const { guest, inviteUser } = await createHomeWithGuest();
    for (let count = 0; count < OFFER_RATE_LIMIT.maxAttempts; count++) await inviteUser(guest);
    await expect(inviteUser(guest)).rejects.toMatchObject({ code: 'rate-limited' });
  });
});
