import { join } from 'node:path';
import { createSystemClock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { createInProcessBus } from './adapters/in-process-bus.ts';
import { createLiveAlertSender } from './adapters/live-alert-sender.ts';
import { createLogger } from './adapters/logger.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { createApp, type App } from './app.ts';
import { readEnvironment } from './environment.ts';
import { listenOn } from './http/http-server.ts';
import { StartupError } from './runtime/startup-error.ts';
import { serverEnvironmentSchema, toAppSettings } from './settings.ts';

const SHUTDOWN_TIMEOUT_MS = 9 * SECOND_MS;

const environment = readEnvironment(serverEnvironmentSchema);
const settings = toAppSettings(environment);
const log = createLogger(environment.LOG_LEVEL);

// NATS and the metrics are imported on demand, so that a server without them starts faster.
async function connectNats() {
  if (!environment.NATS_URL) return undefined;
  const { connectNatsBus } = await import('./adapters/nats-bus.ts');
  return connectNatsBus({ ...settings, natsUrl: environment.NATS_URL }, log);
}

async function serveMetrics(app: App) {
  const { METRICS_HOST: host, METRICS_PORT: port } = environment;
  if (port === undefined) return undefined;
  const { createMetricsServer } = await import('./metrics.ts');
  return listenOn(createMetricsServer(app), { host, port });
}

function exitOnError(err: Error): never {
  if (err instanceof StartupError) console.error(err.message);
  else log.fatal({ err }, 'Server failed');
  process.exit(1);
}

// Node's own handler would print the error unredacted. This one also sees a failed `await` below.
process.on('uncaughtException', exitOnError);

const natsBus = await connectNats();
const app = await createApp({
  settings,
  log,
  clock: createSystemClock((err) => log.error({ err }, 'Timer callback failed')),
  bus: natsBus ?? createInProcessBus(),
  mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM }),
  createAlertSender: createLiveAlertSender,
  resolveWorkerPath: (name) => join(import.meta.dirname, `${name}.mjs`),
});
const metricsUrl = await serveMetrics(app);
const url = await app.start({ host: environment.HOST, port: environment.PORT });
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
log.info({ url, metricsUrl }, 'Server started');

log.info({ signal: await stopSignal }, 'Server stopping');
// Whatever is cut short is a row, which the next process takes up.
setTimeout(() => exitOnError(new Error('Shutdown timed out')), SHUTDOWN_TIMEOUT_MS);
await app.stop();
await natsBus?.close();
process.exit(0);
