import * as api from '@home-energy/core/api/rooms';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createRoom, deleteRoom, listRooms, reorderRooms, updateRoom } from './rooms.ts';
import { createZone, deleteZone, listZones, updateZone } from './zones.ts';

export function registerRoomRoutes(router: Router, { db }: Runtime) {
  router.handle(api.listRoomsAndZones, async ({ home }) => {
    const [rooms, zones] = await Promise.all([listRooms(db, home.id), listZones(db, home.id)]);
    return { rooms, zones };
  });

  router.handle(api.createRoom, ({ home, body }) => createRoom(db, home.id, body));
  router.handle(api.updateRoom, ({ home, params, body }) =>
    updateRoom(db, home.id, params.roomId, body),
  );
  router.handle(api.reorderRooms, ({ home, body }) => reorderRooms(db, home.id, body.roomIds));
  router.handle(api.deleteRoom, ({ home, params }) => deleteRoom(db, home.id, params.roomId));

  router.handle(api.createZone, ({ home, body }) => createZone(db, home.id, body.name));
  router.handle(api.updateZone, ({ home, params, body }) =>
    updateZone(db, home.id, { id: params.zoneId, name: body.name }),
  );
  router.handle(api.deleteZone, ({ home, params }) => deleteZone(db, home.id, params.zoneId));
}
