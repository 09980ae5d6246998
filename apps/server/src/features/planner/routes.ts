import * as api from '@home-energy/core/api/planner';
import { requireFound } from '../../http/api-error.ts';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { findDevice } from '../devices/queries.ts';
import type { FlexibleLoads } from './flexible-loads.ts';
import { readUsageProfile } from './load-history.ts';
import { readScheduling } from './queries.ts';

export function registerPlannerRoutes(
  router: Router,
  { db, clock }: Runtime,
  loads: FlexibleLoads,
) {
  router.handle(api.getScheduling, ({ home }) => readScheduling(db, home.id));

  router.handle(api.getUsageProfile, async ({ home, params: { deviceId } }) => {
    requireFound(await findDevice(db, home.id, deviceId), 'deviceId');
    return { profile: await readUsageProfile(db, home, deviceId, clock.nowMs()) };
  });

  router.handle(api.saveFlexibleLoad, ({ params, body }) => loads.saveLoad(params, body));
  router.handle(api.deleteFlexibleLoad, ({ params }) => loads.deleteLoad(params));
  router.handle(api.runLoadNow, ({ params }) => loads.overridePlan(params, 'run-now'));
  router.handle(api.resumeLoadPlan, ({ params }) => loads.overridePlan(params, 'resume'));
  router.handle(api.setSupplyLimit, ({ home, body }) =>
    loads.setSupplyLimit(home.id, body.supplyLimitW),
  );
}
