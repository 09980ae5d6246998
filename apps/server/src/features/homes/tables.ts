import type { Coordinates, Home } from '@home-energy/core/api/homes';
import type { Role } from '@home-energy/core/rules/permissions';
import type { Generated, Selectable } from 'kysely';
import type { OptionalJsonColumn } from '../../db/columns.ts';

export interface HomeTables {
  homes: {
    id: Generated<string>;
    name: string;
    hubSerial: string;
    timezone: string;
    gridZone: string | null;
    coordinates: OptionalJsonColumn<Coordinates | null>;
    status: Generated<Home['status']>;
    resetCount: Generated<number>;
    createdAt: string;
  };
  memberships: {
    id: Generated<string>;
    homeId: string;
    /** Null while the membership is an invitation. */
    userId: string | null;
    role: Role;
    energyAccess: boolean;
    invitedEmail: string | null;
    state: 'invited' | 'active' | 'revoked';
    /** When an invitation lapses, or a revoked row is pruned. Null while active. */
    expiresAt: string | null;
    createdAt: string;
  };
}

export type HomeRow = Selectable<HomeTables['homes']>;
export type ZonedHome = Pick<HomeRow, 'id' | 'timezone'>;
