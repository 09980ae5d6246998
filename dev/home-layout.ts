import {
  listDevices,
  starDevice,
  updateDevice,
  type DeviceSettings,
} from '@home-energy/core/api/devices';
import { createRoom, createZone } from '@home-energy/core/api/rooms';
import type { ApiClient } from './api-client.ts';
import type { DeviceSpec } from './simulator/models.ts';

/** A simulated device, with what its owner has set for it in the app. */
export interface HomeDeviceSpec extends DeviceSpec {
  room?: string;
  starred?: boolean;
  /** The name of a cover's door contact. */
  doorContact?: string;
  settings?: Partial<DeviceSettings>;
}

export interface HomeLayout {
  devices: readonly HomeDeviceSpec[];
  roomsByZone?: Record<string, readonly string[]>;
}

/** Returns the id of each room by its name. */
async function createRooms(call: ApiClient, homeId: string, layout: HomeLayout) {
  const params = { homeId };
  const zoneIdsByRoom = new Map<string, string | null>();
  for (const { room } of layout.devices) if (room) zoneIdsByRoom.set(room, null);
  for (const [name, rooms] of Object.entries(layout.roomsByZone ?? {})) {
    const zone = await call(createZone, { params, body: { name } });
    for (const room of rooms) zoneIdsByRoom.set(room, zone.id);
  }

  const roomIds: Record<string, string> = {};
  for (const [name, zoneId] of zoneIdsByRoom) {
    const room = await call(createRoom, { params, body: { name, zoneId } });
    roomIds[name] = room.id;
  }
  return roomIds;
}

/** Call it as the owner, once the hub has listed its devices. Returns their ids by name. */
export async function applyHomeLayout(call: ApiClient, homeId: string, layout: HomeLayout) {
  const roomIds = await createRooms(call, homeId, layout);
  const storedDevices = await call(listDevices, { params: { homeId } });
  const deviceIds = Object.fromEntries(storedDevices.map(({ name, id }) => [name, id]));

  for (const { name, room, starred, doorContact, favouritePosition, settings } of layout.devices) {
    const deviceId = deviceIds[name];
    // An unpaired device is not on the server yet.
    if (!deviceId) continue;
    const params = { homeId, deviceId };
    const body = {
      roomId: room && roomIds[room],
      doorContactId: doorContact && deviceIds[doorContact],
      favouritePosition,
      ...settings,
    };
    const hasSettings = Object.values(body).some((value) => value !== undefined);
    if (hasSettings) await call(updateDevice, { params, body });
    if (starred) await call(starDevice, { params, body: { favourite: true } });
  }
  return deviceIds;
}
