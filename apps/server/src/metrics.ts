import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { App } from './app.ts';
import type { Runtime } from './runtime/runtime.ts';

/** Resolves to NaN while PostgreSQL is away, so that the other metrics are still served. */
function countDelayedTasks({ db, clock }: Runtime): Promise<number> {
  const overdueBefore = toTimestamp(clock.nowMs() - MINUTE_MS);
  return db
    .selectFrom('tasks')
    .select((eb) => eb.fn.countAll<number>().as('taskCount'))
    .where((eb) => eb('attemptCount', '>', 1).or('dueAt', '<', overdueBefore))
    .executeTakeFirstOrThrow()
    .then(({ taskCount }) => taskCount)
    .catch(() => NaN);
}

function measureRequests(http: FastifyInstance, registry: Registry) {
  const durations = new Histogram({
    name: 'home_energy_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // The route's pattern, because its URL holds ids and would make a series for each.
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

function countCommands({ features }: App, registry: Registry) {
  const commands = new Counter({
    name: 'home_energy_commands_total',
    help: 'Commands that reached a final status',
    labelNames: ['status'],
    registers: [registry],
  });
  features.commands.onFinished(({ status }) => commands.inc({ status }));
}

function addGauges({ features, http, runtime }: App, registry: Registry) {
  function addGauge(name: string, help: string, readValue: () => number | Promise<number>) {
    const gauge: Gauge = new Gauge({
      name: `home_energy_${name}`,
      help,
      registers: [registry],
      collect: async () => gauge.set(await readValue()),
    });
  }
  addGauge('hubs', 'Claimed hubs connected', () => features.hubs.link.listConnections().length);
  addGauge('websockets', 'Sockets of hubs and apps', () => http.websocketServer.clients.size);
  addGauge('delayed_tasks', 'Mails and other tasks that are failing or late', () =>
    countDelayedTasks(runtime),
  );
}

/** Serves `/metrics` on a listener of its own, which the public address never reaches. */
export function createMetricsServer(app: App): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(app.http, registry);
  countCommands(app, registry);
  addGauges(app, registry);

  const server = fastify({ forceCloseConnections: true });
  server.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  return server;
}
