import type { Clock } from '@home-energy/core/clock';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { FailureReason } from '@home-energy/core/model/command';
import type { CommandOutcome } from '../shared/command-outcome.ts';
import type { CommandProgress } from './command-mapping.ts';
import type { ExecutionEvent, OverkizCommand } from './messages.ts';

/** Longer than any travel. Applies only when the box does not list its executions. */
const MAX_EXECUTION_AGE_MS = 3 * MINUTE_MS;

/** `failureType` is an open list, so it is matched by its words. The first match wins. */
const REASONS_BY_FAILURE_TYPE: [RegExp, FailureReason][] = [
  [/(^|_)RAIN(_|$)/, 'rain'],
  [/(^|_)WIND(_|$)/, 'wind'],
  [/HAZARD|OBSTACLE|BLOCKED/, 'obstacle'],
  [/LOCK/, 'locked'],
  [/NO_?ANSWER/, 'device-unreachable'],
  [/CANCELLED/, 'superseded'],
];

/** One command for one device. An execution holds at most one action per device. */
export interface Action {
  deviceUrl: string;
  command: OverkizCommand;
  signal: AbortSignal;
  /** Sent without waiting for others to join its batch. */
  isUrgent: boolean;
  /** The stage of the execution at which the action is acked. */
  ackStage: 'accepted' | 'in-progress' | 'completed';
  outcome: CommandOutcome;
  getProgress(): CommandProgress;
}

export type ExecutionTracker = ReturnType<typeof createExecutionTracker>;

function toFailureReason(failureType: string | null | undefined): FailureReason {
  const match = REASONS_BY_FAILURE_TYPE.find(([pattern]) => pattern.test(failureType ?? ''));
  return match?.[1] ?? 'gateway-error';
}

function ackStartedAction(action: Action) {
  if (action.getProgress() !== 'none') action.outcome.ack();
}

/** One device's failure fails its whole execution, in which the others may have succeeded. */
function settleFailedExecution(actions: Action[], { failedCommands, failureType }: ExecutionEvent) {
  for (const action of actions) {
    const failedCommand = failedCommands.find(({ deviceURL }) => deviceURL === action.deviceUrl);
    const hasSucceeded =
      failedCommands.length > 0
        ? !failedCommand
        : actions.length > 1 && action.getProgress() !== 'none';
    if (hasSucceeded) action.outcome.ack();
    else action.outcome.fail(toFailureReason(failedCommand?.failureType ?? failureType));
  }
}

/** Follows the executions that the box has accepted, and settles their actions. */
export function createExecutionTracker(clock: Clock) {
  const executions = new Map<string, { actions: Action[]; acceptedAtMs: number }>();

  return {
    countRunning: () => executions.size,

    addExecution(execId: string, actions: Action[]) {
      executions.set(execId, { actions, acceptedAtMs: clock.monotonicMs() });
      for (const action of actions) if (action.ackStage === 'accepted') action.outcome.ack();
    },

    handleExecutionEvent(event: ExecutionEvent) {
      const actions = executions.get(event.execId)?.actions ?? [];
      if (event.newState === 'IN_PROGRESS') {
        for (const action of actions) if (action.ackStage === 'in-progress') action.outcome.ack();
      } else if (event.newState === 'COMPLETED') {
        for (const action of actions) action.outcome.ack();
        executions.delete(event.execId);
      } else if (event.newState === 'FAILED') {
        settleFailedExecution(actions, event);
        executions.delete(event.execId);
      }
    },

    /** Some boxes send no execution events, so a matching state also acks. */
    handleStateChange(deviceUrl: string) {
      for (const { actions } of executions.values()) {
        actions.filter((action) => action.deviceUrl === deviceUrl).forEach(ackStartedAction);
      }
    },

    /** Frees the slots of executions that ended without an event. */
    removeEnded(runningIds: string[] | undefined) {
      for (const [execId, { actions, acceptedAtMs }] of executions) {
        const isRecent = clock.monotonicMs() - acceptedAtMs < MAX_EXECUTION_AGE_MS;
        if (runningIds?.includes(execId) ?? isRecent) continue;
        actions.forEach(ackStartedAction);
        executions.delete(execId);
      }
    },
  };
}
