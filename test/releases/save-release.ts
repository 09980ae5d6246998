// Saves a database, a phone cache and a hub state as this release writes them.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { saveFlexibleLoad } from '@home-energy/core/api/planner';
import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { createOfflineCache } from '../../apps/mobile/src/data/offline-cache.ts';
import { toReadRequest } from '../../apps/mobile/src/data/read-request.ts';
import { createSqlCacheStore } from '../../apps/mobile/src/platform/sql-cache-store.ts';
import { buildDefinition } from '../support/load-fixtures.ts';
import { publishTestArticle } from '../support/news.ts';
import { createPopulatedHome } from '../support/populated-home.ts';
import { openSqliteDatabase } from '../support/sqlite-database.ts';
import { startTestServer } from '../support/test-server.ts';
import { startTestSystem } from '../support/test-system.ts';
import { writeGatewayState } from './gateway-state.ts';
import { readHubState } from './read-hub-state.ts';
import { RELEASES_DIRECTORY } from './saved-releases.ts';

const ACCOUNT_PATHS = ['/account', '/homes', '/notices', '/news'];
const HOME_RESOURCES = [
  'activity',
  'automations',
  'calendar',
  'compared-tariffs',
  'devices',
  'diagnoses',
  'energy',
  'imports',
  'people',
  'rooms',
  'scenarios',
  'tariffs',
  'transfer',
];
const SAVED_PATHS = [...ACCOUNT_PATHS, ...HOME_RESOURCES.map((name) => `/homes/:homeId/${name}`)];

function dumpDatabase(databaseUrl: string): string {
  const options = ['--inserts', '--no-owner', '--no-privileges', databaseUrl];
  // Without psql's own commands and the comments, any client can run the dump.
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(
    /^(\\(un)?restrict .*|--( .*)?)\n+/gm,
    '',
  );
}

async function saveDatabaseAndCache(directory: string) {
  const server = await startTestServer();
  const { owner, params } = await createPopulatedHome(server);
  await publishTestArticle(server, '# Winter\n\nClose the shutters at night.');
  const sqlite = await openSqliteDatabase();
  const cache = createOfflineCache(createSqlCacheStore(sqlite), console.error);

  const responses = [];
  for (const endpoint of server.getApp().endpoints) {
    const { method, path } = endpoint;
    if (method !== 'GET' || !SAVED_PATHS.includes(path)) continue;
    const query = path.endsWith('/energy') ? { unit: 'month', date: '2027-01-01' } : undefined;
    const input = { params: path.includes(':homeId') ? params : undefined, query };
    const data = await owner.call(endpoint, input);
    await cache.beginWrite(
      owner.id,
      toReadRequest(endpoint, input),
    )({ data, savedAtMs: server.clock.nowMs() });
    responses.push({ path, input, data });
  }

  writeFileSync(join(directory, 'phone-cache.sqlite'), sqlite.exportFile());
  writeFileSync(
    join(directory, 'database.sql'),
    dumpDatabase(server.getApp().runtime.settings.databaseUrl),
  );
  await server.stop();
  return {
    savedAt: toTimestamp(server.clock.nowMs()),
    userId: owner.id,
    email: owner.email,
    responses,
  };
}

/** The hub was cut off overnight, so it holds a plan and unconfirmed measurements and switchings. */
async function saveHubState(directory: string) {
  const system = await startTestSystem({
    startAt: '2027-01-12T03:00:00Z',
    devices: [
      { name: 'Heater', model: 'water-heater' },
      { name: 'Lamp', model: 'dimmer' },
    ],
  });
  const params = { ...system.params, deviceId: system.deviceIds.Heater };
  await system.owner.call(saveFlexibleLoad, { params, body: buildDefinition() });
  const requestId = await system.sendCommand('Lamp', { command: 'on' });
  await system.clock.advanceBy(MINUTE_MS);
  system.hub.cutLink();
  await system.clock.advanceBy(3 * HOUR_MS);
  await system.hub.stop();

  const stateDirectory = join(directory, 'hub');
  cpSync(system.hub.stateDirectory, stateDirectory, { recursive: true });
  await system.stop();
  await writeGatewayState(stateDirectory);
  return { requestId, hubState: readHubState(stateDirectory, requestId) };
}

const [version] = process.argv.slice(2);
if (!version) throw new Error('Usage: npx tsx test/releases/save-release.ts VERSION');
const directory = join(RELEASES_DIRECTORY, version);
// Fails if the directory exists: a saved release is never rewritten.
mkdirSync(directory);
const expected = { ...(await saveDatabaseAndCache(directory)), ...(await saveHubState(directory)) };
writeFileSync(join(directory, 'expected.json'), JSON.stringify(expected));
