import { useDeviceOptions, type DeviceOption } from '../devices/index.ts';

export function useThermostatOptions(): DeviceOption[] {
  return useDeviceOptions(({ kind }) => kind === 'thermostat');
}
