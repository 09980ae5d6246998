import { SECOND_MS } from '@home-energy/core/durations';
import type { DeviceCommand } from '@home-energy/core/model/command';
import { MAX_COVER_TRAVEL_MS } from '@home-energy/core/rules/automations/causes';
import { findEquivalentCommand, type ReportedChange } from '@home-energy/core/rules/state-changes';
import type { HubConnection } from '../../ports/hub-link.ts';
import type { StatusReport } from '../devices/device-status.ts';

/** A change has ended once its device has reported no further step for this long. */
export const SETTLE_DELAY_MS = 5 * SECOND_MS;

export interface StateChange extends ReportedChange {
  connection: HubConnection;
  deviceId: string;
  endMs: number;
}

/** Some covers report that they move long before they report a new position. */
type TrackedChange = Omit<StateChange, 'command'> & { command: DeviceCommand | null };

/** Merges the reports of one movement, such as a cover's travel or a turn of a dial. */
export function createChangeTracker() {
  const changes = new Set<TrackedChange>();
  const openChangesByDeviceId = new Map<string, TrackedChange>();

  /** Returns when the change that the report belongs to will have ended, if there is one. */
  function addReport(report: StatusReport, connection: HubConnection, nowMs: number) {
    const { previous, current, source } = report;
    const deviceId = current.id;
    // A list or a returning device shows a change of any age.
    const followsGap = source === 'list' || !previous.reachable;
    const endsOpenChange = followsGap || source === 'ack' || previous.state.on !== current.state.on;
    if (endsOpenChange) openChangesByDeviceId.delete(deviceId);
    if (followsGap) return undefined;

    const command = source === 'ack' ? null : findEquivalentCommand(previous.state, current.state);
    const endMs = nowMs + (current.state.motion ? MAX_COVER_TRAVEL_MS : SETTLE_DELAY_MS);
    const openChange = openChangesByDeviceId.get(deviceId);
    if (openChange) {
      if (command || previous.state.motion !== current.state.motion) openChange.endMs = endMs;
      openChange.command = command ?? openChange.command;
      return openChange.endMs;
    }
    if (!command && !current.state.motion) return undefined;
    const change = {
      connection,
      deviceId,
      command,
      startState: previous.state,
      startMs: nowMs,
      endMs,
    };
    changes.add(change);
    openChangesByDeviceId.set(deviceId, change);
    return endMs;
  }

  /** Removes the changes that have ended, and also returns when the next one will. */
  function takeEndedChanges(nowMs: number) {
    const endedChanges: StateChange[] = [];
    let nextEndMs = Infinity;
    for (const change of changes) {
      const isOpen = openChangesByDeviceId.get(change.deviceId) === change;
      if (isOpen && change.endMs > nowMs) {
        nextEndMs = Math.min(nextEndMs, change.endMs);
        continue;
      }
      if (isOpen) openChangesByDeviceId.delete(change.deviceId);
      changes.delete(change);
      if (change.command) endedChanges.push({ ...change, command: change.command });
    }
    return { endedChanges, nextEndMs };
  }

  return { addReport, takeEndedChanges };
}
