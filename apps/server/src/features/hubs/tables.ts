import type { Gateway } from '@home-energy/core/model/gateway';
import type { Generated } from 'kysely';
import type { OptionalJsonColumn } from '../../db/columns.ts';

export interface HubTables {
  hubs: {
    serial: string;
    /** The serial without case and dashes, as people may type it. */
    serialKey: string;
    secretHash: string;
    claimCodeHash: string;
    /** Rises with each claim, reset and release. It is 0 for a hub that never had an owner. */
    epoch: Generated<number>;
    connectionNumber: Generated<number>;
    /** The server process that holds the socket. */
    instanceId: number | null;
    startedAt: string | null;
    offlineSince: string | null;
    /** The latest connection has listed its devices, so their stored states are current. */
    isSynchronized: Generated<boolean>;
    /** How far the household has been told about the latest outage, until it hears of its end. */
    outageAlert: 'notice' | 'mail' | null;
    gateways: OptionalJsonColumn<Gateway[]>;
  };
}
