import * as z from 'zod';
import { idSchema } from '../model/fields.ts';
import { MAX_DEVICES_PER_HOME } from '../model/gateway.ts';
import { nameSchema } from '../model/names.ts';
import { defineEndpoint } from './endpoint.ts';

export const MAX_ROOMS_PER_HOME = 200;
export const MAX_ZONES_PER_HOME = 50;

const zoneSchema = z.object({ id: idSchema, name: z.string() });
export type Zone = z.infer<typeof zoneSchema>;

const roomSchema = z.object({
  id: idSchema,
  name: z.string(),
  zoneId: idSchema.nullable(),
  order: z.int(),
});
export type Room = z.infer<typeof roomSchema>;

export const zoneDraftSchema = z.object({ name: nameSchema });
export const roomDraftSchema = z.object({
  name: nameSchema,
  zoneId: idSchema.nullable().default(null),
  /** Replaces the room's devices. Without it, they stay. */
  deviceIds: z.array(idSchema).max(MAX_DEVICES_PER_HOME).optional(),
});
export type RoomDraft = z.infer<typeof roomDraftSchema>;

const layoutEdit = { access: 'home.edit', topics: ['rooms'] } as const;
const roomEdit = { ...layoutEdit, topics: ['rooms', 'devices'] } as const;

export const listRoomsAndZones = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/rooms',
  summary: 'List the rooms, in their order, and the zones',
  access: 'home.view',
  response: z.object({ rooms: z.array(roomSchema), zones: z.array(zoneSchema) }),
  topics: ['rooms'],
});

export const createRoom = defineEndpoint({
  ...roomEdit,
  method: 'POST',
  path: '/homes/:homeId/rooms',
  summary: 'Add a room',
  body: roomDraftSchema,
  response: roomSchema,
});

export const updateRoom = defineEndpoint({
  ...roomEdit,
  method: 'PUT',
  path: '/homes/:homeId/rooms/:roomId',
  summary: 'Rename a room, move it to a zone or choose its devices',
  body: roomDraftSchema,
  response: roomSchema,
});

export const reorderRooms = defineEndpoint({
  ...layoutEdit,
  method: 'PUT',
  path: '/homes/:homeId/room-order',
  summary: 'Put the rooms in this order',
  body: z.object({ roomIds: z.array(idSchema).min(1).max(MAX_ROOMS_PER_HOME) }),
});

export const deleteRoom = defineEndpoint({
  ...roomEdit,
  method: 'DELETE',
  path: '/homes/:homeId/rooms/:roomId',
  summary: 'Delete a room, leaving its devices unassigned',
});

export const createZone = defineEndpoint({
  ...layoutEdit,
  method: 'POST',
  path: '/homes/:homeId/zones',
  summary: 'Add a zone',
  body: zoneDraftSchema,
  response: zoneSchema,
});

export const updateZone = defineEndpoint({
  ...layoutEdit,
  method: 'PUT',
  path: '/homes/:homeId/zones/:zoneId',
  summary: 'Rename a zone',
  body: zoneDraftSchema,
  response: zoneSchema,
});

export const deleteZone = defineEndpoint({
  ...layoutEdit,
  method: 'DELETE',
  path: '/homes/:homeId/zones/:zoneId',
  summary: 'Delete a zone, leaving its rooms unassigned',
});
