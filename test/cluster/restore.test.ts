import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sendCommand } from '@home-energy/core/api/commands';
import { createDatabase } from '@home-energy/server/db/database';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { connectAckingHub } from '../../bench/support/acking-hub.ts';
import { dropDatabase, ensureDatabase } from '../../dev/postgres.ts';
import { createPopulatedHome } from '../support/populated-home.ts';
import { startTestServer } from '../support/test-server.ts';
import { createCluster } from './support/cluster.ts';

const runProgram = promisify(execFile);

async function createEmptyDatabase(): Promise<string> {
  const name = `home_energy_test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => dropDatabase(name));
  return ensureDatabase(name);
}

/** Runs the commands of docs/deployment.md, and returns the URL of the copy. */
async function backUpAndRestore(sourceUrl: string): Promise<string> {
  const dumpPath = join(tmpdir(), `home-energy-${randomUUID()}.dump`);
  onTestFinished(() => rmSync(dumpPath, { force: true }));
  const copyUrl = await createEmptyDatabase();
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
  await runProgram('pg_restore', ['--no-owner', '--single-transaction', '-d', copyUrl, dumpPath]);
  return copyUrl;
}

async function readAllRows(databaseUrl: string) {
  const db = createDatabase({ databaseUrl, maxConnections: 1 }, pino());
  const rowsByTable = {};
  for (const { name } of await db.introspection.getTables({ withInternalKyselyTables: true })) {
    const query = sql`SELECT entry::text FROM ${sql.table(name)} AS entry ORDER BY 1`;
    rowsByTable[name] = (await query.execute(db)).rows;
  }
  await db.destroy();
  return rowsByTable;
}

test('a restored backup holds every row', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await createPopulatedHome(server);
  const { databaseUrl } = server.getApp().runtime.settings;

  const restoredRows = await readAllRows(await backUpAndRestore(databaseUrl));

  expect(restoredRows.homes).toHaveLength(1);
  expect(restoredRows).toEqual(await readAllRows(databaseUrl));
});

test('a session and a hub work on the restored backup of a running server', async () => {
  const cluster = await createCluster();
  const originalServer = await cluster.startServer();
  const home = await cluster.createHome(originalServer);
  await connectAckingHub({ ...home.hubLogin, serverUrl: originalServer.url });
  const [{ id: deviceId }] = await home.waitForDevices(originalServer);

  const DATABASE_URL = await backUpAndRestore(cluster.databaseUrl);
  await originalServer.stop('SIGKILL');
  const server = await cluster.startServer({ DATABASE_URL });
  await connectAckingHub({ ...home.hubLogin, serverUrl: server.url });
  const live = await home.openLiveSocket(server);
  const body = { deviceId, command: 'on', requestId: randomUUID() };
  await home.call(server, sendCommand, { body });

  expect((await live.receive('command')).outcome.status).toBe('acked');
});

test('processes that start together on an empty database all become ready', async () => {
  const cluster = await createCluster();
  const DATABASE_URL = await createEmptyDatabase();

  const servers = await Promise.all([1, 2, 3].map(() => cluster.startServer({ DATABASE_URL })));

  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/readyz`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});
