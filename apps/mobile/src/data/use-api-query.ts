import type { Endpoint, EndpointInput, EndpointResponse } from '@home-energy/core/api/endpoint';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { isAccessDenied, type ApiFailure } from './api-error.ts';
import { addHomeId, type HomeEndpoint, type HomeInput, type InputArguments } from './home-input.ts';
import type { RequestInput } from './http-client.ts';
import { queryApi } from './query-api.ts';
import { toReadRequest, type Snapshot } from './read-request.ts';
import { useHome } from './use-home.ts';

type GetEndpoint = Endpoint & { method: 'GET' };

interface QueryOptions {
  skip?: boolean;
  /** For a reader of `listDevices` that shows no state: device reports then do not redraw it. */
  ignoresReports?: boolean;
}

export interface QueryResult<Data> {
  /** From the server or, until it answers, from the offline cache. */
  data: Data | undefined;
  /** Of the latest attempt. `data` may still hold an earlier response. */
  error: ApiFailure | undefined;
  /** When the server sent `data`. */
  savedAtMs: number | undefined;
  isFetching: boolean;
  refetch(): void;
}

interface QueryState {
  currentData?: Snapshot;
  error?: unknown;
  isFetching: boolean;
}

function selectState({ currentData, error, isFetching }: QueryState): QueryState {
  return { currentData, error, isFetching };
}

function selectUnpatchedState({ currentData, error, isFetching }: QueryState): QueryState {
  return { currentData: currentData?.unpatched ?? currentData, error, isFetching };
}

function useQuery<Data>(
  endpoint: Endpoint,
  input: RequestInput | undefined,
  { skip = false, ignoresReports = false }: QueryOptions = {},
): QueryResult<Data> {
  const request = skip ? skipToken : toReadRequest(endpoint, input);
  const serverQuery = queryApi.useServerQuery(request, {
    selectFromResult: ignoresReports ? selectUnpatchedState : selectState,
  });
  const cacheQuery = queryApi.useOfflineCacheQuery(serverQuery.currentData ? skipToken : request);

  // An earlier version of the app may have cached the response in another shape.
  const storedSnapshot = cacheQuery.currentData;
  const cachedSnapshot = useMemo(() => {
    const isValid = storedSnapshot && endpoint.response?.safeParse(storedSnapshot.data).success;
    return isValid ? storedSnapshot : undefined;
  }, [endpoint, storedSnapshot]);

  // A failure is reported only once the cache has answered, so that no error flashes before it.
  const error = cacheQuery.isFetching ? undefined : (serverQuery.error as ApiFailure | undefined);
  const snapshot =
    error && isAccessDenied(error) ? undefined : (serverQuery.currentData ?? cachedSnapshot);

  return {
    data: snapshot?.data as Data | undefined,
    error,
    savedAtMs: snapshot?.savedAtMs,
    isFetching: serverQuery.isFetching,
    refetch: () => void serverQuery.refetch(),
  };
}

/** Reads a GET endpoint, and again whenever one of its topics changes. */
export function useApiQuery<E extends GetEndpoint>(
  endpoint: E,
  ...[input, options]: InputArguments<EndpointInput<E>, QueryOptions>
): QueryResult<EndpointResponse<E>> {
  return useQuery(endpoint, input as RequestInput | undefined, options);
}

/** `useApiQuery` for the open home. */
export function useHomeQuery<E extends GetEndpoint & HomeEndpoint>(
  endpoint: E,
  ...[input, options]: InputArguments<HomeInput<E>, QueryOptions>
): QueryResult<EndpointResponse<E>> {
  return useQuery(endpoint, addHomeId(useHome().id, input), options);
}

/** Merges queries into one, which has data once all of them have. */
export function combineQueries<Data extends object>(queriesByName: {
  [Name in keyof Data]: QueryResult<Data[Name]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(queriesByName);
  const queries = entries.map(([, query]) => query);
  const missingQueries = queries.filter((query) => query.data === undefined);
  const isComplete = missingQueries.length === 0;
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.data])) as Data;

  return {
    data: isComplete ? data : undefined,
    error: (isComplete ? queries : missingQueries).find((query) => query.error)?.error,
    savedAtMs: isComplete ? Math.min(...queries.map((query) => query.savedAtMs ?? 0)) : undefined,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
