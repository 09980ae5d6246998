import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { floorToMultiple } from '@home-energy/core/numbers';
import { toLocalDateTime, type LocalDate } from '@home-energy/core/rules/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from './runtime.ts';
import { subscribeToState } from './store.ts';
import { useHome } from './use-home.ts';

/**
 * Derives a value from the server's time, and redraws only when that value changes. `derive`
 * receives whole seconds.
 */
export function useClock<Value extends string | number | boolean | undefined>(
  derive: (nowMs: number) => Value,
): Value {
  const { store, nowMs } = useRuntime();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = setInterval(onTick, SECOND_MS);
      const unsubscribe = subscribeToState(
        store,
        (state) => state.preferences.clockOffsetMs,
        onTick,
      );
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => derive(floorToMultiple(nowMs(), SECOND_MS)));
}

/** The server's time, rounded down to `resolutionMs`. */
export function useNowMs(resolutionMs = MINUTE_MS): number {
  return useClock((nowMs) => floorToMultiple(nowMs, resolutionMs));
}

/** Today's date at the home, wherever the phone is. */
export function useToday(): LocalDate {
  const { timezone } = useHome();
  return useClock((nowMs) => toLocalDateTime(nowMs, timezone).date);
}
