import * as api from '@home-energy/core/api/jobs';
import type { Gateway, JobAnswer, JobType } from '@home-energy/core/model/gateway';
import { useEffect, useEffectEvent, useState } from 'react';
import { useConnection, useHomeMutation, useHomeQuery } from '../../../data/index.ts';
import { useGateway } from './use-gateway.ts';

interface JobOptions {
  gatewayId: string;
  type: JobType;
  deviceId?: string;
  onSuccess?(): void;
}

export interface JobController {
  gateway: Gateway | undefined;
  /** The job that this component started, or found running. */
  job: api.Job | undefined;
  /** Another job, which keeps the gateway busy. */
  blockingJob: api.Job | undefined;
  isRunning: boolean;
  canStart: boolean;
  isAnswering: boolean;
  startJob(draft: api.JobDraft): void;
  answerJob(answer: JobAnswer): void;
  /** Cancels whichever job the gateway is running. */
  cancelJob(): void;
  /** Stops following a job that has ended. */
  clearJob(): void;
}

/** Starts and follows the jobs of one type on one gateway. */
export function useJob({ gatewayId, type, deviceId, onSuccess }: JobOptions): JobController {
  const { canControl } = useConnection();
  const gateway = useGateway(gatewayId);
  const startMutation = useHomeMutation(api.startJob);
  const answerMutation = useHomeMutation(api.answerJob);
  const cancelMutation = useHomeMutation(api.cancelJob);
  const [jobId, setJobId] = useState<string>();

  const jobs = useHomeQuery(api.listJobs).data?.filter((job) => job.gatewayId === gatewayId) ?? [];
  const job = jobs.find(({ id }) => id === jobId);
  const runningJob = jobs.find(({ result }) => result === null);
  const isMatch = ({ draft }: api.Job) =>
    draft.type === type && (!('deviceId' in draft) || draft.deviceId === deviceId);
  // Resumes a job that was started before the app closed, or whose start lost its reply.
  if (runningJob && runningJob !== job && isMatch(runningJob)) setJobId(runningJob.id);

  const succeededJobId = job?.result?.status === 'succeeded' ? job.id : undefined;
  const reportSuccess = useEffectEvent(() => onSuccess?.());
  useEffect(() => {
    if (succeededJobId) reportSuccess();
  }, [succeededJobId]);

  return {
    gateway,
    job,
    blockingJob: runningJob === job ? undefined : runningJob,
    isRunning: startMutation.isPending || job?.result === null,
    canStart: canControl && gateway?.online === true && !runningJob && !startMutation.isPending,
    isAnswering: answerMutation.isPending,
    startJob: (body) => startMutation.mutate({ body }, { onSuccess: ({ id }) => setJobId(id) }),
    answerJob(body) {
      if (job) answerMutation.mutate({ params: { jobId: job.id }, body });
    },
    cancelJob() {
      if (runningJob) cancelMutation.mutate({ params: { jobId: runningJob.id } });
    },
    clearJob: () => setJobId(undefined),
  };
}
