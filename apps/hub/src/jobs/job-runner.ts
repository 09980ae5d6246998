import type { Clock } from '@home-energy/core/clock';
import type { ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import type { JobAnswer, JobFailureReason } from '@home-energy/core/model/gateway';
import type { Logger } from 'pino';
import type { GatewayRegistry } from '../gateways/gateway-registry.ts';
import type { SendMessage } from '../link/server-link.ts';
import { createJob, type Job, type JobHandler } from './job.ts';

interface JobRunnerDependencies {
  gateways: GatewayRegistry;
  send: SendMessage;
  clock: Clock;
  log: Logger;
}

/** Runs the server's jobs, one at a time on each gateway. */
export function createJobRunner({ gateways, send, clock, log }: JobRunnerDependencies) {
  const runningJobsById = new Map<string, { job: Job; gatewayId: string }>();

  function refuseJob(jobId: string, reason: JobFailureReason) {
    send({ type: 'job-result', jobId, result: { status: 'failed', reason } });
  }

  function startJob({ jobId, gatewayId, request }: ServerMessageOf<'job-start'>) {
    if (runningJobsById.has(jobId)) return;
    const driver = gateways.findOnlineDriver(gatewayId);
    if (!driver) return refuseJob(jobId, 'gateway-unreachable');
    // TypeScript cannot see that the handler under a request's type takes that request.
    const handler = driver.jobs?.[request.type] as JobHandler | undefined;
    if (!handler) return refuseJob(jobId, 'unsupported');
    const isBusy = [...runningJobsById.values()].some((other) => other.gatewayId === gatewayId);
    if (isBusy) return refuseJob(jobId, 'gateway-busy');

    const job = createJob({
      clock,
      log: log.child({ gatewayId, jobType: request.type }),
      onProgress: (progress) => send({ type: 'job-progress', jobId, progress }),
      onResult(result) {
        runningJobsById.delete(jobId);
        send({ type: 'job-result', jobId, result });
      },
    });
    runningJobsById.set(jobId, { job, gatewayId });
    void job.runHandler(handler, request);
  }

  return {
    startJob,
    answerJob(jobId: string, answer: JobAnswer) {
      runningJobsById.get(jobId)?.job.answerQuestion(answer);
    },
    cancelJob(jobId: string) {
      runningJobsById.get(jobId)?.job.abortJob({ status: 'cancelled' });
    },
    /** With the link down nobody can watch or cancel a job, and pairing must not stay open. */
    interruptJobs() {
      for (const { job } of runningJobsById.values()) {
        job.abortJob({ status: 'failed', reason: 'interrupted' });
      }
    },
  };
}
