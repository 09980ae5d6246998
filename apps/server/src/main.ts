import { fileURLToPath } from 'node:url';
import { createSystemClock } from '@home-energy/core/clock';
import { pino } from 'pino';
import { createInProcessBus } from './adapters/in-process-bus.ts';
import { createLiveAlertSender } from './adapters/live-alert-sender.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { createApp } from './app.ts';
import { readEnvironment, serverEnvironmentSchema } from './environment.ts';
import { DEFAULT_POLL_INTERVAL_MS } from './runtime/runtime.ts';

const environment = readEnvironment(serverEnvironmentSchema);
const log = pino({ level: environment.LOG_LEVEL });

const app = await createApp({
  settings: {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    secret: environment.SECRET,
    publicUrl: environment.PUBLIC_URL,
    webDirectory: fileURLToPath(new URL('../../web/dist', import.meta.url)),
    pollIntervalMs: DEFAULT_POLL_INTERVAL_MS,
    newsFeedUrls: environment.NEWS_FEED_URLS,
    priceFeeds: {
      tempoUrl: environment.TEMPO_FEED_URL,
      octopusUrl: environment.OCTOPUS_FEED_URL,
      agileProductCodes: {
        import: environment.AGILE_IMPORT_PRODUCT,
        export: environment.AGILE_EXPORT_PRODUCT,
      },
    },
  },
  log,
  clock: createSystemClock((err) => log.error({ err }, 'Timer callback failed')),
  bus: createInProcessBus(),
  mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM }),
  createAlertSender: createLiveAlertSender,
});

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.stop());
const url = await app.start({ host: environment.HOST, port: environment.PORT });
log.info({ url }, 'Server started');
