import { randomUUID } from 'node:crypto';
import { createApp } from '@home-energy/mobile/create-app';
import type { Services } from '@home-energy/mobile/services';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, TextInput } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { queryApi } from '../../../apps/mobile/src/data/query-api.ts';
import { createSqlCacheStore } from '../../../apps/mobile/src/platform/sql-cache-store.ts';
import { openSqliteDatabase } from '../../support/sqlite-database.ts';
import { reportInsets } from './native-events.ts';
import { waitForNetworkIdle } from './network.ts';
import type { System } from './system.ts';

async function createServices(system: System): Promise<Services> {
  const keychain = new Map<string, string>();
  return {
    defaultServerUrl: system.serverUrl,
    allowsCleartext: false,
    tokenDelivery: 'body',
    linkPrefixes: ['homeenergy://', system.publicUrl],
    secureStore: {
      get: async (key) => keychain.get(key) ?? null,
      set: async (key, value) => void keychain.set(key, value),
      delete: async (key) => void keychain.delete(key),
    },
    cacheStore: createSqlCacheStore(await openSqliteDatabase()),
    notifications: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'granted',
      show: jest.fn(),
    },
    files: { pick: jest.fn(), save: jest.fn() },
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    createUuid: randomUUID,
    playHaptic: jest.fn(),
    getCoordinates: jest.fn(),
    getSystemLocale: () => ({ languageTags: ['en-GB'], timezone: 'Europe/Paris' }),
  };
}

/** Mounts the whole app as a link to `path` would open it. Returns its services. */
export async function launchApp(system: System, { path = '', isSignedIn = true } = {}) {
  const services = await createServices(system);
  if (isSignedIn) {
    const session = await system.runAction('startSession');
    await services.secureStore.set('session.v1', JSON.stringify(session));
    await services.secureStore.set('preferences.v1', JSON.stringify({ homeId: system.homeId }));
  }
  // React Native's mocks keep the listeners of an earlier launch.
  AppState.addEventListener.mockClear();
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(`homeenergy://${path}`);

  const App = createApp(services);
  render(<App />);
  reportInsets({ top: 47, bottom: 34, left: 0, right: 0 });
  await screen.findAllByText(/./);
  await waitUntilLoaded();
  return services;
}

export async function closeApp() {
  const { store } = screen.UNSAFE_getByType(StoreProvider).props;
  await cleanupAsync();
  await waitForNetworkIdle();
  // Cancels the timers that evict unused responses, which would keep Jest's worker alive.
  store.dispatch(queryApi.util.resetApiState());
}

/** Resolves once every request is answered and no spinner is left. */
export async function waitUntilLoaded() {
  await waitForNetworkIdle();
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}
