import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import type { Clock } from '@home-energy/core/clock';
import { MINUTE_MS } from '@home-energy/core/durations';
import { MAX_LATENESS_MS } from '@home-energy/core/model/command';
import { parseJson } from '@home-energy/core/parse-json';
import type { Logger } from 'pino';
import * as z from 'zod';
import { writeFileAtomically } from '../storage/atomic-write.ts';
import { STATE_VERSION } from '../storage/state-file.ts';
import { commandResultSchema } from './command-result.ts';

/** Counted from a command's expiry. It outlasts the server's repeats of an interrupted step. */
const RETENTION_MS = MAX_LATENESS_MS + MINUTE_MS;
const MIN_LINES_BETWEEN_COMPACTIONS = 2000;

const entrySchema = z.object({
  requestId: z.string(),
  expiresAtMs: z.int(),
  /** Absent until the gateway answers. */
  result: commandResultSchema.optional(),
});
const lineSchema = z.object({ version: z.literal(STATE_VERSION), data: entrySchema });

type JournalEntry = z.infer<typeof entrySchema>;
export type RequestJournal = ReturnType<typeof createRequestJournal>;

// The newline comes first, so that a line torn by a crash cannot damage the next one.
function formatLine(entry: JournalEntry): string {
  return `\n${JSON.stringify({ version: STATE_VERSION, data: entry })}`;
}

/**
 * Recent request ids and their results, in an append-only file. Appends survive a crash of the
 * program, and are not flushed: after a power cut the server repeats only a step that has no ack,
 * and commands are absolute, so a lost entry at most asks for the same state again.
 */
export function createRequestJournal(path: string, clock: Clock, log: Logger) {
  const entriesById = new Map<string, JournalEntry>();
  let linesUntilCompaction = MIN_LINES_BETWEEN_COMPACTIONS;

  function compactFile() {
    for (const { requestId, expiresAtMs } of entriesById.values()) {
      if (clock.nowMs() > expiresAtMs + RETENTION_MS) entriesById.delete(requestId);
    }
    linesUntilCompaction = Math.max(MIN_LINES_BETWEEN_COMPACTIONS, entriesById.size);
    writeFileAtomically(path, Array.from(entriesById.values(), formatLine).join(''));
  }

  return {
    loadEntries() {
      if (!existsSync(path)) return;
      for (const text of readFileSync(path, 'utf8').split('\n')) {
        const line = parseJson(lineSchema, text);
        if (line.ok) entriesById.set(line.value.data.requestId, line.value.data);
        linesUntilCompaction -= 1;
      }
    },
    findEntry: (requestId: string) => entriesById.get(requestId),
    saveEntry(entry: JournalEntry) {
      entriesById.set(entry.requestId, entry);
      linesUntilCompaction -= 1;
      try {
        if (linesUntilCompaction > 0) appendFileSync(path, formatLine(entry), { mode: 0o600 });
        else compactFile();
      } catch (error) {
        // A full or worn-out card must not take the lights and heating with it.
        log.error({ err: error, path }, 'Could not write the request journal');
      }
    },
  };
}
