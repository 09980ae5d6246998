import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createPopulatedHome } from '../../../../test/support/populated-home.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { defineLogStatement } from '../features/commands/log-statement.ts';
import { defineListStatements } from '../features/devices/list-statements.ts';
import { defineOnlineUpdate, defineSecretCheck } from '../features/hubs/queries.ts';
import { defineReportStatement } from '../features/reports/report-statement.ts';
import { defineRunStatements } from '../features/runs/run-statements.ts';
import { INDEX_ONLY_PLANS } from './batched-statements.ts';
import { buildClientConfig } from './database.ts';
import { defineHomeRowCheck } from './home-rows.ts';

const server = await startTestServer();
afterAll(server.stop);

const statements = [];
const recorder = { define: (statement) => statements.push(statement) };
defineHomeRowCheck(recorder);
defineListStatements({ batchedStatements: recorder });
defineLogStatement(recorder);
defineOnlineUpdate({ batchedStatements: recorder });
defineReportStatement(recorder);
defineRunStatements({ batchedStatements: recorder });
defineSecretCheck(recorder);

async function analyseTables() {
  await sql`VACUUM ANALYZE`.execute(server.getDb());
}

function listPlanNodes(node) {
  return [node, ...(node.Plans ?? []).flatMap(listPlanNodes)];
}

/** The tables that the statement reads whole, or through an index but not by its first column. */
async function listFullScans(text: string): Promise<string[]> {
  const { databaseUrl } = server.getApp().runtime.settings;
  const client = new pg.Client(buildClientConfig(databaseUrl, INDEX_ONLY_PLANS));
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`PREPARE statement AS ${text}`);
  const { rows } = await client.query(`EXPLAIN (FORMAT JSON) EXECUTE statement('[]')`);

  const tableNames = [];
  for (const node of listPlanNodes(rows[0]['QUERY PLAN'][0].Plan)) {
    if (!node['Relation Name'] || node['Node Type'] === 'ModifyTable') continue;
    const firstColumn = await client.query(
      'SELECT pg_get_indexdef($1::regclass, 1, true) AS name',
      [node['Index Name']],
    );
    const isLookup = node['Index Cond']?.includes(`(${firstColumn.rows[0].name} = `);
    if (!isLookup) tableNames.push(node['Relation Name']);
  }
  return tableNames;
}

// A prepared plan is kept while its tables grow, until PostgreSQL next analyses them.
describe.each([
  ['new', () => undefined],
  ['analysed while empty', analyseTables],
  ['analysed with one home', () => createPopulatedHome(server).then(analyseTables)],
])('on tables that are %s', (_state, prepareTables) => {
  beforeAll(prepareTables);

  test.each(statements)('$name is planned without a full scan', async ({ text }) => {
    expect(await listFullScans(text)).toEqual([]);
  });
});
