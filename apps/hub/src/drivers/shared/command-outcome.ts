import type { FailureReason } from '@home-energy/core/model/command';
import type { CommandContext, CommandResult } from '../driver.ts';

export const ACKED: CommandResult = { status: 'acked' };

export function createFailure(reason: FailureReason): CommandResult {
  return { status: 'failed', reason };
}

/** The result of a command that the gateway settles in later messages. */
export interface CommandOutcome {
  result: Promise<CommandResult>;
  ack(): void;
  /** After an ack, reports a refusal instead. */
  fail(reason: FailureReason): void;
}

export function createCommandOutcome({ signal, reportRefusal }: CommandContext): CommandOutcome {
  let status: CommandResult['status'] | undefined;
  let resolveResult: (result: CommandResult) => void;
  const result = new Promise<CommandResult>((resolve) => (resolveResult = resolve));

  function settleOnce(firstResult: CommandResult) {
    status ??= firstResult.status;
    resolveResult(firstResult);
  }

  signal.addEventListener('abort', () => settleOnce(createFailure('expired')));

  return {
    result,
    ack: () => settleOnce(ACKED),
    fail(reason) {
      // A movement that a later command ends, such as Stop, was not refused.
      const isRefusal = status === 'acked' && reason !== 'superseded';
      status = 'failed';
      // Both can arrive in one packet, and the hub must see the ack first.
      if (isRefusal) setImmediate(reportRefusal, reason);
      else settleOnce(createFailure(reason));
    },
  };
}
