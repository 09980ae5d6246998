import type { DeviceReport } from '@home-energy/core/hub-protocol/from-hub';
import type { DriverDevice } from '../driver.ts';

export function toDeviceReport({ kind, name, traits, ...report }: DriverDevice): DeviceReport {
  return report;
}
