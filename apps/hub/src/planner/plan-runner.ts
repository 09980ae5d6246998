import { join } from 'node:path';
import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import type { ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import { toAddressKey, type DeviceAddress } from '@home-energy/core/model/device';
import { stepController } from '@home-energy/core/rules/planner/controller';
import type { HubPlan } from '@home-energy/core/rules/planner/hub-plan';
import {
  MAX_UNCONFIRMED_SWITCHINGS,
  toLoadStatus,
  type LoadStatus,
  type Switching,
} from '@home-energy/core/rules/planner/load-status';
import type { Logger } from 'pino';
import type { CommandExecutor } from '../commands/command-executor.ts';
import type { DeviceRegistry } from '../gateways/device-registry.ts';
import type { SendMessage } from '../link/server-link.ts';
import { createHomeSampler } from './home-sampler.ts';
import { createEmptyPlanFile, readPlanFile, writePlanFile, type PlanFile } from './plan-file.ts';
import { createRelaySwitcher } from './relay-switcher.ts';

/** The longest time between two steps while no meter or relay reports. */
const STEP_INTERVAL_MS = 30 * SECOND_MS;
/** Spares an SD card. After a power cut, a load repeats at most this much of its run. */
const PROGRESS_SAVE_INTERVAL_MS = 5 * MINUTE_MS;

interface PlanRunnerDependencies {
  devices: DeviceRegistry;
  executor: CommandExecutor;
  stateDirectory: string;
  send: SendMessage;
  clock: Clock;
  log: Logger;
}

/** The loads that are on their way to rest, then those of the plan. A load can be in both. */
function listLoads({ controller, plan }: PlanFile) {
  return [...controller.loads, ...(plan?.loads ?? [])].map(({ settings }) => settings);
}

function listPlannedStatuses({ controller, plan }: PlanFile): LoadStatus[] {
  const plannedIds = new Set(plan?.loads.map(({ settings }) => settings.loadId));
  return controller.loads.map(toLoadStatus).filter(({ loadId }) => plannedIds.has(loadId));
}

/** Changes when a load comes to rest, and with any status except for its growing run time. */
function getStatusKey(state: PlanFile): string {
  const statuses = listPlannedStatuses(state).map((status) => ({
    ...status,
    progress: status.progress?.deadlineMs,
  }));
  return JSON.stringify({ statuses, loadCount: state.controller.loads.length });
}

/** Carries out the server's plan, with or without the server. It is idle in a home without one. */
export function createPlanRunner(dependencies: PlanRunnerDependencies) {
  const { devices, executor, stateDirectory, send, clock, log } = dependencies;
  const path = join(stateDirectory, 'plan.json');
  const sampler = createHomeSampler({ devices, clock });
  const sendCommands = createRelaySwitcher({ executor, clock, onSwitching: recordSwitching });
  let state = createEmptyPlanFile();
  let savedAtMs = -Infinity;
  let previousStatusKey = '';
  let isRunning = false;
  let cancelStep: CancelTimer | undefined;

  function saveState(changes: Partial<PlanFile> = {}) {
    state = { ...state, ...changes };
    savedAtMs = clock.monotonicMs();
    writePlanFile(path, state, log);
  }

  function sendStatus() {
    if (state.plan) send({ type: 'plan-status', loads: listPlannedStatuses(state) });
  }

  function sendSwitchings() {
    const { switchings } = state;
    if (switchings.length > 0) send({ type: 'switchings', switchings });
  }

  function recordSwitching(switching: Switching) {
    saveState({ switchings: [...state.switchings, switching].slice(-MAX_UNCONFIRMED_SWITCHINGS) });
    sendSwitchings();
  }

  function scheduleStep(delayMs: number) {
    cancelStep?.();
    if (isRunning && listLoads(state).length > 0) cancelStep = clock.setTimer(delayMs, runStep);
  }

  function runStep() {
    scheduleStep(STEP_INTERVAL_MS);
    const sample = sampler.takeSample(state.plan?.meters ?? [], listLoads(state));
    const step = stepController(state.plan, state.controller, sample);
    state.controller = step.state;
    sendCommands(step.commands);

    const statusKey = getStatusKey(state);
    const hasStatusChanged = statusKey !== previousStatusKey;
    previousStatusKey = statusKey;
    const isProgressDue =
      step.state.loads.some(({ isObservedOn }) => isObservedOn) &&
      clock.monotonicMs() - savedAtMs >= PROGRESS_SAVE_INTERVAL_MS;
    if (hasStatusChanged || isProgressDue) saveState();
    if (hasStatusChanged) sendStatus();
  }

  // Through a timer, so that the reports and channels of one reading make one step.
  function stepIfWatched(address: DeviceAddress) {
    const watchedKeys = [...(state.plan?.meters ?? []), ...listLoads(state)].map(toAddressKey);
    if (watchedKeys.includes(toAddressKey(address))) scheduleStep(0);
  }

  devices.events.on('meterSample', sampler.recordReading);
  devices.events.on('meterLoss', sampler.removeMeter);
  devices.events.on('meterSample', stepIfWatched);
  devices.events.on('report', stepIfWatched);
  devices.events.on('listChange', () => scheduleStep(0));

  return {
    start() {
      state = readPlanFile(path, log);
      isRunning = true;
      scheduleStep(0);
    },
    /** A new epoch drops the plan. The controller's state stays until each load is at rest. */
    handleWelcome({ epoch }: ServerMessageOf<'welcome'>) {
      const holdsHomeData = state.plan !== null || state.switchings.length > 0;
      if (holdsHomeData && epoch !== state.epoch) saveState({ plan: null, switchings: [] });
      state.epoch = epoch;
      sendStatus();
      sendSwitchings();
      scheduleStep(0);
    },
    replacePlan(plan: HubPlan | null) {
      saveState({ plan });
      scheduleStep(0);
    },
    confirmSwitchings(requestIds: readonly string[]) {
      // Not saved: after a crash they are sent again, which changes nothing.
      state.switchings = state.switchings.filter((entry) => !requestIds.includes(entry.requestId));
    },
    stop() {
      isRunning = false;
      cancelStep?.();
      if (state.controller.loads.length > 0) saveState();
    },
  };
}
