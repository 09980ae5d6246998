import { DEFAULT_MODE_SETPOINTS } from '@home-energy/core/model/schedule';
import {
  skipIfWindowOpen,
  type WindowContext,
} from '@home-energy/core/rules/automations/open-windows';
import { createStep, type Step } from '@home-energy/core/rules/automations/steps';
import { createModeStep } from '@home-energy/core/rules/schedules/modes';
import {
  iterateRoutineOccurrences,
  type RoutineTiming,
} from '@home-energy/core/rules/schedules/routines';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { loadWindowContext } from '../automations/window-context.ts';
import type { RunRequest } from '../runs/run-rows.ts';
import type { Runs } from '../runs/runs.ts';
import { createScheduleWorker } from '../runs/schedule-worker.ts';

export function findRoutineDueAt(
  routine: RoutineTiming,
  timezone: string,
  afterMs: number,
): string | null {
  const [occurrence] = iterateRoutineOccurrences(routine, { timezone, away: null }, afterMs);
  return routine.enabled && occurrence ? toTimestamp(occurrence.atMs) : null;
}

function lockDueRoutines(transaction: Database, now: string, limit: number) {
  return transaction
    .selectFrom((eb) =>
      eb
        .selectFrom('routines')
        .selectAll()
        .where('dueAt', '<=', now)
        .orderBy('dueAt')
        .limit(limit)
        .forUpdate()
        .skipLocked()
        .as('due'),
    )
    .innerJoin('homes', 'homes.id', 'due.homeId')
    .leftJoin('calendars', 'calendars.homeId', 'due.homeId')
    .leftJoin('scenarios', 'scenarios.id', 'due.scenarioId')
    .selectAll('due')
    .select(['timezone', 'away', 'modeSetpoints', 'actions', 'scenarios.name as scenarioName'])
    .$narrowType<{ dueAt: string }>()
    .execute();
}

type DueRoutine = Awaited<ReturnType<typeof lockDueRoutines>>[number];

/** The thermostats of `dueRoutines`, and every routine that sets one of them. */
async function loadThermostats(db: Database, dueRoutines: DueRoutine[]) {
  const modeRoutines = dueRoutines.filter(({ mode }) => mode !== null);
  if (modeRoutines.length === 0) return [];
  const homeIds = modeRoutines.map(({ homeId }) => homeId);
  const deviceIds = modeRoutines.flatMap(({ thermostatIds }) => thermostatIds);
  const routines = await db
    .selectFrom('routines')
    .selectAll()
    .where('homeId', 'in', homeIds)
    .execute();
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'homeId', 'traits'])
    .where('id', 'in', deviceIds)
    .execute();
  return devices.map((device) => ({
    ...device,
    routines: routines.filter(({ homeId }) => homeId === device.homeId),
  }));
}

function buildSteps(
  routine: DueRoutine,
  thermostats: Awaited<ReturnType<typeof loadThermostats>>,
  windowContext: WindowContext,
): Step[] {
  const { mode, actions, timezone, away } = routine;
  if (!mode) return (actions ?? []).map(createStep);
  const setpointC = (routine.modeSetpoints ?? DEFAULT_MODE_SETPOINTS)[mode];
  return thermostats
    .filter(({ id }) => routine.thermostatIds.includes(id))
    .map((thermostat) => {
      const calendar = { timezone, away, routines: thermostat.routines };
      return createModeStep(thermostat, setpointC, calendar, Date.parse(routine.dueAt));
    })
    .map((step) => skipIfWindowOpen(step, windowContext));
}

export function createRoutineSchedule(runtime: Runtime, runs: Runs) {
  return createScheduleWorker<DueRoutine & { steps: Step[] }>(runtime, {
    table: 'routines',

    async lockDueRules(transaction, now, limit) {
      const routines = await lockDueRoutines(transaction, now, limit);
      const thermostats = await loadThermostats(transaction, routines);
      const homeIds = thermostats.map(({ homeId }) => homeId);
      const windowContext = await loadWindowContext(transaction, homeIds);
      return routines.map((routine) => ({
        ...routine,
        steps: buildSteps(routine, thermostats, windowContext),
      }));
    },

    startRun(routine, scheduledRun) {
      const { id, homeId, time, mode, scenarioId, scenarioName, steps } = routine;
      const source = { type: 'routine', id, time, mode, scenarioName } as const;
      const request: RunRequest = { ...scheduledRun, homeId, source, scenarioId, steps };
      const [occurrence] = iterateRoutineOccurrences(routine, routine, request.startMs - 1);
      const reason = occurrence?.noRunReason;
      return reason === 'exception' || reason === 'away'
        ? runs.recordSkippedRun(request, reason)
        : runs.startRunOrRecordSkip(request);
    },

    findDueAt: (routine, afterMs) => findRoutineDueAt(routine, routine.timezone, afterMs),
  });
}
