import * as api from '@home-energy/core/api/usage';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { getDeviceUsage, getScenarioUsage } from './usage.ts';

export function registerUsageRoutes(router: Router, { db }: Runtime) {
  router.handle(api.getDeviceUsage, ({ home, params }) =>
    getDeviceUsage(db, home.id, params.deviceId),
  );
  router.handle(api.getScenarioUsage, ({ home, params }) =>
    getScenarioUsage(db, home.id, params.scenarioId),
  );
  router.handle(api.listDeletedDevices, ({ home }) =>
    db
      .selectFrom('devices')
      .select(['id', 'name', 'kind'])
      .where('homeId', '=', home.id)
      .where('deletedAt', 'is not', null)
      .execute(),
  );
}
