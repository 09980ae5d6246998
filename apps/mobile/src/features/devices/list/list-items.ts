import type { Device } from '@home-energy/core/api/devices';
import type { Room } from '@home-energy/core/api/rooms';
import { filterOptions } from '../../../ui/option.ts';
import { groupByRoom, type RoomGroup } from '../parts/room-groups.ts';

export interface DeviceFilter {
  /** Null for every zone. */
  zoneId: string | null;
  searchText: string;
}

export type ListItem =
  | { type: 'room'; key: string; room: Room | undefined }
  | { type: 'device'; key: string; device: Device; isFirst: boolean; isLast: boolean };

function searchGroup({ room, devices }: RoomGroup, searchText: string): Device[] {
  if (searchText === '') return devices;
  const options = devices.map((device) => ({
    device,
    value: device.id,
    label: device.name,
    description: room?.name,
  }));
  return filterOptions(options, searchText).map(({ device }) => device);
}

/** The rows of the Devices tab: each room's heading, then its devices. */
export function buildListItems(devices: Device[], rooms: Room[], filter: DeviceFilter): ListItem[] {
  return groupByRoom(devices, rooms).flatMap((group): ListItem[] => {
    const { room } = group;
    if (filter.zoneId !== null && room?.zoneId !== filter.zoneId) return [];
    const matches = searchGroup(group, filter.searchText);
    if (matches.length === 0) return [];
    return [
      { type: 'room', key: room?.id ?? 'unassigned', room },
      ...matches.map((device, index) => ({
        type: 'device' as const,
        key: device.id,
        device,
        isFirst: index === 0,
        isLast: index === matches.length - 1,
      })),
    ];
  });
}
