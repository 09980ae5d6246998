import type { DeviceReport } from '@home-energy/core/hub-protocol/from-hub';
import type { DeviceState } from '@home-energy/core/model/device';
import type { DriverDevice } from '../driver.ts';

export function toDeviceReport({ kind, name, traits, ...report }: DriverDevice): DeviceReport {
  return report;
}

export function omitUnknownFields(state: DeviceState): DeviceState {
  return Object.fromEntries(Object.entries(state).filter(([, value]) => value !== undefined));
}
