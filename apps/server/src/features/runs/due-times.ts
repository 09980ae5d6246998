import type { NextRun } from '@home-energy/core/model/schedule';
import type { Schedule } from '@home-energy/core/rules/automations/trigger-types';
import {
  findRelocatedDueAt,
  type LocationChange,
} from '@home-energy/core/rules/schedules/relocation';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { loadLastRunTimes } from './queries.ts';

export type ScheduleTable = 'routines' | 'automations';

export interface DueTime {
  id: string;
  dueAt: string | null;
}

export async function updateDueTimes(db: Database, table: ScheduleTable, dueTimes: DueTime[]) {
  if (dueTimes.length === 0) return;
  await sql`
    UPDATE ${sql.table(table)} AS rule SET due_at = next."dueAt"
    FROM json_to_recordset(${JSON.stringify(dueTimes)}) AS next (id uuid, "dueAt" timestamptz)
    WHERE rule.id = next.id`.execute(db);
}

/** The due times of a home's enabled `rules` after a change of its time zone or coordinates. */
export async function listRelocatedDueTimes(
  db: Database,
  rules: (DueTime & { schedule: Schedule })[],
  change: LocationChange & { current: { id: string } },
  nowMs: number,
): Promise<DueTime[]> {
  const lastRunAtById = await loadLastRunTimes(db, change.current.id);
  return rules.map((rule) => {
    const lastRunAt = lastRunAtById.get(rule.id) ?? null;
    return { id: rule.id, dueAt: findRelocatedDueAt({ ...rule, lastRunAt }, change, nowMs) };
  });
}

/** Leaves out a time that a change of time zone brings back after its date has had its run. */
export function previewNextRun(
  { dueAt }: Pick<DueTime, 'dueAt'>,
  nowMs: number,
  previewAfter: (afterMs: number) => NextRun,
): NextRun {
  const nextRun = previewAfter(nowMs);
  const hasRun = dueAt !== null && nextRun.at !== null && nextRun.at < dueAt;
  return hasRun ? previewAfter(Date.parse(dueAt) - 1) : nextRun;
}
