import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import pLimit from 'p-limit';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { createActionQueue } from './action-queue.ts';
import { createOverkizApi } from './api.ts';
import { createExecutionTracker, type Action } from './execution-tracker.ts';
import type { Inventory } from './inventory.ts';
import type { OverkizEvent } from './messages.ts';
import type { OverkizSettings } from './settings.ts';

/** The shortest interval that the maker allows. */
const EVENT_INTERVAL_MS = SECOND_MS;
/** A counter that stands still raises no event, but is a measurement of zero. */
const COUNTER_INTERVAL_MS = MINUTE_MS;

export interface OverkizSession {
  enqueueAction(action: Action): void;
  reloadSetup(): Promise<void>;
}

export async function openSession(
  settings: OverkizSettings,
  scope: ConnectionScope,
  inventory: Inventory,
): Promise<OverkizSession> {
  const api = await createOverkizApi(settings, scope);
  const tracker = createExecutionTracker(scope.clock);
  // One exchange at a time, so that no event names an execution before its id is known.
  const runExclusive = pLimit(1);
  const { enqueueAction } = createActionQueue({ api, tracker, scope, runExclusive });
  // Registering before reading the setup leaves no moment in which a change is missed.
  let listenerId = await api.registerListener();
  let isSetupStale = false;

  async function reloadSetup() {
    inventory.replaceSetup(await api.readSetup());
    isSetupStale = false;
  }

  function handleDeviceEvent(event: OverkizEvent) {
    switch (event.name) {
      case 'DeviceStateChangedEvent':
        inventory.updateStates(event.deviceURL, event.deviceStates);
        tracker.handleStateChange(event.deviceURL);
        break;
      case 'DeviceAvailableEvent':
      case 'DeviceUnavailableEvent':
        inventory.setAvailable(event.deviceURL, event.name === 'DeviceAvailableEvent');
        break;
      default:
        isSetupStale = true;
    }
  }

  function handleEvents(events: OverkizEvent[]) {
    // States first, so that each result carries the state that the device really has.
    events
      .filter((event) => event.name !== 'ExecutionStateChangedEvent')
      .forEach(handleDeviceEvent);
    events
      .filter((event) => event.name === 'ExecutionStateChangedEvent')
      .forEach(tracker.handleExecutionEvent);
  }

  async function pollEvents() {
    // Listed first, so that the events hold the result of every execution that is no longer listed.
    const runningIds = tracker.countRunning() > 0 ? await api.listExecutionIds() : [];
    const events = await api.fetchEvents(listenerId);
    if (events) handleEvents(events);
    else listenerId = await api.registerListener();
    if (!events || isSetupStale) await reloadSetup();
    tracker.removeEnded(runningIds);
  }

  await reloadSetup();
  scope.startPolling(EVENT_INTERVAL_MS, () => runExclusive(pollEvents));
  scope.startPolling(COUNTER_INTERVAL_MS, inventory.reportCounters);
  return { enqueueAction, reloadSetup: () => runExclusive(reloadSetup) };
}
