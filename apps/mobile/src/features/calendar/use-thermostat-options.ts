import { isThermostat } from '../automate/parts/device-filters.ts';
import { useDeviceOptions, type DeviceOption } from '../devices/index.ts';

export function useThermostatOptions(): DeviceOption[] {
  return useDeviceOptions(isThermostat);
}
