import type { Device, DeviceStatus } from '@home-energy/core/api/devices';
import { compareByName } from '@home-energy/core/model/names';
import { mirrorCoverState } from '@home-energy/core/rules/devices';
import { hasPermission, type HomeAccess } from '@home-energy/core/rules/permissions';
import type { Database } from '../../db/database.ts';
import type { DeviceRow } from './tables.ts';

export function toDeviceStatus(row: DeviceStatus & { reversed: boolean }): DeviceStatus {
  const { id, reachable, lastSeen, linkQuality, statusVersion } = row;
  const state = row.reversed ? mirrorCoverState(row.state) : row.state;
  return { id, state, reachable, lastSeen, linkQuality, statusVersion };
}

export function toDevice({
  nameKey,
  supportedCommands,
  offAlertSent,
  deletedAt,
  wasUnpaired,
  ...row
}: DeviceRow): Device {
  return { ...row, ...toDeviceStatus(row) };
}

/** Someone without energy access sees no watts, not even a device's rating. */
export function toVisibleDevice(device: Device, access: HomeAccess): Device {
  if (hasPermission(access, 'energy.view')) return device;
  const { maxPowerW, ...traits } = device.traits;
  return { ...device, traits };
}

export async function listVisibleDevices(db: Database, home: HomeAccess & { id: string }) {
  return (await listDevices(db, home.id)).map((device) => toVisibleDevice(device, home));
}

/** The devices of a home that are not deleted. */
export function selectDevices(db: Database, homeId: string) {
  return db.selectFrom('devices').where('homeId', '=', homeId).where('deletedAt', 'is', null);
}

export async function listDevices(db: Database, homeId: string): Promise<Device[]> {
  const rows = await selectDevices(db, homeId).selectAll().execute();
  return rows.map(toDevice).sort(compareByName);
}

export async function findDevice(db: Database, homeId: string, deviceId: string) {
  const query = selectDevices(db, homeId).selectAll().where('id', '=', deviceId);
  const row = await query.executeTakeFirst();
  return row && toDevice(row);
}
