import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  MAX_AUTOMATIONS_PER_HOME,
  type Automation,
  type AutomationDraft,
} from '@home-energy/core/api/automations';
import type { DisabledReason, Trigger } from '@home-energy/core/model/automation';
import { toNameKey } from '@home-energy/core/model/names';
import {
  getBaselinePhase,
  type TriggerPhase,
} from '@home-energy/core/rules/automations/trigger-state';
import {
  isSchedule,
  listWatchedDeviceIds,
  observeReadings,
} from '@home-energy/core/rules/automations/trigger-types';
import { sql } from 'kysely';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { toDevice } from '../devices/queries.ts';
import { deleteHomeRow, lockHome, requireCapacity } from '../homes/queries.ts';
import type { HomeRow } from '../homes/tables.ts';
import { listRelocatedDueTimes, updateDueTimes } from '../runs/due-times.ts';
import type { RuleDependencies } from '../scenarios/rule-dependencies.ts';
import {
  loadDeviceRows,
  requireNoFieldErrors,
  type DeviceRowsById,
} from '../scenarios/validation.ts';
import { findAutomationDueAt, selectAutomations, toAutomation } from './queries.ts';
import { listAutomationErrors } from './validation.ts';

const reportInvalidField = translateConstraints({
  automations_name_unique: { path: 'name', code: 'name-taken' },
  automations_scenario: { path: 'scenarioId', code: 'unknown-scenario' },
});

/** A device may not report again until it changes, so its stored state is the baseline. */
function getInitialPhase(trigger: Trigger, rowsById: DeviceRowsById): TriggerPhase {
  if (isSchedule(trigger)) return 'unset';
  const devicesById = new Map(Array.from(rowsById, ([id, row]) => [id, toDevice(row)]));
  return getBaselinePhase(observeReadings(trigger, [], { devicesById, power: null }));
}

async function buildValidatedRow(
  transaction: Database,
  home: HomeRow,
  draft: AutomationDraft,
  nowMs: number,
) {
  const devicesById = await loadDeviceRows(transaction, home.id);
  requireNoFieldErrors(listAutomationErrors(draft, { ...home, devicesById }));
  return {
    homeId: home.id,
    name: draft.name,
    nameKey: toNameKey(draft.name),
    enabled: draft.enabled,
    disabledReason: null,
    trigger: JSON.stringify(draft.trigger),
    conditions: JSON.stringify(draft.conditions),
    actions: JSON.stringify(draft.actions),
    scenarioId: draft.scenarioId,
    followsCalendar: draft.followsCalendar,
    triggerPhase: getInitialPhase(draft.trigger, devicesById),
    nextRunId: randomUUID(),
    isLoopReported: false,
    dueAt: findAutomationDueAt(draft, home, nowMs),
  };
}

async function getAutomationRow(db: Database, homeId: string, id: string) {
  const query = selectAutomations(db, homeId).where('id', '=', id);
  return requireFound(await query.executeTakeFirst(), 'automationId');
}

