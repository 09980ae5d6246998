import type { CancelTimer } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import type { FailureReason } from '@home-energy/core/model/command';
import type { LimitFunction } from 'p-limit';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import type { OverkizApi, Refusal } from './api.ts';
import type { Action, ExecutionTracker } from './execution-tracker.ts';

/**
 * The box runs ten executions at most, and a cover holds one while it travels. So the more are
 * running (the index), the longer an action waits for others to share its execution. The tenth is
 * kept for urgent actions.
 */
const BATCH_WINDOWS_MS = [0, 0, 0, 0, 250, 500, 1000, 2000, 4000];
const RETRY_DELAY_MS = SECOND_MS;
/** Under a command's timeout, so that the user learns the cause. */
const MAX_QUEUE_TIME_MS = 8 * SECOND_MS;

const REASONS_BY_ERROR_CODE = new Map<string, FailureReason>([
  ['NO_SUCH_DEVICE', 'device-unreachable'],
  ['DUPLICATE_FIELD_OR_VALUE', 'gateway-busy'],
]);

interface Dependencies {
  api: OverkizApi;
  tracker: ExecutionTracker;
  scope: ConnectionScope;
  runExclusive: LimitFunction;
}

type QueuedAction = Action & { queuedAtMs: number };

/** Batches actions into executions, under the box's queue limit. */
export function createActionQueue({ api, tracker, scope, runExclusive }: Dependencies) {
  const { clock } = scope;
  const actionsByDevice = new Map<string, QueuedAction>();
  let cancelScheduledFlush: CancelTimer | undefined;

  scope.onClose(() => {
    cancelScheduledFlush?.();
    for (const action of actionsByDevice.values()) action.outcome.fail('device-unreachable');
  });

  function flushQueue() {
    cancelScheduledFlush?.();
    cancelScheduledFlush = undefined;
    return runExclusive(() => sendBatch(takeBatch()));
  }

  function scheduleFlush(delayMs: number) {
    cancelScheduledFlush ??= clock.setTimer(delayMs, flushQueue);
  }

  function scheduleRetry(action: QueuedAction) {
    if (actionsByDevice.has(action.deviceUrl)) return action.outcome.fail('superseded');
    const queueTimeMs = clock.monotonicMs() - action.queuedAtMs;
    if (queueTimeMs >= MAX_QUEUE_TIME_MS) return action.outcome.fail('gateway-busy');
    actionsByDevice.set(action.deviceUrl, action);
    scheduleFlush(RETRY_DELAY_MS);
  }

  function takeBatch(): QueuedAction[] {
    const batch = [...actionsByDevice.values()].filter(({ signal }) => !signal.aborted);
    actionsByDevice.clear();
    const hasFreeSlot = tracker.countRunning() < BATCH_WINDOWS_MS.length;
    if (hasFreeSlot) return batch;
    batch.filter(({ isUrgent }) => !isUrgent).forEach(scheduleRetry);
    return batch.filter(({ isUrgent }) => isUrgent);
  }

  async function sendBatch(batch: QueuedAction[]) {
    if (batch.length === 0) return;
    const expirySignal = AbortSignal.any(batch.map(({ signal }) => signal));
    try {
      const reply = await api.applyActions(batch, expirySignal);
      if ('execId' in reply) tracker.addExecution(reply.execId, batch);
      else await handleRefusal(batch, reply);
    } catch (error) {
      // The box may have acted, and a repeated RTS Stop would move the cover: no retry.
      for (const action of batch) action.outcome.fail('gateway-error');
      if (!expirySignal.aborted) await scope.close(error);
    }
  }

  async function handleRefusal(batch: QueuedAction[], { errorCode, deviceUrl }: Refusal) {
    if (errorCode === 'EXEC_QUEUE_FULL') return batch.forEach(scheduleRetry);
    const reason = REASONS_BY_ERROR_CODE.get(errorCode) ?? 'gateway-error';
    const refusedAction = batch.find((action) => action.deviceUrl === deviceUrl);
    if (!refusedAction) return batch.forEach(({ outcome }) => outcome.fail(reason));
    refusedAction.outcome.fail(reason);
    await sendBatch(batch.filter((action) => action !== refusedAction));
  }

  function enqueueAction(action: Action) {
    actionsByDevice.get(action.deviceUrl)?.outcome.fail('superseded');
    actionsByDevice.set(action.deviceUrl, { ...action, queuedAtMs: clock.monotonicMs() });
    const windowMs = BATCH_WINDOWS_MS[tracker.countRunning()] ?? RETRY_DELAY_MS;
    if (action.isUrgent || windowMs === 0) void flushQueue();
    else scheduleFlush(windowMs);
  }

  return { enqueueAction };
}
