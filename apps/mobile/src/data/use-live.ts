import { listDevices, type Device } from '@home-energy/core/api/devices';
import { LIVE_SOCKET_PATH, type LiveMessage, type LivePower } from '@home-energy/core/api/live';
import { createSystemClock } from '@home-energy/core/clock';
import type { Run } from '@home-energy/core/model/run';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { socketReachabilityChanged } from './connection-slice.ts';
import { createLiveSocket } from './live-socket.ts';
import { createLiveMessageHandler } from './live-updates.ts';
import { queryApi } from './query-api.ts';
import { toReadRequest } from './read-request.ts';
import { getLatestRunVersion } from './runs-slice.ts';
import { useRuntime } from './runtime.ts';
import { useAppSelector } from './store.ts';
import { useHome, usePermission } from './use-home.ts';

/** Keeps the live socket subscribed while a user is signed in. The app calls it once. */
export function useLiveSocket(userId: string | undefined, homeId: string | null): void {
  const runtime = useRuntime();

  useEffect(() => {
    if (!userId) return;
    const socket = createLiveSocket({
      url: runtime.getServerUrl().replace(/^http/, 'ws') + LIVE_SOCKET_PATH,
      homeId,
      clock: createSystemClock(console.error),
      session: runtime.session,
      onMessage: createLiveMessageHandler(runtime, homeId),
      onReachabilityChange: (isReachable) =>
        runtime.store.dispatch(socketReachabilityChanged(isReachable)),
    });
    const connect = () => void socket.connect();
    connect();

    // The system drops the sockets of a suspended app without reporting a closure.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') connect();
    });
    const unsubscribeFromNetwork = runtime.services.onNetworkChange?.(connect);

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork?.();
      socket.disconnect();
    };
  }, [runtime, userId, homeId]);
}

export type LiveMessageOf<Type extends LiveMessage['type']> = Extract<LiveMessage, { type: Type }>;

/** Calls `listener` for each live message of `type`, after the store has applied it. */
export function useLiveMessage<Type extends LiveMessage['type']>(
  type: Type,
  listener: (message: LiveMessageOf<Type>) => void,
): void {
  const { liveListeners } = useRuntime();
  const onMessage = useEffectEvent(listener);

  useEffect(() => {
    function filterMessage(message: LiveMessage) {
      if (message.type === type) onMessage(message as LiveMessageOf<Type>);
    }
    liveListeners.add(filterMessage);
    return () => void liveListeners.delete(filterMessage);
  }, [liveListeners, type]);
}

/** Redraws only when the selected value changes. Undefined without a report or energy access. */
export function useLivePower<Value>(select: (power: LivePower) => Value): Value | undefined {
  const homeId = useHome().id;
  const canViewEnergy = usePermission('energy.view');
  return useAppSelector((state) => {
    const power = state.power[homeId];
    return power && canViewEnergy ? select(power) : undefined;
  });
}

/** Follows the reports of one device from a query that has `ignoresReports`. */
export function useLiveDevice(device: Device): Device {
  const homeId = useHome().id;
  const selectQuery = useMemo(
    () => queryApi.endpoints.server.select(toReadRequest(listDevices, { params: { homeId } })),
    [homeId],
  );
  return useAppSelector((state) => {
    const devices = selectQuery(state).data?.data as Device[] | undefined;
    return devices?.find(({ id }) => id === device.id) ?? device;
  });
}

/** Follows the steps of a run that a query returned. */
export function useLiveRun<Value extends Run | null>(run: Value): Value | Run {
  return useAppSelector((state) => (run ? getLatestRunVersion(state.runs, run) : run));
}
