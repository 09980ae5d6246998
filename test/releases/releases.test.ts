import { randomBytes } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { signIn } from '@home-energy/core/api/accounts';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createOfflineCache } from '../../apps/mobile/src/data/offline-cache.ts';
import { toReadRequest } from '../../apps/mobile/src/data/read-request.ts';
import { createSqlCacheStore } from '../../apps/mobile/src/platform/sql-cache-store.ts';
import { createApiClient } from '../../dev/api-client.ts';
import { dropDatabase, ensureDatabase } from '../../dev/postgres.ts';
import { createTemporaryDirectory } from '../support/temporary-files.ts';
import { openSqliteDatabase } from '../support/sqlite-database.ts';
import { createTestClock } from '../support/test-clock.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';
import { TEST_PASSWORD } from '../support/test-user.ts';
import { readGatewayState } from './gateway-state.ts';
import { readHubState } from './read-hub-state.ts';
import { listSavedReleases } from './saved-releases.ts';

const newServer = await startTestServer();
afterAll(newServer.stop);

/** By release and path, how a response has changed on purpose since. */
const RESPONSE_UPDATES = {
  '0.1.0': {
    // The standing charge also counts the days without readings.
    '/homes/:homeId/energy': (report) => ({ ...report, bill: { ...report.bill, dayCount: 12 } }),
  },
};

function findEndpoint(path: string) {
  return newServer
    .getApp()
    .endpoints.find((endpoint) => endpoint.method === 'GET' && endpoint.path === path);
}

async function describeSchema(server: TestServer) {
  const { rows } = await sql`
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS line
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    ORDER BY line`.execute(server.getDb());
  return rows;
}

describe.each(listSavedReleases())(
  'what release $version stored',
  ({ version, getPath, expected }) => {
    async function startServerOnSavedDatabase() {
      const name = `home_energy_test_${randomBytes(6).toString('hex')}`;
      const databaseUrl = await ensureDatabase(name);
      onTestFinished(() => dropDatabase(name));
      const pool = new pg.Pool({ connectionString: databaseUrl });
      await pool.query(readFileSync(getPath('database.sql'), 'utf8')).finally(() => pool.end());

      const server = await startTestServer({
        clock: createTestClock(expected.savedAt),
        settings: { databaseUrl },
      });
      onTestFinished(server.stop);
      return server;
    }

    test('the database migrates to the schema of a new one', async () => {
      const server = await startServerOnSavedDatabase();
      expect(await describeSchema(server)).toEqual(await describeSchema(newServer));
    });

    test('the database gives its owner the same answers', async () => {
      const server = await startServerOnSavedDatabase();
      const { accessToken } = await server.call(signIn, {
        body: { email: expected.email, password: TEST_PASSWORD },
      });
      const call = createApiClient(server.url, () => accessToken);

      for (const { path, input, data } of expected.responses) {
        const expectedData = RESPONSE_UPDATES[version]?.[path]?.(data) ?? data;
        expect(await call(findEndpoint(path), input), path).toMatchObject(expectedData);
      }
    });

    test("the phone cache holds every response, valid under today's schemas", async () => {
      const sqlite = await openSqliteDatabase(readFileSync(getPath('phone-cache.sqlite')));
      const cache = createOfflineCache(createSqlCacheStore(sqlite), console.error);

      for (const { path, input, data } of expected.responses) {
        const endpoint = findEndpoint(path);
        const snapshot = await cache.read(expected.userId, toReadRequest(endpoint, input));
        expect(endpoint.response.parse(snapshot?.data), path).toMatchObject(data);
      }
    });

    test('the hub state holds its meters, measurements, requests and plan', () => {
      const stateDirectory = createTemporaryDirectory();
      cpSync(getPath('hub'), stateDirectory, { recursive: true });
      expect(readHubState(stateDirectory, expected.requestId)).toMatchObject(expected.hubState);
    });

    test('the hub state holds what each driver stored', () => {
      const stateDirectory = createTemporaryDirectory();
      cpSync(getPath('hub'), stateDirectory, { recursive: true });
      expect(readGatewayState(stateDirectory)).toMatchObject({
        nextRemoteAddress: 4967,
        netCounters: { inCounterWh: 100, outCounterWh: 0 },
        cover: { position: 100, travelTimes: { openSeconds: 25, closeSeconds: 20 } },
      });
    });
  },
);
