import { once } from 'node:events';
import { createSystemClock } from '@home-energy/core/clock';
import { pino } from 'pino';
import { createHub } from '../hub.ts';
import { readAuthority, type HubSettings } from '../settings.ts';

/** Resolves once a signal has stopped the hub and its state is on disk. */
export async function runHub(settings: HubSettings): Promise<void> {
  const { serverUrl, serial, secret, stateDirectory } = settings;
  const log = pino({ level: settings.logLevel, base: undefined });
  const logError = (error: unknown) => log.error({ err: error }, 'Unexpected error');
  const hub = createHub({
    serverUrl,
    serial,
    secret,
    stateDirectory,
    authority: readAuthority(settings),
    gateways: settings.gateways.map((gateway) => ({
      id: gateway.id,
      createDriver: (context) => gateway.gatewayType.createDriver(gateway.settings, context),
    })),
    clock: createSystemClock(logError),
    log,
  });

  // A promise that one driver leaves rejected must not take the other gateways offline.
  process.on('unhandledRejection', logError);
  hub.start();
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  log.info('Stopping');
  await hub.stop();
}
