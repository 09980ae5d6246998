import type { Gateway } from '@home-energy/core/model/gateway';
import type { HubConnection } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { defineHubUpdate, IS_UNLOCKED_INPUT_HUB } from '../hubs/hub-update.ts';
import type { DeviceRow } from './tables.ts';

export const REPORTED_COLUMNS = [
  'gatewayId',
  'kind',
  'traits',
  'state',
  'reachable',
  'wasUnpaired',
] as const;

type ComparedColumn =
  (typeof REPORTED_COLUMNS)[number] | 'protocol' | 'address' | 'name' | 'nameKey';
export type StoredDevice = Pick<DeviceRow, ComparedColumn> & { isDeleted: boolean };

const LOAD_DEVICE_LISTS = /* sql */ `
SELECT index, to_json(ARRAY(
  SELECT json_build_object(
    'gatewayId', gateway_id, 'kind', kind, 'traits', traits, 'state', state, 'reachable', reachable,
    'wasUnpaired', was_unpaired, 'protocol', protocol, 'address', address, 'name', name,
    'nameKey', name_key, 'isDeleted', deleted_at IS NOT NULL
  )
  FROM devices WHERE home_id = "homeId"
)) AS devices
FROM json_to_recordset($1) AS input (index integer, "homeId" uuid)`;

const MARK_HUBS_SYNCHRONIZED = /* sql */ `
UPDATE hubs SET gateways = input.gateways, is_synchronized = true
FROM json_to_recordset($1) AS input (
  index integer, serial text, "connectionNumber" integer, epoch integer, gateways jsonb
)
WHERE ${IS_UNLOCKED_INPUT_HUB} AND connection_number = "connectionNumber" AND hubs.epoch = input.epoch
RETURNING index`;

/** Batched, because every hub sends its device list after a restart. */
export function defineListStatements(runtime: Runtime) {
  return {
    loadDevices: runtime.batchedStatements.define<{ homeId: string }, { devices: StoredDevice[] }>({
      name: 'load-device-lists',
      text: LOAD_DEVICE_LISTS,
    }),
    /** Yields no row if the connection has been replaced. */
    markHubSynchronized: defineHubUpdate<HubConnection & { gateways: Gateway[] }, object>(runtime, {
      name: 'mark-hubs-synchronized',
      text: MARK_HUBS_SYNCHRONIZED,
    }),
  };
}

export type ListStatements = ReturnType<typeof defineListStatements>;
