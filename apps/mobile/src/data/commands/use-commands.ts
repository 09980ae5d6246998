import type { Device } from '@home-energy/core/api/devices';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime.ts';
import type { TrackedCommand } from './command-store.ts';
import { overlayCommand } from './expected-state.ts';

/** This phone's latest command for the device, pending or finished. */
export function useLatestCommand(deviceId: string): TrackedCommand | undefined {
  const { commandStore } = useRuntime();
  return useSyncExternalStore(commandStore.subscribe, () => commandStore.getLatest(deviceId));
}

/** Overlays a pending command on the confirmed state, so that a rollback has nothing to undo. */
export function useOptimisticDevice(device: Device): Device {
  return overlayCommand(device, useLatestCommand(device.id));
}
