import type { WindowContext } from '@home-energy/core/rules/automations/open-windows';
import { listWatchedDeviceIds } from '@home-energy/core/rules/automations/trigger-types';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { toDevice } from '../devices/queries.ts';
import { listCalendarAutomations } from './queries.ts';

/** What `skipIfWindowOpen` needs to know about these homes. */
export async function loadWindowContext(db: Database, homeIds: string[]): Promise<WindowContext> {
  const automations = await listCalendarAutomations(db, homeIds);
  const deviceIds = automations.flatMap((automation) => [
    ...listWatchedDeviceIds(automation),
    ...automation.actions.map(({ deviceId }) => deviceId),
  ]);
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', sql<string>`ANY (${deviceIds})`)
    .execute();
  const devicesById = new Map(rows.map((row) => [row.id, toDevice(row)]));
  return { automations, devicesById, power: null };
}
