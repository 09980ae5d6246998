import type { HomeNotice } from '@home-energy/core/api/notices';
import type { RunStatus } from '@home-energy/core/model/run';
import { MAX_COVER_TRAVEL_MS } from '@home-energy/core/rules/automations/causes';
import { isCoverCommand } from '@home-energy/core/rules/devices';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTaskQueue } from '../../runtime/task-queue.ts';
import type { Notices } from '../notices/notices.ts';
import type { RunProgress } from './run-statements.ts';
import type { RunRow } from './tables.ts';

function isFailure(status: RunStatus | null) {
  return status === 'partial' || status === 'failed';
}

/** The notice that the change from `stored` to `run` calls for, if any. */
export function findIncidentNotice(stored: RunProgress, run: RunRow): HomeNotice | undefined {
  const { id: runId, source, status } = run;
  if (source.type === 'scenario') return undefined;
  const wasFailing = isFailure(stored.status === 'running' ? stored.previousResult : stored.status);
  if (wasFailing) return status === 'ok' ? { type: 'run-recovered', runId, source } : undefined;
  return isFailure(status) ? { type: 'run-failed', runId, source, result: status } : undefined;
}

/** A rule raises one alert when it starts failing, and one notice when it works again. */
export function createIncidents(runtime: Runtime, notices: Notices) {
  const { db, clock } = runtime;

  const recoveries = createTaskQueue<{ homeId: string; key: string; notice: HomeNotice }>(runtime, {
    kind: 'run-recovery',
    runTask: ({ homeId, key, notice }) =>
      runTransaction(db, async (transaction) => {
        const wasPending = await recoveries.cancel(transaction, key);
        if (wasPending) await notices.alertHome(transaction, homeId, notice);
      }),
  });

  /** A cover can still refuse after its ack, so its recovery waits for the end of its travel. */
  async function reportIncident(transaction: Database, run: RunRow, notice: HomeNotice) {
    const { homeId, source, steps } = run;
    const key = source.type === 'away' ? homeId : source.id;
    if (notice.type === 'run-failed') {
      const isSameIncident = await recoveries.cancel(transaction, key);
      if (!isSameIncident) await notices.alertHome(transaction, homeId, notice);
    } else if (steps.some(({ action }) => isCoverCommand(action))) {
      const dueAtMs = clock.nowMs() + MAX_COVER_TRAVEL_MS;
      await recoveries.schedule(transaction, { homeId, key, notice }, { key, homeId, dueAtMs });
    } else {
      await notices.alertHome(transaction, homeId, notice);
    }
  }

  return { reportIncident };
}