/** Stores automations. `triggers.ts` runs them. */
export function createAutomations(
  runtime: Runtime,
  { homes, devices, runs, scenarios, live }: RuleDependencies,
) {
  const { db, clock } = runtime;
  const changed = createEvent<{ homeId: string }>(runtime, 'automations changed');
  changed.subscribe(({ homeId }) => live.publishChange(homeId, ['automations']));

  function announceChange(transaction: Database, homeId: string) {
    runAfterCommit(transaction, () => changed.emit({ homeId }));
  }

  function createAutomation(homeId: string, draft: AutomationDraft): Promise<Automation> {
    return runTransaction(db, async (transaction) => {
      const home = await requireCapacity(
        transaction,
        homeId,
        'automations',
        MAX_AUTOMATIONS_PER_HOME,
      );
      const row = await transaction
        .insertInto('automations')
        .values(await buildValidatedRow(transaction, home, draft, clock.nowMs()))
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(reportInvalidField);
      announceChange(transaction, homeId);
      return toAutomation({ ...row, lastRunAt: null, lastResult: null }, home, clock.nowMs());
    });
  }

  function updateAutomation(
    database: Database,
    homeId: string,
    id: string,
    draft: AutomationDraft,
  ): Promise<Automation> {
    return runTransaction(database, async (transaction) => {
      const home = await lockHome(transaction, homeId);
      await transaction
        .updateTable('automations')
        .set(await buildValidatedRow(transaction, home, draft, clock.nowMs()))
        .set('revision', sql`revision + 1`)
        .where((eb) => eb.and({ homeId, id }))
        .execute()
        .catch(reportInvalidField);
      await runs.cancelRunsOf(transaction, homeId, id);
      announceChange(transaction, homeId);
      return toAutomation(await getAutomationRow(transaction, homeId, id), home, clock.nowMs());
    });
  }

  async function disableAutomation(
    transaction: Database,
    { homeId, id }: { homeId: string; id: string },
    disabledReason: DisabledReason | null,
  ): Promise<void> {
    await transaction
      .updateTable('automations')
      .set({ enabled: false, disabledReason, dueAt: null })
      .where((eb) => eb.and({ homeId, id }))
      .execute();
    await runs.cancelRunsOf(transaction, homeId, id);
    announceChange(transaction, homeId);
  }

  /** Enabling checks the automation again, since what it uses may have been deleted. */
  function setAutomationEnabled(homeId: string, id: string, enabled: boolean): Promise<Automation> {
    return runTransaction(db, async (transaction) => {
      const home = await lockHome(transaction, homeId);
      const stored = await getAutomationRow(transaction, homeId, id);
      if (stored.enabled === enabled) return toAutomation(stored, home, clock.nowMs());
      const row = { ...stored, enabled };
      if (!enabled) {
        await disableAutomation(transaction, row, null);
        return toAutomation(row, home, clock.nowMs());
      }
      if (row.actions.length === 0 && !row.scenarioId)
        throw ApiError.atField('scenarioId', 'unknown-scenario');
      return updateAutomation(transaction, homeId, id, row);
    });
  }

  function deleteAutomation(homeId: string, id: string): Promise<void> {
    return runTransaction(db, async (transaction) => {
      await lockHome(transaction, homeId);
      await deleteHomeRow(transaction, 'automations', { homeId, id }, 'automationId');
      await runs.cancelRunsOf(transaction, homeId, id);
      announceChange(transaction, homeId);
    });
  }

  async function deleteAutomationsOfHome(transaction: Database, homeId: string): Promise<void> {
    await transaction.deleteFrom('automations').where('homeId', '=', homeId).execute();
    announceChange(transaction, homeId);
  }

  scenarios.onUpdated(changed.emit);
  scenarios.onDelete(async (transaction, { homeId, id }) => {
    const dependents = selectAutomations(transaction, homeId).where('scenarioId', '=', id);
    for (const row of await dependents.execute())
      await disableAutomation(transaction, row, 'scenario-deleted');
  });
  devices.onDelete(async (transaction, { homeId, id }) => {
    for (const row of await selectAutomations(transaction, homeId).execute()) {
      const isDependent = listWatchedDeviceIds(row).includes(id);
      if (isDependent) await disableAutomation(transaction, row, 'device-deleted');
    }
  });
  homes.onUpdate(async (transaction, change) => {
    const { previous, current: home } = change;
    const isSameLocation = isDeepStrictEqual(
      [home.timezone, home.coordinates],
      [previous.timezone, previous.coordinates],
    );
    if (isSameLocation) return;
    const rows = await selectAutomations(transaction, home.id).forUpdate('automations').execute();
    const rules = rows.flatMap(({ id, enabled, trigger, dueAt }) =>
      enabled && isSchedule(trigger) ? { id, dueAt, schedule: trigger } : [],
    );
    const dueTimes = await listRelocatedDueTimes(transaction, rules, change, clock.nowMs());
    await updateDueTimes(transaction, 'automations', dueTimes);
    announceChange(transaction, home.id);
  });

  return {
    createAutomation,
    updateAutomation,
    setAutomationEnabled,
    disableAutomation,
    deleteAutomation,
    deleteAutomationsOfHome,
    /** Fires in the process that changed an automation, its scenario or its home. */
    onChanged: changed.subscribe,
  };
}

export type Automations = ReturnType<typeof createAutomations>;
