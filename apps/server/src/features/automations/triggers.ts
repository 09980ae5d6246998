import { MAX_LATENESS_MS } from '@home-energy/core/model/run';
import type { HomeReadings } from '@home-energy/core/rules/automations/readings';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Commands } from '../commands/commands.ts';
import type { Devices } from '../devices/devices.ts';
import { listDevices } from '../devices/queries.ts';
import type { Hubs } from '../hubs/hubs.ts';
import type { Notices } from '../notices/notices.ts';
import type { Power } from '../power/power.ts';
import type { Away } from '../routines/away.ts';
import type { Runs } from '../runs/runs.ts';
import { createScheduleWorker } from '../runs/schedule-worker.ts';
import { createAutomationLauncher } from './automation-launcher.ts';
import type { Automations } from './automations.ts';
import { createMonitors } from './monitors.ts';
import { createPhaseStore } from './phase-store.ts';
import {
  findAutomationDueAt,
  selectRunnableAutomations,
  type RunnableAutomation,
} from './queries.ts';

interface Dependencies {
  automations: Automations;
  away: Away;
  commands: Commands;
  devices: Devices;
  hubs: Hubs;
  notices: Notices;
  power: Power;
  runs: Runs;
}

/** Runs each automation in the process that owns its home, which alone knows the live power. */
export function handleTriggers(runtime: Runtime, dependencies: Dependencies): void {
  const { db } = runtime;
  const { automations, away, commands, devices, hubs, power } = dependencies;
  const hubLink = hubs.link;
  const launcher = createAutomationLauncher(runtime, dependencies);
  const phases = createPhaseStore(runtime);
  const monitors = createMonitors(runtime, {
    hubLink,
    devices,
    commands,
    power,
    phases,
    onFired: launcher.launchOnChange,
  });

  /** The automations of an offline hub wait for its next owner, until they are too late to run. */
  function lockDueRules(transaction: Database, now: string, limit: number) {
    const missedBefore = toTimestamp(Date.parse(now) - MAX_LATENESS_MS);
    return selectRunnableAutomations(transaction)
      .innerJoin('hubs', 'hubs.serial', 'homes.hubSerial')
      .select('dueAt')
      .where('dueAt', '<=', now)
      .where((eb) =>
        eb
          .and({ instanceId: hubs.instanceId, isSynchronized: true })
          .or('dueAt', '<', missedBefore),
      )
      .orderBy('dueAt')
      .limit(limit)
      .forUpdate('automations')
      .skipLocked()
      .$narrowType<{ dueAt: string }>()
      .execute();
  }

  async function loadReadings(automation: RunnableAutomation): Promise<HomeReadings> {
    const { homeId, conditions, followsCalendar } = automation;
    const needsReadings =
      followsCalendar || conditions.some(({ type }) => type === 'device' || type === 'power');
    if (!needsReadings) return { devicesById: new Map(), power: null };
    const homeDevices = await listDevices(db, homeId);
    return {
      devicesById: new Map(homeDevices.map((device) => [device.id, device])),
      power: (await power.readLivePower(homeId)) ?? null,
    };
  }

  const schedule = createScheduleWorker(runtime, {
    table: 'automations',
    lockDueRules,
    startRun: async (automation, scheduledRun) =>
      launcher.launchOnSchedule(automation, scheduledRun, await loadReadings(automation)),
    findDueAt: (automation, afterMs) => findAutomationDueAt(automation, automation, afterMs),
  });

  const reloadAtOwner = hubLink.defineOwnerChannel('automations', ({ homeId }) => {
    schedule.checkDueTimes();
    return monitors.reloadRules(homeId);
  });
  automations.onChanged(({ homeId }) => {
    schedule.checkDueTimes();
    reloadAtOwner(homeId);
  });
  away.onChanged(({ homeId }) => reloadAtOwner(homeId));
}
