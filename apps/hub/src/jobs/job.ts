import { EventEmitter, once } from 'node:events';
import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { JOB_TIMEOUT_MS } from '@home-energy/core/hub-protocol/connection';
import {
  jobProgressSchema,
  jobResultSchema,
  type JobAnswer,
  type JobProgress,
  type JobQuestion,
  type JobRequest,
  type JobResult,
} from '@home-energy/core/model/gateway';
import type { Logger } from 'pino';
import type { JobContext } from '../drivers/driver.ts';

export type JobHandler = (request: JobRequest, context: JobContext) => Promise<JobResult>;

interface JobDependencies {
  clock: Clock;
  log: Logger;
  onProgress(progress: JobProgress): void;
  /** Called once, and last. */
  onResult(result: JobResult): void;
}

export type Job = ReturnType<typeof createJob>;

/** One run of a driver's job handler, which ends on time even if the handler never returns. */
export function createJob({ clock, log, onProgress, onResult }: JobDependencies) {
  const controller = new AbortController();
  const { signal } = controller;
  const answers = new EventEmitter();
  let latestProgress: JobProgress = {};
  let isFinished = false;
  let cancelTimeout: CancelTimer | undefined;

  function finishJob(result: JobResult) {
    if (isFinished) return;
    isFinished = true;
    cancelTimeout?.();
    onResult(result);
  }

  function abortJob(result: JobResult) {
    finishJob(result);
    controller.abort();
  }

  function reportProgress(change: JobProgress) {
    if (isFinished) return;
    const { data, error } = jobProgressSchema.safeParse({ ...latestProgress, ...change });
    if (error) return log.warn({ err: error }, 'Ignored invalid job progress');
    latestProgress = data;
    onProgress(latestProgress);
  }

  async function askUser<Question extends JobQuestion>(question: Question) {
    reportProgress({ question });
    const eventArguments = await once(answers, question, { signal });
    reportProgress({ question: undefined });
    return eventArguments[0] as Extract<JobAnswer, { question: Question }>;
  }

  async function runHandler(handler: JobHandler, request: JobRequest) {
    cancelTimeout = clock.setTimer(JOB_TIMEOUT_MS, () => {
      abortJob({ status: 'failed', reason: 'timeout' });
    });
    try {
      finishJob(jobResultSchema.parse(await handler(request, { signal, reportProgress, askUser })));
    } catch (error) {
      if (!signal.aborted) log.error({ err: error }, 'The driver failed on a job');
      finishJob({ status: 'failed', reason: 'gateway-error' });
    }
  }

  const answerQuestion = (answer: JobAnswer) => void answers.emit(answer.question, answer);

  return { runHandler, abortJob, answerQuestion };
}
