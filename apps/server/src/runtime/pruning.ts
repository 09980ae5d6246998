import { HOUR_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Tables } from '../db/tables.ts';
import { createDueWorker } from './due-worker.ts';
import type { Runtime } from './runtime.ts';

/** Keeps each transaction short. */
const MAX_ROWS_PER_PASS = 10_000;

/** Deletes, hourly, the rows whose timestamp `column` is more than `retentionMs` in the past. */
export function schedulePruning<Table extends keyof Tables>(
  runtime: Runtime,
  table: Table,
  column: keyof Tables[Table] & string,
  retentionMs = 0,
): void {
  const { db, clock } = runtime;
  createDueWorker(runtime, {
    name: `prune ${table}`,
    intervalMs: HOUR_MS,
    async runPass() {
      const cutoff = toTimestamp(clock.nowMs() - retentionMs);
      const { numAffectedRows } = await sql`
        DELETE FROM ${sql.table(table)} WHERE ctid = ANY (ARRAY(
          SELECT ctid FROM ${sql.table(table)} WHERE ${sql.ref(column)} < ${cutoff}
          LIMIT ${MAX_ROWS_PER_PASS} FOR UPDATE SKIP LOCKED
        ))`.execute(db);
      const hasMoreRows = Number(numAffectedRows) === MAX_ROWS_PER_PASS;
      return hasMoreRows ? toTimestamp(clock.nowMs()) : null;
    },
  });
}
