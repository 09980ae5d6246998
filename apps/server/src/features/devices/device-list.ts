import { isDeepStrictEqual } from 'node:util';
import type { HubDevice, HubMessageOf } from '@home-energy/core/hub-protocol/from-hub';
import { toAddressKey } from '@home-energy/core/model/device';
import { MAX_DEVICES_PER_HOME } from '@home-energy/core/model/gateway';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import { listSupportedCommands } from '@home-energy/core/rules/devices';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { HubConnection } from '../../ports/hub-link.ts';
import { REPORTED_COLUMNS, type ListStatements, type StoredDevice } from './list-statements.ts';
import type { DeviceRow } from './tables.ts';

interface StoredChange {
  /** Undefined for a new device. */
  previous: StoredDevice | undefined;
  current: DeviceRow;
}

type ReportedDevice = HubDevice & Pick<DeviceRow, 'wasUnpaired'>;

/** A device that is missing from the list is unreachable. One with no state yet keeps its last. */
function mergeWithStoredDevices(
  { gateways, devices }: HubMessageOf<'devices'>,
  rowsByKey: Map<string, StoredDevice>,
): ReportedDevice[] {
  const onlineGatewayIds = new Set(gateways.filter(({ online }) => online).map(({ id }) => id));
  const devicesByKey = new Map<string, ReportedDevice>();
  for (const [key, row] of rowsByKey) {
    const wasUnpaired = row.wasUnpaired || onlineGatewayIds.has(row.gatewayId);
    devicesByKey.set(key, { ...row, reachable: false, linkQuality: undefined, wasUnpaired });
  }
  for (const device of devices) {
    const key = toAddressKey(device);
    const row = rowsByKey.get(key);
    const state = Object.keys(device.state).length > 0 ? device.state : (row?.state ?? {});
    const wasUnpaired = row?.isDeleted ? row.wasUnpaired : false;
    devicesByKey.set(key, { ...device, state, wasUnpaired });
  }
  return [...devicesByKey.values()].slice(0, MAX_DEVICES_PER_HOME);
}

function needsWrite(device: ReportedDevice, row: StoredDevice | undefined): boolean {
  return !row || REPORTED_COLUMNS.some((column) => !isDeepStrictEqual(device[column], row[column]));
}

function buildRow(device: ReportedDevice, name: string, homeId: string, now: string) {
  const { protocol, address, gatewayId, kind, traits, reachable, wasUnpaired } = device;
  return {
    homeId,
    protocol,
    address,
    gatewayId,
    kind,
    traits: JSON.stringify(traits),
    supportedCommands: listSupportedCommands(device),
    state: JSON.stringify(device.state),
    reachable,
    wasUnpaired,
    lastSeen: reachable ? now : null,
    linkQuality: device.linkQuality ?? null,
    name,
    nameKey: toNameKey(name),
    meterRole: traits.defaultMeterRole ?? null,
    coverType: kind === 'cover' ? (traits.defaultCoverType ?? 'shutter') : null,
  };
}

/** For a known device, only what the hub reports is written: never a setting or `deleted_at`. */
function upsertRows(transaction: Database, rows: ReturnType<typeof buildRow>[]) {
  return transaction
    .insertInto('devices')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['homeId', 'protocol', 'address']).doUpdateSet({
        gatewayId: sql`excluded.gateway_id`,
        kind: sql`excluded.kind`,
        traits: sql`excluded.traits`,
        supportedCommands: sql`excluded.supported_commands`,
        state: sql`excluded.state`,
        reachable: sql`excluded.reachable`,
        wasUnpaired: sql`excluded.was_unpaired`,
        lastSeen: sql`coalesce(excluded.last_seen, devices.last_seen)`,
        linkQuality: sql`coalesce(excluded.link_quality, devices.link_quality)`,
        statusVersion: sql`devices.status_version + 1`,
      }),
    )
    .returningAll()
    .execute();
}

/** Stores the hub's list of gateways and devices, and returns the devices that it changed. */
export async function storeDeviceList(
  db: Database,
  { loadDevices, markHubSynchronized }: ListStatements,
  connection: HubConnection,
  message: HubMessageOf<'devices'>,
  now: string,
): Promise<StoredChange[]> {
  const { homeId } = connection;
  const synchronization = { ...connection, gateways: message.gateways };
  const storedRows = (await loadDevices({ homeId }))?.devices ?? [];
  const rowsByKey = new Map(storedRows.map((row) => [toAddressKey(row), row]));
  const nameKeys = new Set(storedRows.filter((row) => !row.isDeleted).map((row) => row.nameKey));

  const changedRows: ReturnType<typeof buildRow>[] = [];
  for (const device of mergeWithStoredDevices(message, rowsByKey)) {
    const storedRow = rowsByKey.get(toAddressKey(device));
    if (!needsWrite(device, storedRow)) continue;
    const name = storedRow?.name ?? createUniqueName(device.name, nameKeys);
    if (!storedRow) nameKeys.add(toNameKey(name));
    changedRows.push(buildRow(device, name, homeId, now));
  }
  if (changedRows.length === 0) {
    await markHubSynchronized(db, synchronization);
    return [];
  }

  const currentRows = await runTransaction(db, async (transaction) => {
    const updatedHub = await markHubSynchronized(transaction, synchronization);
    return updatedHub ? upsertRows(transaction, changedRows) : [];
  });
  return currentRows.map((current) => ({
    previous: rowsByKey.get(toAddressKey(current)),
    current,
  }));
}
