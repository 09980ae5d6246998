import { randomUUID } from 'node:crypto';
import { getBackoffDelayMs } from '@home-energy/core/backoff';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../db/database.ts';
import { runAfterCommit } from '../db/transaction.ts';
import { createDueWorker } from './due-worker.ts';
import type { Runtime } from './runtime.ts';
import {
  claimDueTasks,
  deleteTaskByKey,
  deleteTasks,
  findNextDueAt,
  postponeTask,
  upsertTask,
  type ClaimedTask,
} from './task-queries.ts';

const RETRY_BACKOFF = { initialDelayMs: 2 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };

export interface TaskQueueDefinition<Payload> {
  kind: string;
  /** A task that has not finished by then is presumed lost with its process, and runs again. */
  leaseMs?: number;
  concurrency?: number;
  /** Without it, a task that throws is retried until it succeeds. */
  maxAttempts?: number;
  /** Runs at least once for each task, so it must be safe to repeat. */
  runTask(payload: Payload): Promise<unknown>;
}

export interface TaskOptions {
  /** Scheduling a key again replaces its task, also from inside that task. */
  key?: string;
  /** Defaults to now. */
  dueAtMs?: number;
  /** The task is deleted with this home or user. */
  homeId?: string;
  userId?: string;
}

/** Durable timers: each task is a row, written in the transaction that causes it. */
export function createTaskQueue<Payload extends object>(
  runtime: Runtime,
  definition: TaskQueueDefinition<Payload>,
) {
  const { db, clock, log } = runtime;
  const { kind, leaseMs = 5 * SECOND_MS, concurrency = 50, maxAttempts = Infinity } = definition;

  /** Returns whether the task is finished with. */
  async function attemptTask({ id, payload, attemptCount }: ClaimedTask): Promise<boolean> {
    try {
      await definition.runTask(payload as Payload);
      return true;
    } catch (err) {
      log.error({ err, kind, attemptCount, maxAttempts }, 'Task failed');
      if (attemptCount >= maxAttempts) return true;
      await postponeTask(db, id, clock.nowMs() + getBackoffDelayMs(RETRY_BACKOFF, attemptCount));
      return false;
    }
  }

  const worker = createDueWorker(runtime, {
    name: `${kind} tasks`,
    async runPass() {
      const claim = { kind, nowMs: clock.nowMs(), leaseMs, limit: concurrency };
      const tasks = await claimDueTasks(db, claim);
      const isFinished = await Promise.all(tasks.map(attemptTask));
      const finishedIds = tasks.filter((_task, index) => isFinished[index]).map(({ id }) => id);
      if (finishedIds.length > 0) await deleteTasks(db, finishedIds);
      return findNextDueAt(db, kind);
    },
  });

  return {
    async schedule(transaction: Database, payload: Payload, options: TaskOptions = {}) {
      const { key = randomUUID(), dueAtMs = clock.nowMs(), homeId, userId } = options;
      await upsertTask(transaction, {
        kind,
        key,
        homeId,
        userId,
        payload: JSON.stringify(payload),
        dueAt: toTimestamp(dueAtMs),
      });
      runAfterCommit(transaction, () => worker.wakeAt(dueAtMs));
    },
    cancel: (transaction: Database, key: string) => deleteTaskByKey(transaction, kind, key),
  };
}

export type TaskQueue<Payload extends object> = ReturnType<typeof createTaskQueue<Payload>>;
