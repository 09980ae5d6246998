import { createLogger } from '@home-energy/server/adapters/logger';
import type { Level } from 'pino';

/** The production logger, writing its entries to a list. */
export function createLogCapture(level: Level) {
  const entries: Record<string, unknown>[] = [];
  const log = createLogger(level, { write: (line) => entries.push(JSON.parse(line)) });
  return { log, entries };
}
