import type { Home } from '@home-energy/core/api/homes';
import type { Scenario } from '@home-energy/core/api/scenarios';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import { requireFound } from '../../http/api-error.ts';
import { isRunVisible } from '../runs/queries.ts';
import { toRun } from '../runs/run-rows.ts';

export function selectScenarios(db: Database, homeId: string) {
  return db.selectFrom('scenarios').where('scenarios.homeId', '=', homeId).orderBy('nameKey');
}

async function loadScenarios(
  query: ReturnType<typeof selectScenarios>,
  runFilter: Expression<SqlBool> = sql.lit(true),
): Promise<Scenario[]> {
  const lastRunQuery = query
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('runs')
        .selectAll()
        .whereRef('runs.scenarioId', '=', 'scenarios.id')
        .where('runs.status', '<>', 'skipped')
        .where(runFilter)
        .orderBy('runs.sequence', 'desc')
        .limit(1)
        .as('lastRun'),
    )
    .selectAll('lastRun');
  const [scenarios, lastRuns] = await Promise.all([
    query.selectAll().execute(),
    lastRunQuery.execute(),
  ]);
  const lastRunsByScenarioId = new Map(lastRuns.map((run) => [run.scenarioId, toRun(run)]));
  return scenarios.map((row) => ({ ...row, lastRun: lastRunsByScenarioId.get(row.id) ?? null }));
}

export function listScenarios(db: Database, home: Home): Promise<Scenario[]> {
  return loadScenarios(selectScenarios(db, home.id), isRunVisible(home));
}

export async function getScenario(db: Database, homeId: string, id: string): Promise<Scenario> {
  const [scenario] = await loadScenarios(
    selectScenarios(db, homeId).where('scenarios.id', '=', id),
  );
  return requireFound(scenario, 'scenarioId');
}
