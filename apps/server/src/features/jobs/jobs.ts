import type { Job, JobDraft } from '@home-energy/core/api/jobs';
import type { ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import type { JobAnswer } from '@home-energy/core/model/gateway';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { lockHome } from '../homes/queries.ts';
import { createJobMonitor } from './job-monitor.ts';
import { handleJobReports, type JobDependencies } from './job-reports.ts';
import { resolveJobDraft } from './job-request.ts';
import {
  buildJobDeletion,
  buildResultUpdate,
  findJob,
  selectJobs,
  selectOnlineHubs,
} from './queries.ts';
import type { JobRow } from './tables.ts';

interface JobDispatch {
  connectionNumber: number;
  message: ServerMessageOf<'job-start' | 'job-answer' | 'job-cancel'>;
}

type NewJob = Pick<JobRow, 'homeId' | 'gatewayId' | 'connectionNumber' | 'draft' | 'startedAt'>;

async function insertJob(transaction: Database, job: NewJob): Promise<JobRow> {
  const { homeId, gatewayId, draft } = job;
  const runningJob = await selectJobs(transaction, homeId)
    .where('gatewayId', '=', gatewayId)
    .where('result', 'is', null)
    .executeTakeFirst();
  if (runningJob) {
    throw new ApiError('gateway-busy', `Gateway "${gatewayId}" is running "${runningJob.type}"`);
  }
  // A network map stays until another scan succeeds.
  await buildJobDeletion(transaction, job)
    .where(sql`result->'network'`, 'is', null)
    .execute();
  return transaction
    .insertInto('jobs')
    .values({ ...job, type: draft.type, draft: JSON.stringify(draft) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Pairing and the device tools: work on a gateway that outlasts a request. */
export function createJobs(runtime: Runtime, dependencies: JobDependencies) {
  const { db, clock } = runtime;
  const { watchConnection } = createJobMonitor(runtime, dependencies);
  handleJobReports(runtime, dependencies);

  const dispatchToOwner = dependencies.hubLink.defineOwnerChannel<JobDispatch>(
    'job',
    (connection, { connectionNumber, message }) => {
      if (connection.connectionNumber !== connectionNumber) return;
      watchConnection(connection);
      connection.send(message);
    },
  );

  function sendToHub({ homeId, connectionNumber }: JobRow, message: JobDispatch['message']) {
    dispatchToOwner(homeId, { connectionNumber, message });
  }

  function startJob(homeId: string, draft: JobDraft): Promise<Job> {
    return runTransaction(db, async (transaction) => {
      await lockHome(transaction, homeId);
      const hubQuery = selectOnlineHubs(transaction).where('homes.id', '=', homeId);
      const hub = await hubQuery.executeTakeFirst();
      if (!hub) throw new ApiError('hub-unreachable', 'The hub is not connected');

      const { connectionNumber, gateways } = hub;
      const { gatewayId, request } = await resolveJobDraft(transaction, homeId, gateways, draft);
      const startedAt = toTimestamp(clock.nowMs());
      const newJob = { homeId, gatewayId, connectionNumber, draft, startedAt };
      const job = await insertJob(transaction, newJob);
      runAfterCommit(transaction, () =>
        sendToHub(job, { type: 'job-start', jobId: job.id, gatewayId, request }),
      );
      return job;
    });
  }

  async function answerJob(homeId: string, jobId: string, answer: JobAnswer) {
    const job = requireFound(await findJob(db, homeId, jobId), 'jobId');
    sendToHub(job, { type: 'job-answer', jobId, answer });
  }

  /** Does not wait for the hub, which would not answer for a job whose start the bus had lost. */
  async function cancelJob(homeId: string, jobId: string) {
    const job = requireFound(await findJob(db, homeId, jobId), 'jobId');
    await buildResultUpdate(db, { status: 'cancelled' }).where('id', '=', jobId).execute();
    sendToHub(job, { type: 'job-cancel', jobId });
  }

  return { startJob, answerJob, cancelJob };
}

export type Jobs = ReturnType<typeof createJobs>;
