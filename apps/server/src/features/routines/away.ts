import type { Device } from '@home-energy/core/api/devices';
import type { AwayPeriod } from '@home-energy/core/model/schedule';
import {
  findActionOnClosing,
  skipIfWindowOpen,
  type WindowContext,
} from '@home-energy/core/rules/automations/open-windows';
import { getTargetSetpointC } from '@home-energy/core/rules/devices';
import { getAwayInstants, isCalendarPaused } from '@home-energy/core/rules/schedules/away';
import { createModeStep, findCurrentMode } from '@home-energy/core/rules/schedules/modes';
import type { Database } from '../../db/database.ts';
import { runAfterCommit, runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTaskQueue } from '../../runtime/task-queue.ts';
import { loadWindowContext } from '../automations/window-context.ts';
import { listDevices } from '../devices/queries.ts';
import type { Homes } from '../homes/homes.ts';
import { lockHome } from '../homes/queries.ts';
import type { Live } from '../live/live.ts';
import type { Runs } from '../runs/runs.ts';
import { loadCalendar, updateCalendar, type CalendarHome, type StoredCalendar } from './queries.ts';

type AwayPhase = 'start' | 'resume';

/** A thermostat that has no routine returns to where it stood before Away. */
function findSetpointC(thermostatId: string, calendar: StoredCalendar, nowMs: number) {
  const mode = findCurrentMode(thermostatId, calendar, nowMs);
  return mode ? calendar.modeSetpoints[mode] : calendar.setpointsBeforeAway?.[thermostatId];
}

/** A thermostat that an open window has lowered counts with the setpoint that closing restores. */
function serializeSetpoints(thermostats: Device[], windowContext: WindowContext): string {
  const entries = thermostats.map(({ id, state }) => [
    id,
    findActionOnClosing(id, windowContext)?.value ?? getTargetSetpointC(state),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

export function createAway(
  runtime: Runtime,
  { homes, runs, live }: { homes: Homes; runs: Runs; live: Live },
) {
  const { db, clock } = runtime;
  const changed = createEvent<{ homeId: string }>(runtime, 'away changed');
  const tasks = createTaskQueue<{ homeId: string }>(runtime, {
    kind: 'away',
    concurrency: 5,
    runTask: ({ homeId }) =>
      runTransaction(db, async (transaction) =>
        applyAway(transaction, await lockHome(transaction, homeId)),
      ),
  });

  async function enterPhase(
    transaction: Database,
    homeId: string,
    calendar: StoredCalendar,
    phase: AwayPhase,
  ) {
    const startMs = clock.nowMs();
    const devices = await listDevices(transaction, homeId);
    const thermostats = devices.filter(({ kind }) => kind === 'thermostat');
    const windowContext = await loadWindowContext(transaction, [homeId]);
    const setpointsBeforeAway =
      phase === 'start' ? serializeSetpoints(thermostats, windowContext) : null;
    await updateCalendar(transaction, homeId, { setpointsBeforeAway });
    await runs.cancelModes(transaction, homeId);

    const steps = thermostats.flatMap((thermostat) => {
      const setpointC = findSetpointC(thermostat.id, calendar, startMs);
      if (setpointC === undefined) return [];
      const step = createModeStep(thermostat, setpointC, calendar, startMs);
      return skipIfWindowOpen(step, windowContext);
    });
    if (steps.length === 0) return;
    const source = { type: 'away', phase } as const;
    await runs.enqueueRun(transaction, { homeId, source, scenarioId: null, steps, startMs });
  }

  /** Brings the home in line with its Away period, and schedules the next change. Safe to repeat. */
  async function applyAway(transaction: Database, home: CalendarHome) {
    const homeId = home.id;
    const nowMs = clock.nowMs();
    const calendar = await loadCalendar(transaction, home);
    const isPaused = isCalendarPaused(calendar, nowMs);
    const wasPaused = calendar.setpointsBeforeAway !== null;
    if (isPaused !== wasPaused)
      await enterPhase(transaction, homeId, calendar, isPaused ? 'start' : 'resume');

    if (calendar.away) {
      const { startMs, resumeMs, returnMs } = getAwayInstants(calendar.away, home.timezone);
      const dueAtMs = [startMs, resumeMs, returnMs].find((instantMs) => instantMs > nowMs);
      if (dueAtMs) await tasks.schedule(transaction, { homeId }, { key: homeId, homeId, dueAtMs });
      else await updateCalendar(transaction, homeId, { away: null });
    }
    runAfterCommit(transaction, () => changed.emit({ homeId }));
  }

  function setAway(homeId: string, away: AwayPeriod | null): Promise<void> {
    return runTransaction(db, async (transaction) => {
      const home = await lockHome(transaction, homeId);
      if (away && getAwayInstants(away, home.timezone).returnMs <= clock.nowMs()) {
        throw ApiError.atField('returnDate', 'date-in-past');
      }
      await updateCalendar(transaction, homeId, { away: away && JSON.stringify(away) });
      await applyAway(transaction, home);
    });
  }

  homes.onUpdate(async (transaction, { previous, current }) => {
    if (current.timezone !== previous.timezone) await applyAway(transaction, current);
  });
  changed.subscribe(({ homeId }) => live.publishChange(homeId, ['calendar']));

  return {
    setAway,
    /** For a reset. The thermostats stay as they are. */
    async deleteCalendar(transaction: Database, homeId: string): Promise<void> {
      await transaction.deleteFrom('calendars').where('homeId', '=', homeId).execute();
      await tasks.cancel(transaction, homeId);
    },
    /** Fires in any process when the period is edited, starts, resumes or ends. */
    onChanged: changed.subscribe,
  };
}

export type Away = ReturnType<typeof createAway>;
