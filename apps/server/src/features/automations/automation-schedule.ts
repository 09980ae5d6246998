import { MAX_LATENESS_MS } from '@home-energy/core/model/command';
import type { HomeReadings } from '@home-energy/core/rules/automations/readings';
import { isStateCondition } from '@home-energy/core/rules/automations/trigger-types';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { listDevices } from '../devices/queries.ts';
import type { Hubs } from '../hubs/hubs.ts';
import type { Power } from '../power/power.ts';
import { createScheduleWorker } from '../runs/schedule-worker.ts';
import type { AutomationLauncher } from './automation-launcher.ts';
import {
  findAutomationDueAt,
  selectRunnableAutomations,
  type RunnableAutomation,
} from './queries.ts';

interface Dependencies {
  hubs: Hubs;
  power: Power;
  launcher: AutomationLauncher;
}

/** Launches the automations whose trigger follows the clock. */
export function createAutomationSchedule(
  runtime: Runtime,
  { hubs, power, launcher }: Dependencies,
) {
  const { db } = runtime;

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
    const needsReadings = followsCalendar || conditions.some(isStateCondition);
    if (!needsReadings) return { devicesById: new Map(), power: null };
    const homeDevices = await listDevices(db, homeId);
    return {
      devicesById: new Map(homeDevices.map((device) => [device.id, device])),
      power: (await power.readLivePower(homeId)) ?? null,
    };
  }

  return createScheduleWorker(runtime, {
    table: 'automations',
    lockDueRules,
    startRun: async (automation, scheduledRun) =>
      launcher.launchOnSchedule(automation, scheduledRun, await loadReadings(automation)),
    findDueAt: (automation, afterMs) => findAutomationDueAt(automation, automation, afterMs),
  });
}
