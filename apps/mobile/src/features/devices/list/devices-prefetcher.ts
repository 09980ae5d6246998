import { listDevices } from '@home-energy/core/api/devices';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { useHomeQuery } from '../../../data/index.ts';

export function DevicesPrefetcher() {
  useHomeQuery(listDevices, {}, { ignoresReports: true });
  useHomeQuery(listRoomsAndZones);
  return null;
}
