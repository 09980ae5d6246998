import { signUp } from '@home-energy/core/api/accounts';
import { listDevices } from '@home-energy/core/api/devices';
import { claimHome } from '@home-energy/core/api/homes';
import { LIVE_SOCKET_PATH } from '@home-energy/core/api/live';
import { createDatabase } from '@home-energy/server/db/database';
import { createAccessTokens } from '@home-energy/server/features/accounts/access-tokens';
import { registerHub } from '@home-energy/server/features/hubs/register-hub';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createApiClient } from '../../../dev/api-client.ts';
import { startMailbox } from '../../../dev/mailbox.ts';
import { createTestDatabase } from '../../support/test-database.ts';
import { openTestSocket } from '../../support/test-socket.ts';
import { TEST_PASSWORD } from '../../support/test-user.ts';
import { waitUntil } from '../../support/wait-until.ts';
import { startLinkProxy } from './link-proxy.ts';
import { NATS_URL, startServerProcess, type ServerProcess } from './server-process.ts';

const SECRET = 'a-secret-that-is-only-used-in-tests';
const accessTokens = createAccessTokens({
  settings: { secret: SECRET },
  clock: { nowMs: Date.now },
});

/** Signs up an owner and claims a hub. Each of the home's functions names the server to ask. */
async function createHome(db, firstServer: ServerProcess) {
  const hubLogin = await registerHub(db, Date.now());
  const { serial: hubSerial, claimCode } = hubLogin;
  const session = await createApiClient(firstServer.url)(signUp, {
    body: { email: `${hubSerial}@example.com`, password: TEST_PASSWORD, displayName: 'Owner' },
  });
  const caller = await accessTokens.verifyToken(session.accessToken);
  // A new token each time, since a long run outlasts one.
  const createClient = ({ url }) => createApiClient(url, () => accessTokens.issueToken(caller));
  const { id: homeId } = await createClient(firstServer)(claimHome, {
    body: { hubSerial, claimCode, name: 'Home', timezone: 'UTC' },
  });

  function call(server: ServerProcess, endpoint, input = {}) {
    return createClient(server)(endpoint, { ...input, params: { homeId, ...input.params } });
  }

  return {
    homeId,
    hubLogin,
    session,
    call,
    async waitForDevices(server: ServerProcess) {
      await waitUntil(async () => (await call(server, listDevices)).length > 0);
      return call(server, listDevices);
    },
    async openLiveSocket(server: ServerProcess) {
      const live = await openTestSocket(server.url + LIVE_SOCKET_PATH);
      live.send({ type: 'subscribe', accessToken: session.accessToken, homeId });
      await live.receive('subscribed');
      return live;
    },
  };
}

export type ClusterHome = Awaited<ReturnType<typeof createHome>>;

/** A database and a mailbox for any number of production processes. It all ends with the test. */
export async function createCluster() {
  const [database, mailbox] = await Promise.all([createTestDatabase(), startMailbox()]);
  const db = createDatabase({ databaseUrl: database.url, maxConnections: 2 }, pino());
  onTestFinished(async () => {
    await db.destroy();
    await Promise.all([database.drop(), mailbox.stop()]);
  });

  /** Starts a process whose links to PostgreSQL, NATS and SMTP each pass through a proxy. */
  async function startServer(variables = {}) {
    const links = {
      postgres: await startLinkProxy(() => database.url),
      nats: await startLinkProxy(() => NATS_URL),
      smtp: await startLinkProxy(() => mailbox.smtpUrl),
    };
    const server = await startServerProcess({
      DATABASE_URL: links.postgres.url,
      DATABASE_POOL_SIZE: '5',
      NATS_URL: links.nats.url,
      SMTP_URL: links.smtp.url,
      MAIL_FROM: 'server@example.com',
      PUBLIC_URL: 'https://home.example.org',
      SECRET,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...variables,
    });
    return Object.assign(server, { links });
  }

  return {
    db,
    databaseUrl: database.url,
    mailbox,
    startServer,
    createHome: (server: ServerProcess) => createHome(db, server),
  };
}

export type Cluster = Awaited<ReturnType<typeof createCluster>>;
export type ClusterServer = Awaited<ReturnType<Cluster['startServer']>>;
