import { DAY_MS } from '@home-energy/core/durations';
import type { DeviceAddress, MeterRole } from '@home-energy/core/model/device';
import type { TimeRange } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';

/** Includes deleted devices, whose history stays. */
export interface HomeMeters {
  /** With or without a role. `deletedAtMs` is Infinity unless the device is deleted. */
  devices: (DeviceAddress & { id: string; deletedAtMs: number })[];
  /** By device id. */
  roles: Map<string, MeterRole>;
  /** Of each grid or whole-load meter, from its first measured day until its deletion. */
  serviceRanges: TimeRange[];
}

export async function readMeters(db: Database, homeId: string): Promise<HomeMeters> {
  const rows = await db
    .selectFrom('devices')
    .select(['id', 'protocol', 'address', 'meterRole', 'deletedAt'])
    .select((eb) =>
      eb
        .selectFrom('measurementDays')
        .select('utcDay')
        .where('devices.meterRole', 'in', ['grid', 'load'])
        .where('measurementDays.homeId', '=', homeId)
        .whereRef('meterId', '=', 'devices.id')
        .orderBy('utcDay')
        .limit(1)
        .as('firstServiceDay'),
    )
    .where('homeId', '=', homeId)
    .execute();

  const meters: HomeMeters = { devices: [], roles: new Map(), serviceRanges: [] };
  for (const { id, protocol, address, meterRole, deletedAt, firstServiceDay } of rows) {
    const deletedAtMs = deletedAt === null ? Infinity : Date.parse(deletedAt);
    meters.devices.push({ id, protocol, address, deletedAtMs });
    if (meterRole !== null && meterRole !== 'none') meters.roles.set(id, meterRole);
    if (firstServiceDay !== null) {
      meters.serviceRanges.push({ startMs: firstServiceDay * DAY_MS, endMs: deletedAtMs });
    }
  }
  return meters;
}

export function hasUnmeasuredHomeMeter({ roles, serviceRanges }: HomeMeters): boolean {
  const homeRoles = [...roles.values()].filter((role) => role === 'grid' || role === 'load');
  return serviceRanges.length < homeRoles.length;
}
