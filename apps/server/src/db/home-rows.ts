import type { BatchedStatements } from './batched-statements.ts';

const ROW_QUERIES = {
  automations: `SELECT FROM automations WHERE home_id = "homeId"`,
  flexibleLoads: `SELECT FROM flexible_loads WHERE home_id = "homeId"`,
  owedCommands: `SELECT FROM owed_commands WHERE home_id = "homeId"`,
  runsInProgress: `SELECT FROM runs WHERE home_id = "homeId" AND status = 'running'`,
};

type RowKind = keyof typeof ROW_QUERIES;

const branches = Object.entries(ROW_QUERIES).map(
  ([kind, query]) => `WHEN '${kind}' THEN (SELECT true FROM (${query} LIMIT 1) AS found)`,
);
const text = /* sql */ `
SELECT index FROM json_to_recordset($1) AS input (index integer, "homeId" uuid, kind text)
WHERE CASE kind ${branches.join(' ')} END`;

/**
 * Several features look for rows when a hub reconnects, and most find none. Asking here first lets
 * them share one round trip, which counts when every hub reconnects after a restart.
 */
export function defineHomeRowCheck(statements: BatchedStatements) {
  const findRow = statements.define<{ homeId: string; kind: RowKind }, object>({
    name: 'check-home-rows',
    text,
  });
  return async (homeId: string, kind: RowKind) => (await findRow({ homeId, kind })) !== undefined;
}

export type HomeRowCheck = ReturnType<typeof defineHomeRowCheck>;
