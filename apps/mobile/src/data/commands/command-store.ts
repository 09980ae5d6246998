import type { CommandOutcome } from '@home-energy/core/api/commands';
import type { DeviceStatus } from '@home-energy/core/api/devices';
import type { DeviceCommand } from '@home-energy/core/model/command';
import type { ApiFailure } from '../api-error.ts';

export interface CommandResult extends CommandOutcome {
  /** Set when the server refused the request, or never answered it. */
  requestFailure?: ApiFailure;
  /** What came with the hub's answer. */
  deviceStatus?: DeviceStatus;
}

export interface TrackedCommand extends CommandResult {
  homeId: string;
  command: DeviceCommand;
  onFailure?(result: CommandResult): void;
}

export type CommandStore = ReturnType<typeof createCommandStore>;

/** This phone's latest command for each device. What becomes of an earlier one no longer matters. */
export function createCommandStore() {
  const commandsByDeviceId = new Map<string, TrackedCommand>();
  const listeners = new Set<() => void>();

  function setCommand(command: TrackedCommand): void {
    commandsByDeviceId.set(command.deviceId, command);
    for (const listener of listeners) listener();
  }

  function isPending({ deviceId, requestId }: CommandOutcome): boolean {
    const latest = commandsByDeviceId.get(deviceId);
    return latest?.requestId === requestId && latest.status === 'sent';
  }

  function applyResult(result: CommandResult): void {
    const { deviceId, requestId, status, reason, requestFailure, deviceStatus } = result;
    const latest = commandsByDeviceId.get(deviceId);
    if (latest?.requestId !== requestId || status === 'sent') return;
    // A device can refuse an order that its gateway has acked.
    const isLateRefusal = latest.status === 'acked' && status === 'failed';
    if (latest.status !== 'sent' && !isLateRefusal) return;

    setCommand({ ...latest, status, reason, requestFailure, deviceStatus });
    if (status !== 'acked') latest.onFailure?.(result);
  }

  return {
    setCommand,
    isPending,
    applyResult,
    getLatest: (deviceId: string) => commandsByDeviceId.get(deviceId),
    listPending: () => [...commandsByDeviceId.values()].filter(isPending),
    clear: () => commandsByDeviceId.clear(),
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
