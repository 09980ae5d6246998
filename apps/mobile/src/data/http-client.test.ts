import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttpClient } from './http-client.ts';

async function connectClient(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const onReachabilityChange = vi.fn();
  const getServerUrl = () => `http://127.0.0.1:${server.address().port}`;
  return {
    onReachabilityChange,
    sendRequest: createHttpClient({ getServerUrl, onReachabilityChange }),
  };
}

test.each<[string, RequestListener]>([
  ['no reply', () => undefined],
  ['a body that stalls', (_request, response) => response.write('[')],
  ["a proxy's error page", (_request, response) => response.writeHead(502).end('Bad Gateway')],
  ["a captive portal's page", (_request, response) => response.end('<html></html>')],
])('%s counts as unreachable', async (_description, handleRequest) => {
  const { sendRequest, onReachabilityChange } = await connectClient(handleRequest);

  const response = sendRequest({ method: 'GET', path: '/api/homes', timeoutMs: 200 });

  await expect(response).rejects.toMatchObject({ failure: { code: 'unreachable' } });
  expect(onReachabilityChange).toHaveBeenCalledWith(false);
});

test('an API error keeps its code and counts as reachable', async () => {
  const failure = { code: 'name-taken', message: 'name is in use' };
  const { sendRequest, onReachabilityChange } = await connectClient((_request, response) =>
    response.writeHead(409).end(JSON.stringify(failure)),
  );

  await expect(sendRequest({ method: 'POST', path: '/api/homes' })).rejects.toMatchObject({
    failure,
  });
  expect(onReachabilityChange).toHaveBeenCalledWith(true);
});

test.each([
  ['GET', 2],
  ['POST', 1],
])('a %s whose connection drops is sent %d time(s)', async (method, expectedCount) => {
  const handleRequest = vi.fn((request) => request.socket.destroy());
  const { sendRequest } = await connectClient(handleRequest);

  await expect(sendRequest({ method, path: '/api/homes' })).rejects.toThrow();
  expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
});

test('a Uint8Array body is sent as bytes', async () => {
  const { sendRequest } = await connectClient(async (request, response) =>
    response.end(JSON.stringify([request.headers['content-type'], await readText(request)])),
  );
  const body = new TextEncoder().encode('time;kWh');

  expect(await sendRequest({ method: 'POST', path: '/', body })).toEqual([
    'application/octet-stream',
    'time;kWh',
  ]);
});
