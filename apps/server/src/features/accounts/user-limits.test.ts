import { claimHome, listHomes } from '@home-energy/core/api/homes';
import { SECOND_MS } from '@home-energy/core/durations';
import { afterAll, expect, test } from 'vitest';
import { registerTestHub } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../../test/support/test-user.ts';
import { MAX_HOMES_PER_USER } from '../homes/queries.ts';
import { MAX_SESSIONS_PER_USER } from './sessions.ts';

const server = await startTestServer();
afterAll(server.stop);

async function startSessions(user, sessionCount: number) {
  await server.clock.advanceBy(SECOND_MS);
  const { sessions } = server.getApp().features.accounts;
  for (let index = 0; index < sessionCount; index++) {
    await sessions.startSession(server.getDb(), user);
  }
}

/** Writes the rows directly, since claims are rate-limited. */
async function insertHomes(db, { id: userId, createdAt }, homeCount: number) {
  const hubs = await Promise.all(Array.from({ length: homeCount }, () => registerTestHub(server)));
  const home = { name: 'Home', timezone: 'UTC', createdAt };
  const homes = await db
    .insertInto('homes')
    .values(hubs.map(({ serial }) => ({ ...home, hubSerial: serial })))
    .returning('id')
    .execute();
  const membership = { userId, role: 'owner', state: 'active', energyAccess: true, createdAt };
  await db
    .insertInto('memberships')
    .values(homes.map(({ id }) => ({ ...membership, homeId: id })))
    .execute();
}

test('one session too many ends the oldest', async () => {
  const user = await createTestUser(server);
  await startSessions(user, MAX_SESSIONS_PER_USER - 1);
  expect(await user.call(listHomes)).toEqual([]);

  await startSessions(user, 1);

  await expect(user.call(listHomes)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses one home too many', async () => {
  const user = await createTestUser(server);
  await server
    .getDb()
    .transaction()
    .execute((transaction) => insertHomes(transaction, user, MAX_HOMES_PER_USER));
  const { serial: hubSerial, claimCode } = await registerTestHub(server);

  const claim = user.call(claimHome, {
    body: { hubSerial, claimCode, name: 'Home', timezone: 'UTC' },
  });

  await expect(claim).rejects.toMatchObject({ code: 'limit-reached' });
});
