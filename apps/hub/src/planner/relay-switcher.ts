import { randomUUID } from 'node:crypto';
import type { Clock } from '@home-energy/core/clock';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import type { SwitchCommand } from '@home-energy/core/rules/planner/controller';
import type { Switching } from '@home-energy/core/rules/planner/load-status';
import type { CommandExecutor } from '../commands/command-executor.ts';

const RETRY_INTERVAL_MS = 2 * COMMAND_TIMEOUT_MS;

interface RelaySwitcherDependencies {
  executor: CommandExecutor;
  clock: Clock;
  onSwitching(switching: Switching): void;
}

interface PendingSwitch {
  isOn: boolean;
  retryAtMs: number;
  loggedStatus?: Switching['status'];
}

/** Sends the controller's commands, which repeat at each step until the relay has followed. */
export function createRelaySwitcher({ executor, clock, onSwitching }: RelaySwitcherDependencies) {
  let pendingByLoadId = new Map<string, PendingSwitch>();

  async function switchRelay({ load, isOn }: SwitchCommand, pending: PendingSwitch) {
    const { loadId, protocol, address } = load;
    const command = isOn ? 'on' : 'off';
    const atMs = clock.nowMs();
    pending.retryAtMs = clock.monotonicMs() + RETRY_INTERVAL_MS;
    // A late refusal leaves the relay as it was, so the controller repeats the command.
    const options = { expiresAtMs: atMs + COMMAND_TIMEOUT_MS, reportRefusal: () => undefined };
    const result = await executor.executeCommand({ protocol, address }, { command }, options);

    // A relay that keeps failing is logged once, not at each retry.
    const outcome = result ?? { status: 'timeout' as const };
    if (outcome.status === pending.loggedStatus) return;
    pending.loggedStatus = outcome.status;
    onSwitching({ requestId: randomUUID(), loadId, command, atMs, ...outcome });
  }

  return function sendCommands(commands: readonly SwitchCommand[]): void {
    const previousByLoadId = pendingByLoadId;
    pendingByLoadId = new Map();
    for (const command of commands) {
      const { isOn, load } = command;
      const previous = previousByLoadId.get(load.loadId);
      const pending = previous?.isOn === isOn ? previous : { isOn, retryAtMs: -Infinity };
      pendingByLoadId.set(load.loadId, pending);
      if (clock.monotonicMs() >= pending.retryAtMs) void switchRelay(command, pending);
    }
  };
}
