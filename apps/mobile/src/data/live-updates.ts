import { listDevices, type Device, type DeviceStatus } from '@home-energy/core/api/devices';
import type { LiveMessage } from '@home-energy/core/api/live';
import { SECOND_MS } from '@home-energy/core/durations';
import { powerReported } from './power-slice.ts';
import { preferencesChanged } from './preferences-slice.ts';
import { queryApi } from './query-api.ts';
import { toReadRequest } from './read-request.ts';
import { runReported } from './runs-slice.ts';
import type { Runtime } from './runtime.ts';

/** A smaller difference from the server's time is network latency, not a wrong clock. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

/** Returns the function that applies each message of a subscription to `homeId` to the store. */
export function createLiveMessageHandler(runtime: Runtime, homeId: string | null) {
  const { store, deviceStatuses, offlineCache, liveListeners, getUserId, nowMs } = runtime;
  const { invalidateTags, updateQueryData } = queryApi.util;
  let saveDeviceList: (() => Promise<void>) | undefined;

  function syncClock(serverTimeMs: number) {
    if (Math.abs(serverTimeMs - nowMs()) <= CLOCK_TOLERANCE_MS) return;
    store.dispatch(preferencesChanged({ clockOffsetMs: serverTimeMs - Date.now() }));
  }

  function patchDeviceList(status: DeviceStatus) {
    if (!homeId) return;
    deviceStatuses.record(status);
    const request = toReadRequest(listDevices, { params: { homeId } });
    const previousSnapshot = queryApi.endpoints.server.select(request)(store.getState()).data;
    if (!previousSnapshot) return;

    const snapshot = {
      data: deviceStatuses.applyTo(previousSnapshot.data as Device[]),
      savedAtMs: nowMs(),
      unpatched: previousSnapshot.unpatched ?? previousSnapshot,
    };
    store.dispatch(updateQueryData('server', request, () => snapshot));
    const saveSnapshot = offlineCache.beginWrite(getUserId(), request);
    saveDeviceList = () => saveSnapshot(snapshot);
  }

  // Saving with each heartbeat rather than each report bounds the disk writes.
  function flushDeviceList() {
    void saveDeviceList?.();
    saveDeviceList = undefined;
  }

  function retryFailedQueries() {
    // A failed write leaves no failed query, so any query serves to find the API reachable again.
    const tag = store.getState().connection.isApiReachable ? 'failed' : 'all';
    store.dispatch(invalidateTags([tag]));
  }

  function applyMessage(message: LiveMessage) {
    switch (message.type) {
      case 'subscribed':
        syncClock(message.serverTimeMs);
        deviceStatuses.clear();
        store.dispatch(invalidateTags(['all']));
        break;
      case 'pong':
        syncClock(message.serverTimeMs);
        flushDeviceList();
        retryFailedQueries();
        break;
      case 'changed':
        // The pending snapshot must not overwrite the one that is about to be read.
        flushDeviceList();
        store.dispatch(invalidateTags(message.topics));
        break;
      case 'device':
        patchDeviceList(message.device);
        break;
      case 'command':
        if (message.device) patchDeviceList(message.device);
        store.dispatch(invalidateTags(['activity']));
        break;
      case 'power':
        if (homeId) store.dispatch(powerReported({ homeId, power: message.power }));
        break;
      case 'run':
        store.dispatch(runReported(message.run));
        break;
      case 'alert':
        store.dispatch(invalidateTags(['notices']));
        break;
    }
  }

  return function handleMessage(message: LiveMessage): void {
    applyMessage(message);
    for (const listener of liveListeners) listener(message);
  };
}
