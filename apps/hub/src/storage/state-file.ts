import { existsSync, readFileSync, renameSync } from 'node:fs';
import { parseJson } from '@home-energy/core/parse-json';
import type { Logger } from 'pino';
import * as z from 'zod';
import { writeFileAtomically } from './atomic-write.ts';

/** Of every file in the state directory. Raising it needs a migration in `readStateFile`. */
export const STATE_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/**
 * Returns undefined for a missing file. A damaged one is set aside, so that the hub still starts.
 * One from a newer release throws, so that a downgrade destroys nothing.
 */
export function readStateFile<Data>(
  path: string,
  schema: z.ZodType<Data>,
  log: Logger,
): Data | undefined {
  if (!existsSync(path)) return undefined;
  const envelope = parseJson(envelopeSchema, readFileSync(path, 'utf8'));
  if (envelope.ok) {
    const { version, data } = envelope.value;
    if (version > STATE_VERSION) {
      throw new Error(`${path} has version ${version}, but this hub reads ${STATE_VERSION}`);
    }
    const result = schema.safeParse(data);
    if (result.success) return result.data;
  }
  log.error({ path }, 'Renamed a damaged state file to *.damaged');
  renameSync(path, `${path}.damaged`);
  return undefined;
}

export function writeStateFile(path: string, data: unknown): void {
  writeFileAtomically(path, JSON.stringify({ version: STATE_VERSION, data }));
}
