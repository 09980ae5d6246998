import * as api from '@home-energy/core/api/scenarios';
import { canViewRun } from '@home-energy/core/rules/automations/visibility';
import { ApiError } from '../../http/api-error.ts';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { listScenarios } from './queries.ts';
import type { Scenarios } from './scenarios.ts';

export function registerScenarioRoutes(router: Router, { db }: Runtime, scenarios: Scenarios) {
  router.handle(api.listScenarios, ({ home }) => listScenarios(db, home));
  router.handle(api.createScenario, ({ home, body }) => scenarios.createScenario(home.id, body));
  router.handle(api.updateScenario, ({ home, params, body }) =>
    scenarios.updateScenario(home.id, params.scenarioId, body),
  );
  router.handle(api.starScenario, ({ home, params, body }) =>
    scenarios.starScenario(home.id, params.scenarioId, body.favourite),
  );
  router.handle(api.deleteScenario, ({ home, params }) =>
    scenarios.deleteScenario(home.id, params.scenarioId),
  );
  router.handle(api.launchScenario, async ({ home, params, caller }) => {
    const run = await scenarios.launchScenario(home.id, params.scenarioId, caller.userId);
    if (canViewRun(home, run)) return run;
    throw new ApiError('scenario-running', 'The run in progress is hidden from the caller');
  });
}
