import type { DeviceAddress } from '@home-energy/core/model/device';
import type { JobResult } from '@home-energy/core/model/gateway';

export function createFoundResult(
  devices: readonly DeviceAddress[],
): Extract<JobResult, { status: 'succeeded' }> {
  return {
    status: 'succeeded',
    found: devices.map(({ protocol, address }) => ({ protocol, address })),
  };
}
