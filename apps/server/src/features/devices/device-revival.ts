import { toAddressKey, type DeviceAddress } from '@home-energy/core/model/device';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import type { Database } from '../../db/database.ts';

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
      .set({ deletedAt: null, name, nameKey: toNameKey(name) })
      .where('id', '=', row.id)
      .execute();
  }
}
