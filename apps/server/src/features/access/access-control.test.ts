import { randomUUID } from 'node:crypto';
import { sendCommand } from '@home-energy/core/api/commands';
import type { Endpoint } from '@home-energy/core/api/endpoint';
import { createRoom } from '@home-energy/core/api/rooms';
import { hasPermission } from '@home-energy/core/rules/permissions';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { addTestMember, createTestUser } from '../../../../../test/support/test-user.ts';
import { createHttpServer } from '../../http/http-server.ts';

const server = await startTestServer();
afterAll(server.stop);

const { endpoints } = server.getApp();
const describeEndpoint = ({ method, path }: Endpoint) => `${method} ${path}`;

const MEMBERSHIPS = [
  { role: 'owner', energyAccess: true },
  { role: 'member', energyAccess: true },
  { role: 'member', energyAccess: false },
  { role: 'installer', energyAccess: true },
  { role: 'installer', energyAccess: false },
] as const;

/** Calls an endpoint with made-up input, and tells how far the request got. */
async function probeAccess(call: typeof server.call, endpoint: Endpoint, homeId: string) {
  const paramNames = endpoint.path.match(/(?<=:)\w+/g) ?? [];
  const params = { ...Object.fromEntries(paramNames.map((name) => [name, randomUUID()])), homeId };
  // This endpoint checks access in its own statement, which only a valid body reaches.
  const body =
    endpoint === sendCommand
      ? { command: 'on', deviceId: randomUUID(), requestId: randomUUID() }
      : undefined;
  try {
    await call(endpoint, { params, body } as never);
  } catch (error) {
    if (error.code === 'unauthenticated' || error.code === 'forbidden') return error.code;
    if (error.message.includes('homeId was not found')) return 'home-not-found';
    expect(error.status).toBeLessThan(500);
  }
  return 'allowed';
}

describe.each(endpoints.filter(({ access }) => access !== 'public'))(
  '$method $path',
  (endpoint) => {
    const { access } = endpoint;

    test('refuses a caller who is not signed in', async () => {
      expect(await probeAccess(server.call, endpoint, randomUUID())).toBe('unauthenticated');
    });

    if (access === 'public' || access === 'signed-in') return;

    test('hides the home from a non-member', async () => {
      const [{ homeId }, nonMember] = await Promise.all([
        createTestHome(server),
        createTestUser(server),
      ]);
      expect(await probeAccess(nonMember.call, endpoint, homeId)).toBe('home-not-found');
    });

    test.each(MEMBERSHIPS)('follows the permission table for %j', async (membership) => {
      const { role, energyAccess } = membership;
      const { homeId, owner } = await createTestHome(server);
      const user =
        role === 'owner' ? owner : await addTestMember(server, homeId, role, { energyAccess });
      const expected = hasPermission(membership, access) ? 'allowed' : 'forbidden';
      expect(await probeAccess(user.call, endpoint, homeId)).toBe(expected);
    });
  },
);

test('only sign-in endpoints are public', () => {
  const publicPaths = endpoints.filter(({ access }) => access === 'public').map(({ path }) => path);
  expect(publicPaths.filter((path) => !path.startsWith('/auth/'))).toEqual([]);
});

test('every endpoint under a home names a permission', () => {
  const unguardedEndpoints = endpoints.filter(
    ({ path, access }) => path.includes(':homeId') && ['public', 'signed-in'].includes(access),
  );
  expect(unguardedEndpoints.map(describeEndpoint)).toEqual([]);
});

test('a route that declares no access cannot be registered', async () => {
  const http = await createHttpServer(server.getApp().runtime);
  expect(() => http.get('/api/forgotten', () => 'secret')).toThrow('declares no config.access');
});

test('writes are refused while a home is being reset', async () => {
  const { homeId, params, owner } = await createTestHome(server);
  await server
    .getDb()
    .updateTable('homes')
    .set('status', 'resetting')
    .where('id', '=', homeId)
    .execute();

  await expect(owner.call(createRoom, { params, body: { name: 'Hall' } })).rejects.toMatchObject({
    code: 'home-resetting',
  });
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  for (const { method, path, summary } of endpoints) {
    const operations = paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`];
    expect(operations[method.toLowerCase()].summary).toBe(summary);
  }
});
