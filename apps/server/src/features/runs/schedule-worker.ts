import { hash } from 'node:crypto';
import { SECOND_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { updateDueTimes, type DueTime, type ScheduleTable } from './due-times.ts';
import { findEarliestDueAt } from './queries.ts';

const MAX_RULES_PER_PASS = 200;
/** For rules that are due but were left: another process has them, or their start failed. */
const RECHECK_DELAY_MS = SECOND_MS;

export interface ScheduledRun {
  /** The same for every attempt at one occurrence of a rule, so that it starts one run. */
  id: string;
  startMs: number;
}

interface ScheduleDefinition<Rule> {
  table: ScheduleTable;
  /** Must select `FOR UPDATE SKIP LOCKED`. An edit of a rule then waits for its run to start. */
  lockDueRules(transaction: Database, now: string, limit: number): Promise<Rule[]>;
  startRun(rule: Rule, scheduledRun: ScheduledRun): Promise<void>;
  findDueAt(rule: Rule, afterMs: number): string | null;
}

/** A version 8 UUID, whose other bits come from a hash. */
function deriveRunId(ruleId: string, dueAt: string): string {
  const digest = hash('sha256', `${ruleId} ${dueAt}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Starts one run for each `due_at` of the rules in a table, however many processes take part. */
export function createScheduleWorker<Rule extends { id: string; dueAt: string }>(
  runtime: Runtime,
  definition: ScheduleDefinition<Rule>,
) {
  const { db, clock, supervisor } = runtime;
  const { table } = definition;

  async function setDueTimes(transaction: Database, dueTimes: DueTime[]) {
    await updateDueTimes(transaction, table, dueTimes);
    for (const { dueAt } of dueTimes) {
      if (dueAt) runAfterCommit(transaction, () => worker.wakeAt(Date.parse(dueAt)));
    }
  }

  async function startDueRules(transaction: Database, now: string): Promise<number> {
    const rules = await definition.lockDueRules(transaction, now, MAX_RULES_PER_PASS);
    const nextDueTimes: DueTime[] = [];
    async function startRule(rule: Rule) {
      const startMs = Date.parse(rule.dueAt);
      await definition.startRun(rule, { id: deriveRunId(rule.id, rule.dueAt), startMs });
      nextDueTimes.push({ id: rule.id, dueAt: definition.findDueAt(rule, startMs) });
    }
    await Promise.all(
      rules.map((rule) => supervisor.runInBackground(`start ${table}`, () => startRule(rule))),
    );
    await setDueTimes(transaction, nextDueTimes);
    return nextDueTimes.length;
  }

  const worker = createDueWorker(runtime, {
    name: `scheduled ${table}`,
    async runPass() {
      const now = toTimestamp(clock.nowMs());
      const earliestDueAt = await findEarliestDueAt(db, table);
      if (!earliestDueAt || earliestDueAt > now) return earliestDueAt;
      const startedCount = await runTransaction(db, (transaction) =>
        startDueRules(transaction, now),
      );
      return startedCount > 0 ? now : toTimestamp(clock.nowMs() + RECHECK_DELAY_MS);
    },
  });

  return { setDueTimes, checkDueTimes: () => worker.wakeAt(clock.nowMs()) };
}
