import { request } from 'node:http';
import { buildPath } from '@home-energy/core/api/endpoint';
import { listHomes } from '@home-energy/core/api/homes';
import { previewImport } from '@home-energy/core/api/imports';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestHome } from '../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';
import { MAX_UPLOADS_PER_USER } from './request-limits.ts';

const maxRequestsPerMinute = 10;
const PROXY_ADDRESS = '192.0.2.1';
const server = await startTestServer({
  settings: { maxRequestsPerMinute, trustedProxies: [PROXY_ADDRESS] },
});
afterAll(server.stop);

/** Injects one request more than the limit, and returns the status of the last. */
async function exceedLimit(getOrigin: (index: number) => { peer: string; forwardedFor?: string }) {
  let response;
  for (let index = 0; index <= maxRequestsPerMinute; index++) {
    const { peer: remoteAddress, forwardedFor = '' } = getOrigin(index);
    const headers = { 'x-forwarded-for': forwardedFor };
    response = await server.getApp().http.inject({ url: '/healthz', remoteAddress, headers });
  }
  return response.statusCode;
}

test.each([
  ['one address', () => ({ peer: '198.51.100.1' })],
  ['one IPv6 network', (index) => ({ peer: `2001:db8::${index}` })],
  ['one client of the proxy', () => ({ peer: PROXY_ADDRESS, forwardedFor: '198.51.100.2' })],
  [
    'an untrusted peer that varies X-Forwarded-For',
    (index) => ({ peer: '198.51.100.3', forwardedFor: `203.0.113.${index}` }),
  ],
])('limits the anonymous requests of %s', async (_title, getOrigin) => {
  expect(await exceedLimit(getOrigin)).toBe(429);
});

test("counts the trusted proxy's clients separately", async () => {
  const getOrigin = (index) => ({ peer: PROXY_ADDRESS, forwardedFor: `203.0.113.${index}` });

  expect(await exceedLimit(getOrigin)).toBe(200);
});

test('limits one user without affecting another at the same address', async () => {
  const [busyUser, otherUser] = [await createTestUser(server), await createTestUser(server)];
  for (let index = 0; index < maxRequestsPerMinute; index++) await busyUser.call(listHomes);

  await expect(busyUser.call(listHomes)).rejects.toMatchObject({ code: 'rate-limited' });
  expect(await otherUser.call(listHomes)).toEqual([]);
});

test("refuses a user's excess upload before its body arrives", async () => {
  const { owner, params } = await createTestHome(server);
  const headers = {
    authorization: `Bearer ${await owner.getAccessToken()}`,
    'content-type': 'application/octet-stream',
  };

  const firstResponse = await new Promise((resolve, reject) => {
    for (let index = 0; index <= MAX_UPLOADS_PER_USER; index++) {
      const url = server.url + buildPath(previewImport, params);
      const upload = request(url, { method: 'POST', headers }, resolve).on('error', reject);
      upload.flushHeaders();
      onTestFinished(() => void upload.destroy());
    }
  });

  expect(firstResponse.statusCode).toBe(429);
});
