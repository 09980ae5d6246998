import { randomBytes } from 'node:crypto';
import { createInProcessBus } from '@home-energy/server/adapters/in-process-bus';
import { createSmtpMailer } from '@home-energy/server/adapters/smtp-mailer';
import { createApp, type AppOptions } from '@home-energy/server/app';
import { createDatabase } from '@home-energy/server/db/database';
import { DEFAULT_POLL_INTERVAL_MS } from '@home-energy/server/runtime/runtime';
import { createControlServer } from './control-page/control-server.ts';
import { startDemoHome } from './demo/demo-home.ts';
import { SPARE_HUB_DEVICES } from './demo/layout.ts';
import { openDevStore, type DevStore } from './dev-store.ts';
import { startHouseholdHome, type Household } from './household/household-home.ts';
import { startInstallation } from './installation.ts';
import { startMailbox } from './mailbox.ts';
import { startPriceFeeds } from './price-feeds.ts';
import { bundleWorkerOnce } from './worker-bundles.ts';

export const LOOPBACK_HOST = '127.0.0.1';
const MAIL_FROM = 'Home Energy Control <server@example.com>';

interface DevSystemOptions extends Pick<AppOptions, 'clock' | 'log' | 'createAlertSender'> {
  databaseUrl: string;
  appUrl: string;
  /** The exported app, for the server to serve in place of Expo. */
  webDirectory?: string;
  serverAddress: { host: string; port: number };
  controlPort: number;
  household?: Household;
}

/** Stored, so that sessions survive a restart. */
async function ensureSecret(store: DevStore): Promise<string> {
  const secret = (await store.readValue<string>('secret')) ?? randomBytes(32).toString('hex');
  await store.writeValue('secret', secret);
  return secret;
}

/** The real server with every stand-in: mailbox, price feeds, fake hubs and their control page. */
export async function startDevSystem(options: DevSystemOptions) {
  const {
    databaseUrl,
    appUrl,
    webDirectory,
    serverAddress,
    controlPort,
    household,
    ...appOptions
  } = options;
  const mailbox = await startMailbox();
  const priceFeeds = await startPriceFeeds(LOOPBACK_HOST);
  const storeDb = createDatabase({ databaseUrl, maxConnections: 1 }, options.log);
  const store = await openDevStore(storeDb);
  const app = await createApp({
    ...appOptions,
    bus: createInProcessBus(),
    mailer: createSmtpMailer({ smtpUrl: mailbox.smtpUrl, from: MAIL_FROM }),
    resolveWorkerPath: bundleWorkerOnce,
    settings: {
      databaseUrl,
      databasePoolSize: 5,
      secret: await ensureSecret(store),
      publicUrl: appUrl,
      webDirectory,
      pollIntervalMs: DEFAULT_POLL_INTERVAL_MS,
      priceFeeds: priceFeeds.settings,
    },
  });
  const { port } = new URL(await app.start(serverAddress));
  const serverUrl = `http://${LOOPBACK_HOST}:${port}`;

  const context = { app, serverUrl, store };
  const demo = await startDemoHome(context);
  const spare = await startInstallation(context, 'Spare hub', SPARE_HUB_DEVICES);
  const installations = [demo, spare];
  if (household) installations.push(await startHouseholdHome(context, household));

  const controlServer = await createControlServer({ appUrl, installations, mails: mailbox.mails });
  const controlUrl = await controlServer.listen({ host: LOOPBACK_HOST, port: controlPort });

  return {
    serverUrl,
    controlUrl,
    spare,
    async stop() {
      await controlServer.close();
      await Promise.all(installations.map((installation) => installation.stop()));
      await app.stop();
      await Promise.all([mailbox.stop(), priceFeeds.stop(), storeDb.destroy()]);
    },
  };
}
