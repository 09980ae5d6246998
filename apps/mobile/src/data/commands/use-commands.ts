import type { Device } from '@home-energy/core/api/devices';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime.ts';
import type { TrackedCommand } from './command-store.ts';
import { getExpectedState } from './expected-state.ts';

/** This phone's latest command for the device, pending or finished. */
export function useLatestCommand(deviceId: string): TrackedCommand | undefined {
  const { commandStore } = useRuntime();
  return useSyncExternalStore(commandStore.subscribe, () => commandStore.getLatest(deviceId));
}

/** Overlays a pending command on the confirmed state, so that a rollback has nothing to undo. */
export function useOptimisticDevice(device: Device): Device {
  const latest = useLatestCommand(device.id);
  if (latest?.status === 'sent') {
    return { ...device, state: getExpectedState(device, latest.command) };
  }
  // The query cache delivers the same status a frame later. Until then the old state would show.
  const status = latest?.deviceStatus;
  return status && status.statusVersion > device.statusVersion ? { ...device, ...status } : device;
}
