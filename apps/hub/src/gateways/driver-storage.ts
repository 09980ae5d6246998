import { join } from 'node:path';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { DriverStorage } from '../drivers/driver.ts';
import { readStateFile, writeStateFile } from '../storage/state-file.ts';

export function createDriverStorage(
  stateDirectory: string,
  gatewayId: string,
  log: Logger,
): DriverStorage {
  const path = join(stateDirectory, 'gateways', `${encodeURIComponent(gatewayId)}.json`);
  return {
    read: () => readStateFile(path, z.unknown(), log),
    write: (value) => writeStateFile(path, value),
  };
}
