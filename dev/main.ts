import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createSystemClock } from '@home-energy/core/clock';
import { createLiveAlertSender } from '@home-energy/server/adapters/live-alert-sender';
import { pino } from 'pino';
import { LOOPBACK_HOST, startDevSystem } from './dev-system.ts';
import { DEMO_PASSWORD, DEMO_USERS } from './dev-users.ts';
import { prebuildWebBundle, startExpoServer } from './expo-server.ts';
import { readHousehold } from './household/household-home.ts';
import { createNoticesOnlyAlertSender } from './notices-only-alert-sender.ts';
import { parseDevOptions, type DevOptions } from './options.ts';
import { dropDatabase, ensureDatabase } from './postgres.ts';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('Found no local network. Join one, or pass --lan-address.');
  return lanInterface.address;
}

async function assertPortIsFree(port: number, optionName: string) {
  const probe = createServer().listen(port, LOOPBACK_HOST);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is not free. Stop the program on it, or pass ${optionName}.`);
  });
  await once(probe.close(), 'close');
}

async function runDevelopment(options: DevOptions) {
  const { port, appPort, controlPort, phone } = options;
  const household = options.household ? await readHousehold(options.household) : undefined;
  await assertPortIsFree(port, '--port');
  await assertPortIsFree(appPort, '--app-port');
  await assertPortIsFree(controlPort, '--control-port');
  if (options.reset) await dropDatabase(options.database);
  const databaseUrl = await ensureDatabase(options.database);

  const hostname = phone ? (options.lanAddress ?? findLanAddress()) : 'localhost';
  const serverUrl = `http://${hostname}:${port}`;
  const appUrl = `http://${hostname}:${appPort}`;
  const log = pino({ level: process.env.LOG_LEVEL ?? 'warn' });
  console.log('Starting the server and the simulated home…');
  const system = await startDevSystem({
    databaseUrl,
    appUrl,
    controlPort,
    serverAddress: { host: phone ? '0.0.0.0' : LOOPBACK_HOST, port },
    household,
    log,
    clock: createSystemClock((err) => log.error({ err }, 'Timer callback failed')),
    createAlertSender: options.noticesOnly ? createNoticesOnlyAlertSender : createLiveAlertSender,
  });
  console.log(`
  App         ${appUrl}
  Simulator   http://localhost:${controlPort}  (equipment, faults and the mailbox)
  Server      ${serverUrl}

  Sign in     ${DEMO_USERS.owner.email}, ${DEMO_USERS.member.email} or ${DEMO_USERS.installer.email}
  Password    ${DEMO_PASSWORD}
  Spare hub   serial ${system.spare.serial}, claim code ${system.spare.claimCode}

  Ctrl-C stops everything.
`);

  const expo = startExpoServer({ target: phone ? 'phone' : 'browser', port: appPort, serverUrl });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  if (!phone) {
    console.log('Building the app, which can take a minute or two the first time…');
    prebuildWebBundle(appUrl).then(
      () => console.log(`The app is ready at ${appUrl}`),
      console.error,
    );
  }
  await once(expo, 'exit');
  await system.stop();
  return expo.exitCode ?? 0;
}

try {
  process.exit(await runDevelopment(parseDevOptions()));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
