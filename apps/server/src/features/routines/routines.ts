import { isDeepStrictEqual } from 'node:util';
import {
  MAX_ROUTINES_PER_HOME,
  type DayCopy,
  type Routine,
  type RoutineDraft,
} from '@home-energy/core/api/calendar';
import type { DisabledReason } from '@home-energy/core/model/automation';
import { applyDayCopy } from '@home-energy/core/rules/schedules/routines';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { deleteHomeRow, lockHome, requireCapacity } from '../homes/queries.ts';
import { listRelocatedDueTimes } from '../runs/due-times.ts';
import type { RuleDependencies } from '../scenarios/rule-dependencies.ts';
import { loadDeviceRows } from '../scenarios/validation.ts';
import {
  listRoutineRows,
  listRoutinesNeedingDevice,
  loadCalendar,
  toRoutine,
  updateRoutineDays,
  type CalendarHome,
} from './queries.ts';
import { createRoutineSchedule, findRoutineDueAt } from './routine-schedule.ts';
import type { RoutineRow } from './tables.ts';

const reportInvalidField = translateConstraints({
  routines_scenario: { path: 'scenarioId', code: 'unknown-scenario' },
});

/** Drops the deleted thermostats, which an editor's picker no longer shows. */
async function buildValidatedRow(transaction: Database, homeId: string, draft: RoutineDraft) {
  const devicesById = await loadDeviceRows(transaction, homeId);
  for (const id of draft.thermostatIds) {
    const device = devicesById.get(id);
    if (!device) throw ApiError.atField('thermostatIds', 'unknown-device');
    if (device.kind !== 'thermostat') throw ApiError.atField('thermostatIds', 'unsuitable-device');
  }
  const thermostatIds = draft.thermostatIds.filter((id) => !devicesById.get(id)?.deletedAt);
  if (draft.mode && thermostatIds.length === 0) throw ApiError.atField('thermostatIds', 'required');
  const exceptions = JSON.stringify(draft.exceptions);
  return { ...draft, homeId, thermostatIds, exceptions, disabledReason: null };
}

export function createRoutines(
  runtime: Runtime,
  { homes, devices, runs, scenarios, live }: RuleDependencies,
) {
  const { db, clock } = runtime;
  const schedule = createRoutineSchedule(runtime, runs);

  function getDueTime(routine: RoutineRow, timezone: string) {
    return { id: routine.id, dueAt: findRoutineDueAt(routine, timezone, clock.nowMs()) };
  }

  async function scheduleSavedRoutine(transaction: Database, home: CalendarHome, row: RoutineRow) {
    const dueTime = getDueTime(row, home.timezone);
    await schedule.setDueTimes(transaction, [dueTime]);
    return toRoutine({ ...row, ...dueTime }, await loadCalendar(transaction, home), clock.nowMs());
  }

  function createRoutine(homeId: string, draft: RoutineDraft): Promise<Routine> {
    return runTransaction(db, async (transaction) => {
      const home = await requireCapacity(transaction, homeId, 'routines', MAX_ROUTINES_PER_HOME);
      const row = await transaction
        .insertInto('routines')
        .values(await buildValidatedRow(transaction, homeId, draft))
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(reportInvalidField);
      return scheduleSavedRoutine(transaction, home, row);
    });
  }

  function updateRoutine(homeId: string, id: string, draft: RoutineDraft): Promise<Routine> {
    return runTransaction(db, async (transaction) => {
      const home = await lockHome(transaction, homeId);
      const update = transaction
        .updateTable('routines')
        .set(await buildValidatedRow(transaction, homeId, draft))
        .where((eb) => eb.and({ homeId, id }))
        .returningAll();
      const row = requireFound(
        await update.executeTakeFirst().catch(reportInvalidField),
        'routineId',
      );
      await runs.cancelRunsOf(transaction, homeId, id);
      return scheduleSavedRoutine(transaction, home, row);
    });
  }

  function deleteRoutine(database: Database, homeId: string, id: string): Promise<void> {
    return runTransaction(database, async (transaction) => {
      await lockHome(transaction, homeId);
      await deleteHomeRow(transaction, 'routines', { homeId, id }, 'routineId');
      await runs.cancelRunsOf(transaction, homeId, id);
    });
  }

  function copyDay(homeId: string, dayCopy: DayCopy): Promise<void> {
    return runTransaction(db, async (transaction) => {
      const { timezone } = await lockHome(transaction, homeId);
      const changedRoutines = [];
      for (const routine of await listRoutineRows(transaction, homeId)) {
        const days = applyDayCopy(routine.days, dayCopy);
        if (days.length === 0) {
          await deleteRoutine(transaction, homeId, routine.id);
        } else if (!isDeepStrictEqual(days, routine.days)) {
          changedRoutines.push({ ...routine, days });
        }
      }
      await updateRoutineDays(transaction, changedRoutines);
      const dueTimes = changedRoutines.map((routine) => getDueTime(routine, timezone));
      await schedule.setDueTimes(transaction, dueTimes);
    });
  }

  async function disableRoutines(
    transaction: Database,
    routines: RoutineRow[],
    disabledReason: DisabledReason,
  ) {
    const update = transaction
      .updateTable('routines')
      .set({ enabled: false, disabledReason, dueAt: null });
    for (const { id, homeId } of routines) {
      await update.where('id', '=', id).execute();
      runAfterCommit(transaction, () => live.publishChange(homeId, ['calendar']));
    }
  }

  scenarios.onDelete(async (transaction, { homeId, id }) => {
    const routines = await listRoutineRows(transaction, homeId);
    const dependents = routines.filter(({ scenarioId }) => scenarioId === id);
    await disableRoutines(transaction, dependents, 'scenario-deleted');
  });
  devices.onDelete(async (transaction, { homeId, id }) => {
    const dependents = await listRoutinesNeedingDevice(transaction, homeId, id);
    await disableRoutines(transaction, dependents, 'device-deleted');
  });
  homes.onUpdate(async (transaction, change) => {
    if (change.current.timezone === change.previous.timezone) return;
    const rules = (await listRoutineRows(transaction, change.current.id))
      .filter(({ enabled }) => enabled)
      .map((row) => ({ ...row, schedule: { ...row, type: 'time' } as const }));
    const dueTimes = await listRelocatedDueTimes(transaction, rules, change, clock.nowMs());
    await schedule.setDueTimes(transaction, dueTimes);
  });

  return { createRoutine, updateRoutine, deleteRoutine, copyDay };
}

export type Routines = ReturnType<typeof createRoutines>;
