import type { Home } from '@home-energy/core/api/homes';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import { hasPermission, type HomeAccess } from '@home-energy/core/rules/permissions';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';

export function selectRuns(db: Database, homeId: string) {
  return db.selectFrom('runs').selectAll('runs').where('runs.homeId', '=', homeId);
}

/** `canViewRun` in SQL. */
export function isRunVisible(access: HomeAccess): Expression<SqlBool> {
  if (hasPermission(access, 'energy.view')) return sql.lit(true);
  return sql`NOT runs.source @> '{"revealsPower": true}'`;
}

export function selectVisibleRuns(db: Database, home: Home) {
  return selectRuns(db, home.id).where(isRunVisible(home));
}

export function selectRunsInProgress(db: Database, homeId: string) {
  return selectRuns(db, homeId).where('status', '=', sql.lit('running')).orderBy('sequence');
}

/** By rule id: when its latest run was due, even one that was skipped. */
export async function loadLastRunTimes(db: Database, homeId: string) {
  const rows = await db
    .selectFrom('runs')
    .select((eb) => ['sourceId', eb.fn.max('startedAt').as('startedAt')])
    .where('homeId', '=', homeId)
    .groupBy('sourceId')
    .execute();
  return new Map(rows.map(({ sourceId, startedAt }) => [sourceId, startedAt]));
}

export async function findEarliestDueAt(
  db: Database,
  table: 'runs' | 'owedCommands' | 'routines' | 'automations',
): Promise<string | null> {
  const query = db.selectFrom(table).select('dueAt').where('dueAt', 'is not', null);
  const row = await query.orderBy('dueAt').limit(1).executeTakeFirst();
  return row?.dueAt ?? null;
}

/** Leases runs by moving `due_at` forward, so that those of a killed process fall due again. */
export async function claimDueRunIds(
  db: Database,
  { nowMs, leaseMs, limit }: { nowMs: number; leaseMs: number; limit: number },
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    UPDATE runs SET due_at = ${toTimestamp(nowMs + leaseMs)}
    WHERE id = ANY (ARRAY(
      SELECT id FROM runs WHERE due_at <= ${toTimestamp(nowMs)}
      ORDER BY due_at LIMIT ${limit} FOR UPDATE SKIP LOCKED
    ))
    RETURNING id`.execute(db);
  return rows.map(({ id }) => id);
}

function buildCommandDeletion(db: Database, homeId: string, requestIds: string[]) {
  return db
    .deleteFrom('commands')
    .where('homeId', '=', homeId)
    .where('requestId', '=', sql<string>`ANY (${requestIds})`)
    .where('status', 'in', ['sent', 'timeout']);
}

export async function deleteUnansweredCommands(db: Database, homeId: string, requestIds: string[]) {
  await buildCommandDeletion(db, homeId, requestIds).execute();
}

/** Withdraws the RTS commands that still wait for the radio, known by their distant deadline. */
export async function deleteQueuedCommands(
  db: Database,
  { homeId, requestIds, nowMs }: { homeId: string; requestIds: string[]; nowMs: number },
): Promise<string[]> {
  const commands = await buildCommandDeletion(db, homeId, requestIds)
    .where('dueAt', '>', toTimestamp(nowMs + 2 * COMMAND_TIMEOUT_MS))
    .returning('requestId')
    .execute();
  return commands.map(({ requestId }) => requestId);
}
