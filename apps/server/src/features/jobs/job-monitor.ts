import { JOB_TIMEOUT_MS } from '@home-energy/core/hub-protocol/connection';
import type { JobFailureReason } from '@home-energy/core/model/gateway';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import type { Tables } from '../../db/tables.ts';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import { buildResultUpdate, selectOnlineHubs } from './queries.ts';

type JobFilter = ExpressionOrFactory<Tables, 'jobs', SqlBool>;

/** Fails the jobs whose result can no longer arrive. */
export function createJobMonitor(
  runtime: Runtime,
  { hubLink, live }: { hubLink: HubLink; live: Live },
) {
  const { db, clock } = runtime;
  /** Few connections ever carry a job, so the others close without a query. */
  const watchedConnections = new WeakSet<HubConnection>();

  async function failJobs(reason: JobFailureReason, filter: JobFilter) {
    const jobs = await buildResultUpdate(db, { status: 'failed', reason }).where(filter).execute();
    for (const { homeId } of jobs) live.publishChange(homeId, ['jobs']);
  }

  hubLink.onDisconnected(async (connection) => {
    if (!watchedConnections.has(connection)) return;
    const { homeId, connectionNumber } = connection;
    await failJobs('interrupted', (eb) => eb.and({ homeId, connectionNumber }));
  });

  // For a process that died with the hub's socket, and for a start that the bus lost.
  createDueWorker(runtime, {
    name: 'abandoned jobs',
    async runPass() {
      const connectionOfJob = selectOnlineHubs(db)
        .whereRef('homes.id', '=', sql.ref('jobs.homeId'))
        .whereRef('hubs.connectionNumber', '=', sql.ref('jobs.connectionNumber'));
      await failJobs('interrupted', (eb) => eb.not(eb.exists(connectionOfJob)));
      const cutoff = toTimestamp(clock.nowMs() - JOB_TIMEOUT_MS);
      await failJobs('timeout', (eb) => eb('startedAt', '<', cutoff));
    },
  });

  return {
    watchConnection: (connection: HubConnection) => void watchedConnections.add(connection),
  };
}
