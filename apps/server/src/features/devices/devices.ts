import type { Device, DeviceSettings } from '@home-energy/core/api/devices';
import type { DeviceAddress } from '@home-energy/core/model/device';
import { toNameKey } from '@home-energy/core/model/names';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import type { HubLink } from '../../ports/hub-link.ts';
import { createEvent, createTransactionHook, runOnMessageLoss } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { lockHome } from '../homes/queries.ts';
import type { Live } from '../live/live.ts';
import { restoreDeletedRows } from './deleted-devices.ts';
import { validateSettings } from './device-settings.ts';
import { createDeviceStatus } from './device-status.ts';
import { findDevice, toDevice } from './queries.ts';

const reportInvalidField = translateConstraints({
  devices_name_unique: { path: 'name', code: 'name-taken' },
  devices_room: { path: 'roomId', code: 'not-found' },
});

function buildDeviceUpdate(db: Database, homeId: string, deviceId: string) {
  return db
    .updateTable('devices')
    .where((eb) => eb.and({ homeId, id: deviceId }))
    .where('deletedAt', 'is', null)
    .returningAll();
}

export function createDevices(
  runtime: Runtime,
  { hubLink, live }: { hubLink: HubLink; live: Live },
) {
  const { db, clock } = runtime;
  const updateHook = createTransactionHook<{ previous: Device; current: Device }>();
  const deleteHook = createTransactionHook<Device>();
  const listChanged = createEvent<{ homeId: string }>(runtime, 'device list changed');
  const announceListChange = hubLink.defineOwnerChannel('device-list', listChanged.emit);
  runOnMessageLoss(runtime, 'reload devices', () =>
    hubLink.listConnections().forEach(listChanged.emit),
  );

  function updateDevice(
    database: Database,
    homeId: string,
    deviceId: string,
    changes: Partial<DeviceSettings>,
  ) {
    return runTransaction(database, async (transaction) => {
      await lockHome(transaction, homeId);
      const previous = requireFound(await findDevice(transaction, homeId, deviceId), 'deviceId');
      await validateSettings(transaction, previous, changes);
      const row = await buildDeviceUpdate(transaction, homeId, deviceId)
        .set({ ...changes, nameKey: toNameKey(changes.name ?? previous.name) })
        // Reversing a cover changes the state that people see.
        .set('statusVersion', sql`status_version + 1`)
        .executeTakeFirstOrThrow()
        .catch(reportInvalidField);
      const current = toDevice(row);
      await updateHook.run(transaction, { previous, current });
      runAfterCommit(transaction, () => announceListChange(homeId));
      return current;
    });
  }

  async function starDevice(homeId: string, deviceId: string, favourite: boolean) {
    const update = buildDeviceUpdate(db, homeId, deviceId).set({ favourite });
    requireFound(await update.executeTakeFirst(), 'deviceId');
  }

  /** The row stays, so that its history does and the hub's list cannot bring it back. */
  function deleteDevice(database: Database, homeId: string, deviceId: string) {
    return runTransaction(database, async (transaction) => {
      await lockHome(transaction, homeId);
      const row = await buildDeviceUpdate(transaction, homeId, deviceId)
        .set('deletedAt', toTimestamp(clock.nowMs()))
        .executeTakeFirst();
      await deleteHook.run(transaction, toDevice(requireFound(row, 'deviceId')));
      runAfterCommit(transaction, () => announceListChange(homeId));
    });
  }

  /** Only pairing may call this. */
  async function restoreDevices(transaction: Database, homeId: string, addresses: DeviceAddress[]) {
    if (addresses.length === 0) return;
    await restoreDeletedRows(transaction, homeId, addresses);
    runAfterCommit(transaction, () => announceListChange(homeId));
  }

  return {
    ...createDeviceStatus(runtime, { hubLink, live, announceListChange }),
    updateDevice,
    starDevice,
    deleteDevice,
    restoreDevices,
    onUpdate: updateHook.subscribe,
    onDelete: deleteHook.subscribe,
    /** Fires in the process that owns the home, after a device was added, edited or deleted. */
    onListChanged: listChanged.subscribe,
  };
}

export type Devices = ReturnType<typeof createDevices>;
