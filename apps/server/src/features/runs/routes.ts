import type { Home } from '@home-energy/core/api/homes';
import * as api from '@home-energy/core/api/scenarios';
import type { Database } from '../../db/database.ts';
import { requireFound } from '../../http/api-error.ts';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { selectVisibleRuns } from './queries.ts';
import { toRun } from './run-rows.ts';
import type { Runs } from './runs.ts';

async function getVisibleRun(db: Database, home: Home, runId: string) {
  const query = selectVisibleRuns(db, home).where('id', '=', runId);
  return toRun(requireFound(await query.executeTakeFirst(), 'runId'));
}

export function registerRunRoutes(router: Router, { db }: Runtime, runs: Runs) {
  router.handle(api.getRun, ({ home, params }) => getVisibleRun(db, home, params.runId));

  router.handle(api.cancelRun, async ({ home, params }) => {
    const { id } = await getVisibleRun(db, home, params.runId);
    return toRun(await runs.cancelRun(home.id, id));
  });
}
