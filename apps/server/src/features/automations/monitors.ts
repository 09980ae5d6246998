import type { Device } from '@home-energy/core/api/devices';
import { SECOND_MS } from '@home-energy/core/durations';
import {
  isSchedule,
  listWatchedDeviceIds,
} from '@home-energy/core/rules/automations/trigger-types';
import type { HubConnection, HubLink } from '../../ports/hub-link.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Commands } from '../commands/commands.ts';
import type { Devices } from '../devices/devices.ts';
import { listDevices } from '../devices/queries.ts';
import type { Power } from '../power/power.ts';
import { HomeMonitor, type MonitorDependencies, type StateAutomation } from './home-monitor.ts';
import { selectRunnableAutomations } from './queries.ts';

const LOAD_RETRY_DELAY_MS = 5 * SECOND_MS;

interface Dependencies extends Pick<MonitorDependencies, 'phases' | 'onFired'> {
  hubLink: HubLink;
  devices: Devices;
  commands: Commands;
  power: Power;
}

interface OwnedHome {
  connection: HubConnection;
  /** Only a home with a device or power trigger has one. */
  monitor?: HomeMonitor;
  /** Events wait here while the rules load, so that none is lost or overtaken. */
  queue: Promise<void>;
  cancelLoadRetry?: () => void;
}

async function listStateAutomations(
  { db, hasHomeRows }: Runtime,
  homeId: string,
): Promise<StateAutomation[]> {
  if (!(await hasHomeRows(homeId, 'automations'))) return [];
  const query = selectRunnableAutomations(db).where('automations.homeId', '=', homeId);
  const automations = await query.orderBy('automations.nameKey').execute();
  return automations.filter((row): row is StateAutomation => !isSchedule(row.trigger));
}

function filterUsedDevices(devices: Device[], automations: StateAutomation[]): Device[] {
  const usedIds = new Set([
    ...automations.flatMap(({ actions }) => actions.map(({ deviceId }) => deviceId)),
    ...automations.flatMap(listWatchedDeviceIds),
    ...devices.map(({ doorContactId }) => doorContactId),
  ]);
  return devices.filter(({ id }) => usedIds.has(id));
}

/** Keeps a monitor for each home that this process owns, and feeds it the hub's reports in order. */
export function createMonitors(runtime: Runtime, dependencies: Dependencies) {
  const { db, clock, supervisor } = runtime;
  const { hubLink, devices, commands, power, phases, onFired } = dependencies;
  const homesById = new Map<string, OwnedHome>();

  function enqueueWork(home: OwnedHome, work: () => unknown): Promise<void> {
    home.queue = home.queue.then(() => supervisor.runInBackground('evaluate triggers', work));
    return home.queue;
  }

  function updateMonitor(homeId: string, update: (monitor: HomeMonitor) => unknown) {
    const home = homesById.get(homeId);
    return home && enqueueWork(home, () => home.monitor && update(home.monitor));
  }

  async function refreshPower(homeId: string, monitor: HomeMonitor) {
    if (monitor.needsPower()) monitor.applyPower((await power.readLivePower(homeId)) ?? null);
  }

  async function loadRules(home: OwnedHome, isReconnection: boolean) {
    const { homeId, connectionNumber } = home.connection;
    const automations = await listStateAutomations(runtime, homeId);
    if (automations.length === 0) return home.monitor?.stop();
    const usedDevices = filterUsedDevices(await listDevices(db, homeId), automations);
    if (homesById.get(homeId) !== home) return;

    home.monitor ??= new HomeMonitor({ clock, supervisor, phases, onFired }, connectionNumber);
    home.monitor.replaceRules(automations, usedDevices);
    if (isReconnection) home.monitor.catchUp();
    await refreshPower(homeId, home.monitor);
  }

  async function reloadRules(homeId: string, isReconnection = false): Promise<void> {
    const home = homesById.get(homeId);
    if (!home) return;
    await enqueueWork(home, () =>
      loadRules(home, isReconnection).catch((error: unknown) => {
        home.cancelLoadRetry?.();
        home.cancelLoadRetry = clock.setTimer(LOAD_RETRY_DELAY_MS, () => reloadRules(homeId, true));
        throw error;
      }),
    );
  }

  devices.onHubSynchronized((connection) => {
    homesById.set(connection.homeId, { connection, queue: Promise.resolve() });
    return reloadRules(connection.homeId, true);
  });
  hubLink.onDisconnected(({ homeId }) => {
    homesById.get(homeId)?.monitor?.stop();
    homesById.get(homeId)?.cancelLoadRetry?.();
    homesById.delete(homeId);
    // The next owner reads them from the database.
    phases.flushPhases();
  });

  devices.onListChanged(({ homeId }) => reloadRules(homeId));
  devices.onStatePreviewed(({ homeId, report }) =>
    updateMonitor(homeId, (monitor) => monitor.applyPreview(report)),
  );
  devices.onStatusReported(({ homeId, current }) =>
    updateMonitor(homeId, (monitor) => monitor.applyStatus(current)),
  );
  power.onPowerReported(({ homeId }) => {
    // Loading the rules reads the latest power, so a home without a monitor need not queue it.
    if (!homesById.get(homeId)?.monitor) return undefined;
    return updateMonitor(homeId, (monitor) => refreshPower(homeId, monitor));
  });
  commands.onDispatched((request) =>
    updateMonitor(request.homeId, ({ causes }) => causes.recordCommand(request, clock.nowMs())),
  );
  commands.onFinished(
    ({ homeId, requestId, status }) =>
      status === 'acked' && updateMonitor(homeId, ({ causes }) => causes.recordAck(requestId)),
  );

  return { reloadRules };
}
