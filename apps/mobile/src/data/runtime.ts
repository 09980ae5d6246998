import type { User } from '@home-energy/core/api/accounts';
import type { LiveMessage } from '@home-energy/core/api/live';
import { createSystemClock } from '@home-energy/core/clock';
import { createContext, use } from 'react';
import type { Services } from '../platform/services.ts';
import { createApiClient } from './api-client.ts';
import { createCommandSender, type CommandSender } from './commands/command-sender.ts';
import { createCommandStore, type CommandStore } from './commands/command-store.ts';
import { apiReachabilityChanged } from './connection-slice.ts';
import { createDeviceStatuses } from './device-statuses.ts';
import { createHttpClient } from './http-client.ts';
import { createOfflineCache } from './offline-cache.ts';
import { getServerTimeMs, preferencesChanged } from './preferences-slice.ts';
import { persistPreferences } from './preferences-storage.ts';
import { queryApi, type QueryDependencies } from './query-api.ts';
import { createSessionManager, type SessionManager } from './session-manager.ts';
import { userChanged } from './session-slice.ts';
import { createStore, reloadQueries, type AppStore } from './store.ts';

/** The objects that live as long as the app. */
export interface Runtime extends QueryDependencies {
  services: Services;
  store: AppStore;
  session: SessionManager;
  commandStore: CommandStore;
  commandSender: CommandSender;
  liveListeners: Set<(message: LiveMessage) => void>;
  getServerUrl(): string;
}

export function createRuntime(services: Services): Runtime {
  const getServerUrl = () => store.getState().preferences.serverUrl ?? services.defaultServerUrl;
  const getUserId = () => store.getState().session.user?.id ?? '';
  const nowMs = () => getServerTimeMs(store.getState());

  function handleUserChange(user: User | null) {
    const previousUser = store.getState().session.user;
    store.dispatch(userChanged(user));
    // Browser tabs share one cookie, so a refresh can also return a different user.
    const isAnotherUser = previousUser !== null && previousUser.id !== user?.id;
    if (!user || isAnotherUser) wipeUserData();
  }

  function wipeUserData() {
    store.dispatch(preferencesChanged({ homeId: null }));
    store.dispatch(queryApi.util.resetApiState());
    commandStore.clear();
    void dependencies.offlineCache.wipe();
  }

  const sendRequest = createHttpClient({
    getServerUrl,
    onReachabilityChange: (isReachable) => store.dispatch(apiReachabilityChanged(isReachable)),
  });
  const session = createSessionManager({
    secureStore: services.secureStore,
    sendRequest,
    nowMs,
    onUserChange: handleUserChange,
  });
  const dependencies: QueryDependencies = {
    apiClient: createApiClient(sendRequest, session),
    offlineCache: createOfflineCache(services.cacheStore, console.warn),
    deviceStatuses: createDeviceStatuses(),
    getUserId,
    nowMs,
  };
  const store: AppStore = createStore(dependencies);
  const commandStore = createCommandStore();
  const commandSender = createCommandSender({
    commandStore,
    apiClient: dependencies.apiClient,
    clock: createSystemClock(console.error),
    createUuid: services.createUuid,
    reloadDevices: () => reloadQueries(store, ['devices']),
  });

  return {
    ...dependencies,
    services,
    store,
    session,
    commandStore,
    commandSender,
    liveListeners: new Set([commandSender.handleLiveMessage]),
    getServerUrl,
  };
}

/** Loads the preferences and the session that an earlier launch stored. */
export async function restoreState({ store, session, services }: Runtime): Promise<void> {
  try {
    await persistPreferences(store, services.secureStore);
    await session.restore();
  } catch (error) {
    // An unreadable keychain leads to the sign-in screen, not to an endless spinner.
    console.warn(error);
    store.dispatch(userChanged(null));
  }
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
