import { listHomes } from '@home-energy/core/api/homes';
import { listNotices } from '@home-energy/core/api/notices';
import { createTestHome } from './test-home.ts';
import type { TestServer } from './test-server.ts';
import { addTestMember, type TestUser } from './test-user.ts';

/** How often a test of concurrent requests repeats them, so that either can come first. */
export const RACE_ROUND_COUNT = 8;

/** A home with an owner, a member and an installer. Its hub has not connected. */
export async function createHousehold(server: TestServer) {
  const home = await createTestHome(server, { name: 'Rose Cottage' });
  const member = await addTestMember(server, home.homeId, 'member', { displayName: 'Sam' });
  const installer = await addTestMember(server, home.homeId, 'installer', { displayName: 'Nadia' });
  return { ...home, member, installer, confirmation: { homeName: 'Rose Cottage' } };
}

export async function findHomeOf(user: TestUser, homeId: string) {
  return (await user.call(listHomes)).find(({ id }) => id === homeId);
}

/** Null for a user who does not belong to the home. */
export function listRoles(homeId: string, users: TestUser[]) {
  return Promise.all(users.map(async (user) => (await findHomeOf(user, homeId))?.role ?? null));
}

export async function listNoticeContents(user: TestUser) {
  return (await user.call(listNotices)).map(({ content }) => content);
}

/** Waits until the queued mail is sent. */
export async function listMailsTo(server: TestServer, { email }: { email: string }) {
  await server.waitUntilIdle();
  return server.mailbox.mails.filter(({ to }) => to === email);
}

/** Sends the requests together, last first in odd rounds. Each outcome is `ok` or an error code. */
export async function raceRequests(round: number, requests: (() => Promise<unknown>)[]) {
  const reorder = (items) => (round % 2 === 1 ? items.toReversed() : items);
  const results = await Promise.allSettled(reorder(requests).map((sendRequest) => sendRequest()));
  return reorder(results).map(({ status, reason }) =>
    status === 'fulfilled' ? 'ok' : reason.code,
  );
}
