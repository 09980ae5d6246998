import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { registerTestHub } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineOnlineUpdate } from './queries.ts';

const server = await startTestServer();
afterAll(server.stop);

const { runtime } = server.getApp();
const updateToOnline = defineOnlineUpdate(runtime);

function markOnline(hub: { serial: string }) {
  const { instanceId } = runtime.instanceLock;
  return updateToOnline(runtime.db, { ...hub, instanceId, startedAt: '2027-01-12T11:00:00Z' });
}

const registerTwoHubs = () => Promise.all([registerTestHub(server), registerTestHub(server)]);

test('each hub of a batch gets its own row, even if its input is an earlier row', async () => {
  const [first, second] = await registerTwoHubs();
  const earlierRows = [await markOnline(first), await markOnline(second)];

  const rows = await Promise.all(earlierRows.map(markOnline));

  expect(rows).toMatchObject([{ serial: first.serial }, { serial: second.serial }]);
});

test('two connections of one hub in a batch get different numbers', async () => {
  const hub = await registerTestHub(server);

  const rows = await Promise.all([markOnline(hub), markOnline(hub)]);

  expect(rows.map((row) => row.connectionNumber).sort()).toEqual([1, 2]);
});

test('a locked hub waits for its transaction, without holding up its batch', async () => {
  const [lockedHub, otherHub] = await registerTwoHubs();
  let lockedUpdate;

  await runTransaction(runtime.db, async (transaction) => {
    await sql`UPDATE hubs SET epoch = 7 WHERE serial = ${lockedHub.serial}`.execute(transaction);
    lockedUpdate = markOnline(lockedHub);
    await markOnline(otherHub);
  });

  expect(await lockedUpdate).toMatchObject({ epoch: 7, connectionNumber: 1 });
});
