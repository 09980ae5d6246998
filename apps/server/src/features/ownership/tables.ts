import type { TransferKind } from '@home-energy/core/api/ownership';
import type { Generated } from 'kysely';

export interface OwnershipTables {
  transfers: {
    id: Generated<string>;
    homeId: string;
    kind: TransferKind;
    /** Null for a move-out, which whoever confirms `email` can accept. */
    userId: string | null;
    email: string;
    expiresAt: string;
  };
}
