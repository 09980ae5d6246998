import { randomUUID } from 'node:crypto';
import { LIVE_SOCKET_PATH, type LiveMessage, type LiveRequest } from '@home-energy/core/api/live';
import { DEFAULT_ENERGY_ACCESS, type Role } from '@home-energy/core/rules/permissions';
import { toTimestamp } from '@home-energy/core/rules/time';
import { hashPassword } from '@home-energy/server/features/accounts/passwords';
import type { UserRow } from '@home-energy/server/features/accounts/tables';
import { insertUser } from '@home-energy/server/features/accounts/users';
import { createApiClient } from '../../dev/api-client.ts';
import type { TestInstance } from './test-server.ts';
import { openTestSocket } from './test-socket.ts';

export const TEST_PASSWORD = 'correct horse battery';

let passwordHash: Promise<string> | undefined;

/** A signed-in user with a confirmed address, whose token stays valid however far the clock goes. */
export async function createTestUser(server: TestInstance, profile: Partial<UserRow> = {}) {
  const { sessions, accessTokens } = server.getApp().features.accounts;
  const row = await insertUser(server.getDb(), {
    email: `${randomUUID()}@example.com`,
    emailConfirmed: true,
    passwordHash: await (passwordHash ??= hashPassword(TEST_PASSWORD)),
    displayName: 'Alex',
    language: 'en',
    createdAt: toTimestamp(server.clock.nowMs()),
    ...profile,
  });
  const session = await sessions.startSession(server.getDb(), row);
  const caller = (await accessTokens.verifyToken(session.accessToken))!;
  const getAccessToken = () => accessTokens.issueToken(caller);

  /** Opens the app's websocket and waits for its subscription. */
  async function openLiveSocket(homeId: string | null, serverUrl = server.url) {
    const live = await openTestSocket<LiveMessage, LiveRequest>(serverUrl + LIVE_SOCKET_PATH);
    live.send({ type: 'subscribe', accessToken: await getAccessToken(), homeId });
    return {
      ...live,
      subscription: await live.receive('subscribed'),
      /** Resolves once everything that the server has sent so far has arrived. */
      async flush() {
        live.send({ type: 'ping' });
        await live.receive('pong');
      },
    };
  }

  const call = createApiClient(server.url, getAccessToken);
  return { ...session.user, getAccessToken, call, openLiveSocket };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** A new user who is already an active member of the home. */
export async function addTestMember(
  server: TestInstance,
  homeId: string,
  role: Role,
  {
    energyAccess = DEFAULT_ENERGY_ACCESS[role],
    ...profile
  }: Partial<UserRow> & { energyAccess?: boolean } = {},
) {
  const user = await createTestUser(server, profile);
  const { id: userId, createdAt } = user;
  await server
    .getDb()
    .insertInto('memberships')
    .values({ homeId, userId, role, energyAccess, state: 'active', createdAt })
    .execute();
  return user;
}
