import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@home-energy/core/durations';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { runTransaction } from '../db/transaction.ts';
import { createSupervisor } from './supervisor.ts';
import { claimDueTasks } from './task-queries.ts';
import { createTaskQueue } from './task-queue.ts';

const server = await startTestServer();
afterAll(server.stop);
const { clock } = server;
const db = server.getDb();

/** A queue with a supervisor of its own, as in a separate process. */
async function startQueue(definition = {}) {
  const log = pino({ level: 'silent' });
  const supervisor = createSupervisor(log);
  const { kind = randomUUID(), runTask = vi.fn() } = definition;
  const queue = createTaskQueue(
    { ...server.getApp().runtime, log, supervisor },
    { ...definition, kind, runTask },
  );
  await supervisor.start();
  onTestFinished(supervisor.stop);
  await clock.advanceBy(0);
  return { ...queue, kind, runTask };
}

test('runs a task once, when it is due', async () => {
  const { schedule, runTask } = await startQueue();
  await schedule(db, { step: 1 }, { dueAtMs: clock.nowMs() + 1000 });

  await clock.advanceBy(999);
  expect(runTask).not.toHaveBeenCalled();
  await clock.advanceBy(MINUTE_MS);
  expect(runTask).toHaveBeenCalledExactlyOnceWith({ step: 1 });
});

test('drops a task whose transaction rolls back', async () => {
  const { schedule, runTask } = await startQueue();
  const transaction = runTransaction(db, async (transaction) => {
    await schedule(transaction, {});
    throw new Error('Rolled back');
  });
  await expect(transaction).rejects.toThrow('Rolled back');

  await clock.advanceBy(120 * MINUTE_MS);
  expect(runTask).not.toHaveBeenCalled();
});

test('replaces a task that has the same key', async () => {
  const { schedule, runTask } = await startQueue();
  await schedule(db, { step: 1 }, { key: 'run', dueAtMs: clock.nowMs() + 1000 });
  await schedule(db, { step: 2 }, { key: 'run', dueAtMs: clock.nowMs() + 2000 });

  await clock.advanceBy(MINUTE_MS);
  expect(runTask).toHaveBeenCalledExactlyOnceWith({ step: 2 });
});

test('retries a failing task up to maxAttempts', async () => {
  const { schedule, runTask } = await startQueue({
    maxAttempts: 3,
    runTask: vi.fn().mockRejectedValue(new Error('Unavailable')),
  });
  await schedule(db, {});

  await clock.advanceBy(10 * MINUTE_MS);
  expect(runTask).toHaveBeenCalledTimes(3);
});

test('runs a task again when the process that claimed it has died', async () => {
  const { schedule, kind, runTask } = await startQueue();
  const dueAtMs = clock.nowMs() + 1000;
  await schedule(db, {}, { dueAtMs });
  await claimDueTasks(db, { kind, nowMs: dueAtMs, leaseMs: 5000, limit: 1 });

  await clock.advanceBy(5999);
  expect(runTask).not.toHaveBeenCalled();
  await clock.advanceBy(1);
  expect(runTask).toHaveBeenCalledOnce();
});
