import type { Endpoint } from '@home-energy/core/api/endpoint';
import type { FastifyInstance } from 'fastify';
import type { Features } from './features.ts';
import { registerAccountRoutes } from './features/accounts/routes.ts';
import { registerActivityRoutes } from './features/activity/routes.ts';
import { registerAutomationRoutes } from './features/automations/routes.ts';
import { registerCommandRoutes } from './features/commands/routes.ts';
import { registerDataExportRoutes } from './features/data-export/routes.ts';
import { registerDeviceRoutes } from './features/devices/routes.ts';
import { registerDiagnosisRoutes } from './features/diagnosis/routes.ts';
import { registerEnergyRoutes } from './features/energy/routes.ts';
import { registerHomeRoutes } from './features/homes/routes.ts';
import { registerHubSocket } from './features/hubs/routes.ts';
import { registerImportRoutes } from './features/imports/routes.ts';
import { registerJobRoutes } from './features/jobs/routes.ts';
import { registerLifecycleRoutes } from './features/lifecycle/routes.ts';
import { registerLiveSocket } from './features/live/routes.ts';
import { registerNewsRoutes } from './features/news/routes.ts';
import { registerNoticeRoutes } from './features/notices/routes.ts';
import { registerOwnershipRoutes } from './features/ownership/routes.ts';
import { registerPeopleRoutes } from './features/people/routes.ts';
import { registerPlannerRoutes } from './features/planner/routes.ts';
import { registerRoomRoutes } from './features/rooms/routes.ts';
import { registerCalendarRoutes } from './features/routines/routes.ts';
import { registerRunRoutes } from './features/runs/routes.ts';
import { registerSavingsRoutes } from './features/savings/routes.ts';
import { registerScenarioRoutes } from './features/scenarios/routes.ts';
import { registerTariffRoutes } from './features/tariffs/routes.ts';
import { registerUsageRoutes } from './features/usage/routes.ts';
import { limitRequestRate } from './http/request-limits.ts';
import { createRouter } from './http/router.ts';
import type { Runtime } from './runtime/runtime.ts';

/** Returns the endpoints that it registered. */
export function registerRoutes(
  http: FastifyInstance,
  runtime: Runtime,
  features: Features,
): Endpoint[] {
  const { access, live } = features;
  limitRequestRate(http, runtime, access);
  registerHubSocket(http, runtime, features.hubs);
  registerLiveSocket(http, runtime, { access, live, watchPower: features.power.watchPower });

  const router = createRouter(http, { access, live });
  registerAccountRoutes(router, runtime, features.accounts);
  registerActivityRoutes(router, runtime);
  registerAutomationRoutes(router, runtime, features.automations);
  registerCalendarRoutes(router, runtime, features);
  registerCommandRoutes(router, runtime, features.commands);
  registerDataExportRoutes(router, runtime);
  registerDeviceRoutes(router, runtime, features.devices);
  registerDiagnosisRoutes(router, runtime);
  registerEnergyRoutes(router, runtime);
  registerHomeRoutes(router, runtime, features.homes);
  registerImportRoutes(router, runtime, features.imports);
  registerJobRoutes(router, runtime, features.jobs);
  registerLifecycleRoutes(router, features);
  registerNewsRoutes(router, runtime);
  registerNoticeRoutes(router, runtime);
  registerOwnershipRoutes(router, runtime, features.transfers);
  registerPeopleRoutes(router, runtime, features);
  registerPlannerRoutes(router, runtime, features.flexibleLoads);
  registerRoomRoutes(router, runtime);
  registerRunRoutes(router, runtime, features.runs);
  registerSavingsRoutes(router, runtime, features.tariffs);
  registerScenarioRoutes(router, runtime, features.scenarios);
  registerTariffRoutes(router, runtime, features.tariffs);
  registerUsageRoutes(router, runtime);
  return router.endpoints;
}
