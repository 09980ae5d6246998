import { toTimestamp } from '@home-energy/core/rules/time';
import type { Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { RuntimeTables } from './tables.ts';

export interface ClaimedTask {
  id: string;
  payload: unknown;
  attemptCount: number;
}

/** A replaced task gets a new id, so that a run of the old one cannot delete or postpone it. */
export async function upsertTask(db: Database, task: Insertable<RuntimeTables['tasks']>) {
  await db
    .insertInto('tasks')
    .values(task)
    .onConflict((conflict) =>
      conflict.columns(['kind', 'key']).doUpdateSet((eb) => ({
        id: eb.ref('excluded.id'),
        payload: task.payload,
        dueAt: task.dueAt,
        attemptCount: 0,
      })),
    )
    .execute();
}

/** Leases tasks by moving `due_at` forward, so that those of a killed process fall due again. */
export function claimDueTasks(
  db: Database,
  claim: { kind: string; nowMs: number; leaseMs: number; limit: number },
): Promise<ClaimedTask[]> {
  return db
    .with('due', (query) =>
      query
        .selectFrom('tasks')
        .select('id')
        .where('kind', '=', claim.kind)
        .where('dueAt', '<=', toTimestamp(claim.nowMs))
        .orderBy('dueAt')
        .limit(claim.limit)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('tasks')
    .from('due')
    .whereRef('tasks.id', '=', 'due.id')
    .set((eb) => ({
      dueAt: toTimestamp(claim.nowMs + claim.leaseMs),
      attemptCount: eb('attemptCount', '+', 1),
    }))
    .returning(['tasks.id', 'payload', 'attemptCount'])
    .execute();
}

export async function postponeTask(db: Database, id: string, dueAtMs: number) {
  await db.updateTable('tasks').set('dueAt', toTimestamp(dueAtMs)).where('id', '=', id).execute();
}

export async function deleteTasks(db: Database, ids: string[]) {
  await db.deleteFrom('tasks').where('id', 'in', ids).execute();
}

/** Resolves to false if there was no such task. */
export async function deleteTaskByKey(db: Database, kind: string, key: string): Promise<boolean> {
  const deletion = db.deleteFrom('tasks').where('kind', '=', kind).where('key', '=', key);
  return (await deletion.executeTakeFirst()).numDeletedRows > 0;
}

export async function findNextDueAt(db: Database, kind: string): Promise<string | null> {
  const { dueAt } = await db
    .selectFrom('tasks')
    .select((eb) => eb.fn.min('dueAt').as('dueAt'))
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return dueAt;
}
