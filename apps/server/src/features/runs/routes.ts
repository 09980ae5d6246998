import * as api from '@home-energy/core/api/scenarios';
import { requireFound } from '../../http/api-error.ts';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { selectRuns } from './queries.ts';
import { toRun } from './run-rows.ts';
import type { Runs } from './runs.ts';

export function registerRunRoutes(router: Router, { db }: Runtime, runs: Runs) {
  router.handle(api.getRun, async ({ home, params }) => {
    const query = selectRuns(db, home.id).where('id', '=', params.runId);
    return toRun(requireFound(await query.executeTakeFirst(), 'runId'));
  });

  router.handle(api.cancelRun, async ({ home, params }) =>
    toRun(await runs.cancelRun(home.id, params.runId)),
  );
}
