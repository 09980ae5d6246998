import type { Automation } from '@home-energy/core/api/automations';
import type { Home } from '@home-energy/core/api/homes';
import { RUN_RESULTS, type RunResult } from '@home-energy/core/model/run';
import type { NextRun } from '@home-energy/core/model/schedule';
import { canViewAutomation } from '@home-energy/core/rules/automations/visibility';
import type { TriggerPhase } from '@home-energy/core/rules/automations/trigger-state';
import { isSchedule } from '@home-energy/core/rules/automations/trigger-types';
import type { HomeLocation } from '@home-energy/core/rules/schedules/daily-times';
import { previewSchedule } from '@home-energy/core/rules/schedules/occurrences';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/database.ts';
import { previewNextRun } from '../runs/due-times.ts';
import type { AutomationRow } from './tables.ts';

export function findAutomationDueAt(
  { trigger, enabled }: Pick<AutomationRow, 'trigger' | 'enabled'>,
  location: HomeLocation,
  afterMs: number,
): string | null {
  return enabled && isSchedule(trigger) ? previewSchedule(trigger, location, afterMs).at : null;
}

function findNextRun(row: AutomationRow, location: HomeLocation, nowMs: number): NextRun | null {
  const { trigger, enabled } = row;
  if (!isSchedule(trigger)) return null;
  if (!enabled) return { at: null, reason: 'disabled' };
  return previewNextRun(row, nowMs, (afterMs) => previewSchedule(trigger, location, afterMs));
}

/** The automations of a home, each with its last result. */
export function selectAutomations(db: Database, homeId: string) {
  return db
    .selectFrom('automations')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('runs')
          .select(['startedAt as lastRunAt', 'status as lastResult'])
          .whereRef('runs.sourceId', '=', 'automations.id')
          .where('runs.status', 'in', RUN_RESULTS)
          .$narrowType<{ lastResult: RunResult }>()
          .orderBy('runs.sequence', 'desc')
          .limit(1)
          .as('lastRun'),
      (join) => join.onTrue(),
    )
    .selectAll()
    .where('automations.homeId', '=', homeId)
    .orderBy('nameKey');
}

export function toAutomation(
  row: InferResult<ReturnType<typeof selectAutomations>>[number],
  location: HomeLocation,
  nowMs: number,
): Automation {
  return { ...row, nextRun: findNextRun(row, location, nowMs) };
}

export async function listVisibleAutomations(db: Database, home: Home, nowMs: number) {
  const rows = await selectAutomations(db, home.id).execute();
  return rows
    .filter((row) => canViewAutomation(home, row))
    .map((row) => toAutomation(row, home, nowMs));
}

// Phases are stored late, and a crash must not make a firing look like a change during the outage.
const currentPhase = sql<TriggerPhase>`
  coalesce((SELECT 'fired' FROM runs WHERE runs.id = next_run_id), trigger_phase)`;

/** Enabled automations with what running one needs: its scenario's actions and its home's details. */
export function selectRunnableAutomations(db: Database) {
  return db
    .selectFrom('automations')
    .innerJoin('homes', 'homes.id', 'automations.homeId')
    .leftJoin('calendars', 'calendars.homeId', 'automations.homeId')
    .leftJoin('scenarios', 'scenarios.id', 'automations.scenarioId')
    .select(['automations.id', 'automations.homeId', 'automations.name', 'scenarioId'])
    .select(['trigger', 'conditions', 'followsCalendar', 'enabled', 'revision', 'nextRunId'])
    .select(currentPhase.as('triggerPhase'))
    .select(['timezone', 'coordinates', 'away'])
    .select((eb) => eb.fn.coalesce('scenarios.actions', 'automations.actions').as('actions'))
    .where('enabled', '=', true);
}

export type RunnableAutomation = InferResult<ReturnType<typeof selectRunnableAutomations>>[number];

export function listCalendarAutomations(db: Database, homeIds: string[]) {
  return selectRunnableAutomations(db)
    .where('automations.homeId', '=', sql<string>`ANY (${homeIds})`)
    .where('followsCalendar', '=', true)
    .execute();
}
