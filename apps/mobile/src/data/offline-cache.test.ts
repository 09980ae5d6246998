import { listCommands } from '@home-energy/core/api/commands';
import { listDevices } from '@home-energy/core/api/devices';
import { listHomes } from '@home-energy/core/api/homes';
import { beforeEach, expect, test, vi } from 'vitest';
import { openSqliteDatabase } from '../../../../test/support/sqlite-database.ts';
import { createSqlCacheStore, type SqlDatabase } from '../platform/sql-cache-store.ts';
import {
  createOfflineCache,
  MAX_ENTRIES_PER_ROUTE,
  MAX_ENTRY_LENGTH,
  type OfflineCache,
} from './offline-cache.ts';
import { toReadRequest, type ReadRequest } from './read-request.ts';

const flat = { id: 'flat', role: 'member', energyAccess: true, resetCount: 0 };
const cabin = { ...flat, id: 'cabin' };
const homesRequest = toReadRequest(listHomes);
const flatRequest = toReadRequest(listDevices, { params: { homeId: flat.id } });
const cabinRequest = toReadRequest(listDevices, { params: { homeId: cabin.id } });
const onError = vi.fn();

let database: SqlDatabase;
let cache: OfflineCache;

const writeData = (request: ReadRequest, data: unknown, savedAtMs = 0) =>
  cache.beginWrite('alex', request)({ data, savedAtMs });
const readData = async (request: ReadRequest) => (await cache.read('alex', request))?.data;

beforeEach(async () => {
  onError.mockClear();
  database = await openSqliteDatabase();
  cache = createOfflineCache(createSqlCacheStore(database), onError);
  await writeData(homesRequest, [flat, cabin]);
  await writeData(flatRequest, ['Lamp']);
  await writeData(cabinRequest, ['Heater']);
});

test('another user reads nothing', async () => {
  expect(await cache.read('sam', flatRequest)).toBeUndefined();
});

test.each([
  ['a removal', []],
  ['a reset', [{ ...flat, resetCount: 1 }]],
  ['lost energy access', [{ ...flat, energyAccess: false }]],
  ['a change of role', [{ ...flat, role: 'installer' }]],
])('%s wipes that home alone', async (_description, changedHomes) => {
  await writeData(homesRequest, [...changedHomes, cabin]);
  expect(await readData(flatRequest)).toBeUndefined();
  expect(await readData(cabinRequest)).toEqual(['Heater']);
});

test('renaming a home wipes nothing', async () => {
  await writeData(homesRequest, [{ ...flat, name: 'Loft' }, cabin]);
  expect(await readData(flatRequest)).toEqual(['Lamp']);
});

test('a response requested before a wipe is not stored after it', async () => {
  const saveSnapshot = cache.beginWrite('alex', flatRequest);
  void cache.wipe();
  await saveSnapshot({ data: ['Lamp'], savedAtMs: 1 });
  expect(await readData(flatRequest)).toBeUndefined();
});

test('a full route evicts only its own oldest response', async () => {
  const requests = Array.from({ length: MAX_ENTRIES_PER_ROUTE + 1 }, (_, limit) =>
    toReadRequest(listCommands, { params: { homeId: flat.id }, query: { limit } }),
  );
  for (const [index, request] of requests.entries()) await writeData(request, [], index + 1);

  expect(await readData(requests[0])).toBeUndefined();
  expect(await readData(requests[1])).toEqual([]);
  expect(await readData(flatRequest)).toEqual(['Lamp']);
});

test('an oversized response is not stored', async () => {
  await writeData(flatRequest, ['x'.repeat(MAX_ENTRY_LENGTH)]);
  expect(await readData(flatRequest)).toEqual(['Lamp']);
});

test('a storage failure is reported and counts as a miss', async () => {
  await database.execute('DROP TABLE responses_v1');
  expect(await readData(flatRequest)).toBeUndefined();
  expect(onError).toHaveBeenCalledOnce();
});
