import { getBackoffDelayMs } from '@home-energy/core/backoff';
import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { gatewaySchema, type Gateway } from '@home-energy/core/model/gateway';
import type { Logger } from 'pino';
import type { Driver, DriverContext, DriverListener } from '../drivers/driver.ts';
import { createDriverStorage } from './driver-storage.ts';

const RESTART_BACKOFF = { initialDelayMs: 5 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };
const STOP_TIMEOUT_MS = 5 * SECOND_MS;

export interface GatewayDefinition {
  id: string;
  createDriver(context: DriverContext): Driver;
}

interface GatewayHostDependencies {
  definition: GatewayDefinition;
  listener: DriverListener;
  stateDirectory: string;
  clock: Clock;
  log: Logger;
}

function describeDriver(id: string, { label, protocols, jobs = {} }: Driver) {
  const jobTypes = Object.keys(jobs);
  return gatewaySchema.omit({ online: true }).parse({ id, label, protocols, jobTypes });
}

/** Starts and stops one driver, so that one that throws or hangs holds up nothing else. */
export function createGatewayHost(dependencies: GatewayHostDependencies) {
  const { definition, listener, stateDirectory, clock } = dependencies;
  const { id } = definition;
  const log = dependencies.log.child({ gatewayId: id });
  const storage = createDriverStorage(stateDirectory, id, log);
  let description: Omit<Gateway, 'online'> = { id, label: id, protocols: [], jobTypes: [] };
  let driver: Driver | undefined;
  let failureCount = 0;
  let cancelRestart: CancelTimer | undefined;

  function start() {
    try {
      driver ??= definition.createDriver({ clock, log, listener, storage });
      description = describeDriver(id, driver);
      driver.start();
    } catch (error) {
      log.error({ err: error }, 'The driver failed to start');
      failureCount += 1;
      cancelRestart = clock.setTimer(getBackoffDelayMs(RESTART_BACKOFF, failureCount), start);
    }
  }

  async function stop() {
    cancelRestart?.();
    let cancelTimeout: CancelTimer | undefined;
    const timeout = new Promise((_resolve, reject) => {
      cancelTimeout = clock.setTimer(STOP_TIMEOUT_MS, () => {
        reject(new Error(`stop() took more than ${STOP_TIMEOUT_MS} ms`));
      });
    });
    try {
      await Promise.race([driver?.stop(), timeout]);
    } catch (error) {
      log.error({ err: error }, 'The driver failed to stop');
    } finally {
      cancelTimeout?.();
    }
  }

  return { start, stop, getDriver: () => driver, getDescription: () => description };
}
