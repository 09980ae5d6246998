import type { Device } from '@home-energy/core/api/devices';
import type { Room } from '@home-energy/core/api/rooms';

export interface RoomGroup {
  /** Undefined for the devices that have no room. */
  room: Room | undefined;
  devices: Device[];
}

/** Groups in the order of `rooms`, without the empty ones. Devices of an unknown room come last. */
export function groupByRoom(devices: readonly Device[], rooms: readonly Room[]): RoomGroup[] {
  const groupsByRoomId = new Map<string | null, RoomGroup>(
    rooms.map((room) => [room.id, { room, devices: [] }]),
  );
  const unassignedGroup: RoomGroup = { room: undefined, devices: [] };
  for (const device of devices) {
    (groupsByRoomId.get(device.roomId) ?? unassignedGroup).devices.push(device);
  }
  return [...groupsByRoomId.values(), unassignedGroup].filter((group) => group.devices.length > 0);
}
