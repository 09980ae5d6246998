import { createInProcessBus } from '@home-energy/server/adapters/in-process-bus';
import { createLiveAlertSender } from '@home-energy/server/adapters/live-alert-sender';
import { createSmtpMailer } from '@home-energy/server/adapters/smtp-mailer';
import { createApp, type AppOptions } from '@home-energy/server/app';
import { pino } from 'pino';
import { createApiClient } from '../../dev/api-client.ts';
import { startMailbox } from '../../dev/mailbox.ts';
import { bundleWorkerOnce } from '../../dev/worker-bundles.ts';
import { createTestClock, type TestClock } from './test-clock.ts';
import { createTestDatabase } from './test-database.ts';

export interface TestServerOptions extends Partial<Omit<AppOptions, 'settings' | 'clock'>> {
  clock?: TestClock;
  settings?: Partial<AppOptions['settings']>;
}

/** One server on a loopback port, which it keeps across restarts. */
async function startInstance(options: AppOptions & { clock: TestClock }) {
  let app = await createApp(options);
  let isRunning = true;
  const url = await app.start({ host: '127.0.0.1', port: 0 });

  async function stop() {
    if (!isRunning) return;
    isRunning = false;
    await app.stop();
  }

  return {
    url,
    clock: options.clock,
    /** The running app, which a restart replaces. */
    getApp: () => app,
    getDb: () => app.runtime.db,
    /** Calls an endpoint without signing in. */
    call: createApiClient(url),
    /** Resolves once no background work is running or due. */
    async waitUntilIdle() {
      await app.runtime.supervisor.waitUntilIdle();
      await options.clock.advanceBy(0);
      await app.runtime.supervisor.waitUntilIdle();
    },
    async restart(whileStopped?: () => Promise<unknown>) {
      await stop();
      await whileStopped?.();
      app = await createApp(options);
      isRunning = true;
      await app.start({ host: '127.0.0.1', port: Number(new URL(url).port) });
    },
    stop,
  };
}

export type TestInstance = Awaited<ReturnType<typeof startInstance>>;

/** The real server on a database of its own, with a test clock and a mailbox behind SMTP. */
export async function startTestServer({ settings, ...overrides }: TestServerOptions = {}) {
  const [database, mailbox] = await Promise.all([createTestDatabase(), startMailbox()]);
  const options = {
    clock: createTestClock(),
    log: pino({ level: process.env.LOG_LEVEL ?? 'error' }),
    bus: createInProcessBus(),
    mailer: createSmtpMailer({ smtpUrl: mailbox.smtpUrl, from: 'server@example.com' }),
    createAlertSender: createLiveAlertSender,
    resolveWorkerPath: bundleWorkerOnce,
    ...overrides,
    settings: {
      databaseUrl: database.url,
      databasePoolSize: 5,
      secret: 'a-secret-that-is-only-used-in-tests',
      publicUrl: 'http://127.0.0.1',
      // Rare polls keep it cheap to advance the clock by days.
      pollIntervalMs: 60 * 60 * 1000,
      ...settings,
    },
  };
  const firstInstance = await startInstance(options);
  const instances = [firstInstance];

  return {
    ...firstInstance,
    mailbox,
    /** Starts another server on the same database, bus and clock. */
    async addInstance() {
      const instance = await startInstance(options);
      instances.push(instance);
      return instance;
    },
    async stop() {
      await Promise.all(instances.map((instance) => instance.stop()));
      await Promise.all([mailbox.stop(), database.drop()]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
