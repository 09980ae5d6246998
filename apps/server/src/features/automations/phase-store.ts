import { SECOND_MS } from '@home-energy/core/durations';
import { sql } from 'kysely';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { AutomationRow } from './tables.ts';

const WRITE_DELAY_MS = 5 * SECOND_MS;

type PhaseRow = Pick<AutomationRow, 'id' | 'revision' | 'triggerPhase' | 'nextRunId'>;

/** Writes the trigger phases of all homes together, so that no report has a query of its own. */
export function createPhaseStore(runtime: Runtime) {
  const { db, clock, supervisor } = runtime;
  const unsavedRowsById = new Map<string, PhaseRow>();

  async function writePhases() {
    const rows = [...unsavedRowsById.values()];
    if (rows.length === 0) return;
    // Locked by name, as every transaction locks automations, so that none can deadlock with this.
    await sql`
      UPDATE automations SET trigger_phase = unsaved."triggerPhase", next_run_id = unsaved."nextRunId"
      FROM json_to_recordset(${JSON.stringify(rows)})
        AS unsaved (id uuid, revision integer, "triggerPhase" text, "nextRunId" uuid)
      WHERE automations.id = unsaved.id AND automations.revision = unsaved.revision
        AND automations.id = ANY (ARRAY(
          SELECT id FROM automations WHERE id = ANY (${rows.map(({ id }) => id)})
          ORDER BY name_key, id FOR UPDATE
        ))`.execute(db);
    for (const row of rows) if (unsavedRowsById.get(row.id) === row) unsavedRowsById.delete(row.id);
  }

  supervisor.onStop(writePhases);
  const worker = createDueWorker(runtime, { name: 'trigger phases', runPass: writePhases });

  return {
    getLatestRow(storedRow: PhaseRow): PhaseRow {
      const unsavedRow = unsavedRowsById.get(storedRow.id);
      return unsavedRow?.revision === storedRow.revision ? unsavedRow : storedRow;
    },
    saveRow(row: PhaseRow): void {
      unsavedRowsById.set(row.id, row);
      worker.wakeAt(clock.nowMs() + WRITE_DELAY_MS);
    },
    /** Starts the write without the usual delay. */
    flushPhases: () => worker.wakeAt(clock.nowMs()),
  };
}

export type PhaseStore = ReturnType<typeof createPhaseStore>;
