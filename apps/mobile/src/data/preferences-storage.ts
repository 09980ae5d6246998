import { parseJson } from '@home-energy/core/parse-json';
import type { SecureStore } from '../platform/services.ts';
import { preferencesChanged, preferencesSchema } from './preferences-slice.ts';
import { subscribeToState, type AppStore } from './store.ts';

const STORAGE_KEY = 'preferences.v1';

/** Loads the stored preferences into `store`, then saves each later change. */
export async function persistPreferences(store: AppStore, secureStore: SecureStore): Promise<void> {
  const stored = parseJson(preferencesSchema, (await secureStore.get(STORAGE_KEY)) ?? '');
  if (stored.ok) store.dispatch(preferencesChanged(stored.value));

  subscribeToState(
    store,
    (state) => state.preferences,
    (preferences) => void secureStore.set(STORAGE_KEY, JSON.stringify(preferences)),
  );
}
