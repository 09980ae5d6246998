import type { Generated } from 'kysely';

export interface RoomTables {
  zones: { id: Generated<string>; homeId: string; name: string; nameKey: string };
  rooms: {
    id: Generated<string>;
    homeId: string;
    name: string;
    nameKey: string;
    zoneId: string | null;
    order: number;
  };
}
