import { getBackoffDelayMs } from '@home-energy/core/backoff';
import type { CancelTimer } from '@home-energy/core/clock';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import type { FailureReason } from '@home-energy/core/model/command';
import type { JobFailureReason, JobResult } from '@home-energy/core/model/gateway';
import type { CommandResult, DriverContext } from '../driver.ts';
import { createFailure } from './command-outcome.ts';
import { createConnectionScope, type ConnectionScope } from './connection-scope.ts';
import { GatewayError, getErrorMessage } from './gateway-error.ts';

const RECONNECT_BACKOFF = { initialDelayMs: SECOND_MS, maxDelayMs: MINUTE_MS };
/** A connection that drops sooner does not reset the back-off. */
const STABLE_CONNECTION_MS = MINUTE_MS;

const COMMAND_REASONS: Partial<Record<JobFailureReason, FailureReason>> = {
  'gateway-unreachable': 'device-unreachable',
  'device-unreachable': 'device-unreachable',
  'gateway-busy': 'gateway-busy',
  unsupported: 'unsupported',
};

type SessionTask<Session, Result> = (session: Session) => Result | Promise<Result>;

interface ConnectionLoop<Session> {
  start(): void;
  stop(): Promise<void>;
  /** Runs `task` on the current session, and turns an outage or an error into a failed result. */
  runCommand(
    signal: AbortSignal,
    task: SessionTask<Session, CommandResult>,
  ): Promise<CommandResult>;
  runJob(signal: AbortSignal, task: SessionTask<Session, JobResult>): Promise<JobResult>;
}

/** Keeps one session open: calls `openSession` again, with back-off, whenever its scope closes. */
export function createConnectionLoop<Session>(
  { clock, log, listener }: DriverContext,
  openSession: (scope: ConnectionScope) => Promise<Session>,
): ConnectionLoop<Session> {
  let currentScope: ConnectionScope | undefined;
  let connection: { session: Session; openedAtMs: number } | undefined;
  let cancelReconnect: CancelTimer | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function openGatewayConnection() {
    const scope = createConnectionScope(clock);
    currentScope = scope;
    scope.onClose(() => handleClose(scope.signal.reason));
    try {
      const session = await openSession(scope);
      scope.signal.throwIfAborted();
      connection = { session, openedAtMs: clock.monotonicMs() };
      log.info('Gateway connected');
      listener.onConnectionChange(true);
    } catch (error) {
      await scope.close(error);
    }
  }

  function handleClose(cause: unknown) {
    if (connection) {
      if (clock.monotonicMs() - connection.openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      connection = undefined;
      listener.onConnectionChange(false);
    }
    if (isStopped) return;
    failureCount += 1;
    const retryDelayMs = getBackoffDelayMs(RECONNECT_BACKOFF, failureCount);
    log.warn({ cause: getErrorMessage(cause), retryDelayMs }, 'Gateway offline');
    cancelReconnect = clock.setTimer(retryDelayMs, openGatewayConnection);
  }

  function logFailure(error: unknown): JobFailureReason {
    log.warn({ cause: getErrorMessage(error) }, 'Gateway request failed');
    return error instanceof GatewayError ? error.reason : 'gateway-error';
  }

  return {
    start: () => void openGatewayConnection(),
    async stop() {
      isStopped = true;
      cancelReconnect?.();
      await currentScope?.close();
    },
    async runCommand(signal, task) {
      if (!connection) return createFailure('device-unreachable');
      try {
        signal.throwIfAborted();
        return await task(connection.session);
      } catch (error) {
        if (signal.aborted) return createFailure('expired');
        return createFailure(COMMAND_REASONS[logFailure(error)] ?? 'gateway-error');
      }
    },
    async runJob(signal, task) {
      if (!connection) return { status: 'failed', reason: 'gateway-unreachable' };
      try {
        signal.throwIfAborted();
        return await task(connection.session);
      } catch (error) {
        if (signal.aborted) return { status: 'cancelled' };
        return { status: 'failed', reason: logFailure(error) };
      }
    },
  };
}
