import { SECOND_MS } from '@home-energy/core/durations';
import { toDateRange, toTimeRange, type DateRange } from '@home-energy/core/rules/energy/periods';
import { addDays } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTaskQueue } from '../../runtime/task-queue.ts';
import { lockHome } from '../homes/queries.ts';
import type { Live } from '../live/live.ts';
import { deriveRange } from './derivation.ts';
import { findMeasuredRange } from './measurement-queries.ts';
import { deleteDays } from './reading-queries.ts';

const DAYS_PER_TRANSACTION = 60;

interface DerivationTask extends DateRange {
  homeId: string;
}

/**
 * Returns a function that derives a home's history again in its new time zone: the latest days in
 * the caller's transaction, and the older ones in a chain of tasks, since years take many seconds.
 */
export function createTimezoneChangeHandler(runtime: Runtime, live: Live) {
  const tasks = createTaskQueue<DerivationTask>(runtime, {
    kind: 'derive-history',
    leaseMs: 30 * SECOND_MS,
    concurrency: 1,
    runTask: (task) =>
      runTransaction(runtime.db, (transaction) => deriveLatestDays(transaction, task)),
  });

  async function deriveLatestDays(transaction: Database, task: DerivationTask): Promise<void> {
    const { homeId, endDate } = task;
    const home = await lockHome(transaction, homeId);
    const dates = { startDate: addDays(endDate, -DAYS_PER_TRANSACTION), endDate };
    await deleteDays(transaction, 'homeReadingDays', homeId, dates);
    await deleteDays(transaction, 'deviceReadingDays', homeId, dates);
    const range = toTimeRange(dates, home.timezone);
    await deriveRange(transaction, home, range, { hasChanged: () => true });

    if (task.startDate < dates.startDate) {
      await tasks.schedule(transaction, { ...task, endDate: dates.startDate }, { homeId });
    } else {
      runAfterCommit(transaction, () => live.publishChange(homeId, ['energy']));
    }
  }

  return async function applyTimezoneChange(transaction: Database, homeId: string) {
    const range = await findMeasuredRange(transaction, { homeId });
    if (!range) return;
    // The local dates of the old zone and of the new one are within a day of the UTC dates.
    const { startDate, endDate } = toDateRange(range, 'UTC');
    const task = { homeId, startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) };
    await deriveLatestDays(transaction, task);
  };
}
