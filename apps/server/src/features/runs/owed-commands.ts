import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { findUnmatchedOn, type Step } from '@home-energy/core/rules/automations/steps';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runAfterCommit } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { createDueWorker } from '../../runtime/due-worker.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Commands } from '../commands/commands.ts';
import { findPendingDelivery, RETRIED_REASONS } from './owed-command-status.ts';
import { findEarliestDueAt } from './queries.ts';
import { listRequestIds, toCommandCause } from './run-rows.ts';
import type { OwedCommandRow, RunRow } from './tables.ts';

/** The wait grows by this with each attempt. It outlasts a command's timeout. */
const RETRY_STEP_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** The owed "off"s and thermostat modes among the steps that have just failed. */
export function listNewlyOwedSteps(previousSteps: Step[], steps: Step[]): Step[] {
  return steps.filter((step, index) => {
    const isOwed = step.slotEndMs !== undefined || findUnmatchedOn(step, steps.slice(0, index));
    return (
      isOwed && RETRIED_REASONS.includes(step.reason) && previousSteps[index]?.status !== 'failed'
    );
  });
}

/** A refusal means that the hub or the device has just gone, which the next check will see. */
export function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}

/** Repeats the commands that a run could not deliver and must not drop. */
export function createOwedCommands(runtime: Runtime, commands: Commands) {
  const { db, clock } = runtime;

  /** Resolves to undefined if a concurrent attempt has renewed it first. */
  async function renewRequestId({ homeId, deviceId, requestId }: OwedCommandRow) {
    const row = await db
      .updateTable('owedCommands')
      .set({ requestId: randomUUID() })
      .where((eb) => eb.and({ homeId, deviceId, requestId }))
      .returning('requestId')
      .executeTakeFirst();
    return row?.requestId;
  }

  /** Attempts that overlap share a request id, so the hub carries out only one. */
  async function attemptCommand(owed: OwedCommandRow) {
    const { homeId, deviceId, userId, action, cause } = owed;
    const delivery = await findPendingDelivery(db, owed, clock.nowMs());
    if (!delivery) {
      await db
        .deleteFrom('owedCommands')
        .where((eb) => eb.and({ homeId, deviceId, requestId: owed.requestId }))
        .execute();
    } else if (delivery.device.reachable) {
      const requestId =
        delivery.attemptStatus === 'open' ? owed.requestId : await renewRequestId(owed);
      if (!requestId) return;
      const request = { ...action, homeId, userId, cause, requestId };
      await commands.sendCommand(request).catch(ignoreRefusal);
    }
  }

  /** Claims commands by scheduling their next attempt. Add a `where` that names them. */
  function buildClaim() {
    const delayMs = sql`least((attempt_count + 1)::bigint * ${RETRY_STEP_MS}, ${MAX_RETRY_DELAY_MS})`;
    return db
      .updateTable('owedCommands')
      .set({
        attemptCount: sql`attempt_count + 1`,
        dueAt: sql`${toTimestamp(clock.nowMs())}::timestamptz + interval '1 ms' * ${delayMs}`,
      })
      .returningAll();
  }

  const worker = createDueWorker(runtime, {
    name: 'owed commands',
    async runPass() {
      const claim = buildClaim().where('dueAt', '<=', toTimestamp(clock.nowMs()));
      for (const owed of await claim.execute()) await attemptCommand(owed);
      return findEarliestDueAt(db, 'owedCommands');
    },
  });

  /** A step that is `sent-early` goes out at once. Any other has just had an attempt. */
  async function addSteps(transaction: Database, run: RunRow, steps: Step[]) {
    for (const step of steps) {
      const { action, reason, slotEndMs, delivery } = step;
      const dueMs = clock.nowMs() + (reason === 'sent-early' ? 0 : RETRY_STEP_MS);
      const row = {
        homeId: run.homeId,
        deviceId: action.deviceId,
        userId: run.userId,
        requestId: delivery?.requestId ?? randomUUID(),
        precedingRequestIds: listRequestIds(run.steps.slice(0, run.steps.indexOf(step) + 1)),
        action: JSON.stringify(action),
        cause: JSON.stringify(toCommandCause(run)),
        owedSince: run.startedAt,
        expiresAt: slotEndMs === undefined ? null : toTimestamp(slotEndMs),
        attemptCount: 0,
        dueAt: toTimestamp(dueMs),
      };
      await transaction
        .insertInto('owedCommands')
        .values(row)
        .onConflict((conflict) => conflict.columns(['homeId', 'deviceId']).doUpdateSet(row))
        .execute();
      runAfterCommit(transaction, () => worker.wakeAt(dueMs));
    }
  }

  /** For a hub or a device that has come back. */
  async function retryCommands(filter: { homeId: string; deviceId?: string }) {
    const claim = buildClaim().where((eb) => eb.and(filter));
    for (const owed of await claim.execute()) {
      worker.wakeAt(Date.parse(owed.dueAt));
      await attemptCommand(owed);
    }
  }

  return { addSteps, retryCommands };
}

export type OwedCommands = ReturnType<typeof createOwedCommands>;
