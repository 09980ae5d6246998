import { updateDevice, type Device, type DeviceSettings } from '@home-energy/core/api/devices';
import { MINUTE_MS } from '@home-energy/core/durations';
import { useHomeMutation } from '../../../data/index.ts';

/** After a change of role, the server derives the meter's whole history before it answers. */
const UPDATE_OPTIONS = { timeoutMs: MINUTE_MS };

export function useUpdateDevice() {
  const { mutateAsync } = useHomeMutation(updateDevice);
  return (deviceId: string, body: Partial<DeviceSettings>): Promise<Device> =>
    mutateAsync({ params: { deviceId }, body }, UPDATE_OPTIONS);
}
