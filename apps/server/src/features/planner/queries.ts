import type { Scheduling } from '@home-energy/core/api/planner';
import type { MeterRole } from '@home-energy/core/model/device';
import type { HomeMeter } from '@home-energy/core/rules/planner/hub-plan';
import { isSwitchedByHub, type HomeLoad } from '@home-energy/core/rules/planner/plan-home';
import type { Timeline } from '@home-energy/core/rules/planner/timeline';
import type { Database } from '../../db/database.ts';
import { selectDevices } from '../devices/queries.ts';

export interface StoredLoad extends HomeLoad {
  createdAt: string;
}

export async function listLoads(db: Database, homeId: string): Promise<StoredLoad[]> {
  const rows = await db
    .selectFrom('flexibleLoads')
    .innerJoin('devices', 'devices.id', 'flexibleLoads.deviceId')
    .select(['deviceId', 'definition', 'baseline', 'runNow', 'status', 'createdAt'])
    .select(['name', 'protocol', 'address', 'meterRole'])
    .where('flexibleLoads.homeId', '=', homeId)
    .orderBy('nameKey')
    .execute();
  return rows.map(({ meterRole, ...load }) => ({
    ...load,
    status: isSwitchedByHub(load) ? load.status : null,
    isMetered: meterRole === 'appliance' && !load.definition.hasContactor,
  }));
}

export function listHomeMeters(db: Database, homeId: string): Promise<HomeMeter[]> {
  return selectDevices(db, homeId)
    .select(['protocol', 'address', 'meterRole as role'])
    .where('meterRole', 'in', ['grid', 'solar', 'load'])
    .$narrowType<{ role: MeterRole }>()
    .execute();
}

export async function findSupplyLimitW(db: Database, homeId: string): Promise<number | null> {
  const query = db.selectFrom('supplyLimits').select('supplyLimitW').where('homeId', '=', homeId);
  return (await query.executeTakeFirst())?.supplyLimitW ?? null;
}

export async function saveTimeline(db: Database, homeId: string, timeline: Timeline) {
  await db
    .insertInto('plans')
    .values({ homeId, timeline: JSON.stringify(timeline) })
    .onConflict((conflict) =>
      conflict.column('homeId').doUpdateSet((eb) => ({ timeline: eb.ref('excluded.timeline') })),
    )
    .execute();
}

export async function deleteTimeline(db: Database, homeId: string) {
  await db.deleteFrom('plans').where('homeId', '=', homeId).execute();
}

export async function readScheduling(db: Database, homeId: string): Promise<Scheduling> {
  const [loads, supplyLimitW, meters, plan] = await Promise.all([
    listLoads(db, homeId),
    findSupplyLimitW(db, homeId),
    listHomeMeters(db, homeId),
    db.selectFrom('plans').select('timeline').where('homeId', '=', homeId).executeTakeFirst(),
  ]);
  const hasHomeMeter = meters.some(({ role }) => role !== 'solar');
  return { loads, supplyLimitW, hasHomeMeter, timeline: plan?.timeline ?? null };
}
