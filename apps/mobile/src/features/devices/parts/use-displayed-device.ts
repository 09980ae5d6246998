import type { Device } from '@home-energy/core/api/devices';
import { useOptimisticDevice } from '../../../data/index.ts';

/** The device as a control shows it, and whether that control is disabled. */
export function useDisplayedDevice(confirmedDevice: Device, canControl: boolean) {
  const device = useOptimisticDevice(confirmedDevice);
  const disabled = !canControl || !device.reachable;
  // No report can end the travel of an unreachable cover, so it would read "Closing" for ever.
  const state = disabled ? { ...device.state, motion: undefined } : device.state;
  return { device: { ...device, state }, disabled };
}
