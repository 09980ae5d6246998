import { listDevices, type Device } from '@home-energy/core/api/devices';
import { useHomeQuery, type QueryResult } from '../../../data/index.ts';

/** `data` is null once the list is known not to hold the device. */
export function useDeviceQuery(deviceId: string): QueryResult<Device | null> {
  const query = useHomeQuery(listDevices);
  return { ...query, data: query.data && (query.data.find(({ id }) => id === deviceId) ?? null) };
}
