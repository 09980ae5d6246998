import { toAddressKey, type DeviceAddress } from '@home-energy/core/model/device';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import type { Database } from '../../db/database.ts';

/** Leaves out the devices that were deleted here and have stayed paired with their gateway. */
export async function omitDismissedDevices(
  db: Database,
  homeId: string,
  addresses: DeviceAddress[],
): Promise<DeviceAddress[]> {
  const rows = await db
    .selectFrom('devices')
    .select(['protocol', 'address'])
    .where((eb) => eb.and({ homeId, wasUnpaired: false }))
    .where('deletedAt', 'is not', null)
    .execute();
  const dismissedKeys = new Set(rows.map(toAddressKey));
  return addresses.filter((address) => !dismissedKeys.has(toAddressKey(address)));
}

/** Undoes the deletion of the devices at `addresses`, numbering a name that was taken meanwhile. */
export async function restoreDeletedRows(
  transaction: Database,
  homeId: string,
  addresses: DeviceAddress[],
): Promise<void> {
  const addressKeys = new Set(addresses.map(toAddressKey));
  const query = transaction.selectFrom('devices').selectAll().where('homeId', '=', homeId);
  const rows = await query.execute();
  const nameKeys = new Set(rows.filter((row) => !row.deletedAt).map((row) => row.nameKey));

  for (const row of rows) {
    if (!row.deletedAt || !addressKeys.has(toAddressKey(row))) continue;
    const name = createUniqueName(row.name, nameKeys);
    nameKeys.add(toNameKey(name));
    await transaction
      .updateTable('devices')
      .set({ deletedAt: null, wasUnpaired: false, name, nameKey: toNameKey(name) })
      .where('id', '=', row.id)
      .execute();
  }
}
