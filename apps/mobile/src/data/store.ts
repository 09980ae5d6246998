import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { useDispatch, useSelector } from 'react-redux';
import { connectionSlice } from './connection-slice.ts';
import { powerSlice } from './power-slice.ts';
import { preferencesSlice } from './preferences-slice.ts';
import { queryApi, type QueryDependencies, type QueryTag } from './query-api.ts';
import { runsSlice } from './runs-slice.ts';
import { sessionSlice } from './session-slice.ts';

const rootReducer = combineSlices(
  connectionSlice,
  powerSlice,
  preferencesSlice,
  queryApi,
  runsSlice,
  sessionSlice,
);

export function createStore(dependencies: QueryDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Immer freezes the state, so walking every cached response would only slow development.
        immutableCheck: false,
      }).concat(queryApi.middleware),
  });
}

export type AppState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function selectIsFetching(state: AppState): boolean {
  return Object.values(state.api.queries).some((query) => query?.status === QueryStatus.pending);
}

/** Resolves once the mounted queries with one of `tags` have been read again. */
export async function reloadQueries(store: AppStore, tags: readonly QueryTag[]): Promise<void> {
  const waitForQueries = () => Promise.all(store.dispatch(queryApi.util.getRunningQueriesThunk()));

  // RTK Query postpones an invalidation until no query is in flight.
  await waitForQueries();
  store.dispatch(queryApi.util.invalidateTags([...tags]));
  await waitForQueries();
}

/** Calls `listener` whenever the selected value changes. Returns a function that unsubscribes. */
export function subscribeToState<Value>(
  store: AppStore,
  select: (state: AppState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
