import { SECOND_MS } from '@home-energy/core/durations';
import { isLoopbackHostname } from '@home-energy/core/loopback';
import { connect, type NatsConnection } from '@nats-io/transport-node';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Bus } from '../ports/bus.ts';
import { computeHmac } from '../runtime/secrets.ts';
import { StartupError } from '../runtime/startup-error.ts';
import { createInProcessBus, MESSAGE_LOSS_SUBJECT } from './in-process-bus.ts';

export interface NatsBusSettings {
  natsUrl: string;
  databaseUrl: string;
  secret: string;
}

/** Leaves out the database's host, which two processes may know by different names. */
function deriveNamespace({ databaseUrl, secret }: NatsBusSettings): string {
  // Unlike `URL`, pg also parses a Unix socket's URL, which can have a user and no host.
  const { database: databaseName } = new pg.Client(databaseUrl);
  const databaseKey = computeHmac(secret, `bus:${databaseName}`);
  return `home-energy.${databaseKey.slice(0, 12)}`;
}

function readCredentials({ username, password }: URL) {
  const [user, pass] = [username, password].map(decodeURIComponent);
  if (pass) return { user, pass };
  return user ? { token: user } : {};
}

async function openConnection(url: URL): Promise<NatsConnection> {
  const requiresTls = url.protocol === 'tls:' || !isLoopbackHostname(url.hostname);
  try {
    return await connect({
      servers: url.host,
      ...readCredentials(url),
      ...(requiresTls && { tls: {} }),
      noEcho: true,
      timeout: 5 * SECOND_MS,
      pingInterval: 5 * SECOND_MS,
      reconnectTimeWait: SECOND_MS / 2,
      maxReconnectAttempts: -1,
      ignoreAuthErrorAbort: true,
    });
  } catch (error) {
    throw StartupError.fromCause(`Cannot connect to NATS at ${url.host} (NATS_URL)`, error);
  }
}

/** The bus of several processes. Subscribers in this one are served directly, also without NATS. */
export async function connectNatsBus(settings: NatsBusSettings, log: Logger) {
  const namespace = deriveNamespace(settings);
  const connection = await openConnection(new URL(settings.natsUrl));
  const localBus = createInProcessBus();
  let isConnected = true;

  const bus: Bus = {
    namespace,
    isConnected: () => isConnected,
    publish(subject, message) {
      // NATS first, so that whatever a local handler publishes follows this message everywhere.
      if (isConnected) connection.publish(`${namespace}.${subject}`, JSON.stringify(message));
      localBus.publish(subject, message);
    },
    subscribe(subject, handler) {
      const unsubscribeLocally = localBus.subscribe(subject, handler);
      const subscription = connection.subscribe(`${namespace}.${subject}`, {
        callback(err, message) {
          if (err) log.error({ err }, 'NATS subscription failed');
          else handler(message.json());
        },
      });
      return () => {
        unsubscribeLocally();
        subscription.unsubscribe();
      };
    },
    reportMessageLoss: () => bus.publish(MESSAGE_LOSS_SUBJECT, null),
    onMessageLoss: (listener) => bus.subscribe(MESSAGE_LOSS_SUBJECT, listener),
  };

  async function watchStatus() {
    for await (const { type } of connection.status()) {
      if (type === 'disconnect' || type === 'close') isConnected = false;
      if (type === 'disconnect') log.warn('NATS connection lost');
      if (type === 'reconnect') {
        isConnected = true;
        log.info('NATS connection restored');
        bus.reportMessageLoss();
      }
    }
  }
  void watchStatus();

  return { ...bus, close: () => (isConnected ? connection.drain() : connection.close()) };
}
