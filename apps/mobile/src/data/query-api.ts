import { listDevices, type Device } from '@home-energy/core/api/devices';
import { listHomes } from '@home-energy/core/api/homes';
import { TOPICS, type Topic } from '@home-energy/core/api/topics';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from './api-client.ts';
import { isAccessDenied, toApiFailure, type ApiFailure } from './api-error.ts';
import type { DeviceStatuses } from './device-statuses.ts';
import type { OfflineCache } from './offline-cache.ts';
import type { ReadRequest, Snapshot } from './read-request.ts';

/** The store's thunk argument. */
export interface QueryDependencies {
  apiClient: ApiClient;
  offlineCache: OfflineCache;
  deviceStatuses: DeviceStatuses;
  getUserId(): string;
  nowMs(): number;
}

/** Every query has the tag `all`, and one that is worth retrying also has `failed`. */
export type QueryTag = Topic | 'all' | 'failed';

async function fetchSnapshot(request: ReadRequest, dependencies: QueryDependencies) {
  const { apiClient, offlineCache, deviceStatuses, getUserId, nowMs } = dependencies;
  const saveSnapshot = offlineCache.beginWrite(getUserId(), request);
  const response = await apiClient.sendAuthorizedRequest({ method: 'GET', path: request.path });
  const isDeviceList = request.route === listDevices.path;
  const snapshot: Snapshot = {
    data: isDeviceList ? deviceStatuses.applyTo(response as Device[]) : response,
    savedAtMs: nowMs(),
  };
  const saving = saveSnapshot(snapshot);
  // Saving the homes may wipe one, which has to finish before its screens read again.
  if (request.route === listHomes.path) await saving;
  return snapshot;
}

/** Two generic queries serve every GET endpoint: one reads the server, one the offline cache. */
export const queryApi = createApi({
  baseQuery: fakeBaseQuery<ApiFailure>(),
  tagTypes: [...TOPICS, 'all', 'failed'] satisfies QueryTag[],
  endpoints: (builder) => ({
    server: builder.query<Snapshot, ReadRequest>({
      async queryFn(request, { extra }) {
        try {
          return { data: await fetchSnapshot(request, extra as QueryDependencies) };
        } catch (error) {
          return { error: toApiFailure(error) };
        }
      },
      providesTags: (_snapshot, failure, { topics }) =>
        failure && !isAccessDenied(failure) ? [...topics, 'all', 'failed'] : [...topics, 'all'],
    }),
    offlineCache: builder.query<Snapshot | null, ReadRequest>({
      async queryFn(request, { extra }) {
        const { offlineCache, getUserId } = extra as QueryDependencies;
        return { data: (await offlineCache.read(getUserId(), request)) ?? null };
      },
      keepUnusedDataFor: 0,
    }),
  }),
});
