import { once } from 'node:events';
import { get } from 'node:https';
import { generate } from 'selfsigned';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/test-server.ts';

const publicUrl = 'https://home.example.org';
const PROXY_ADDRESS = '192.0.2.1';
const CLIENT_ADDRESS = '198.51.100.7';
const HTTPS_HEADERS = { 'x-forwarded-for': CLIENT_ADDRESS, 'x-forwarded-proto': 'https' };

const server = await startTestServer({ settings: { publicUrl, trustedProxies: [PROXY_ADDRESS] } });
afterAll(server.stop);

/** Injected, so that the peer's address is simulated and no network is used. */
function injectRequest(remoteAddress: string, headers = {}, url = '/api/openapi.json') {
  return server.getApp().http.inject({ url, remoteAddress, headers });
}

test.each([
  ['HTTPS through the trusted proxy', 200, PROXY_ADDRESS, HTTPS_HEADERS],
  ['clear text from loopback', 200, '::ffff:127.0.0.1', {}],
  ['clear text from the network', 403, CLIENT_ADDRESS, {}],
  ['clear text through the trusted proxy', 403, PROXY_ADDRESS, { 'x-forwarded-proto': 'http' }],
  ['forwarding headers from another peer', 403, CLIENT_ADDRESS, HTTPS_HEADERS],
  ['an unlisted proxy on loopback', 403, '127.0.0.1', HTTPS_HEADERS],
])('answers %s with %i', async (_title, expectedStatus, remoteAddress, headers) => {
  expect((await injectRequest(remoteAddress, headers)).statusCode).toBe(expectedStatus);
});

test("answers a load balancer's probe in clear text", async () => {
  expect((await injectRequest(CLIENT_ADDRESS, {}, '/readyz')).statusCode).toBe(200);
});

test('serves HTTPS with its own certificate, and tells browsers to keep to it', async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const tlsServer = await startTestServer({ settings: { publicUrl, certificate: { cert, key } } });
  onTestFinished(tlsServer.stop);

  const [response] = await once(get(`${tlsServer.url}/healthz`, { ca: cert }), 'response');

  expect(response.resume().headers['strict-transport-security']).toBe('max-age=31536000');
});
