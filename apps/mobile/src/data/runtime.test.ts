import { getProfile, signIn, signOut } from '@home-energy/core/api/accounts';
import { DAY_MS, MINUTE_MS } from '@home-energy/core/durations';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { openSqliteDatabase } from '../../../../test/support/sqlite-database.ts';
import { startTestServer, type TestServer } from '../../../../test/support/test-server.ts';
import {
  createTestUser,
  TEST_PASSWORD,
  type TestUser,
} from '../../../../test/support/test-user.ts';
import type { Services } from '../platform/services.ts';
import { createSqlCacheStore } from '../platform/sql-cache-store.ts';
import { preferencesChanged } from './preferences-slice.ts';
import { queryApi } from './query-api.ts';
import { toReadRequest } from './read-request.ts';
import { createRuntime, restoreState, type Runtime } from './runtime.ts';

// These cover a phone's session, whose refresh token is in the body. Browser tests cover cookies.

const profileRequest = toReadRequest(getProfile);

let server: TestServer;
let user: TestUser;
let services: Services;
let runtime: Runtime;

async function launchApp(phoneTimeMs = server.clock.nowMs()) {
  vi.setSystemTime(phoneTimeMs);
  runtime = createRuntime(services);
  await restoreState(runtime);
  vi.useRealTimers();
}

const fetchProfile = () => runtime.apiClient.callEndpoint(getProfile, {});
const getSignedInUser = () => runtime.store.getState().session.user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  const keychain = new Map<string, string>();
  services = {
    defaultServerUrl: server.url,
    cacheStore: createSqlCacheStore(await openSqliteDatabase()),
    secureStore: {
      get: async (key) => keychain.get(key) ?? null,
      set: vi.fn(async (key, value) => void keychain.set(key, value)),
      delete: async (key) => void keychain.delete(key),
    },
  };
  user = await createTestUser(server);
  await launchApp();
  const body = { email: user.email, password: TEST_PASSWORD };
  await runtime.session.start(await runtime.apiClient.callEndpoint(signIn, { body }));
  await runtime.store.dispatch(queryApi.endpoints.server.initiate(profileRequest));
});

test('each launch continues the session with the rotated refresh token', async () => {
  for (let launchCount = 0; launchCount < 3; launchCount++) {
    await launchApp();
    expect(await fetchProfile()).toMatchObject({ id: user.id });
  }
});

test('the next launch uses the chosen server', async () => {
  const serverUrl = server.url.replace('127.0.0.1', 'localhost');
  runtime.store.dispatch(preferencesChanged({ serverUrl }));

  await launchApp();

  expect(runtime.getServerUrl()).toBe(serverUrl);
});

test('concurrent requests with an expired access token share one refresh', async () => {
  await server.clock.advanceBy(16 * MINUTE_MS);
  services.secureStore.set.mockClear();

  const profiles = await Promise.all([fetchProfile(), fetchProfile(), fetchProfile()]);

  expect(profiles.map(({ id }) => id)).toEqual([user.id, user.id, user.id]);
  expect(services.secureStore.set).toHaveBeenCalledOnce();
});

test('a launch without the server keeps the session and its cache', async () => {
  await server.restart(async () => {
    await launchApp();
    await expect(fetchProfile()).rejects.toMatchObject({ failure: { code: 'unreachable' } });
  });

  expect(getSignedInUser()).toMatchObject({ id: user.id });
  expect(await runtime.offlineCache.read(user.id, profileRequest)).toMatchObject({
    data: { id: user.id },
  });
});

test('a launch after the refresh token has expired signs out and wipes the cache', async () => {
  await launchApp(server.clock.nowMs() + 91 * DAY_MS);

  expect(getSignedInUser()).toBeNull();
  expect(await runtime.offlineCache.read(user.id, profileRequest)).toBeUndefined();
});

test('a session that was ended elsewhere signs out and wipes the cache', async () => {
  await user.call(signOut, { body: { everywhere: true } });

  await expect(fetchProfile()).rejects.toMatchObject({ failure: { code: 'unauthenticated' } });
  expect(getSignedInUser()).toBeNull();
  expect(await runtime.offlineCache.read(user.id, profileRequest)).toBeUndefined();
});
