import { once } from 'node:events';
import { request } from 'node:http';
import { listHomes } from '@home-energy/core/api/homes';
import { expect, test } from 'vitest';
import { connectAckingHub } from '../../bench/support/acking-hub.ts';
import { createCluster } from './support/cluster.ts';
import { startLinkProxy } from './support/link-proxy.ts';

const WITHOUT_NATS = { NATS_URL: '' };

async function startHome(variables = {}) {
  const cluster = await createCluster();
  const server = await cluster.startServer(variables);
  return { cluster, server, home: await cluster.createHome(server) };
}

async function fetchStatus(url: string) {
  return (await fetch(url)).status;
}

/** Resolves once the server has the request's headers and waits for its body. */
async function startRoomRequest({ url }, { homeId, session }) {
  const outgoing = request(`${url}/api/homes/${homeId}/rooms`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${session.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(outgoing, 'continue');
  return outgoing;
}

test('names an invalid setting and does not start', async () => {
  const cluster = await createCluster();

  await expect(cluster.startServer({ SECRET: '' })).rejects.toThrow(/32 random.*\n.*SECRET/);
});

test.each([
  ['PostgreSQL', 'DATABASE_URL', 'postgres'],
  ['NATS', 'NATS_URL', 'nats'],
])('says that %s is unreachable, without its password', async (service, variable, scheme) => {
  const cluster = await createCluster();
  const link = await startLinkProxy(() => `${scheme}://user:hidden-password@127.0.0.1`);
  link.disconnect();

  const { message } = await cluster.startServer({ [variable]: link.url }).catch((error) => error);

  expect(message).toContain(`Cannot connect to ${service} at ${new URL(link.url).host}`);
  expect(message).not.toContain('hidden-password');
});

test.each([
  ['neither has NATS', WITHOUT_NATS, WITHOUT_NATS],
  ['only the first has NATS', {}, WITHOUT_NATS],
  ['only the second has NATS', WITHOUT_NATS, {}],
  ['their secrets differ', {}, { SECRET: 'another-secret-that-is-only-used-in-tests' }],
])('refuses a second process when %s', async (_title, firstVariables, secondVariables) => {
  const cluster = await createCluster();
  await cluster.startServer(firstVariables);

  await expect(cluster.startServer(secondVariables)).rejects.toThrow(
    /Another server process is using this database.*NATS_URL/,
  );
});

test('starts without NATS straight after the only process was killed', async () => {
  const { server } = await startHome(WITHOUT_NATS);
  await server.stop('SIGKILL');

  await server.start();

  expect(await fetchStatus(`${server.url}/readyz`)).toBe(200);
});

test('answers 503 while PostgreSQL is away', async () => {
  const { server, home } = await startHome();

  server.links.postgres.disconnect();

  await expect(home.call(server, listHomes)).rejects.toMatchObject({ status: 503 });
});

test.each(['postgres', 'nats'])('is alive but not ready until %s is back', async (service) => {
  const { server } = await startHome();

  server.links[service].disconnect();
  await expect.poll(() => fetchStatus(`${server.url}/readyz`)).toBe(503);
  expect(await fetchStatus(`${server.url}/healthz`)).toBe(200);

  server.links[service].restore();
  await expect.poll(() => fetchStatus(`${server.url}/readyz`)).toBe(200);
});

test('serves metrics without ids, on their own port only', async () => {
  const { server, home } = await startHome({ METRICS_PORT: '0' });
  await connectAckingHub({ ...home.hubLogin, serverUrl: server.url });
  await home.waitForDevices(server);

  const metrics = await (await fetch(`${server.metricsUrl}/metrics`)).text();

  expect(metrics).toContain('home_energy_hubs 1');
  expect(metrics).toContain('home_energy_delayed_tasks 0');
  expect(metrics).toContain('route="/api/homes/:homeId/devices",status="200"');
  expect(metrics).not.toContain(home.homeId);
  expect(await fetchStatus(`${server.url}/metrics`)).toBe(404);
});

test('finishes a request in progress before it stops', async () => {
  const { server, home } = await startHome();
  const live = await home.openLiveSocket(server);
  const outgoing = await startRoomRequest(server, home);

  const stopping = server.stop();
  await live.closeCode;
  const [response] = await once(outgoing.end('{"name":"Kitchen"}'), 'response');
  await stopping;

  expect(response.statusCode).toBe(200);
  expect(server.child.exitCode).toBe(0);
});

test('stops cleanly although a request and a hub hang', async () => {
  const { cluster, server, home } = await startHome();
  const { socket } = await connectAckingHub({ ...home.hubLogin, serverUrl: server.url });
  socket.pause();
  const requestError = once(await startRoomRequest(server, home), 'error');

  await Promise.all([server.stop(), requestError]);

  expect(server.child.exitCode).toBe(0);
  const hub = await cluster.db.selectFrom('hubs').select('offlineSince').executeTakeFirst();
  expect(hub.offlineSince).not.toBeNull();
});
